import type { ReactNode } from "react";

import type { Job } from "../entities/job";
import { useIsLargeText } from "../ui/fontScale";
import { InitialsTile } from "../ui/IconTile";
import { Row, type RowProps } from "../ui/Row";
import { formatJobSubtitle } from "./jobLabels";

export function JobRow({
  job,
  ...rowProps
}: { job: Job } & Pick<RowProps, "trailing" | "onPress">): ReactNode {
  return (
    <Row
      title={job.customerName}
      subtitle={formatJobSubtitle(job)}
      leading={!useIsLargeText() && <InitialsTile name={job.customerName} />}
      {...rowProps}
    />
  );
}
