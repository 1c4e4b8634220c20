import { Button } from "@mantine/core";
import { CheckCircleIcon, HourglassIcon } from "@phosphor-icons/react";
import { type ReactNode, useState } from "react";

import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { PairingInstructions } from "./PairingInstructions";
import { useRemainingSeconds } from "./useRemainingSeconds";

interface PairingProgressProps {
  code: Schemas["PairingCode"];
  pairedPhone: Schemas["Phone"] | undefined;
  onRenew: () => void;
  onDone: () => void;
}

export function PairingProgress({
  code,
  pairedPhone,
  onRenew,
  onDone,
}: PairingProgressProps): ReactNode {
  const remainingSeconds = useRemainingSeconds(code.expiresAt);
  // A code stays used after its phone is revoked and leaves the list.
  const [isUsed, setIsUsed] = useState(false);
  if (pairedPhone && !isUsed) {
    setIsUsed(true);
  }

  if (pairedPhone) {
    return (
      <div role="alert">
        <EmptyState
          icon={CheckCircleIcon}
          tone="success"
          title="Phone paired"
          message={`${pairedPhone.workerName}’s ${pairedPhone.deviceName} now syncs whenever it’s on this Wi-Fi.`}
        >
          <Button variant="default" onClick={onDone}>
            Pair another phone
          </Button>
        </EmptyState>
      </div>
    );
  }
  if (isUsed || remainingSeconds === 0) {
    return (
      <div role="alert">
        <EmptyState
          icon={HourglassIcon}
          tone="warning"
          title="This code has expired"
          message="A code works once, and only for a few minutes."
        >
          <Button onClick={onRenew}>Show a new code</Button>
        </EmptyState>
      </div>
    );
  }
  return <PairingInstructions code={code} remainingSeconds={remainingSeconds} />;
}
