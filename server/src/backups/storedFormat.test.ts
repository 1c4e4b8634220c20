import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { describe, expect, it } from "vitest";

import { restoreBackup } from "../../test/backups";
import { createTestOffice } from "../../test/testOffice";
import { getStoredFilePath } from "../files/storedFiles";
import { shifts } from "../timesheets/tables";

const BACKUP_DIRECTORY = fileURLToPath(
  new URL("../../test/fixtures/format1Backup/2027-01-15-170000-3a97a1a4", import.meta.url),
);

async function restoreFixture() {
  const office = await restoreBackup(await createTestOffice(), { directory: BACKUP_DIRECTORY });
  return office.context;
}

// The fixture is what a released server wrote. Never regenerate it.
describe("a backup at format version 1", () => {
  it("restores its shift", async () => {
    const { database } = await restoreFixture();

    expect(database.select().from(shifts).all()).toMatchObject([{ note: "Replaced the valve" }]);
  });

  it("restores its stored file", async () => {
    const { config } = await restoreFixture();

    expect(readFileSync(getStoredFilePath(config, "photo-1.jpg"), "utf8")).toBe("photo bytes");
  });
});
