import { createRequire } from "node:module";
import path from "node:path";

/** Loads a package that the server's own lock file installs. */
export const requireServerPackage = createRequire(path.resolve("server/package.json"));
