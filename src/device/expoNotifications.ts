import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

import type { Unsubscribe } from "./clock";
import { toPermissionState } from "./expoPermission";
import type { Notifications } from "./notifications";

const CHANNEL_ID = "reminders";

/** Android shows neither a notification nor its permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS === "android") {
    const channel = { name: "Reminders", importance: AndroidImportance.HIGH };
    await setNotificationChannelAsync(CHANNEL_ID, channel);
  }
}

function subscribeToTaps(listener: (id: string) => void): Unsubscribe {
  function reportTap(response: NotificationResponse | null): void {
    if (response) {
      clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
  }

  const subscription = addNotificationResponseReceivedListener(reportTap);
  reportTap(getLastNotificationResponse());
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that falls due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => toPermissionState(await getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      const ios = { allowAlert: true, allowSound: true };
      return toPermissionState(await requestPermissionsAsync({ ios }));
    },
    async listScheduledIds() {
      return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    async scheduleNotification({ id, title, body, dueAt }) {
      await createChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: new Date(dueAt),
          channelId: CHANNEL_ID,
        },
      });
    },
    async cancelNotification(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },
    subscribeToTaps,
  };
}
