import type { Feature } from "../feature";
import { registerBillRoutes } from "./consoleRoutes";

export const billsFeature: Feature = { registerConsoleRoutes: registerBillRoutes };
