import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { useWorkerName } from "../workers/useWorkerName";

export function JobAuthor({ job }: { job: Schemas["Job"] }): ReactNode {
  return `Added on site by ${useWorkerName(job.createdByWorkerId) ?? "a worker"}`;
}
