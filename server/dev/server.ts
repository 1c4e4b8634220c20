import { fileURLToPath } from "node:url";

import { buildServer, startServer } from "../src/app";
import { LOOPBACK_ADDRESS, readConfig } from "../src/config";
import { createContext } from "../src/context";
import { findOffice } from "../src/office/service";
import { seedDatabase } from "./seed";

const config = readConfig({
  UTEBOOK_DATA_DIRECTORY: fileURLToPath(new URL("data", import.meta.url)),
  UTEBOOK_HOST: LOOPBACK_ADDRESS,
  ...process.env,
});
const server = await buildServer(await createContext(config));
if (!findOffice(server.context.database)) {
  await seedDatabase(server.context);
}
await startServer(server);
