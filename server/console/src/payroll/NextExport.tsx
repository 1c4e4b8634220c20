import { Button, Card, Group, SegmentedControl } from "@mantine/core";
import { keepPreviousData } from "@tanstack/react-query";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { type ReactNode, useState } from "react";
import { z } from "zod/mini";

import { api } from "../api/client";
import { confirmAction } from "../ui/confirmAction";
import { DateInput } from "../ui/DateInput";
import { formatDate } from "../ui/formats";
import { showError, showSuccess } from "../ui/notifications";
import { QueryBoundary } from "../ui/QueryBoundary";
import { Section } from "../ui/Section";
import { useCurrentTime } from "../ui/useCurrentTime";
import { ExportPreview } from "./ExportPreview";
import { getPeriodEndDates } from "./payPeriod";

// Aligns the other controls with the date field, which can have an error below it.
const INPUT_LABEL_HEIGHT = 25;

interface NextExportProps {
  weekEndDate: LocalDate;
  onCreated: () => void;
}

export function NextExport({ weekEndDate, onCreated }: NextExportProps): ReactNode {
  const today = getLocalDate(useCurrentTime());
  const { lastWeekEndDate, thisWeekEndDate, defaultEndDate } = getPeriodEndDates(
    weekEndDate,
    today,
  );
  const [toDate, setToDate] = useState(defaultEndDate);
  const isDateValid = z.iso.date().safeParse(toDate).success;
  const previewQuery = api.useQuery(
    "get",
    "/api/payroll/next-export",
    { params: { query: { toDate } } },
    { enabled: isDateValid, placeholderData: keepPreviousData },
  );
  const createExport = api.useMutation("post", "/api/payroll/exports", {
    onError: showError,
    onSuccess({ number }) {
      showSuccess(`Export ${number} is ready to download.`);
      onCreated();
    },
  });
  const hasLines = (previewQuery.data?.workerTotals.length ?? 0) > 0;
  const shouldSuggestThisWeek = weekEndDate === thisWeekEndDate && toDate === lastWeekEndDate;

  function submitExport(): void {
    createExport.mutate({ body: { toDate } });
  }

  function confirmFutureExport(): void {
    confirmAction({
      title: `Export up to ${formatDate(toDate)}?`,
      message:
        "That date is still to come. All approved leave up to then goes into this pay, and an export can’t be undone.",
      confirmLabel: "Create export",
      tone: "warning",
      onConfirm: submitExport,
    });
  }

  return (
    <Section title="Next export">
      <Card>
        <Group gap="sm" align="flex-start">
          <DateInput
            label="Pay period ends"
            w="13rem"
            value={toDate}
            error={isDateValid ? null : "Enter a date."}
            onChange={setToDate}
          />
          <SegmentedControl
            aria-label="Week to export"
            mt={INPUT_LABEL_HEIGHT}
            data={[
              { value: lastWeekEndDate, label: "Last week" },
              { value: thisWeekEndDate, label: "This week" },
            ]}
            value={toDate}
            onChange={setToDate}
          />
          <Button
            disabled={!hasLines || previewQuery.isPlaceholderData}
            loading={createExport.isPending}
            ml="auto"
            mt={INPUT_LABEL_HEIGHT}
            onClick={toDate > today ? confirmFutureExport : submitExport}
          >
            Create export
          </Button>
        </Group>
      </Card>
      {isDateValid && (
        <QueryBoundary query={previewQuery}>
          {(preview) => (
            <ExportPreview preview={preview} shouldSuggestThisWeek={shouldSuggestThisWeek} />
          )}
        </QueryBoundary>
      )}
    </Section>
  );
}
