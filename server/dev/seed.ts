import { MONDAY } from "@utebook/domain/localDate";
import { SAMPLE_BUSINESS_NAME, SAMPLE_JOBS, SAMPLE_WORKERS } from "@utebook/domain/sampleBusiness";

import type { OfficeContext } from "../src/context";
import { createJob } from "../src/jobs/service";
import { findOffice, setUpOffice } from "../src/office/service";
import { createWorker } from "../src/workers/service";
import { seedCaptures } from "./seedCaptures";
import { seedCatalogue } from "./seedCatalogue";
import { seedMaterials } from "./seedMaterials";
import { seedProfiles } from "./seedProfiles";
import { seedSettings } from "./seedSettings";
import { seedShifts } from "./seedShifts";
import { seedVehicles } from "./seedVehicles";
import testLogin from "./testLogin.json";

const FEATURE_SEEDS: ((context: OfficeContext) => Promise<void> | void)[] = [
  seedShifts,
  seedCatalogue,
  seedSettings,
  seedMaterials,
  seedCaptures,
  seedVehicles,
  seedProfiles,
];

/** Adds the sample business and the test login, unless the office is already set up. */
export async function seedEmptyDatabase(context: OfficeContext): Promise<void> {
  if (findOffice(context.database)) {
    return;
  }
  await setUpOffice(context, {
    businessName: SAMPLE_BUSINESS_NAME,
    computerName: "Front office iMac",
    password: testLogin.password,
  });
  for (const worker of SAMPLE_WORKERS) {
    createWorker(context.database, { ...worker, weekStartsOn: MONDAY });
  }
  for (const job of SAMPLE_JOBS.toSorted((left, right) =>
    left.number.localeCompare(right.number),
  )) {
    createJob(context, job);
  }
  for (const seedFeature of FEATURE_SEEDS) {
    await seedFeature(context);
  }
}
