import type { Feature } from "../feature";
import { registerCaptureFileRoutes } from "./consoleRoutes";
import { captureEntity } from "./entity";
import { startExtractionQueue } from "./extractionQueue";
import { registerCapturePhoneRoutes } from "./phoneRoutes";
import { moveJobCaptures } from "./store";

export const capturesFeature: Feature = {
  entities: [captureEntity],
  registerPhoneRoutes: registerCapturePhoneRoutes,
  registerConsoleRoutes: registerCaptureFileRoutes,
  subscribeToEvents({ database, events }) {
    events.on("jobMerged", ({ sourceJobId, targetJobId }) =>
      moveJobCaptures(database, sourceJobId, targetJobId),
    );
  },
  startBackgroundWork: startExtractionQueue,
};
