import { backupsFeature } from "./backups/feature";
import { billsFeature } from "./bills/feature";
import { capturesFeature } from "./captures/feature";
import { catalogueFeature } from "./catalogue/feature";
import { contactsFeature } from "./contacts/feature";
import { discoveryFeature } from "./discovery/feature";
import type { Feature } from "./feature";
import { invoicesFeature } from "./invoices/feature";
import { jobsFeature } from "./jobs/feature";
import { leaveFeature } from "./leave/feature";
import { materialsFeature } from "./materials/feature";
import { payrollFeature } from "./payroll/feature";
import { phonesFeature } from "./phones/feature";
import { photosFeature } from "./photos/feature";
import { profileFeature } from "./profile/feature";
import { settingsFeature } from "./settings/feature";
import { timesheetsFeature } from "./timesheets/feature";
import { vehiclesFeature } from "./vehicles/feature";
import { workersFeature } from "./workers/feature";

export const FEATURES: Feature[] = [
  workersFeature,
  phonesFeature,
  jobsFeature,
  timesheetsFeature,
  photosFeature,
  catalogueFeature,
  materialsFeature,
  settingsFeature,
  invoicesFeature,
  capturesFeature,
  billsFeature,
  contactsFeature,
  vehiclesFeature,
  profileFeature,
  leaveFeature,
  payrollFeature,
  discoveryFeature,
  backupsFeature,
];
