import type { Interval } from "@utebook/domain/hours";
import { setEndTime, setStartTime } from "@utebook/domain/pickedTimes";
import moment from "moment";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Shift } from "../entities/shift";
import { Columns } from "../ui/Columns";
import { formatTime } from "../ui/dateFormats";
import { DateTimeField } from "../ui/DateTimeField";
import { FieldError } from "../ui/Field";
import { isShiftOvernight } from "./daySummary";
import { isShiftForgotten } from "./openShift";

interface ShiftTimeFieldsProps {
  shift: Shift;
  now: string;
  error: string | undefined;
  onChange: (times: Interval) => void;
}

const DEFAULT_SHIFT_HOURS = 8.5;

export function ShiftTimeFields({ shift, now, error, onChange }: ShiftTimeFieldsProps): ReactNode {
  const { workDate, startAt, endAt } = shift;
  const isForgotten = isShiftForgotten(shift, now);
  const proposedEndAt = isForgotten
    ? moment(startAt).add(DEFAULT_SHIFT_HOURS, "hours").toISOString()
    : now;
  const openPlaceholder = isForgotten ? "Choose" : "Still on";
  return (
    <View style={{ gap: 4 }}>
      <Columns>
        <DateTimeField
          label="Start"
          mode="time"
          value={new Date(startAt)}
          onChange={(time) =>
            onChange(setStartTime(shift, workDate, formatTime(time.toISOString())))
          }
        />
        <DateTimeField
          label={isShiftOvernight(shift) ? "Finish (next day)" : "Finish"}
          mode="time"
          value={new Date(endAt ?? proposedEndAt)}
          placeholder={endAt === null ? openPlaceholder : undefined}
          onChange={(time) => onChange(setEndTime(shift, workDate, formatTime(time.toISOString())))}
        />
      </Columns>
      <FieldError error={error} />
    </View>
  );
}
