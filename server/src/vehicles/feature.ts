import type { Feature } from "../feature";
import { assignmentEntity, readingEntity, vehicleEntity } from "./entities";
import { registerLogBookRoutes } from "./logBookRoutes";
import { moveJobTrips } from "./mergedJobs";
import { registerReadingRoutes } from "./readingRoutes";
import { enqueueWorkDay } from "./suggestionQueue";
import { startTripSuggestions } from "./suggestTrips";
import { tripEntity } from "./tripEntity";
import { registerVehicleRoutes } from "./vehicleRoutes";

export const vehiclesFeature: Feature = {
  entities: [vehicleEntity, assignmentEntity, readingEntity, tripEntity],
  registerConsoleRoutes(app, context) {
    registerVehicleRoutes(app, context);
    registerLogBookRoutes(app, context);
    registerReadingRoutes(app, context);
  },
  subscribeToEvents({ database, events }) {
    events.on("workDayChanged", (workDay) => enqueueWorkDay(database, workDay));
    events.on("jobMerged", ({ sourceJobId }) => moveJobTrips(database, sourceJobId));
  },
  startBackgroundWork: startTripSuggestions,
};
