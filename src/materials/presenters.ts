import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";

import { jobEntity } from "../entities/job";
import { type MaterialLine, materialLineEntity } from "../entities/materials";
import { formatJobTitle } from "../jobs/jobLabels";
import { resolveJob } from "../jobs/resolveJob";
import type { RecordPresenter } from "../session/recordPresenter";
import { formatLineQuantity } from "./lineLabels";

const materialLinePresenter: RecordPresenter<MaterialLine> = {
  entity: materialLineEntity,
  summarizeRecord: (line, records) => ({
    icon: BarcodeIcon,
    title: line.description,
    subtitle: formatJobTitle(resolveJob(records.getView(jobEntity).getValue(), line.jobId)),
    details: formatLineQuantity(line),
    href: `/material/${line.id}`,
  }),
};

export const MATERIAL_PRESENTERS: RecordPresenter[] = [materialLinePresenter];
