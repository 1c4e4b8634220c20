import { describe, expect, it, vi } from "vitest";

import { createShift, toInstant } from "../../test/factories";
import { createErrorReply } from "../../test/fakeServer";
import { startPairedPhone } from "../../test/pairedPhone";
import { photoEntity } from "../entities/photo";
import { shiftEntity } from "../entities/shift";
import { savePhoto } from "../photos/savePhoto";

const PHOTO_URI = `data:image/jpeg;base64,${btoa("photo bytes")}`;

/** Saves a photo and syncs its record, with `handleUpload` as the office's upload route. */
async function startPhoneWithPhoto(handleUpload) {
  const { phone, server } = await startPairedPhone();
  server.routes["PUT /photos/:id"] = handleUpload;
  const photoId = await savePhoto(phone.session, phone.services, PHOTO_URI);
  await phone.session.sync.recordLoop.requestPass();
  return { phone, server, photoId };
}

describe("the upload queue", () => {
  it("uploads a file once", async () => {
    const bodies = [];
    const { phone } = await startPhoneWithPhoto(
      ({ body }) => bodies.push(String(body)) && { status: 204 },
    );

    await phone.runSync();
    await phone.runSync();

    expect(bodies).toEqual([expect.stringContaining("photo bytes")]);
  });

  it("does not delay a shift while an upload is stalled", async () => {
    const { phone } = await startPhoneWithPhoto(() => new Promise(() => {}));

    await phone.session.records.saveRecord(shiftEntity, createShift());
    await phone.session.sync.recordLoop.requestPass();

    expect(phone.session.records.listRecords(shiftEntity)).toMatchObject([{ syncState: "synced" }]);
  });

  it.each([
    [415, { reason: "refused", message: "Refused." }],
    [507, null],
  ])(
    "after status %i keeps the upload, with the rejection %o",
    async (status, expectedRejection) => {
      const { phone } = await startPhoneWithPhoto(() =>
        createErrorReply(status, "refused", "Refused."),
      );

      await phone.runSync();

      expect(phone.session.uploadQueue.uploads.getValue()).toMatchObject([
        { rejection: expectedRejection },
      ]);
    },
  );

  it.each([
    ["took", { status: 204 }],
    ["refused", createErrorReply(404, "notFound")],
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

  it("uploads no file that the office has, though a refused edit predates the upload", async () => {
    const { phone, server, photoId } = await startPhoneWithPhoto(() =>
      createErrorReply(507, "diskFull"),
    );
    const photo = { id: photoId, takenAt: toInstant("08:00"), uploadedAt: null };
    server.publishRecord("photo", { ...photo, uploadedAt: toInstant("08:01") });
    server.refuseItems({ reason: "conflict", message: "Conflict." });

    await phone.session.records.saveRecord(photoEntity, photo);
    await phone.runSync();

    expect(phone.session.uploadQueue.uploads.getValue()).toEqual([]);
  });
});
