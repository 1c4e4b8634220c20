import { Button, Card, Progress, SimpleGrid, Stack, Text } from "@mantine/core";
import { CheckCircleIcon, WarningCircleIcon } from "@phosphor-icons/react";
import { formatInteger } from "@utebook/domain/money";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link, useParams } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { formatRelativeTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { PageHeader } from "../ui/PageHeader";
import { RecordBoundary } from "../ui/RecordBoundary";
import { StatTile } from "../ui/StatTile";
import { DiscardButton } from "./DiscardButton";
import { ImportStatusChip } from "./ImportStatusChip";
import { PreviewStep } from "./PreviewStep";
import { WarningTable } from "./WarningTable";

const PROGRESS_INTERVAL_MS = 250;

function ImportProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <Card>
      <Stack gap="sm">
        <Text fw={600}>Importing… {Math.round(fraction * 100)}%</Text>
        <Progress
          aria-label="Import progress"
          value={fraction * 100}
          color="var(--color-success)"
          size="lg"
          radius="xl"
        />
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
      <SimpleGrid cols={{ base: 2, md: 4 }} spacing="sm">
        <StatTile label="Added" value={formatInteger(report.addedCount)} />
        <StatTile label="Changed" value={formatInteger(report.changedCount)} />
        <StatTile label="Removed" value={formatInteger(report.removedCount)} />
        <StatTile label="Skipped" value={formatInteger(report.skippedCount)} />
      </SimpleGrid>
      <WarningTable warnings={report.warnings} warningCount={report.warningCount} />
    </>
  );
}

function ResultStep({ priceFile }: { priceFile: Schemas["PriceFileImport"] }): ReactNode {
  const { status, report, errorMessage } = priceFile;
  return (
    <>
      <PageHeader
        title={priceFile.supplierName}
        subtitle={joinDetails(priceFile.fileName, formatRelativeTime(priceFile.updatedAt))}
        status={<ImportStatusChip status={status} />}
      >
        <Button component={Link} to="/catalogues" variant="default">
          Back to catalogues
        </Button>
      </PageHeader>
      {status === "queued" && <ImportProgress fraction={priceFile.progress} />}
      {report && <ImportReport report={report} />}
      {errorMessage && (
        <EmptyState
          icon={WarningCircleIcon}
          tone="danger"
          title="Nothing was changed"
          message={errorMessage}
        >
          <DiscardButton importId={priceFile.id} />
        </EmptyState>
      )}
    </>
  );
}

export function PriceFilePage(): ReactNode {
  const { importId = "" } = useParams();
  const importQuery = api.useQuery(
    "get",
    "/api/price-files/{id}",
    { params: { path: { id: importId } } },
    { refetchInterval: ({ state }) => state.data?.status === "queued" && PROGRESS_INTERVAL_MS },
  );
  return (
    <RecordBoundary query={importQuery}>
      {(priceFile) =>
        priceFile.status === "uploaded" ? (
          <PreviewStep key={priceFile.id} priceFile={priceFile} />
        ) : (
          <ResultStep priceFile={priceFile} />
        )
      }
    </RecordBoundary>
  );
}
