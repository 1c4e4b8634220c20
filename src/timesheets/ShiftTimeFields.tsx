import type { Interval } from "@utebook/domain/hours";
import { setEndTime, setStartTime } from "@utebook/domain/pickedTimes";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type Shift, shiftEntity } from "../entities/shift";
import { useRecords } from "../session/useRecords";
import { Columns } from "../ui/Columns";
import { formatTime } from "../ui/dateFormats";
import { DateTimeField } from "../ui/DateTimeField";
import { FieldError } from "../ui/Field";
import { isShiftOvernight } from "./daySummary";
import { isShiftForgotten } from "./openShift";
import { proposeForgottenEnd } from "./proposedTimes";

interface ShiftTimeFieldsProps {
  shift: Shift;
  now: string;
  error: string | undefined;
  onChange: (times: Interval) => void;
}

export function ShiftTimeFields({ shift, now, error, onChange }: ShiftTimeFieldsProps): ReactNode {
  const { workDate, startAt, endAt } = shift;
  const allShifts = useRecords(shiftEntity);
  const isForgotten = isShiftForgotten(shift, allShifts, now);
  const proposedEndAt = isForgotten ? proposeForgottenEnd(shift, allShifts, now) : now;
  const openPlaceholder = isForgotten ? "Choose" : "Still on";
  return (
    <View style={{ gap: 4 }}>
      <Columns>
        <DateTimeField
          label="Start"
          mode="time"
          value={new Date(startAt)}
          groupError={error}
          onChange={(time) =>
            onChange(setStartTime(shift, workDate, formatTime(time.toISOString())))
          }
        />
        <DateTimeField
          label={isShiftOvernight(shift) ? "Finish (next day)" : "Finish"}
          mode="time"
          value={new Date(endAt ?? proposedEndAt)}
          placeholder={endAt === null ? openPlaceholder : undefined}
          groupError={error}
          onChange={(time) => onChange(setEndTime(shift, workDate, formatTime(time.toISOString())))}
        />
      </Columns>
      <FieldError error={error} />
    </View>
  );
}
