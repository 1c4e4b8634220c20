import { useWindowEvent } from "@mantine/hooks";
import { useEffect } from "react";
import { useBlocker } from "react-router";

import { confirmAction } from "./confirmAction";

/** Asks before the owner leaves a page while `hasChanges` returns true. */
export function useLeaveConfirmation(hasChanges: () => boolean): void {
  const blocker = useBlocker(hasChanges);
  useWindowEvent("beforeunload", (event) => {
    if (hasChanges()) {
      event.preventDefault();
    }
  });
  useEffect(() => {
    if (blocker.state === "blocked") {
      confirmAction({
        title: "Discard your changes?",
        message: "What you entered on this page hasn’t been saved.",
        confirmLabel: "Discard changes",
        tone: "warning",
        onConfirm: blocker.proceed,
      });
    }
  }, [blocker]);
}
