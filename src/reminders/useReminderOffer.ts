import { useSegments } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useRuntime } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { useSyncStatus } from "../session/useSyncStatus";
import { useUnsentCounts } from "../session/useUnsentCounts";
import { useOpenShift } from "../timesheets/useShifts";
import { usePrompt } from "../ui/PromptProvider";
import { useNotificationRequest } from "./useNotificationRequest";

/** Offers reminders once: the first time that the worker is clocked on or has work that cannot be sent. */
export function useReminderOffer(): void {
  const { reminders, services } = useRuntime();
  const { hasOffered } = useObservable(reminders.settings);
  const canRequest = useObservable(reminders.permission) === "requestable";
  const isClockedOn = useOpenShift() !== undefined;
  const isUnreachable = useSyncStatus().failure?.kind === "unreachable";
  const { unsentCount } = useUnsentCounts();
  // The offer waits until the worker is out of any form or camera.
  const isOnTab = useSegments().some((segment) => segment === "(tabs)");
  const requestPermission = useNotificationRequest();
  const showPrompt = usePrompt();

  const showOffer = useEffectEvent(() => {
    reminders.markOffered().catch(services.logError);
    showPrompt({
      title: "Want a reminder if you forget?",
      message:
        "Utebook can tell you when you’ve left the clock or a break running, or when your work hasn’t reached the office.",
      actions: [
        { label: "Turn on reminders", onPress: requestPermission },
        { label: "No thanks", variant: "plain" },
      ],
    });
  });
  const isUseful = isClockedOn || (isUnreachable && unsentCount > 0);
  const shouldOffer = isUseful && isOnTab && canRequest && !hasOffered;
  useEffect(() => {
    if (shouldOffer) {
      showOffer();
    }
  }, [shouldOffer]);
}
