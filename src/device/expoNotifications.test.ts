import {
  clearLastNotificationResponse,
  getLastNotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { expect, it, vi } from "vitest";

import { createExpoNotifications } from "./expoNotifications";

vi.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  requestPermissionsAsync: vi.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));
vi.mock("react-native", () => ({ Platform: { OS: "android" } }));

const notifications = createExpoNotifications();

it("creates Android's channel before requesting the permission", async () => {
  await notifications.requestPermission();

  expect(setNotificationChannelAsync).toHaveBeenCalledBefore(requestPermissionsAsync);
});

it("schedules a notification by date under its own id", async () => {
  const dueAt = "2027-01-11T07:00:00.000Z";

  await notifications.scheduleNotification({
    id: "longShift",
    title: "Title",
    body: "Body",
    dueAt,
  });

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "longShift",
    content: { title: "Title", body: "Body", sound: true },
    trigger: { type: "date", date: new Date(dueAt), channelId: "reminders" },
  });
});

it("reports and clears the tap that launched the app", () => {
  const listener = vi.fn();
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: "unsentWork" } },
  });

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["unsentWork"]]);
  expect(clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
