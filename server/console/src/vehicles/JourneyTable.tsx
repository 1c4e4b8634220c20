import { Box, Table, Text } from "@mantine/core";
import { WarningIcon } from "@phosphor-icons/react";
import { ODOMETER_FLAG_LABELS } from "@utebook/domain/logBook";
import { formatKm } from "@utebook/domain/odometer";
import { formatInteger, joinDetails } from "@utebook/domain/textFormats";
import { formatRoute } from "@utebook/domain/trips";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { formatList, formatDateWithYear } from "../ui/formats";
import { StatusChip } from "../ui/StatusChip";
import { TableCard } from "../ui/TableCard";
import classes from "./JourneyTable.module.css";

function formatDayKm(km: number): string | null {
  return km > 0 ? km.toLocaleString("en-AU", { minimumFractionDigits: 1 }) : null;
}

function NumberCell({ text }: { text: string | null }): ReactNode {
  return (
    <Table.Td ta="right" c={text === null ? "dimmed" : undefined}>
      {text ?? "–"}
    </Table.Td>
  );
}

function JourneyRow({ day }: { day: Schemas["LogBookDay"] }): ReactNode {
  const { openingReading, closingReading, flag, trips } = day;
  return (
    <Table.Tr className={classes.row}>
      <Table.Th scope="row">
        <span data-wrap="never">{formatDateWithYear(day.date)}</span>
        <Caption>{formatList([...new Set(trips.map((trip) => trip.workerName))])}</Caption>
      </Table.Th>
      <Table.Td data-wrap="anywhere">
        {trips.map((trip) => (
          <Text key={trip.id} size="sm">
            <b>{formatRoute(trip)}</b>{" "}
            <Text span inherit c="dimmed">
              {joinDetails(
                formatKm(trip.km ?? 0),
                trip.decision === "business" ? trip.purpose : "Private",
              )}
            </Text>
          </Text>
        ))}
        {flag && (
          <Box mt={4}>
            <StatusChip tone="warning" icon={WarningIcon} label={ODOMETER_FLAG_LABELS[flag]} />
          </Box>
        )}
      </Table.Td>
      {/* A day's only reading could be its start or its end, so it is shown as neither. */}
      <NumberCell text={closingReading && openingReading && formatInteger(openingReading.km)} />
      <NumberCell text={closingReading && formatInteger(closingReading.km)} />
      <NumberCell text={formatDayKm(day.businessKm)} />
      <NumberCell text={formatDayKm(day.privateKm)} />
    </Table.Tr>
  );
}

export function JourneyTable({ days }: { days: Schemas["LogBookDay"][] }): ReactNode {
  return (
    <>
      <TableCard label="Journeys">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={0}>Start and end date</Table.Th>
            <Table.Th>Journeys and reasons</Table.Th>
            {["Odometer start", "Odometer end", "Business km", "Private km"].map((heading) => (
              <Table.Th key={heading} w={0} ta="right">
                {heading}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {days.map((day) => (
            <JourneyRow key={day.date} day={day} />
          ))}
        </Table.Tbody>
      </TableCard>
      <Caption>
        Each entry is one day’s journeys, with that day’s first and last odometer readings as they
        were recorded. Business use is business kilometres divided by the odometer’s total. The
        ATO’s logbook method is for vehicles that carry under one tonne.
      </Caption>
    </>
  );
}
