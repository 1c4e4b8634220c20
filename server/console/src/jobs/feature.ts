import { WrenchIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import type { ConsoleFeature, PendingTask } from "../feature";
import { JobPage } from "./JobPage";
import { JobsPage } from "./JobsPage";
import { useJobSearch } from "./queries";

const sidebarItem = { label: "Jobs", path: "/jobs", icon: WrenchIcon };

export function useProvisionalJobsTask(): PendingTask {
  const count = useJobSearch({ isProvisional: "true" }).data?.totalCount ?? 0;
  return { sidebarItem, count, title: `${formatCount(count, "new job")} to confirm` };
}

export const jobsFeature: ConsoleFeature = {
  routes: [
    { path: "/jobs", Component: JobsPage },
    { path: "/jobs/:id", Component: JobPage },
  ],
  sidebarItem,
};
