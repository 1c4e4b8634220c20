import { Card, Progress, SimpleGrid, Stack, Text } from "@mantine/core";
import { CheckCircleIcon } from "@phosphor-icons/react";
import { formatCount, formatInteger, joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatRelativeTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { PageHeader } from "../ui/PageHeader";
import { StatTile } from "../ui/StatTile";
import { FailedImport } from "./FailedImport";
import { ImportStatusChip } from "./ImportStatusChip";
import { WarningTable } from "./WarningTable";

function ImportProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <Card>
      <Stack gap="sm">
        <Text fw={600}>Importing… {Math.round(fraction * 100)}%</Text>
        <Progress aria-label="Import progress" value={fraction * 100} />
        <Text c="dimmed">
          Phones keep the old prices until it finishes. You can leave this page.
        </Text>
      </Stack>
    </Card>
  );
}

function ImportReport({ report }: { report: Schemas["ImportReport"] }): ReactNode {
  return (
    <>
      <Notice tone="success" icon={CheckCircleIcon} role="status">
        This list has {formatCount(report.itemCount, "item")}. Each phone gets it when it next
        syncs.
      </Notice>
      <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="sm">
        <StatTile label="Added" value={formatInteger(report.addedCount)} />
        <StatTile label="Changed" value={formatInteger(report.changedCount)} />
        <StatTile label="Removed" value={formatInteger(report.removedCount)} />
        <StatTile label="Skipped" value={formatInteger(report.skippedCount)} />
      </SimpleGrid>
      <WarningTable warnings={report.warnings} warningCount={report.warningCount} />
    </>
  );
}

export function ResultStep({ priceFile }: { priceFile: Schemas["PriceFileImport"] }): ReactNode {
  const { status, report, errorMessage } = priceFile;
  return (
    <>
      <PageHeader
        parentPath="/catalogues"
        title={priceFile.supplierName}
        subtitle={joinDetails(priceFile.fileName, formatRelativeTime(priceFile.updatedAt))}
        status={<ImportStatusChip status={status} />}
      />
      {status === "queued" && <ImportProgress fraction={priceFile.progress} />}
      {report && <ImportReport report={report} />}
      {errorMessage && <FailedImport priceFile={priceFile} errorMessage={errorMessage} />}
    </>
  );
}
