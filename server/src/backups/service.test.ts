import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, it, vi } from "vitest";

import { addStoredFile, createBackup, listObjectPaths } from "../../test/backups";
import { createTemporaryDirectory, createTestOffice } from "../../test/testOffice";
import { getStoredFilePath } from "../files/storedFiles";
import { getOffice } from "../office/service";
import { createBackupIfDue } from "./automaticBackups";
import { getBackupList, getBackupStatus } from "./service";

async function getStatus(office) {
  return (await office.requestConsole("GET", "/api/backups/status")).json();
}

function setLocation(office, directory) {
  return office.requestConsole("PUT", "/api/backups/location", { directory });
}

function readAllFiles(directory) {
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(files.map((file) => readFileSync(path.join(file.parentPath, file.name))));
}

/** Returns an office whose last backup failed because its drive is not mounted. */
async function createOfficeWithoutDrive() {
  const office = await createTestOffice();
  office.context.logger.level = "silent";
  await setLocation(office, createTemporaryDirectory());
  const { directory } = await getStatus(office);
  renameSync(directory, `${directory}-unmounted`);
  await createBackup(office);
  return { office, mountDrive: () => renameSync(`${directory}-unmounted`, directory) };
}

describe("a backup", () => {
  it("holds no readable key, record or file", async () => {
    const office = await createTestOffice();
    const { database, encryptionKey } = office.context;
    await office.requestConsole("PATCH", "/api/settings", {
      bsb: "063000",
      accountNumber: "987654321",
    });
    addStoredFile(office, "docket.pdf", "docket text");

    const bytes = readAllFiles(path.dirname((await createBackup(office)).directory));

    const secrets = [
      "987654321",
      "docket text",
      "PRIVATE KEY",
      encryptionKey.export(),
      encryptionKey.export().toString("hex"),
      getOffice(database).backupKey,
    ];
    expect(secrets.filter((secret) => bytes.includes(secret))).toEqual([]);
  });

  it("does not copy a file twice", async () => {
    const office = await createTestOffice();
    addStoredFile(office, "photo.jpg", "photo bytes");
    const [objectPath] = listObjectPaths(await createBackup(office));
    const ciphertext = readFileSync(objectPath);

    await createBackup(office);

    expect(readFileSync(objectPath)).toEqual(ciphertext);
  });

  it("is not listed if it fails partway", async () => {
    const office = await createTestOffice();
    office.context.logger.level = "silent";
    await setLocation(office, createTemporaryDirectory());
    const { directory } = await getStatus(office);
    writeFileSync(path.join(directory, "files"), "not a directory");

    await createBackup(office);

    expect(readdirSync(directory)).toEqual(["files"]);
  });

  it("keeps a deleted file until the last backup that holds it expires", async () => {
    const office = await createTestOffice();
    addStoredFile(office, "photo.jpg", "photo bytes");
    await createBackup(office);
    rmSync(getStoredFilePath(office.context.config, "photo.jpg"));

    const objectCounts = [];
    for (const minute of [1, 2, 3, 4, 5]) {
      office.setCurrentTime(`2027-01-15T06:0${minute}:00.000Z`);
      objectCounts.push(listObjectPaths(await createBackup(office)).length);
    }

    expect(objectCounts).toEqual([1, 1, 1, 1, 0]);
  });
});

describe("a backup that is running when the server stops", () => {
  async function stopDuringBackup() {
    const office = await createTestOffice();
    const { context } = office;
    const logError = vi.spyOn(context.logger, "error");
    const { directory } = await getStatus(office);
    addStoredFile(office, "photo.jpg", "photo bytes");
    const backupOutcome = Promise.allSettled([createBackupIfDue(context)]);
    const snapshotDirectory = path.join(context.config.dataDirectory, "snapshot.tmp");
    await vi.waitUntil(() => existsSync(snapshotDirectory), { interval: 1, timeout: 30_000 });
    await office.close();
    await backupOutcome;
    return { context, logError, directory };
  }

  it("is not reported as a failure", async () => {
    const { context, logError } = await stopDuringBackup();

    expect(logError).not.toHaveBeenCalled();
    expect(context.backupActivity.lastFailure).toBeNull();
  });

  it("leaves nothing in the backup directory", async () => {
    const { directory } = await stopDuringBackup();

    expect(readdirSync(directory)).toEqual([]);
  });
});

describe("daily backups", () => {
  it("run once a day without any setting", async () => {
    const office = await createTestOffice();

    for (const time of ["15T06:00", "15T06:01", "16T06:00"]) {
      office.setCurrentTime(`2027-01-${time}:00.000Z`);
      await createBackupIfDue(office.context);
    }

    expect((await getBackupList(office.context)).backups).toMatchObject([
      { trigger: "daily", createdAt: "2027-01-16T06:00:00.000Z" },
      { trigger: "daily", createdAt: "2027-01-15T06:00:00.000Z" },
    ]);
  });

  it("are overdue after two days", async () => {
    const office = await createTestOffice();
    await createBackup(office);

    office.setCurrentTime("2027-01-17T06:00:00.000Z");

    expect(getBackupStatus(office.context).problem).toBe("overdue");
  });

  it("report a drive that is not mounted", async () => {
    const { office } = await createOfficeWithoutDrive();

    expect(await getStatus(office)).toMatchObject({
      problem: "failed",
      failureMessage: "The folder can’t be found. If it’s on another drive, plug that in.",
    });
  });

  it("resume once the drive is mounted again", async () => {
    const { office, mountDrive } = await createOfficeWithoutDrive();
    mountDrive();

    office.setCurrentTime("2027-01-15T06:15:00.000Z");
    await createBackupIfDue(office.context);

    expect(await getStatus(office)).toMatchObject({
      problem: null,
      lastBackupAt: "2027-01-15T06:15:00.000Z",
    });
  });
});

describe("the backup location", () => {
  it("must exist", async () => {
    const office = await createTestOffice();

    const response = await setLocation(office, path.join(createTemporaryDirectory(), "missing"));

    expect(response.json().fieldErrors.directory).toContain("can’t be found");
  });

  it("must be an absolute path", async () => {
    const response = await setLocation(await createTestOffice(), "backups");

    expect(response.json().fieldErrors.directory).toBe("Choose a folder, or type its full path.");
  });
});
