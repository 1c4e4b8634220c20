// It must precede every schema, which it then compiles on first use.
import "zod/compile";

import { readConfig } from "./config";
import { runServer } from "./runServer";

await runServer(readConfig(process.env));
