import { describe, expect, it } from "vitest";

import { createItem } from "../../test/syncItems";
import { addWorker } from "../../test/testOffice";
import { createPairedOffice, pairPhone } from "../../test/testPhone";
import { createJpeg, createMultipartBody } from "../../test/uploads";

async function createOfficeWithPhotoRecord() {
  const fixture = await createPairedOffice();
  const item = createItem("photo", { takenAt: "2027-01-11T01:00:00.000Z" });
  await fixture.phone.pushItems(item);
  return { ...fixture, photoPath: `/photos/${item.entityId}` };
}

describe("PUT /photos/:id", () => {
  it("makes the photo available to the console", async () => {
    const { office, phone, photoPath } = await createOfficeWithPhotoRecord();
    const jpeg = await createJpeg();

    await phone.request("PUT", photoPath, createMultipartBody([jpeg]));

    expect((await office.requestConsole("GET", `/api${photoPath}`)).rawPayload).toEqual(jpeg);
  });

  it("tells the phone that the file has arrived", async () => {
    const { phone, photoPath } = await createOfficeWithPhotoRecord();

    await phone.request("PUT", photoPath, createMultipartBody([await createJpeg()]));

    expect(await phone.pullRecords("photo")).toMatchObject([
      { uploadedAt: "2027-01-15T06:00:00.000Z" },
    ]);
  });

  it.each([
    ["That file isn’t a JPEG photo.", async () => Buffer.from("<html>")],
    ["That file is over the limit of 10 MB.", async () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    ["That photo is over the limit of 50 megapixels.", () => createJpeg(8000, 6400)],
  ])("refuses with: %s", async (expectedMessage, createFile) => {
    const { phone, photoPath } = await createOfficeWithPhotoRecord();

    const response = await phone.request(
      "PUT",
      photoPath,
      createMultipartBody([await createFile()]),
    );

    expect(response.json().message).toBe(expectedMessage);
  });

  it("refuses a file for another worker's photo", async () => {
    const { office, photoPath } = await createOfficeWithPhotoRecord();
    const otherPhone = await pairPhone(office, (await addWorker(office)).id);

    const response = await otherPhone.request(
      "PUT",
      photoPath,
      createMultipartBody([await createJpeg()]),
    );

    expect(response.statusCode).toBe(404);
  });
});
