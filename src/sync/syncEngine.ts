import type { Unsubscribe } from "../device/clock";
import type { DeviceServices } from "../device/services";
import { isPairingFailure } from "./syncFailure";
import { SyncLoop } from "./syncLoop";

/** Owns a session's independent sync loops and what triggers them. */
export class SyncEngine {
  /** The loop whose status is the connection state that the worker sees. */
  readonly recordLoop: SyncLoop;
  private readonly loops: SyncLoop[] = [];
  private subscriptions: Unsubscribe[] = [];
  private state: "stopped" | "running" | "pairingFailed" = "stopped";

  constructor(
    private readonly services: Pick<DeviceServices, "clock" | "events" | "logError">,
    syncRecords: () => Promise<void>,
  ) {
    this.recordLoop = this.addLoop(syncRecords);
  }

  addLoop(runPass: () => Promise<void>): SyncLoop {
    const { clock, logError } = this.services;
    const loop = new SyncLoop({
      clock,
      logError,
      runPass,
      isHalted: () => this.state !== "running",
    });
    this.loops.push(loop);
    return loop;
  }

  /** Resolves after the first pass of the record loop. */
  start(): Promise<void> {
    const { events } = this.services;
    const requestSync = (): void => void this.requestSync();
    this.state = "running";
    this.subscriptions = [
      events.subscribeToForeground(requestSync),
      events.subscribeToNetworkChange(requestSync),
      this.recordLoop.status.subscribe(() => this.haltOnPairingFailure()),
    ];
    requestSync();
    return this.recordLoop.requestPass();
  }

  stop(): void {
    this.state = "stopped";
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.loops.forEach((loop) => loop.cancelScheduledPass());
  }

  /** Runs every loop now, unless sync has halted. Resolves when all have finished. */
  async requestSync(): Promise<void> {
    await Promise.all(this.loops.map((loop) => loop.requestPass()));
  }

  /** Resolves when no loop is running. One loop's pass can start another's, as an upload does. */
  async waitUntilIdle(): Promise<void> {
    while (this.loops.some((loop) => loop.getActiveRun())) {
      await Promise.all(this.loops.flatMap((loop) => loop.getActiveRun() ?? []));
    }
  }

  /** The worker's Retry, which also lifts a halt. Resolves when the records have synced. */
  retrySync(): Promise<void> {
    if (this.state === "pairingFailed") {
      this.state = "running";
    }
    void this.requestSync();
    return this.recordLoop.requestPass();
  }

  private haltOnPairingFailure(): void {
    const { isSyncing, failure } = this.recordLoop.status.getValue();
    if (!isSyncing && isPairingFailure(failure)) {
      this.state = "pairingFailed";
    }
  }
}
