import { useServices } from "./ServicesContext";

/** Returns the `onInvalid` handler for a form's `handleSubmit`. */
export function useErrorHaptic(): () => void {
  const { system } = useServices();
  return () => system.playHaptic("error");
}
