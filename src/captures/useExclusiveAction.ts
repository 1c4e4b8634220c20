import { useState } from "react";

import { useAction } from "../ui/useAction";
import { useReentryGuard } from "../ui/useReentryGuard";

interface ExclusiveAction {
  isBusy: boolean;
  runExclusiveAction: ReturnType<typeof useAction>;
}

/** Like `useAction`, but a call made while another runs is ignored and resolves to false. */
export function useExclusiveAction(): ExclusiveAction {
  const runAction = useAction();
  const runGuarded = useReentryGuard();
  const [isBusy, setIsBusy] = useState(false);

  return {
    isBusy,
    async runExclusiveAction(action, failureMessage) {
      const isSuccessful = await runGuarded(() => {
        setIsBusy(true);
        return runAction(action, failureMessage).finally(() => setIsBusy(false));
      });
      return isSuccessful ?? false;
    },
  };
}
