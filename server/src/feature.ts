import type { OfficeContext } from "./context";
import type { OfficeApp } from "./http/configureApp";
import type { EntityDefinition } from "./sync/entityDefinition";

/** Stops a feature's background work. It resolves before the database closes. */
export type StopBackgroundWork = () => Promise<void>;

/** What one directory under `src/` contributes to the server. */
export interface Feature {
  entities?: EntityDefinition[];
  /** Registers routes that require a paired phone's bearer token. */
  registerPhoneRoutes?: (app: OfficeApp, context: OfficeContext) => void;
  /** Registers routes under `/api` that require the owner's session. */
  registerConsoleRoutes?: (app: OfficeApp, context: OfficeContext) => void;
  subscribeToEvents?: (context: OfficeContext) => void;
  startBackgroundWork?: (context: OfficeContext) => StopBackgroundWork;
  /** Runs once the phone API accepts connections, when `config.phonePort` is the assigned port. */
  startAfterListening?: (context: OfficeContext) => StopBackgroundWork;
}
