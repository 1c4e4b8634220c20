import { describe, expect, it } from "vitest";

import { createCaptureItem, uploadCapture, waitForExtraction } from "../../test/captures";
import { addWorker } from "../../test/testOffice";
import { createPairedOffice, pairPhone } from "../../test/testPhone";
import { createJpeg } from "../../test/uploads";

async function createOfficeWithCapture(overrides?) {
  const fixture = await createPairedOffice();
  const item = createCaptureItem(overrides);
  await fixture.phone.pushItems(item);
  return { ...fixture, item };
}

describe("POST /captures", { timeout: 120_000 }, () => {
  it("answers a repeated upload with success and creates one draft bill", async () => {
    const { office, phone, item } = await createOfficeWithCapture();
    const files = [await createJpeg()];
    const firstResponse = await uploadCapture(phone, item, files);
    await waitForExtraction(phone, item);

    const secondResponse = await uploadCapture(phone, item, files);

    expect([firstResponse.statusCode, secondResponse.statusCode]).toEqual([200, 200]);
    expect(secondResponse.json().status).toBe("processed");
    expect((await office.requestConsole("GET", "/api/bills")).json().totalCount).toBe(1);
  });

  it("has stored the pages in order when it answers", async () => {
    const { office, phone, item } = await createOfficeWithCapture({ fileCount: 2 });
    const files = [await createJpeg(64, 48), await createJpeg(48, 64)];

    await uploadCapture(phone, item, files);

    const response = await office.requestConsole("GET", `/api/captures/${item.entityId}/pages/1`);
    expect(response.rawPayload).toEqual(files[1]);
  });

  it("gives the console a PDF only as a download", async () => {
    const { office, phone, item } = await createOfficeWithCapture({ mime: "application/pdf" });
    await uploadCapture(phone, item, [Buffer.from("%PDF-1.7")]);

    const response = await office.requestConsole("GET", `/api/captures/${item.entityId}/pdf`);

    expect(response.body).toBe("%PDF-1.7");
    expect(response.headers["content-disposition"]).toMatch(/^attachment;/);
  });

  it.each([
    ["That file isn’t a JPEG photo.", {}, Buffer.from("%PDF-1.7")],
    ["That file isn’t a PDF.", { mime: "application/pdf" }, Buffer.from("<html>")],
    ["That file is empty.", { mime: "application/pdf" }, Buffer.alloc(0)],
    [
      "That file is over the limit of 20 MB.",
      { mime: "application/pdf" },
      Buffer.alloc(20 * 1024 ** 2 + 1),
    ],
    ["The office received 1 of 2 files.", { fileCount: 2 }, Buffer.from("page")],
  ])("refuses with: %s", async (expectedMessage, overrides, content) => {
    const { phone, item } = await createOfficeWithCapture(overrides);

    const response = await uploadCapture(phone, item, [content]);

    expect(response.json().message).toBe(expectedMessage);
  });

  it("refuses files for another worker's capture", async () => {
    const { office, item } = await createOfficeWithCapture();
    const otherPhone = await pairPhone(office, (await addWorker(office)).id);

    const response = await uploadCapture(otherPhone, item, [await createJpeg()]);

    expect(response.statusCode).toBe(404);
  });
});

it("GET /captures/:id hides another worker's capture", async () => {
  const { office, item } = await createOfficeWithCapture();
  const otherPhone = await pairPhone(office, (await addWorker(office)).id);

  const response = await otherPhone.request("GET", `/captures/${item.entityId}`);

  expect(response.statusCode).toBe(404);
});
