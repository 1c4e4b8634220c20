import { useServices } from "../device/ServicesContext";
import { useAction } from "./useAction";

/** Returns a function that opens the app's page in the phone's Settings. */
export function useOpenSettings(): () => void {
  const { system } = useServices();
  const runAction = useAction();
  return () =>
    runAction(() => system.openSettings(), "Open your phone’s Settings and find Utebook.");
}
