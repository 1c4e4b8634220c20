import { Anchor, Text } from "@mantine/core";
import { CheckCircleIcon, InfoIcon, WarningIcon } from "@phosphor-icons/react";
import { formatHours } from "@utebook/domain/hours";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { formatDate } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { CATEGORY_LABELS } from "./categoryLabels";
import { WorkerTotalsTable } from "./WorkerTotalsTable";

interface ExportPreviewProps {
  preview: Schemas["PayrollExportPreview"];
  shouldSuggestThisWeek: boolean;
}

/** Links to the oldest ended week that has an unapproved shift, or else to this week. */
function UnapprovedShiftsNotice({ shiftCount }: { shiftCount: number }): ReactNode {
  const oldestWeek = api.useQuery("get", "/api/timesheets/unapproved-weeks").data?.[0];
  return (
    <Notice tone="warning" icon={WarningIcon}>
      This leaves out {formatCount(shiftCount, "shift")} that you haven’t approved. Whatever you
      approve later goes into the next export.{" "}
      <Anchor
        component={Link}
        to={oldestWeek ? `/timesheets?date=${oldestWeek.weekStartDate}` : "/timesheets"}
      >
        Review shifts
      </Anchor>
    </Notice>
  );
}

function UndecidedLeaveNotice({ requestCount }: { requestCount: number }): ReactNode {
  return (
    <Notice tone="warning" icon={WarningIcon}>
      This leaves out {formatCount(requestCount, "leave request")} that you haven’t decided.{" "}
      <Anchor component={Link} to="/leave">
        Review leave
      </Anchor>
    </Notice>
  );
}

export function ExportPreview({ preview, shouldSuggestThisWeek }: ExportPreviewProps): ReactNode {
  const { workerTotals, corrections, unapprovedShiftCount, undecidedLeaveCount } = preview;
  return (
    <>
      {unapprovedShiftCount > 0 && <UnapprovedShiftsNotice shiftCount={unapprovedShiftCount} />}
      {undecidedLeaveCount > 0 && <UndecidedLeaveNotice requestCount={undecidedLeaveCount} />}
      {workerTotals.length > 0 ? (
        <WorkerTotalsTable totals={workerTotals} />
      ) : (
        <Notice tone="neutral" icon={CheckCircleIcon}>
          No approved hours or leave are left to export up to this date.
          {shouldSuggestThisWeek && " To pay for the days since, choose “This week”."}
        </Notice>
      )}
      {corrections.length > 0 && (
        <Section title="Changes to earlier exports" detail="Included above">
          <RowGroup label="Changes to earlier exports">
            {corrections.map(
              ({ sourceId, workerName, date, category, customerName, centihours }) => (
                <Row
                  key={`${sourceId} ${date} ${category}`}
                  title={joinDetails(workerName, formatDate(date))}
                  subtitle={joinDetails(CATEGORY_LABELS[category], customerName)}
                >
                  <Text fw={700}>
                    {centihours > 0 ? "+" : "−"}
                    {formatHours(Math.abs(centihours))}
                  </Text>
                </Row>
              ),
            )}
          </RowGroup>
          <Notice tone="info" icon={InfoIcon}>
            These keep their original dates. After importing, check that your pay run includes them.
          </Notice>
        </Section>
      )}
    </>
  );
}
