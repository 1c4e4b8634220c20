import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";

import type { Shift } from "../entities/shift";
import { useJobLookup } from "../jobs/useJobs";
import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { Banner } from "../ui/Banner";
import { formatShortDate, formatTime } from "../ui/dateFormats";
import { useAction } from "../ui/useAction";
import { sortShifts } from "./openShift";
import { formatShiftTimes } from "./shiftLabels";

function formatVoidMessage(shift: Shift, customerName: string): string {
  const times = shift.endAt ? formatShiftTimes(shift) : `from ${formatTime(shift.startAt)}`;
  const dateAndTimes = `${formatShortDate(shift.workDate)} ${times}`;
  return `Your ${customerName} shift, ${dateAndTimes}, was removed. Tell the office if that’s wrong.`;
}

export function VoidedShiftBanners(): ReactNode {
  const { voidedShifts } = useSession();
  const shifts = useObservable(voidedShifts.shifts);
  const getJob = useJobLookup();
  const runAction = useAction();
  return sortShifts(shifts).map((shift) => (
    <Banner
      key={shift.id}
      message={formatVoidMessage(shift, getJob(shift.jobId).customerName)}
      icon={WarningIcon}
      tone="warning"
      actions={[
        { label: "OK", onPress: () => runAction(() => voidedShifts.removeShift(shift.id)) },
      ]}
    />
  ));
}
