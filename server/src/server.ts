// It must precede every schema, which it then compiles on first use.
import "zod/compile";

import { readConfig } from "./config";
import { runServer } from "./runServer";
import { reportStartupError } from "./startupError";

await runServer(readConfig(process.env)).catch(reportStartupError);
