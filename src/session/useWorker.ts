import { MONDAY } from "@utebook/domain/localDate";

import { type Worker, workerEntity } from "../entities/worker";
import { useSession } from "./contexts";
import { usePairing } from "./usePairing";
import { useRecordMap } from "./useRecords";

/** Returns the session's worker. Until the first pull, the pay rate is unknown and reads as 0. */
export function useWorker(): Worker {
  const { workerId } = useSession();
  const displayName = usePairing()?.workerName ?? "";
  const worker = useRecordMap(workerEntity).get(workerId);
  return (
    worker ?? {
      id: workerId,
      displayName,
      payRateCents: 0,
      weekStartsOn: MONDAY,
      isArchived: false,
    }
  );
}
