import type { Feature } from "./feature";
import { jobsFeature } from "./jobs/feature";
import { phonesFeature } from "./phones/feature";
import { timesheetsFeature } from "./timesheets/feature";
import { workersFeature } from "./workers/feature";

export const FEATURES: Feature[] = [workersFeature, phonesFeature, jobsFeature, timesheetsFeature];
