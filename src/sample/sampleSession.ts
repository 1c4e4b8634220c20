import type { DeviceServices } from "../device/services";
import { openSession, type Session } from "../session/session";
import { deleteNamespace } from "../storage/namespace";
import { createSampleClient } from "./sampleClient";
import { SAMPLE_WORKER_ID } from "./sampleSource";

const SAMPLE_NAMESPACE_NAME = "sample";
const ACTIVE_MARKER_PATH = `${SAMPLE_NAMESPACE_NAME}/active`;

export async function isSampleActive({ files }: Pick<DeviceServices, "files">): Promise<boolean> {
  return (await files.readText(ACTIVE_MARKER_PATH)) !== null;
}

/** Opens and starts the sample session. Its client has no transport, so it cannot connect. */
export async function startSampleSession(services: DeviceServices): Promise<Session> {
  await services.files.writeText(ACTIVE_MARKER_PATH, "");
  const session = await openSession(services, {
    mode: "sample",
    workerId: SAMPLE_WORKER_ID,
    namespaceName: SAMPLE_NAMESPACE_NAME,
    createClient: (records) => createSampleClient(services.clock, records),
  });
  await session.sync.start();
  return session;
}

export function deleteSampleData(services: DeviceServices): Promise<void> {
  return deleteNamespace(services, SAMPLE_NAMESPACE_NAME);
}
