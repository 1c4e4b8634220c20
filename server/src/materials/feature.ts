import type { Feature } from "../feature";
import { materialLineEntity } from "./entity";
import { moveJobMaterialLines } from "./service";

export const materialsFeature: Feature = {
  entities: [materialLineEntity],
  subscribeToEvents({ database, events }) {
    events.on("jobMerged", ({ sourceJobId, targetJobId }) =>
      moveJobMaterialLines(database, sourceJobId, targetJobId),
    );
  },
};
