import { useRef, useState } from "react";

import { useAction } from "../ui/useAction";

/** Like `useAction`, but a call made while another runs is ignored and resolves to false. */
export function useExclusiveAction(): { isBusy: boolean; runAction: ReturnType<typeof useAction> } {
  const runReportedAction = useAction();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` has rendered.
  const isRunning = useRef(false);

  async function runAction(action: () => Promise<void>, failureMessage?: string): Promise<boolean> {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsBusy(true);
    const isSuccessful = await runReportedAction(action, failureMessage);
    isRunning.current = false;
    setIsBusy(false);
    return isSuccessful;
  }

  return { isBusy, runAction };
}
