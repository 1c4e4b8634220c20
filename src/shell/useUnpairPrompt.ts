import { formatCount } from "@utebook/domain/textFormats";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useRuntime } from "../session/contexts";
import { useSyncStatus } from "../session/useSyncStatus";
import { useUnsentCounts } from "../session/useUnsentCounts";
import { type PromptAction, usePrompt } from "../ui/PromptProvider";

function useIsRevoked(): boolean {
  return useSyncStatus().failure?.kind === "revoked";
}

/** Returns a function that offers to unpair beneath `safeActions`. Unsent work is kept by default. */
export function useUnpairPrompt(): (title: string, safeActions: PromptAction[]) => void {
  const runtime = useRuntime();
  const showPrompt = usePrompt();
  const { unsentCount } = useUnsentCounts();
  const isRevoked = useIsRevoked();
  const unpairAndKeep = (): Promise<void> => runtime.unpair({ shouldDeleteData: false });
  const unpairAndDelete = (): Promise<void> => runtime.unpair({ shouldDeleteData: true });

  function confirmDiscard(): void {
    showPrompt({
      title: `Discard ${formatCount(unsentCount, "change")}?`,
      message: "The office will never get this work, and it can’t be brought back.",
      actions: [
        { label: "Keep my work" },
        { label: "Discard and unpair", variant: "destructive", onPress: unpairAndDelete },
      ],
    });
  }

  return (title, safeActions) => {
    if (unsentCount === 0) {
      showPrompt({
        title,
        // A restored backup that predates the pairing also answers 401, and lacks the synced work.
        message: isRevoked
          ? "If the office has restored a backup, this phone may hold the only copy of your work. Pair again to send it. Unpairing removes it from this phone."
          : "The office has all your work. Unpairing removes it from this phone.",
        actions: [
          ...safeActions,
          { label: "Unpair", variant: "destructive", onPress: unpairAndDelete },
        ],
      });
      return;
    }
    showPrompt({
      title,
      message: `The office is still missing ${formatCount(unsentCount, "change")}. Work you keep is sent when you pair with the same computer again.`,
      actions: [
        ...safeActions,
        { label: "Unpair and keep unsent work", variant: "secondary", onPress: unpairAndKeep },
        { label: "Unpair and discard it", variant: "destructive", onPress: confirmDiscard },
      ],
    });
  };
}

/** Shows the unpair prompt when the office revokes this phone. */
export function useRevocationPrompt(): void {
  const isRevoked = useIsRevoked();
  const showUnpairPrompt = useUnpairPrompt();
  const showRevocation = useEffectEvent(() =>
    showUnpairPrompt("This phone is no longer paired", [
      { label: "Pair again", onPress: () => router.navigate("/pair") },
      { label: "Not now", variant: "secondary" },
    ]),
  );
  useEffect(() => {
    if (isRevoked) {
      showRevocation();
    }
  }, [isRevoked]);
}
