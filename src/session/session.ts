import { CATALOGUE_RECORD_ID } from "@utebook/domain/catalogueShards";

import type { OfficeClient } from "../api/officeClient";
import { CatalogueStore } from "../catalogue/catalogueStore";
import { syncCatalogue } from "../catalogue/syncCatalogue";
import type { DeviceServices } from "../device/services";
import { catalogueEntity } from "../entities/materials";
import { ENTITIES } from "../entities/registry";
import { type Namespace, openNamespace } from "../storage/namespace";
import type { ReadonlyObservable } from "../storage/observable";
import { AttachmentFiles } from "../sync/attachmentFiles";
import type { Checkpoint } from "../sync/checkpoint";
import { deleteExpiredFiles } from "../sync/deleteExpiredFiles";
import { RecordStore } from "../sync/recordStore";
import { Replica } from "../sync/replica";
import { SyncEngine } from "../sync/syncEngine";
import type { SyncLoop } from "../sync/syncLoop";
import { syncRecords } from "../sync/syncRecords";
import { UploadQueue } from "../sync/uploadQueue";
import { VoidedShiftStore } from "./voidedShiftStore";

/** The stores and sync loops of one paired worker, or of sample mode. */
export interface Session {
  mode: "paired" | "sample";
  workerId: string;
  namespace: Namespace;
  records: RecordStore;
  attachments: AttachmentFiles;
  uploadQueue: UploadQueue;
  catalogue: CatalogueStore;
  voidedShifts: VoidedShiftStore;
  checkpoint: ReadonlyObservable<Checkpoint>;
  sync: SyncEngine;
  close(): void;
}

interface SessionOptions extends Pick<Session, "mode" | "workerId"> {
  namespaceName: string;
  createClient: (records: RecordStore) => OfficeClient;
}

/** Pulls the catalogue whenever the record loop reports a revision that the phone lacks. */
function addCatalogueLoop(
  { catalogue, records, sync }: Pick<Session, "catalogue" | "records" | "sync">,
  client: OfficeClient,
): void {
  const loop = sync.addLoop(() => {
    const revision = records.findRecord(catalogueEntity, CATALOGUE_RECORD_ID)?.revision ?? null;
    return syncCatalogue(catalogue, client, revision);
  });
  records.getView(catalogueEntity).subscribe(() => void loop.requestPass());
}

/** The upload failures from an outage are stale as soon as the record loop succeeds again. */
function retryUploadsOnRecovery({
  sync,
  uploadQueue,
}: Pick<Session, "sync" | "uploadQueue">): void {
  const { status } = sync.recordLoop;
  let wasFailing = false;
  status.subscribe(() => {
    const isFailing = status.getValue().failure !== null;
    if (wasFailing && !isFailing) {
      uploadQueue.retryFailedUploads();
    }
    wasFailing = isFailing;
  });
}

/** Loads a namespace. Nothing is sent until `sync.start()` is called. */
export async function openSession(
  services: DeviceServices,
  { mode, workerId, namespaceName, createClient }: SessionOptions,
): Promise<Session> {
  const namespace = openNamespace(services, namespaceName);
  const storeServices = { ...namespace, logError: services.logError };
  const replica = await Replica.open(storeServices, ENTITIES);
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
  retryUploadsOnRecovery({ sync, uploadQueue });
  await deleteExpiredFiles(replica, attachments, ENTITIES, services.clock.getCurrentTime()).catch(
    services.logError,
  );

  const catalogue = await CatalogueStore.open(namespace.storage);
  addCatalogueLoop({ catalogue, records, sync }, client);

  const voidedShifts = await VoidedShiftStore.open(storeServices, replica);

  function close(): void {
    sync.stop();
    namespace.close();
  }

  const { checkpoint } = replica.checkpoints;
  return {
    mode,
    workerId,
    namespace,
    records,
    attachments,
    uploadQueue,
    catalogue,
    voidedShifts,
    checkpoint,
    sync,
    close,
  };
}
