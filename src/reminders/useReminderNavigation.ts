import { router } from "expo-router";
import { useEffect } from "react";

import { useServices } from "../device/ServicesContext";

function openReminderScreen(notificationId: string): void {
  if (notificationId === "unsentWork") {
    router.navigate("/sync");
  } else if (router.canDismiss()) {
    router.dismissTo("/");
  } else {
    router.navigate("/");
  }
}

/** Opens Sync status or Time when the worker taps a reminder. */
export function useReminderNavigation(): void {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps(openReminderScreen), [notifications]);
}
