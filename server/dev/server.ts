import "zod/compile";

import { fileURLToPath } from "node:url";

import { LOOPBACK_ADDRESS, readConfig } from "../src/config";
import { findOffice } from "../src/office/service";
import { runServer } from "../src/runServer";
import { seedDatabase } from "./seed";

const config = readConfig({
  UTEBOOK_DATA_DIRECTORY: fileURLToPath(new URL("data", import.meta.url)),
  UTEBOOK_HOST: LOOPBACK_ADDRESS,
  ...process.env,
});
await runServer(config, async (context) => {
  if (!findOffice(context.database)) {
    await seedDatabase(context);
  }
});
