import type { ConsoleFeature } from "../feature";
import { PayrollExportPage } from "./PayrollExportPage";

export const payrollFeature: ConsoleFeature = {
  routes: [{ path: "/timesheets/export", Component: PayrollExportPage }],
};
