import { Button, Table, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { ClockIcon } from "@phosphor-icons/react";
import { sumBy } from "@utebook/domain/arithmetic";
import { formatHours } from "@utebook/domain/hours";
import { sumOvertime } from "@utebook/domain/overtime";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { formatDate, formatTime } from "../ui/formats";
import { FormModal } from "../ui/FormModal";
import { HoursInput } from "../ui/HoursInput";
import { Notice } from "../ui/Notice";
import { ORDINARY_WEEK_HOURS, sumCentihours } from "./timesheetSummary";
import { getUnmarkedCentihours, listOvertimeEntries, markExcessHours } from "./weekOvertime";

interface OvertimeModalProps {
  timesheet: Schemas["Timesheet"];
  onClose: () => void;
}

const RATE_COLUMNS = [
  { fieldName: "timeAndAHalfCentihours", label: "Time and a half" },
  { fieldName: "doubleTimeCentihours", label: "Double time" },
];

export function OvertimeModal({ timesheet, onClose }: OvertimeModalProps): ReactNode {
  const markOvertime = api.useMutation("post", "/api/shifts/overtime");
  const form = useForm({ initialValues: { shifts: listOvertimeEntries(timesheet) } });
  const { shifts } = form.values;
  const overtimeCentihours = sumBy(shifts, sumOvertime);
  const ordinaryCentihours = Math.max(0, sumCentihours(shifts) - overtimeCentihours);
  const unmarkedCentihours = getUnmarkedCentihours(shifts);

  return (
    <FormModal
      title={`${timesheet.workerName}’s overtime`}
      submitLabel="Save"
      form={form}
      onSubmit={(body) => markOvertime.mutateAsync({ body })}
      onClose={onClose}
    >
      <Text c="dimmed">
        Hours you mark go to payroll in their own category. Their award says which hours count.
      </Text>
      <Table
        aria-label="Overtime by shift"
        layout="fixed"
        withRowBorders={false}
        horizontalSpacing={0}
        verticalSpacing={4}
      >
        <Table.Thead>
          <Table.Tr c="dimmed">
            <Table.Th fw={600}>Shift</Table.Th>
            {RATE_COLUMNS.map(({ label }) => (
              <Table.Th key={label} fw={600} w="7.5rem" pl={8}>
                {label}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {shifts.map(({ id, workDate, startAt, customerName, centihours }, index) => (
            <Table.Tr key={id}>
              <Table.Th scope="row">
                <Text fw={600}>{joinDetails(formatDate(workDate), formatHours(centihours))}</Text>
                <Text size="xs" c="dimmed" truncate>
                  {customerName}
                </Text>
              </Table.Th>
              {RATE_COLUMNS.map(({ fieldName, label }) => (
                <Table.Td key={fieldName} pl={8} valign="top">
                  <HoursInput
                    data-autofocus
                    aria-label={`${label}, ${formatDate(workDate)} from ${formatTime(startAt)}`}
                    {...form.getInputProps(`shifts.${index}.${fieldName}`)}
                  />
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      <Notice tone="info" icon={ClockIcon} role="status">
        {formatHours(ordinaryCentihours)} ordinary and {formatHours(overtimeCentihours)} overtime.
      </Notice>
      {unmarkedCentihours > 0 && (
        <Button variant="default" onClick={() => form.setFieldValue("shifts", markExcessHours)}>
          Mark the {formatHours(unmarkedCentihours)} over {ORDINARY_WEEK_HOURS} as time and a half
        </Button>
      )}
    </FormModal>
  );
}
