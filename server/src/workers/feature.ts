import type { Feature } from "../feature";
import { registerWorkerRoutes } from "./consoleRoutes";
import { workerEntity } from "./entity";

export const workersFeature: Feature = {
  entities: [workerEntity],
  registerConsoleRoutes: registerWorkerRoutes,
};
