import type { Feature } from "../feature";
import { registerTimesheetRoutes } from "./consoleRoutes";
import { registerCorrectionRoutes } from "./correctionRoutes";
import { shiftEntity } from "./entity";
import { moveJobShifts } from "./moveJobShifts";

export const timesheetsFeature: Feature = {
  entities: [shiftEntity],
  registerConsoleRoutes(app, context) {
    registerTimesheetRoutes(app, context);
    registerCorrectionRoutes(app, context);
  },
  subscribeToEvents(context) {
    context.events.on("jobMerged", ({ sourceJobId, targetJobId }) =>
      moveJobShifts(context, sourceJobId, targetJobId),
    );
  },
};
