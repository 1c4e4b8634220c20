import { zodResolver } from "@hookform/resolvers/zod";
import { formatLeaveCentihours } from "@utebook/domain/leave";
import { listWeekdays, STANDARD_DAY_CENTIHOURS } from "@utebook/domain/leaveDays";
import { findLeavePeriodError } from "@utebook/domain/leaveRules";
import { getLocalDate } from "@utebook/domain/localDate";
import { formatCount } from "@utebook/domain/textFormats";
import moment from "moment";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useCurrentTime } from "../device/useCurrentTime";
import { useErrorHaptic } from "../device/useErrorHaptic";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { DateTimeField } from "../ui/DateTimeField";
import { FormTextField } from "../ui/FormTextField";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { BalancePreview } from "./BalancePreview";
import {
  changePeriodDate,
  createTimeOffValues,
  getEnteredCentihours,
  type LeavePeriod,
  timeOffSchema,
} from "./leaveForms";
import { describeRequest, formatLeavePeriod } from "./leaveLabels";
import { findOverlappingRequest, projectBalance } from "./leaveRequests";
import { LeaveTypeField } from "./LeaveTypeField";
import { useLeaveBalances } from "./useLeave";
import { useNewLeaveRequest } from "./useNewLeaveRequest";

function getHoursHint({ fromDate, toDate }: LeavePeriod, now: string): string | undefined {
  if (findLeavePeriodError(fromDate, toDate) !== null) {
    return undefined;
  }
  const weekdays = formatCount(listWeekdays(fromDate, toDate).length, "weekday");
  return `${formatLeavePeriod(fromDate, toDate, now)}: ${weekdays} at ${formatLeaveCentihours(STANDARD_DAY_CENTIHOURS)} hours. Change it for part days or public holidays.`;
}

export function TimeOffScreen(): ReactNode {
  const now = useCurrentTime();
  const playErrorHaptic = useErrorHaptic();
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues: createTimeOffValues(getLocalDate(new Date(now))),
    resolver: zodResolver(timeOffSchema),
    mode: "onTouched",
  });
  const { otherRequests, sendRequest } = useNewLeaveRequest(formState.isDirty);
  const [type, fromDate, toDate, hours] = useWatch({
    control,
    name: ["type", "fromDate", "toDate", "hours"],
  });
  const period = { fromDate, toDate };
  const centihours = getEnteredCentihours(hours);
  const balance = useLeaveBalances().get(type);
  const overlappingRequest = findOverlappingRequest(otherRequests, period);

  function applyDate(fieldName: keyof LeavePeriod, date: Date): void {
    const values = changePeriodDate(getValues(), fieldName, getLocalDate(date));
    for (const name of ["fromDate", "toDate", "hours"] as const) {
      setValue(name, values[name], { shouldDirty: true });
    }
    void trigger(values.hours === "" ? "toDate" : ["toDate", "hours"]);
  }

  const sendButton = (
    <Button
      label="Send request"
      size="large"
      isBusy={formState.isSubmitting}
      onPress={handleSubmit(
        ({ note }) => sendRequest({ kind: "timeOff", type, ...period, centihours, note }),
        playErrorHaptic,
      )}
    />
  );
  return (
    <Screen header={<StackHeader title="Request leave" />} footer={sendButton}>
      <ScrollBody>
        <LeaveTypeField
          value={type}
          onChange={(value) => setValue("type", value, { shouldDirty: true })}
        />
        <Columns minWidth={150}>
          <DateTimeField
            mode="date"
            label="First day"
            value={moment(fromDate).toDate()}
            onChange={(date) => applyDate("fromDate", date)}
          />
          <DateTimeField
            mode="date"
            label="Last day"
            value={moment(toDate).toDate()}
            error={formState.errors.toDate?.message}
            onChange={(date) => applyDate("toDate", date)}
          />
        </Columns>
        {overlappingRequest && (
          <Banner
            icon={WarningIcon}
            tone="warning"
            message={`This overlaps leave you’ve already asked for: ${describeRequest(overlappingRequest, now)}.`}
          />
        )}
        <FormTextField
          control={control}
          name="hours"
          label="Hours"
          hint={getHoursHint(period, now)}
          inputMode="decimal"
          autoComplete="off"
        />
        <FormTextField control={control} name="note" label="Note (optional)" multiline />
        <BalancePreview
          projection={balance && projectBalance(balance, otherRequests, centihours)}
          remainingLabel="Left after this leave"
        />
      </ScrollBody>
    </Screen>
  );
}
