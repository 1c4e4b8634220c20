import { TrashIcon } from "phosphor-react-native/src/icons/Trash";

import { jobPresenter } from "../jobs/jobPresenter";
import type { RecordPresenter, RecordSummary } from "../session/recordPresenter";
import type { OutboxItem } from "../sync/outbox";
import type { RecordStore } from "../sync/recordStore";
import { shiftPresenter } from "../timesheets/shiftPresenter";

/** One presenter for each entity that the phone writes. */
const RECORD_PRESENTERS: RecordPresenter[] = [jobPresenter, shiftPresenter];

export function summarizeItem(item: OutboxItem, records: RecordStore): RecordSummary {
  const presenter = RECORD_PRESENTERS.find(({ entity }) => entity.name === item.entity);
  if (!presenter) {
    throw new Error(`item.entity must have a presenter, received ${item.entity}`);
  }
  const summary = item.payload && presenter.summarizeRecord(item.payload, records);
  if (summary && item.op === "upsert") {
    return summary;
  }
  return {
    icon: TrashIcon,
    title: summary?.title ?? "An earlier entry",
    subtitle: "Removed on this phone",
  };
}
