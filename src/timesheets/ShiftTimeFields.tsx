import type { Interval } from "@utebook/domain/hours";
import { getLocalDate } from "@utebook/domain/localDate";
import { setEndTime, setStartTime } from "@utebook/domain/pickedTimes";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Shift } from "../entities/shift";
import { Columns } from "../ui/Columns";
import { formatTime } from "../ui/dateFormats";
import { DateTimeField } from "../ui/DateTimeField";
import { FieldError } from "../ui/Field";
import { isShiftForgotten } from "./openShift";

interface ShiftTimeFieldsProps {
  shift: Shift;
  now: string;
  error: string | undefined;
  onChange: (times: Interval) => void;
}

export function ShiftTimeFields({ shift, now, error, onChange }: ShiftTimeFieldsProps): ReactNode {
  const { workDate, startAt, endAt } = shift;
  const isOvernight = endAt !== null && getLocalDate(new Date(endAt)) > workDate;
  const openPlaceholder = isShiftForgotten(shift, now) ? "Choose" : "Still on";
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
          label={isOvernight ? "Finish (next day)" : "Finish"}
          mode="time"
          value={new Date(endAt ?? now)}
          placeholder={endAt === null ? openPlaceholder : undefined}
          onChange={(time) => onChange(setEndTime(shift, workDate, formatTime(time.toISOString())))}
        />
      </Columns>
      <FieldError error={error} />
    </View>
  );
}
