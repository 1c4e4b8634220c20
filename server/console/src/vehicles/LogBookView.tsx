import { Button, Group } from "@mantine/core";
import {
  CalendarBlankIcon,
  DownloadSimpleIcon,
  NotebookIcon,
  PrinterIcon,
} from "@phosphor-icons/react";
import type { Period } from "@utebook/domain/logBook";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { DateInput } from "../ui/DateInput";
import { EmptyState } from "../ui/EmptyState";
import { QueryBoundary } from "../ui/QueryBoundary";
import { JourneyTable } from "./JourneyTable";
import { LogBookNotices } from "./LogBookNotices";
import { LogBookSummary } from "./LogBookSummary";
import { usePeriod } from "./usePeriod";

const DATE_FIELDS: { name: keyof Period; label: string }[] = [
  { name: "fromDate", label: "From" },
  { name: "toDate", label: "To" },
];

function LogBookContent({ logBook }: { logBook: Schemas["LogBook"] }): ReactNode {
  return (
    <>
      <LogBookSummary logBook={logBook} />
      <LogBookNotices logBook={logBook} />
      {logBook.days.length === 0 ? (
        <EmptyState
          icon={NotebookIcon}
          title="No trips in this period"
          message="Trips appear here once a driver confirms them on their phone and syncs."
        />
      ) : (
        <JourneyTable days={logBook.days} />
      )}
    </>
  );
}

export function LogBookView({ vehicle }: { vehicle: Schemas["Vehicle"] }): ReactNode {
  const [period, updatePeriod] = usePeriod(vehicle.logBookStartDate);
  const logBookQuery = api.useQuery("get", "/api/vehicles/{id}/log-book", {
    params: { path: { id: vehicle.id }, query: period },
  });
  const { error, isSuccess } = logBookQuery;
  const csvUrl = `/api/vehicles/${vehicle.id}/log-book.csv?${new URLSearchParams({ ...period })}`;
  return (
    <>
      <Group gap="sm" align="flex-end" data-print="hidden">
        <Group gap="sm" align="flex-start">
          {DATE_FIELDS.map(({ name, label }) => (
            <DateInput
              key={name}
              label={label}
              w="10rem"
              value={period[name]}
              onChange={(date) => updatePeriod({ [name]: date })}
            />
          ))}
        </Group>
        {isSuccess && (
          <Group gap="sm" ml="auto" wrap="nowrap">
            <Button
              component="a"
              href={csvUrl}
              download
              variant="default"
              leftSection={<DownloadSimpleIcon weight="bold" />}
            >
              Download CSV
            </Button>
            <Button leftSection={<PrinterIcon weight="bold" />} onClick={() => window.print()}>
              Print
            </Button>
          </Group>
        )}
      </Group>
      {error?.code === "invalidInput" ? (
        <EmptyState icon={CalendarBlankIcon} title="Check the dates" message={error.message} />
      ) : (
        <QueryBoundary query={logBookQuery}>
          {(logBook) => <LogBookContent logBook={logBook} />}
        </QueryBoundary>
      )}
    </>
  );
}
