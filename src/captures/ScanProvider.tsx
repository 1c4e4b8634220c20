import { useIsFocused } from "expo-router";
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from "react";

import { useServices } from "../device/ServicesContext";
import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { useAction } from "../ui/useAction";
import { type Scan, ScanStore } from "./scanStore";

const LOAD_FAILURE_MESSAGE = "The docket scanner couldn’t open. Restart Utebook and try again.";

const ScanStoreContext = createContext<ScanStore | null>(null);

/** Gives every screen the same store, because sending a docket can outlive the screen that began it. */
export function ScanProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const session = useSession();
  const store = useMemo(() => new ScanStore(session, services), [session, services]);
  return <ScanStoreContext value={store}>{children}</ScanStoreContext>;
}

/** `scan` is null unless the screen is focused and has loaded it since it gained focus. */
export function useScan(): { scan: Scan | null; store: ScanStore } {
  const store = useContext(ScanStoreContext);
  if (!store) {
    throw new Error("useScan requires a ScanProvider");
  }
  const runAction = useAction();
  const scan = useObservable(store.scan);
  const isFocused = useIsFocused();
  const [isLoaded, setIsLoaded] = useState(false);

  const loadScan = useEffectEvent(() => runAction(() => store.loadScan(), LOAD_FAILURE_MESSAGE));
  useEffect(() => {
    setIsLoaded(false);
    if (isFocused) {
      void loadScan().then(setIsLoaded);
    }
  }, [isFocused, store]);

  return { scan: isFocused && isLoaded ? scan : null, store };
}
