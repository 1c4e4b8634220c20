import { createContext, useContext } from "react";

import type { AppRuntime } from "./runtime";
import type { Session } from "./session";

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error("useRuntime requires a RuntimeContext provider");
  }
  return runtime;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error("useSession requires a route under app/(session)");
  }
  return session;
}
