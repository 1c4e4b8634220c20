import type { Notifications } from "../../src/device/notifications";
import type { SimulatedDevice } from "./simulatedDevice";

/** Records notifications on `device` and shows none. A permission request is granted unless blocked. */
export function createNotificationsStandIn(device: SimulatedDevice): Notifications {
  const { notificationPermission, scheduledNotifications, tappedNotificationId } = device;
  return {
    getPermission: async () => notificationPermission.getValue(),
    async requestPermission() {
      if (notificationPermission.getValue() === "requestable") {
        notificationPermission.setValue("granted");
      }
      return notificationPermission.getValue();
    },
    listScheduledIds: async () => [...scheduledNotifications.keys()],
    scheduleNotification: async (notification) =>
      void scheduledNotifications.set(notification.id, notification),
    cancelNotification: async (id) => void scheduledNotifications.delete(id),
    subscribeToTaps: (listener) =>
      tappedNotificationId.subscribe(() => listener(tappedNotificationId.getValue())),
  };
}
