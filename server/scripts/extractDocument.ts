import path from "node:path";

import { EMPTY_CARD_FIELDS } from "../src/extraction/card/cardFields";
import { parseDocket } from "../src/extraction/docket/parseDocket";
import { extractCard, extractDocket } from "../src/extraction/extract";

const USAGE = "Usage: npm run --silent --prefix server extract-document -- docket|card FILE...";

/** Returns the document's fields. For a file that cannot be read they are null, beside an `error`. */
async function extractFields(kind: "docket" | "card", filePath: string): Promise<object> {
  const emptyFields = kind === "docket" ? parseDocket([]) : EMPTY_CARD_FIELDS;
  try {
    const outcome = await (kind === "docket" ? extractDocket([filePath]) : extractCard(filePath));
    return outcome.status === "succeeded"
      ? outcome.value
      : { ...emptyFields, error: outcome.message };
  } catch (error) {
    return { ...emptyFields, error: String(error) };
  }
}

const [kind, ...filePaths] = process.argv.slice(2);
if ((kind !== "docket" && kind !== "card") || filePaths.length === 0) {
  console.error(USAGE);
  process.exit(2);
}

for (const filePath of filePaths) {
  // npm runs a script in its package's directory, and sets INIT_CWD to the caller's.
  const fields = await extractFields(kind, path.resolve(process.env.INIT_CWD ?? "", filePath));
  console.log(JSON.stringify({ filePath, ...fields }));
  if ("error" in fields) {
    process.exitCode = 1;
  }
}
