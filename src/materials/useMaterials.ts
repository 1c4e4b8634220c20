import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { useServices } from "../device/ServicesContext";
import { type Job, jobEntity } from "../entities/job";
import {
  type LocalMaterialLine,
  type MaterialLine,
  materialLineEntity,
} from "../entities/materials";
import { useJobLookup } from "../jobs/useJobs";
import { useSession } from "../session/contexts";
import { useRecordMap, useRecords } from "../session/useRecords";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { JobMaterials, listJobLines } from "./jobMaterials";

/** Each resolves to whether the change was saved, and shows any failure. */
interface LineActions {
  updateLine(lineId: string, changes: Partial<MaterialLine>): Promise<boolean>;
  /** Offers Undo afterwards. */
  removeLine(line: MaterialLine): Promise<boolean>;
}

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

export function useLineActions(): LineActions {
  const { records } = useSession();
  const runAction = useAction();
  const showToast = useToast();
  return {
    updateLine: (lineId, changes) =>
      runAction(() =>
        records.updateRecord(materialLineEntity, lineId, (line) => ({ ...line, ...changes })),
      ),

    removeLine: (line) =>
      runAction(async () => {
        await records.deleteRecord(materialLineEntity, line.id);
        const restoreLine = (): Promise<void> => records.saveRecord(materialLineEntity, line);
        showToast({
          message: `Removed ${line.description}`,
          action: { label: "Undo", onPress: () => runAction(restoreLine) },
        });
      }),
  };
}
