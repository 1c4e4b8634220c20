import type { Feature } from "../feature";
import { registerTimesheetRoutes } from "./consoleRoutes";
import { shiftEntity } from "./entity";
import { moveJobShifts } from "./moveJobShifts";

export const timesheetsFeature: Feature = {
  entities: [shiftEntity],
  registerConsoleRoutes: registerTimesheetRoutes,
  subscribeToEvents(context) {
    context.events.on("jobMerged", ({ sourceJobId, targetJobId }) =>
      moveJobShifts(context, sourceJobId, targetJobId),
    );
  },
};
