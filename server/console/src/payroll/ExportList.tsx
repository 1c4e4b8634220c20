import { Button } from "@mantine/core";
import { DownloadSimpleIcon, FileTextIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import { formatHours } from "@utebook/domain/hours";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { formatDate, formatRelativeTime } from "../ui/formats";
import { PageFooter } from "../ui/PageFooter";
import { QueryBoundary } from "../ui/QueryBoundary";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

interface ExportListProps {
  page: number;
  onPageChange: (page: number) => void;
}

const FORMAT_LABELS = { csv: "CSV", myob: "MYOB" };

function ExportRow({ payrollExport }: { payrollExport: Schemas["PayrollExport"] }): ReactNode {
  const { number, toDate, workerCount, centihours, createdAt } = payrollExport;
  return (
    <Row
      icon={FileTextIcon}
      title={`Export ${number}, up to ${formatDate(toDate)}`}
      subtitle={joinDetails(
        formatHours(centihours),
        formatCount(workerCount, "worker"),
        `created ${formatRelativeTime(createdAt)}`,
      )}
    >
      {Object.entries(FORMAT_LABELS).map(([format, label]) => (
        <Button
          key={format}
          component="a"
          href={`/api/payroll/exports/${number}/${format}`}
          download
          variant="default"
          size="sm"
          aria-label={`Download export ${number} as ${label}`}
          leftSection={<DownloadSimpleIcon weight="bold" />}
        >
          {label}
        </Button>
      ))}
    </Row>
  );
}

export function ExportList({ page, onPageChange }: ExportListProps): ReactNode {
  const query = api.useQuery(
    "get",
    "/api/payroll/exports",
    { params: { query: { page } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <Section title="Exports">
      <QueryBoundary query={query}>
        {({ exports, ...pageInfo }) =>
          exports.length === 0 ? (
            <EmptyState
              icon={FileTextIcon}
              title="No exports yet"
              message="Each export stays here, to download as CSV or for MYOB. Check that the payroll names match yours first."
            />
          ) : (
            <>
              <RowGroup label="Exports">
                {exports.map((payrollExport) => (
                  <ExportRow key={payrollExport.number} payrollExport={payrollExport} />
                ))}
              </RowGroup>
              <PageFooter pageInfo={pageInfo} noun="export" onPageChange={onPageChange} />
            </>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
