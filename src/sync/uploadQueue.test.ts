import { describe, expect, it, vi } from "vitest";

import { createShift, toInstant } from "../../test/factories";
import { createErrorReply } from "../../test/fakeServer";
import { startPairedPhone } from "../../test/pairedPhone";
import { TransportError } from "../device/transport";
import { photoEntity } from "../entities/photo";
import { shiftEntity } from "../entities/shift";
import { savePhoto } from "../photos/savePhoto";

const PHOTO_URI = `data:image/jpeg;base64,${btoa("photo bytes")}`;
const DISK_FULL_REPLY = createErrorReply(507, "diskFull", "The disk is full.");

/** Saves a photo and syncs its record, with `handleUpload` as the office's upload route. */
async function startPhoneWithPhoto(handleUpload) {
  const { phone, server } = await startPairedPhone();
  server.routes["PUT /photos/:id"] = handleUpload;
  const photoId = await savePhoto(phone.session, phone.services, PHOTO_URI);
  await phone.session.sync.recordLoop.requestPass();
  return { phone, server, photoId };
}

function listUploadIds(phone) {
  return phone.session.uploadQueue.uploads.getValue().map((upload) => upload.entityId);
}

describe("the upload queue", () => {
  it("uploads a file once", async () => {
    const handleUpload = vi.fn(() => ({ status: 204 }));
    const { phone } = await startPhoneWithPhoto(handleUpload);

    await phone.runSync();
    await phone.runSync();

    const bodies = handleUpload.mock.calls.map(([request]) => String(request.body));
    expect(bodies).toEqual([expect.stringContaining("photo bytes")]);
  });

  it("does not delay a shift while an upload is stalled", async () => {
    const { phone } = await startPhoneWithPhoto(() => new Promise(() => {}));

    await phone.session.records.saveRecord(shiftEntity, createShift());
    await phone.session.sync.recordLoop.requestPass();

    expect(phone.session.records.listRecords(shiftEntity)).toMatchObject([{ syncState: "synced" }]);
  });

  it.each([
    [415, { reason: "rejected", message: "Rejected." }],
    [507, null],
  ])(
    "after status %i keeps the upload, with the rejection %o",
    async (status, expectedRejection) => {
      const { phone } = await startPhoneWithPhoto(() =>
        createErrorReply(status, "rejected", "Rejected."),
      );

      await phone.runSync();

      expect(phone.session.uploadQueue.uploads.getValue()).toMatchObject([
        { rejection: expectedRejection },
      ]);
    },
  );

  it("reports the office's reason for a failed upload", async () => {
    const { phone } = await startPhoneWithPhoto(() => DISK_FULL_REPLY);

    await phone.runSync();

    expect(phone.session.uploadQueue.failure.getValue()).toEqual({
      kind: "officeError",
      message: "The disk is full.",
    });
  });

  it("reports no failure once the upload has succeeded", async () => {
    const { phone, server } = await startPhoneWithPhoto(() => DISK_FULL_REPLY);
    await phone.runSync();
    server.routes["PUT /photos/:id"] = () => ({ status: 204 });

    await phone.runSync();

    expect(phone.session.uploadQueue.failure.getValue()).toBeNull();
  });

  it("attempts every upload once in a pass, despite server errors", async () => {
    const { phone, server } = await startPhoneWithPhoto(() => DISK_FULL_REPLY);
    await savePhoto(phone.session, phone.services, PHOTO_URI);
    await phone.session.sync.waitUntilIdle();
    const handleUpload = vi.fn(() => DISK_FULL_REPLY);
    server.routes["PUT /photos/:id"] = handleUpload;

    await phone.runSync();

    expect(handleUpload).toHaveBeenCalledTimes(2);
  });

  it("sends a later upload while an earlier one keeps timing out", async () => {
    const { phone, photoId } = await startPhoneWithPhoto(() => DISK_FULL_REPLY);
    await phone.session.sync.waitUntilIdle();
    vi.spyOn(phone.services.transport, "uploadFiles").mockImplementation(async ({ url }) => {
      if (url.endsWith(photoId)) {
        throw new TransportError("timeout", "No response");
      }
      return { status: 204, body: "" };
    });

    await savePhoto(phone.session, phone.services, PHOTO_URI);
    await phone.session.sync.waitUntilIdle();

    expect(listUploadIds(phone)).toEqual([photoId]);
  });

  it("skips its backoff when the records sync after an outage", async () => {
    const { phone, server } = await startPhoneWithPhoto(() => DISK_FULL_REPLY);
    const listChanges = server.routes["GET /sync/pull"];
    server.routes["GET /sync/pull"] = () => DISK_FULL_REPLY;
    await phone.runSync();
    server.routes["GET /sync/pull"] = listChanges;
    server.routes["PUT /photos/:id"] = () => ({ status: 204 });

    await phone.session.sync.recordLoop.requestPass();
    await phone.session.sync.waitUntilIdle();

    expect(listUploadIds(phone)).toEqual([]);
  });

  it.each([
    ["accepted", { status: 204 }],
    ["rejected", createErrorReply(404, "notFound")],
  ])("uploads a file again after a restore, if the office %s it before", async (_, reply) => {
    const handleUpload = vi.fn(() => reply);
    const { phone, server } = await startPhoneWithPhoto(handleUpload);
    await phone.session.sync.waitUntilIdle();
    const listChanges = server.routes["GET /sync/pull"];
    server.routes["GET /sync/pull"] = (request) => ({
      body: { ...listChanges(request).body, position: "restored-epoch:1" },
    });

    await phone.runSync();
    await phone.session.sync.waitUntilIdle();

    expect(handleUpload).toHaveBeenCalledTimes(2);
  });

  it("uploads no file that the office has, though a rejected edit predates the upload", async () => {
    const { phone, server, photoId } = await startPhoneWithPhoto(() => DISK_FULL_REPLY);
    const photo = { id: photoId, takenAt: toInstant("08:00"), uploadedAt: null };
    server.publishRecord("photo", { ...photo, uploadedAt: toInstant("08:01") });
    server.rejectItems({ reason: "conflict", message: "Conflict." });

    await phone.session.records.saveRecord(photoEntity, photo);
    await phone.runSync();

    expect(phone.session.uploadQueue.uploads.getValue()).toEqual([]);
  });
});
