import { open, readdir } from "node:fs/promises";

import { expect, it, onTestFinished } from "vitest";

import { addStoredFile } from "../../test/backups";
import { createCaptureItem } from "../../test/captures";
import { createPairedOffice } from "../../test/testPhone";
import { getFilesDirectory, getStoredFilePath } from "../files/storedFiles";
import { getPageFileName } from "./files";
import { saveExtractionResult } from "./processCapture";
import { deleteCapture, getCapture } from "./store";

it("replaces a rendered page atomically, so that a running backup reads it whole", async () => {
  const { office, phone } = await createPairedOffice();
  const item = createCaptureItem({ mime: "application/pdf" });
  await phone.pushItems(item);
  const fileName = getPageFileName(item.entityId, 0);
  addStoredFile(office, fileName, "first render");
  const openFile = await open(getStoredFilePath(office.context.config, fileName));
  onTestFinished(() => openFile.close());

  await saveExtractionResult(office.context, item.entityId, { pages: [Buffer.from("second")] });

  const response = await office.requestConsole("GET", `/api/captures/${item.entityId}/pages/0`);
  expect([await openFile.readFile("utf8"), response.body]).toEqual(["first render", "second"]);
});

it("leaves no page of a capture that is discarded while its pages are written", async () => {
  const { office, phone } = await createPairedOffice();
  const { context } = office;
  const item = createCaptureItem({ mime: "application/pdf" });
  await phone.pushItems(item);

  const pendingSave = saveExtractionResult(context, item.entityId, {
    pages: [Buffer.from("page")],
  });
  deleteCapture(context, getCapture(context.database, item.entityId));
  await pendingSave;

  expect(await readdir(getFilesDirectory(context.config))).toEqual([]);
});
