import type { Unsubscribe } from "./clock";
import type { PermissionState } from "./permission";

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  dueAt: string;
}

/** Notifications that the phone shows by itself, with the app closed. No push service is involved. */
export interface Notifications {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Returns the ids of the notifications that have not been shown yet. */
  listScheduledIds(): Promise<string[]>;
  /** Replaces any with the same id. `dueAt` must be in the future. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Also removes one that is already showing. */
  cancelNotification(id: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}
