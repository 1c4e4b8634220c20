import path from "node:path";

import { detectMapping } from "../src/catalogue/priceFiles/mapping";
import { parseTable, requireItems } from "../src/catalogue/priceFiles/parseTable";
import { readTable } from "../src/catalogue/priceFiles/readTable";

async function printPriceFile(commandArguments: string[]): Promise<void> {
  const [filePath] = commandArguments;
  if (filePath === undefined || commandArguments.length > 1) {
    throw new Error("Usage: npm run --silent --prefix server parse-price-file -- FILE");
  }
  // npm runs a script in its package's directory, and puts the caller's directory in INIT_CWD.
  const table = await readTable(path.resolve(process.env.INIT_CWD ?? "", filePath));
  const { items, warnings } = requireItems(parseTable(table, detectMapping(table)));
  console.log(JSON.stringify({ items, warnings }, null, 2));
}

try {
  await printPriceFile(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
