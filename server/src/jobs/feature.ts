import type { Feature } from "../feature";
import { registerJobRoutes } from "./consoleRoutes";
import { jobEntity } from "./entity";
import { createDefaultJobs } from "./service";

export const jobsFeature: Feature = {
  entities: [jobEntity],
  registerConsoleRoutes: registerJobRoutes,
  subscribeToEvents(context) {
    context.events.on("officeSetUp", () => createDefaultJobs(context));
  },
};
