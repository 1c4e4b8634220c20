import { createInterface } from "node:readline";

import { readConfig } from "../src/config";
import { createContext } from "../src/context";
import { setupInputSchema } from "../src/office/schemas";
import { findOffice } from "../src/office/service";
import { resetPassword } from "../src/sessions/resetPassword";

function exitWithError(message: string): never {
  console.error(`${message} Nothing was changed.`);
  process.exit(1);
}

async function readHiddenLines(prompts: string[]): Promise<string[]> {
  // Without an output stream, readline does not echo what is typed.
  const reader = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const lines = reader[Symbol.asyncIterator]();
  const answers: string[] = [];
  for (const prompt of prompts) {
    process.stdout.write(prompt);
    answers.push((await lines.next()).value ?? "");
    process.stdout.write("\n");
  }
  reader.close();
  return answers;
}

const context = await createContext(readConfig(process.env));
const { config, database } = context;
const office = findOffice(database);
if (!office) {
  exitWithError(`No business is set up in ${config.dataDirectory}.`);
}

console.log(`Choose a new password for ${office.businessName}. It won’t show as you type.`);
const [answer, repeatedAnswer] = await readHiddenLines(["New password: ", "Type it again: "]);
const password = setupInputSchema.shape.password.safeParse(answer);
if (!password.success) {
  exitWithError(password.error.issues.map(({ message }) => message).join(" "));
}
if (answer !== repeatedAnswer) {
  exitWithError("The two passwords don’t match.");
}

await resetPassword(context, password.data);
database.$client.close();
console.log("Password changed. Every browser is signed out, and phones stay paired.");
console.log(
  "Earlier backups still need the old password. Leave Utebook Office running for a few minutes, with the backup drive plugged in, and it makes one with the new password.",
);
