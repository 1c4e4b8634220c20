import { WarningIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Navigate, useLocation, useParams } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Notice } from "../ui/Notice";
import { PageHeader } from "../ui/PageHeader";
import { RecordBoundary } from "../ui/RecordBoundary";
import { ConfirmedJobActions } from "./ConfirmedJobActions";
import { JobAuthor } from "./JobAuthor";
import { JobBilling } from "./JobBilling";
import { JobStatusChip } from "./JobStatusChip";
import { ProvisionalJobActions } from "./ProvisionalJobActions";

function JobContent({ billing }: { billing: Schemas["JobBilling"] }): ReactNode {
  const { job } = billing;
  const listSearch = useLocation().search || `?status=${job.status}`;
  if (job.mergedIntoJobId !== null) {
    return <Navigate to={`/jobs/${job.mergedIntoJobId}`} replace />;
  }
  return (
    <>
      <PageHeader
        parentPath={`/jobs${listSearch}`}
        title={job.customerName}
        subtitle={joinDetails(job.number, job.siteSuburb, job.description)}
        status={<JobStatusChip job={job} />}
      >
        {job.isProvisional ? (
          <ProvisionalJobActions job={job} />
        ) : (
          <ConfirmedJobActions job={job} />
        )}
      </PageHeader>
      {job.isProvisional && (
        <Notice tone="warning" icon={WarningIcon}>
          <JobAuthor job={job} />. Confirm it as a new job, or merge it into one you already have.
        </Notice>
      )}
      <JobBilling key={job.id} billing={billing} />
    </>
  );
}

export function JobPage(): ReactNode {
  const { id = "" } = useParams();
  const jobQuery = api.useQuery("get", "/api/jobs/{id}/billing", { params: { path: { id } } });
  return (
    <RecordBoundary query={jobQuery}>
      {(billing) => <JobContent billing={billing} />}
    </RecordBoundary>
  );
}
