import type { Feature } from "../feature";
import { registerPhoneManagementRoutes } from "./consoleRoutes";
import { registerUnpairRoute } from "./phoneRoutes";

export const phonesFeature: Feature = {
  registerPhoneRoutes: registerUnpairRoute,
  registerConsoleRoutes: registerPhoneManagementRoutes,
};
