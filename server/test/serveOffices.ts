// The child process of the app's `e2e/officeProcess.ts`. It serves one office at a time: one IPC
// message starts an office, and the next stops it.
import "zod/compile";

import { once } from "node:events";

import { seedEmptyDatabase } from "../dev/seed";
import { readConfig } from "../src/config";
import { runServer } from "../src/runServer";

while (process.connected) {
  process.send("idle");
  const [{ environment, isSeeded }] = await once(process, "message");
  await runServer(readConfig(environment), {
    prepareData: isSeeded ? seedEmptyDatabase : undefined,
    stopEvent: once(process, "message"),
  });
}
