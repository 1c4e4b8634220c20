import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";

import { type Job, jobEntity } from "../entities/job";
import type { RecordPresenter } from "../session/recordPresenter";
import { formatJobSubtitle } from "./jobLabels";

export const jobPresenter: RecordPresenter<Job> = {
  entity: jobEntity,
  summarizeRecord: (job) => ({
    icon: WrenchIcon,
    title: job.customerName,
    subtitle: formatJobSubtitle(job),
  }),
};
