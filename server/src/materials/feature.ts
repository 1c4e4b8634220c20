import type { Feature } from "../feature";
import { registerMaterialRoutes } from "./consoleRoutes";
import { materialLineEntity } from "./entity";
import { moveJobMaterialLines } from "./service";

export const materialsFeature: Feature = {
  entities: [materialLineEntity],
  registerConsoleRoutes: registerMaterialRoutes,
  subscribeToEvents({ database, events }) {
    events.on("jobMerged", ({ sourceJobId, targetJobId }) =>
      moveJobMaterialLines(database, sourceJobId, targetJobId),
    );
  },
};
