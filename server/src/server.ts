import { buildServer, startServer } from "./app";
import { readConfig } from "./config";
import { createContext } from "./context";

const context = await createContext(readConfig(process.env));
await startServer(await buildServer(context));
