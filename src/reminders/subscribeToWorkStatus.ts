import type { Unsubscribe } from "../device/clock";
import { shiftEntity } from "../entities/shift";
import type { Session } from "../session/session";
import { getWorkStatus, type WorkStatus } from "./reminderPlan";

/** Calls `listener` now, and again whenever the session's work status changes. */
export function subscribeToWorkStatus(
  { records, uploadQueue }: Session,
  listener: (status: WorkStatus) => void,
): Unsubscribe {
  let reportedJson = "";

  function reportChange(): void {
    const entries = [...records.outboxItems.getValue(), ...uploadQueue.uploads.getValue()];
    // Rejected work has reached the office, so going to its Wi-Fi would not help.
    const hasUnsentWork = entries.some(({ rejection }) => !rejection);
    const status = getWorkStatus(records.listRecords(shiftEntity), hasUnsentWork);
    if (JSON.stringify(status) !== reportedJson) {
      reportedJson = JSON.stringify(status);
      listener(status);
    }
  }

  const sources = [records.getView(shiftEntity), records.outboxItems, uploadQueue.uploads];
  const subscriptions = sources.map((source) => source.subscribe(reportChange));
  reportChange();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
