import type { Feature } from "../feature";
import { registerLeaveRoutes } from "./consoleRoutes";
import { leaveBalancesEntity, leaveRequestEntity } from "./entities";

export const leaveFeature: Feature = {
  entities: [leaveBalancesEntity, leaveRequestEntity],
  registerConsoleRoutes: registerLeaveRoutes,
};
