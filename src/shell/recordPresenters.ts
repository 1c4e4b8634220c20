import { TrashIcon } from "phosphor-react-native/src/icons/Trash";

import { CAPTURE_PRESENTERS } from "../captures/presenters";
import { jobPresenter } from "../jobs/jobPresenter";
import { LEAVE_PRESENTERS } from "../leave/presenters";
import { MATERIAL_PRESENTERS } from "../materials/presenters";
import { photoPresenter } from "../photos/photoPresenter";
import { PROFILE_PRESENTERS } from "../profile/presenters";
import type { RecordPresenter, RecordSummary } from "../session/recordPresenter";
import type { OutboxItem } from "../sync/outbox";
import type { RecordStore } from "../sync/recordStore";
import { shiftPresenter } from "../timesheets/shiftPresenter";
import { VEHICLE_PRESENTERS } from "../vehicles/presenters";

/** One presenter for each entity that the phone writes. */
const RECORD_PRESENTERS: RecordPresenter[] = [
  jobPresenter,
  shiftPresenter,
  photoPresenter,
  ...MATERIAL_PRESENTERS,
  ...CAPTURE_PRESENTERS,
  ...VEHICLE_PRESENTERS,
  ...PROFILE_PRESENTERS,
  ...LEAVE_PRESENTERS,
];

export function getPresenter(entityName: string): RecordPresenter {
  const presenter = RECORD_PRESENTERS.find(({ entity }) => entity.name === entityName);
  if (!presenter) {
    throw new Error(`entityName must have a presenter, received ${entityName}`);
  }
  return presenter;
}

export function summarizeItem(
  item: Pick<OutboxItem, "entity" | "op" | "payload">,
  records: RecordStore,
): RecordSummary {
  const summary = item.payload && getPresenter(item.entity).summarizeRecord(item.payload, records);
  if (summary && item.op === "upsert") {
    return summary;
  }
  return {
    icon: TrashIcon,
    title: summary?.title ?? "An earlier entry",
    subtitle: "Removed on this phone",
  };
}
