import { open } from "node:fs/promises";

import { expect, it, onTestFinished } from "vitest";

import { addStoredFile } from "../../test/backups";
import { createCaptureItem } from "../../test/captures";
import { createPairedOffice } from "../../test/testPhone";
import { getStoredFilePath } from "../files/storedFiles";
import { getPageFileName } from "./files";
import { saveExtractionResult } from "./processCapture";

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
