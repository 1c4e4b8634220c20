import {
  formatHours,
  formatMinutes,
  getBreakMinutes,
  getShiftCentihours,
} from "@utebook/domain/hours";
import { joinDetails } from "@utebook/domain/textFormats";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";

import { jobEntity } from "../entities/job";
import { type Shift, shiftEntity } from "../entities/shift";
import { formatJobTitle } from "../jobs/jobLabels";
import { resolveJob } from "../jobs/resolveJob";
import type { RecordPresenter } from "../session/recordPresenter";
import { formatShortDate } from "../ui/dateFormats";
import { formatShiftTimes } from "./shiftLabels";

export const shiftPresenter: RecordPresenter<Shift> = {
  entity: shiftEntity,
  summarizeRecord(shift, records) {
    const { endAt, officeChange } = shift;
    const job = resolveJob(records.getView(jobEntity).getValue(), shift.jobId);
    // The worker's edit of a corrected shift still has the old `officeChange`.
    const isOfficeCopy =
      shift === records.findOfficeRecord({ entity: shiftEntity.name, entityId: shift.id });
    return {
      icon: ClockIcon,
      title: `Shift, ${formatShortDate(shift.workDate)}`,
      subtitle: joinDetails(
        endAt ? formatHours(getShiftCentihours(shift, endAt)) : "Still clocked on",
        formatJobTitle(job),
      ),
      details: joinDetails(
        formatShiftTimes(shift),
        endAt && `${formatMinutes(getBreakMinutes(shift, endAt))} break`,
        shift.note,
        isOfficeCopy && officeChange && `Reason: ${officeChange.reason}`,
      ),
      href: `/shift/${shift.id}`,
    };
  },
};
