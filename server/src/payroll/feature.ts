import type { Feature } from "../feature";
import { registerPayrollRoutes } from "./consoleRoutes";

export const payrollFeature: Feature = { registerConsoleRoutes: registerPayrollRoutes };
