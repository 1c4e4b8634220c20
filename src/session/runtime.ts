import type { PairingCode } from "@utebook/domain/pairingCode";

import type { DeviceServices } from "../device/services";
import type { ReadonlyObservable } from "../storage/observable";
import type { PairingStore } from "./pairingStore";
import type { ReminderControls } from "./reminderControls";
import type { Session } from "./session";

export type AppState =
  | { status: "loading" | "loadFailed" | "newerFormat" | "unpaired" }
  | { status: "active"; session: Session };

/** Returns null in sample mode and while no session is open. */
export function findPairedSession(state: AppState): Session | null {
  return state.status === "active" && state.session.mode === "paired" ? state.session : null;
}

export interface PairingOptions {
  /** Aborting leaves the phone as it was, unless the office has already accepted the code. */
  signal: AbortSignal;
  /** Called when the office accepts the code, before the first sync. */
  onAccepted: () => void;
}

/** Owns the active session. It lives outside React, so that a background task can share it. */
export interface AppRuntime {
  services: DeviceServices;
  state: ReadonlyObservable<AppState>;
  pairingStore: PairingStore;
  reminders: ReminderControls;
  /** Opens the stored session. It does nothing once that has succeeded, and never rejects. */
  start(): Promise<void>;
  pairWithComputer(code: PairingCode, options: PairingOptions): Promise<void>;
  unpair(options: { shouldDeleteData: boolean }): Promise<void>;
  /** Opens sample mode with fresh sample data, replacing any that exists. */
  startSample(): Promise<void>;
  exitSample(): Promise<void>;
}
