import type { OfficeClient } from "../api/officeClient";
import { hasOfficeErrorCode } from "../api/officeError";
import type { Clock } from "../device/clock";
import { pullChanges } from "./pullChanges";
import { pushOutbox } from "./pushOutbox";
import { recoverFromRestore } from "./recoverFromRestore";
import type { Replica } from "./replica";

async function exchangeRecords(
  replica: Replica,
  client: OfficeClient,
  clock: Clock,
): Promise<void> {
  const cursor = await pushOutbox(replica, client);
  const progress = await pullChanges(replica, client, cursor);
  await replica.checkpoints.updateCheckpoint({ ...progress, lastSyncAt: clock.getCurrentTime() });
}

/** One pass of the record loop. */
export async function syncRecords(
  replica: Replica,
  client: OfficeClient,
  clock: Clock,
): Promise<void> {
  try {
    await exchangeRecords(replica, client, clock);
  } catch (error) {
    if (!hasOfficeErrorCode(error, "restored")) {
      throw error;
    }
    await recoverFromRestore(replica, client);
    await exchangeRecords(replica, client, clock);
  }
}
