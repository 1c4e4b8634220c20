import { useServices } from "../device/ServicesContext";
import { useToast } from "./Toast";

type RunAction = (action: () => Promise<void>, failureMessage?: string) => Promise<boolean>;

const SAVE_FAILURE_MESSAGE =
  "That didn’t save. Check that your phone has free space, then try again.";

/** Returns a function that runs a write, shows any failure, and resolves to whether it succeeded. */
export function useAction(): RunAction {
  const { logError, system } = useServices();
  const showToast = useToast();
  return async (action, failureMessage = SAVE_FAILURE_MESSAGE) => {
    try {
      await action();
      return true;
    } catch (error) {
      logError(error);
      system.playHaptic("error");
      showToast({ message: failureMessage, isError: true });
      return false;
    }
  };
}
