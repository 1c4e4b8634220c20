import { Button, Card, Group } from "@mantine/core";
import { keepPreviousData } from "@tanstack/react-query";
import type { LocalDate } from "@utebook/domain/localDate";
import { type ReactNode, useState } from "react";
import { z } from "zod/mini";

import { api } from "../api/client";
import { DateInput } from "../ui/DateInput";
import { showError, showSuccess } from "../ui/notifications";
import { QueryBoundary } from "../ui/QueryBoundary";
import { Section } from "../ui/Section";
import { ExportPreview } from "./ExportPreview";

interface NextExportProps {
  initialToDate: LocalDate;
  onCreated: () => void;
}

export function NextExport({ initialToDate, onCreated }: NextExportProps): ReactNode {
  const [toDate, setToDate] = useState(initialToDate);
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

  return (
    <Section title="Next export">
      <Card>
        <Group justify="space-between">
          <DateInput
            label="Pay period ends"
            w="13rem"
            value={toDate}
            error={isDateValid ? null : "Enter a date."}
            onChange={setToDate}
          />
          <Button
            disabled={!hasLines || previewQuery.isPlaceholderData}
            loading={createExport.isPending}
            onClick={() => createExport.mutate({ body: { toDate } })}
          >
            Create export
          </Button>
        </Group>
      </Card>
      {isDateValid && (
        <QueryBoundary query={previewQuery}>
          {(preview) => <ExportPreview preview={preview} />}
        </QueryBoundary>
      )}
    </Section>
  );
}
