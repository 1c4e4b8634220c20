import { existsSync } from "node:fs";

import { expect, it, vi } from "vitest";

import { addStoredFile } from "../../test/backups";
import { createCaptureItem } from "../../test/captures";
import { createPairedOffice } from "../../test/testPhone";
import { getStoredFilePath } from "../files/storedFiles";
import { getPageFileName } from "./files";
import { deleteCapture, getCapture } from "./store";

async function addCapture({ office, phone }) {
  const item = createCaptureItem();
  await phone.pushItems(item);
  const fileName = getPageFileName(item.entityId, 0);
  addStoredFile(office, fileName, "page");
  const { config, database } = office.context;
  return {
    row: getCapture(database, item.entityId),
    filePath: getStoredFilePath(config, fileName),
  };
}

it("keeps the files of a capture whose deletion is rolled back", async () => {
  const fixture = await createPairedOffice();
  const { context } = fixture.office;
  const keptCapture = await addCapture(fixture);
  const deletedCapture = await addCapture(fixture);

  context.database.$client.exec("BEGIN");
  deleteCapture(context, keptCapture.row);
  context.database.$client.exec("ROLLBACK");

  // File deletion is asynchronous, so a later one shows when the first would have finished.
  deleteCapture(context, deletedCapture.row);
  await vi.waitUntil(() => !existsSync(deletedCapture.filePath), 30_000);
  expect(existsSync(keptCapture.filePath)).toBe(true);
});
