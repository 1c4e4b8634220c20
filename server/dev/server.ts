import "zod/compile";

import { fileURLToPath } from "node:url";

import { LOOPBACK_ADDRESS, readConfig } from "../src/config";
import { runServer } from "../src/runServer";
import { reportStartupError } from "../src/startupError";
import { seedEmptyDatabase } from "./seed";

const config = readConfig({
  UTEBOOK_DATA_DIRECTORY: fileURLToPath(new URL("data", import.meta.url)),
  UTEBOOK_HOST: LOOPBACK_ADDRESS,
  ...process.env,
});
await runServer(config, { prepareData: seedEmptyDatabase }).catch(reportStartupError);
