import type { PermissionState } from "../device/permission";
import type { ReadonlyObservable } from "../storage/observable";

/** Each is also the id of its notification. */
export const REMINDER_KINDS = ["longShift", "longBreak", "unsentWork"] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface ReminderSettings {
  disabledKinds: ReminderKind[];
  /** True once the app has offered reminders, which it does only once. */
  hasOffered: boolean;
}

/** What screens and the background task use of the runtime's reminder scheduler. */
export interface ReminderControls {
  settings: ReadonlyObservable<ReminderSettings>;
  /** The notification permission. Null until it and `settings` have been read. */
  permission: ReadonlyObservable<PermissionState | null>;
  setEnabled(kind: ReminderKind, isEnabled: boolean): Promise<void>;
  markOffered(): Promise<void>;
  requestPermission(): Promise<void>;
  /** Resolves when the scheduled notifications match the records. */
  waitUntilIdle(): Promise<void>;
}
