import { mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";

import { describe, expect, it } from "vitest";

import { createBackup } from "../../test/backups";
import { createTemporaryDirectory, createTestOffice } from "../../test/testOffice";
import { pruneArchives } from "./archives";

const OLD_DATES = ["2025-03-01", "2025-04-01", "2025-05-01", "2025-06-01"];
const RECENT_DATES = ["2026-10-18", "2026-11-01", "2026-12-01", "2027-01-01"];

function createArchives(dataDirectory, dates) {
  for (const date of dates) {
    mkdirSync(path.join(dataDirectory, `replaced-${date}-120000-000`));
  }
}

function listArchiveDates(dataDirectory) {
  return readdirSync(dataDirectory).flatMap(
    (name) => /^replaced-(.+)-120000/.exec(name)?.[1] ?? [],
  );
}

describe("pruneArchives", () => {
  it.each([
    ["the newest three of any age", OLD_DATES, OLD_DATES.slice(1)],
    ["every archive of the last 90 days", ["2026-10-16", ...RECENT_DATES], RECENT_DATES],
    ["a renamed archive", ["2024-audit", ...RECENT_DATES], ["2024-audit", ...RECENT_DATES]],
  ])("retains %s", async (_description, dates, expectedDates) => {
    const dataDirectory = createTemporaryDirectory();
    createArchives(dataDirectory, dates);

    await pruneArchives({ dataDirectory }, "2027-01-15T06:00:00.000Z");

    expect(listArchiveDates(dataDirectory)).toEqual(expectedDates);
  });
});

describe("an expired archive", () => {
  it("is deleted after a backup", async () => {
    const office = await createTestOffice();
    const { dataDirectory } = office.context.config;
    createArchives(dataDirectory, OLD_DATES);

    await createBackup(office);

    expect(listArchiveDates(dataDirectory)).toEqual(OLD_DATES.slice(1));
  });

  it("is retained while backups fail", async () => {
    const office = await createTestOffice();
    const { dataDirectory } = office.context.config;
    office.context.logger.level = "silent";
    createArchives(dataDirectory, OLD_DATES);
    const directory = createTemporaryDirectory();
    await office.requestConsole("PUT", "/api/backups/location", { directory });
    rmSync(directory, { recursive: true });

    await createBackup(office);

    expect(listArchiveDates(dataDirectory)).toEqual(OLD_DATES);
  });
});
