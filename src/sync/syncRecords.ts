import type { OfficeClient } from "../api/officeClient";
import { hasOfficeErrorCode } from "../api/officeError";
import type { Clock } from "../device/clock";
import { pullChanges } from "./pullChanges";
import { pushOutbox } from "./pushOutbox";
import { recoverFromRestore } from "./recoverFromRestore";
import type { Replica } from "./replica";

async function exchangeRecords(replica: Replica, client: OfficeClient): Promise<void> {
  await pushOutbox(replica, client);
  await pullChanges(replica, client);
}

/** One pass of the record loop. */
export async function syncRecords(
  replica: Replica,
  client: OfficeClient,
  clock: Clock,
): Promise<void> {
  try {
    await exchangeRecords(replica, client);
  } catch (error) {
    if (!hasOfficeErrorCode(error, "restored")) {
      throw error;
    }
    await recoverFromRestore(replica, client);
    await exchangeRecords(replica, client);
  }
  await replica.checkpoints.updateCheckpoint({ lastSyncAt: clock.getCurrentTime() });
}
