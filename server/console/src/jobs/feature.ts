import { WrenchIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import type { ConsoleFeature } from "../feature";
import { JobPage } from "./JobPage";
import { JobsPage } from "./JobsPage";
import { useProvisionalJobCount } from "./queries";

export const jobsFeature: ConsoleFeature = {
  routes: [
    { path: "/jobs", Component: JobsPage },
    { path: "/jobs/:id", Component: JobPage },
  ],
  sidebarItem: {
    label: "Jobs",
    path: "/jobs",
    icon: WrenchIcon,
    useCount: useProvisionalJobCount,
    describeCount: (count) => `${formatCount(count, "new job")} to confirm`,
  },
};
