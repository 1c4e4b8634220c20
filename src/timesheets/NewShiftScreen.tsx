import { type ReactNode, useState } from "react";

import { useServices } from "../device/ServicesContext";
import { type Shift, shiftEntity } from "../entities/shift";
import { useSession } from "../session/contexts";
import { proposeShiftTimes } from "./proposedTimes";
import { ShiftForm } from "./ShiftForm";
import { useDateParameter } from "./useDateParameter";
import { useRecentJobIds } from "./useShifts";

export function NewShiftScreen(): ReactNode {
  const { clock, random } = useServices();
  const { records, workerId } = useSession();
  const workDate = useDateParameter();
  const [lastJobId = ""] = useRecentJobIds();
  const [shift] = useState((): Shift => ({
    id: random.createUuid(),
    workerId,
    jobId: lastJobId,
    workDate,
    ...proposeShiftTimes(records.listRecords(shiftEntity), workDate, clock.getCurrentTime()),
    breaks: [],
    note: "",
    state: "completed",
    locked: false,
  }));
  return <ShiftForm shift={shift} />;
}
