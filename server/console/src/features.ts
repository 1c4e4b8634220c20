import type { ConsoleFeature } from "./feature";
import { jobsFeature } from "./jobs/feature";
import { phonesFeature } from "./phones/feature";
import { timesheetsFeature } from "./timesheets/feature";
import { workersFeature } from "./workers/feature";

/** In sidebar order. `/` redirects to the first sidebar item. */
export const FEATURES: ConsoleFeature[] = [
  timesheetsFeature,
  jobsFeature,
  workersFeature,
  phonesFeature,
];
