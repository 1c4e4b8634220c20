import { useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";

import { useServices } from "../device/ServicesContext";
import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { type Scan, ScanStore } from "./scanStore";

/** Loads the unfinished docket whenever the screen gains focus. `scan` is null until then. */
export function useScan(): { scan: Scan | null; store: ScanStore } {
  const services = useServices();
  const session = useSession();
  const store = useMemo(() => new ScanStore(session, services), [session, services]);
  useFocusEffect(
    useCallback(() => void store.loadScan().catch(services.logError), [store, services]),
  );
  return { scan: useObservable(store.scan), store };
}
