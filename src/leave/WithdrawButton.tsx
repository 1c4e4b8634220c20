import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import type { ReactNode } from "react";

import { leaveRequestEntity } from "../entities/leave";
import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { usePrompt } from "../ui/PromptProvider";
import { useAction } from "../ui/useAction";

export function WithdrawButton({ requestId }: { requestId: string }): ReactNode {
  const { records } = useSession();
  const runAction = useAction();
  const showPrompt = usePrompt();

  function withdrawRequest(): Promise<void> {
    return records.updateRecord(leaveRequestEntity, requestId, (request) => ({
      ...request,
      status: "withdrawn" as const,
    }));
  }

  function confirmWithdrawal(): void {
    showPrompt({
      title: "Withdraw this request?",
      message: "If the office has already answered it, their answer stands.",
      actions: [
        { label: "Keep it" },
        { label: "Withdraw", variant: "destructive", onPress: () => runAction(withdrawRequest) },
      ],
    });
  }

  return (
    <Button
      label="Withdraw request"
      variant="secondary"
      icon={ArrowUUpLeftIcon}
      onPress={confirmWithdrawal}
    />
  );
}
