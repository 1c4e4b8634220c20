import type { ReactNode } from "react";

import { Button } from "../ui/Button";
import { usePrompt } from "../ui/PromptProvider";
import { useAction } from "../ui/useAction";

interface DiscardButtonProps {
  noun: "change" | "file";
  hasOfficeVersion: boolean;
  onDiscard: () => Promise<void>;
}

/** Discards a rejected change or file after confirmation. */
export function DiscardButton({
  noun,
  hasOfficeVersion,
  onDiscard,
}: DiscardButtonProps): ReactNode {
  const runAction = useAction();
  const showPrompt = usePrompt();

  function confirmDiscard(): void {
    showPrompt({
      title: `Discard your ${noun}?`,
      message: hasOfficeVersion
        ? "The office’s version stays."
        : "The office has no copy, so this can’t be brought back.",
      actions: [
        { label: "Keep it for now" },
        {
          label: `Discard my ${noun}`,
          variant: "destructive",
          onPress: () => runAction(onDiscard),
        },
      ],
    });
  }

  return (
    <Button
      label={hasOfficeVersion ? "Discard mine" : "Discard"}
      variant="destructive"
      size="compact"
      onPress={confirmDiscard}
    />
  );
}
