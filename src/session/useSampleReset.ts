import { usePrompt } from "../ui/PromptProvider";
import { useToast } from "../ui/Toast";
import { useRuntime } from "./contexts";

/** Returns a function that asks, then replaces the sample data with a fresh set. */
export function useSampleReset(): () => void {
  const runtime = useRuntime();
  const showPrompt = usePrompt();
  const showToast = useToast();

  async function resetSample(): Promise<void> {
    await runtime.startSample();
    showToast({ message: "The sample business is back to the start." });
  }

  return () =>
    showPrompt({
      title: "Reset the sample business?",
      message: "Everything you’ve added or changed here goes back to how it started.",
      actions: [
        { label: "Keep my changes" },
        { label: "Reset sample data", variant: "destructive", onPress: resetSample },
      ],
    });
}
