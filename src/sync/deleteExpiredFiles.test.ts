import { describe, expect, it } from "vitest";

import { toInstant } from "../../test/factories";
import { createErrorReply } from "../../test/fakeServer";
import { startPairedPhone } from "../../test/pairedPhone";
import { getPhotoFileName } from "../entities/photo";
import { savePhoto } from "../photos/savePhoto";

const DAY_0 = toInstant("08:00", "2027-01-11");
const DAY_91 = toInstant("08:00", "2027-04-12");

/** Saves a photo, restarts the app at `phoneTime` and returns whether the file is still stored. */
async function hasFileAfterRestart({ uploadedAt, lastUploadedAt, phoneTime }) {
  const { phone, server } = await startPairedPhone();
  server.routes["PUT /photos/:id"] = () => createErrorReply(507, "diskFull");
  const photoId = await savePhoto(phone.session, phone.services, "data:image/jpeg;base64,");
  await phone.runSync();
  server.publishRecord("photo", { id: photoId, takenAt: DAY_0, uploadedAt });
  server.publishRecord("photo", { id: "other", takenAt: DAY_0, uploadedAt: lastUploadedAt });
  await phone.runSync();
  phone.services.clock.getCurrentTime = () => phoneTime;
  await phone.restartApp();
  return phone.session.attachments.hasFile(getPhotoFileName(photoId));
}

describe("a photo's file", () => {
  it("is deleted 91 days after its upload", async () => {
    const times = { uploadedAt: DAY_0, lastUploadedAt: DAY_91, phoneTime: DAY_91 };

    expect(await hasFileAfterRestart(times)).toBe(false);
  });

  it("is retained while the office lacks it", async () => {
    const times = { uploadedAt: null, lastUploadedAt: DAY_91, phoneTime: DAY_91 };

    expect(await hasFileAfterRestart(times)).toBe(true);
  });

  it("is retained when only the phone's clock is 91 days ahead", async () => {
    const times = { uploadedAt: DAY_0, lastUploadedAt: DAY_0, phoneTime: DAY_91 };

    expect(await hasFileAfterRestart(times)).toBe(true);
  });

  it("is retained when only the office's clock is 91 days ahead", async () => {
    const times = { uploadedAt: DAY_0, lastUploadedAt: DAY_91, phoneTime: DAY_0 };

    expect(await hasFileAfterRestart(times)).toBe(true);
  });
});
