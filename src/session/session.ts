import type { OfficeClient } from "../api/officeClient";
import type { DeviceServices } from "../device/services";
import { ENTITIES } from "../entities/registry";
import { type Namespace, openNamespace } from "../storage/namespace";
import type { ReadonlyObservable } from "../storage/observable";
import { AttachmentFiles } from "../sync/attachmentFiles";
import type { Checkpoint } from "../sync/checkpoint";
import { RecordStore } from "../sync/recordStore";
import { Replica } from "../sync/replica";
import { SyncEngine } from "../sync/syncEngine";
import type { SyncLoop } from "../sync/syncLoop";
import { syncRecords } from "../sync/syncRecords";
import { UploadQueue } from "../sync/uploadQueue";

/** The stores and sync loops of one paired worker, or of sample mode. */
export interface Session {
  mode: "paired" | "sample";
  workerId: string;
  namespace: Namespace;
  records: RecordStore;
  attachments: AttachmentFiles;
  uploadQueue: UploadQueue;
  checkpoint: ReadonlyObservable<Checkpoint>;
  sync: SyncEngine;
  close(): void;
}

export interface SessionOptions extends Pick<Session, "mode" | "workerId"> {
  namespaceName: string;
  createClient: (records: RecordStore) => OfficeClient;
}

/** Loads a namespace. Nothing is sent until `sync.start()` is called. */
export async function openSession(
  services: DeviceServices,
  { mode, workerId, namespaceName, createClient }: SessionOptions,
): Promise<Session> {
  const namespace = openNamespace(services, namespaceName);
  const replica = await Replica.open({ ...namespace, logError: services.logError }, ENTITIES);
  const records = new RecordStore(
    replica,
    services.random,
    () => void sync.recordLoop.requestPass(),
  );
  const client = createClient(records);
  const sync: SyncEngine = new SyncEngine(services, () =>
    syncRecords(replica, client, services.clock),
  );

  const attachments = await AttachmentFiles.open(namespace.files);
  const uploadQueue = new UploadQueue(
    replica,
    attachments,
    ENTITIES,
    () => void uploadLoop.requestPass(),
  );
  const uploadLoop: SyncLoop = sync.addLoop(() =>
    uploadQueue.sendUploads(client, () => void sync.recordLoop.requestPass()),
  );
  await uploadQueue.deleteExpiredFiles(services.clock.getCurrentTime()).catch(services.logError);

  function close(): void {
    sync.stop();
    namespace.close();
  }

  const { checkpoint } = replica.checkpoints;
  return { mode, workerId, namespace, records, attachments, uploadQueue, checkpoint, sync, close };
}
