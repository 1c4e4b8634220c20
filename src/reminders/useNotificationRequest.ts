import { useRuntime } from "../session/contexts";
import { useAction } from "../ui/useAction";

/** Returns a function that shows the system's notification permission prompt. */
export function useNotificationRequest(): () => void {
  const { reminders } = useRuntime();
  const runAction = useAction();
  return () =>
    runAction(
      () => reminders.requestPermission(),
      "Turn on notifications for Utebook in your phone’s Settings.",
    );
}
