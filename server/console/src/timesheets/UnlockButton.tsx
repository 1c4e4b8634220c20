import { Button } from "@mantine/core";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { confirmAction } from "../ui/confirmAction";
import { showError } from "../ui/notifications";
import { focusAdjacentCell } from "./gridNavigation";

interface UnlockButtonProps {
  workerName: string;
  shiftIds: string[];
}

export function UnlockButton({ workerName, shiftIds }: UnlockButtonProps): ReactNode {
  const unlockShifts = api.useMutation("post", "/api/shifts/unlock", { onError: showError });

  function confirmUnlock(): void {
    confirmAction({
      title: `Unlock ${workerName}’s week?`,
      message:
        "They can change it on their phone again, and it moves from the rate you approved to their current rate. To fix a shift and keep its rate, open its day and choose Correct.",
      confirmLabel: "Unlock",
      tone: "warning",
      onConfirm: () => unlockShifts.mutate({ body: { shiftIds } }),
    });
  }

  return (
    <Button
      variant="subtle"
      size="compact-sm"
      px="sm"
      aria-label={`Unlock ${workerName}`}
      loading={unlockShifts.isPending}
      onClick={confirmUnlock}
      onKeyDown={focusAdjacentCell}
    >
      Unlock
    </Button>
  );
}
