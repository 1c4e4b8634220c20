import { describe, expect, it } from "vitest";

import { createCaptureItem, uploadCapture, waitForExtraction } from "../../test/captures";
import { buildTestServer } from "../../test/testOffice";
import { createPairedOffice, createPhoneClient } from "../../test/testPhone";
import { createJpeg } from "../../test/uploads";
import { TaskError } from "../processes/taskProcess";
import { extractCapture, saveExtractionResult } from "./processCapture";
import { getCapture } from "./store";

describe("the extraction queue", { timeout: 120_000 }, () => {
  it("resumes after a restart, and makes an empty draft from a blank page", async () => {
    const { office, phone } = await createPairedOffice();
    const item = createCaptureItem();
    await phone.pushItems(item);
    await uploadCapture(phone, item, [await createJpeg()]);
    await office.close();

    const restartedOffice = await buildTestServer(office.context.config.dataDirectory);

    expect(getCapture(restartedOffice.context.database, item.entityId).status).toBe("sent");
    expect(
      await waitForExtraction(createPhoneClient(restartedOffice, phone.secret), item),
    ).toMatchObject({
      status: "processed",
      bill: { status: "draft", supplierName: "", totalCents: null },
    });
  });

  it("fails a PDF that cannot be opened", async () => {
    const { phone } = await createPairedOffice();
    const item = createCaptureItem({ mime: "application/pdf" });
    await phone.pushItems(item);

    await uploadCapture(phone, item, [Buffer.from("%PDF-1.7 truncated")]);

    expect(await waitForExtraction(phone, item)).toMatchObject({
      status: "failed",
      error: expect.stringContaining("damaged"),
      bill: null,
    });
  });

  it("makes an empty draft when reading times out", async () => {
    const { office, phone } = await createPairedOffice();
    const { context } = office;
    context.logger.level = "silent";
    const item = createCaptureItem();
    await phone.pushItems(item);
    const capture = getCapture(context.database, item.entityId);

    const result = await extractCapture(context, capture, () =>
      Promise.reject(new TaskError("SIGKILL")),
    );
    await saveExtractionResult(context, capture.id, result);

    expect(await phone.pullRecords("capture")).toMatchObject([
      { status: "processed", bill: { totalCents: null } },
    ]);
  });
});
