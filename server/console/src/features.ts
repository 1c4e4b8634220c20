import { backupsFeature } from "./backups/feature";
import { billsFeature } from "./bills/feature";
import { cataloguesFeature } from "./catalogues/feature";
import { contactsFeature } from "./contacts/feature";
import type { ConsoleFeature } from "./feature";
import { invoicesFeature } from "./invoices/feature";
import { jobsFeature } from "./jobs/feature";
import { leaveFeature } from "./leave/feature";
import { payrollFeature } from "./payroll/feature";
import { phonesFeature } from "./phones/feature";
import { settingsFeature } from "./settings/feature";
import { timesheetsFeature } from "./timesheets/feature";
import { todayFeature } from "./today/feature";
import { vehiclesFeature } from "./vehicles/feature";
import { workersFeature } from "./workers/feature";

/** In sidebar order. `/` redirects to the first sidebar item. */
export const FEATURES: ConsoleFeature[] = [
  todayFeature,
  timesheetsFeature,
  payrollFeature,
  jobsFeature,
  invoicesFeature,
  billsFeature,
  leaveFeature,
  cataloguesFeature,
  vehiclesFeature,
  contactsFeature,
  workersFeature,
  phonesFeature,
  backupsFeature,
  settingsFeature,
];
