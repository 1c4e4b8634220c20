import { Mutex } from "async-mutex";

import type { Unsubscribe } from "../device/clock";
import type { PermissionState } from "../device/permission";
import type { DeviceServices } from "../device/services";
import {
  REMINDER_KINDS,
  type ReminderControls,
  type ReminderKind,
  type ReminderSettings,
} from "../session/reminderControls";
import { type AppState, findPairedSession } from "../session/runtime";
import { Observable, type ReadonlyObservable } from "../storage/observable";
import { planReminder, type WorkStatus } from "./reminderPlan";
import { DEFAULT_SETTINGS, readSettings, writeSettings } from "./reminderSettings";
import { subscribeToWorkStatus } from "./subscribeToWorkStatus";

type ReminderServices = Pick<
  DeviceServices,
  "clock" | "events" | "files" | "logError" | "notifications"
>;

const IDLE_STATUS: WorkStatus = { clockedOnAt: null, breakStartAt: null, hasUnsentWork: false };

/** Keeps the phone's scheduled notifications consistent with the paired session's records. */
export class ReminderScheduler implements ReminderControls {
  readonly settings = new Observable(DEFAULT_SETTINGS);
  readonly permission = new Observable<PermissionState | null>(null);
  private readonly mutex = new Mutex();
  private workStatus = IDLE_STATUS;
  private unsubscribeFromSession: Unsubscribe | null = null;

  constructor(
    private readonly services: ReminderServices,
    state: ReadonlyObservable<AppState>,
  ) {
    state.subscribe(() => this.handleStateChange(state.getValue()));
    // The worker can change the permission in Settings.
    services.events.subscribeToForeground(() => {
      if (findPairedSession(state.getValue())) {
        this.queueUpdate();
      }
    });
  }

  setEnabled(kind: ReminderKind, isEnabled: boolean): Promise<void> {
    return this.updateSettings(({ disabledKinds }) => {
      const otherKinds = disabledKinds.filter((other) => other !== kind);
      return { disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind] };
    });
  }

  markOffered(): Promise<void> {
    return this.updateSettings(() => ({ hasOffered: true }));
  }

  async requestPermission(): Promise<void> {
    await this.services.notifications.requestPermission();
    this.queueUpdate();
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private handleStateChange(state: AppState): void {
    const setWorkStatus = (workStatus: WorkStatus): void => {
      this.workStatus = workStatus;
      this.queueUpdate();
    };
    const session = findPairedSession(state);
    this.unsubscribeFromSession?.();
    this.unsubscribeFromSession = session && subscribeToWorkStatus(session, setWorkStatus);
    if (state.status === "unpaired") {
      setWorkStatus(IDLE_STATUS);
    }
  }

  private async updateSettings(
    getChanges: (settings: ReminderSettings) => Partial<ReminderSettings>,
  ): Promise<void> {
    await this.mutex.runExclusive(async () => {
      const settings = { ...this.settings.getValue(), ...getChanges(this.settings.getValue()) };
      await writeSettings(this.services.files, settings);
      this.settings.setValue(settings);
    });
    this.queueUpdate();
  }

  private queueUpdate(): void {
    this.mutex.runExclusive(() => this.updateNotifications()).catch(this.services.logError);
  }

  private async updateNotifications(): Promise<void> {
    const { files, notifications } = this.services;
    if (this.permission.getValue() === null) {
      this.settings.setValue(await readSettings(files));
    }
    this.permission.setValue(await notifications.getPermission());
    for (const kind of REMINDER_KINDS) {
      await this.updateNotification(kind);
    }
  }

  private async updateNotification(kind: ReminderKind): Promise<void> {
    const { clock, notifications } = this.services;
    const isEnabled = !this.settings.getValue().disabledKinds.includes(kind);
    const reminder = planReminder(kind, this.workStatus, clock.getCurrentTime());
    if (!reminder || !isEnabled || this.permission.getValue() !== "granted") {
      await notifications.cancelNotification(kind);
      return;
    }
    // Outbox items have no timestamp, so the scheduled notification records when the wait began.
    if (kind === "unsentWork" && (await notifications.listScheduledIds()).includes(kind)) {
      return;
    }
    // One that is past due is left as it is, because Android can deliver it late.
    if (reminder.dueAt > clock.getCurrentTime()) {
      await notifications.scheduleNotification({ id: kind, ...reminder });
    }
  }
}
