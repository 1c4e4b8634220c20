import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { useServices } from "../device/ServicesContext";
import { type Job, jobEntity } from "../entities/job";
import { type LocalMaterialLine, materialLineEntity } from "../entities/materials";
import { useJobLookup } from "../jobs/useJobs";
import { useSession } from "../session/contexts";
import { useRecordMap, useRecords } from "../session/useRecords";
import { JobMaterials } from "./jobMaterials";
import { listJobLines } from "./materialLines";

/** Returns the job that the route's `jobId` parameter names. */
export function useRouteJob(): Job {
  return useJobLookup()(useLocalSearchParams<{ jobId: string }>().jobId);
}

export function useJobLines(jobId: string): LocalMaterialLine[] {
  const lines = useRecords(materialLineEntity);
  const jobs = useRecordMap(jobEntity);
  return useMemo(() => listJobLines(lines, jobs, jobId), [lines, jobs, jobId]);
}

export function useJobMaterials(jobId: string): JobMaterials {
  const session = useSession();
  const services = useServices();
  return useMemo(() => new JobMaterials(session, services, jobId), [session, services, jobId]);
}
