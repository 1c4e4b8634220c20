import type { BackgroundTask } from "../device/backgroundTask";
import { type AppRuntime, findPairedSession } from "../session/runtime";

/** Uses the same serial loops as the screens, so it never runs beside a foreground sync. */
async function runBackgroundSync(runtime: AppRuntime): Promise<void> {
  await runtime.start();
  const session = findPairedSession(runtime.state.getValue());
  if (session) {
    await session.sync.requestSync();
    // The OS can end the process as soon as this function resolves.
    await session.sync.waitUntilIdle();
    await runtime.reminders.waitUntilIdle();
  }
}

/** Defines the task, and keeps it scheduled for as long as the phone is paired. */
export function registerBackgroundSync(runtime: AppRuntime, task: BackgroundTask): void {
  task.defineTask(() => runBackgroundSync(runtime));
  runtime.state.subscribe(() => {
    const state = runtime.state.getValue();
    // A failed load does not say whether the phone is paired.
    if (state.status === "active" || state.status === "unpaired") {
      task.setScheduled(findPairedSession(state) !== null).catch(runtime.services.logError);
    }
  });
}
