import { readdirSync, readFileSync, truncateSync, writeFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, it } from "vitest";

import {
  addStoredFile,
  createBackup,
  listBackups,
  listObjectPaths,
  reopenOffice,
  requestRestore,
  restoreBackup,
} from "../../test/backups";
import { buildTestServer, createTestOffice, OWNER_PASSWORD } from "../../test/testOffice";
import { createPairedOffice, createPhoneClient } from "../../test/testPhone";
import { resetPassword } from "../sessions/resetPassword";

const NEW_PASSWORD = "copper pipe elbow";

function changePassword(office) {
  const passwords = { currentPassword: OWNER_PASSWORD, newPassword: NEW_PASSWORD };
  return office.requestConsole("PUT", "/api/password", passwords);
}

async function resetPasswordAndSignIn(office) {
  await resetPassword(office.context, NEW_PASSWORD);
  await office.requestConsole("POST", "/api/session", { password: NEW_PASSWORD });
}

function editManifest({ directory }, changes) {
  const filePath = path.join(directory, "manifest.json");
  const manifest = JSON.parse(readFileSync(filePath, "utf8"));
  writeFileSync(filePath, JSON.stringify({ ...manifest, ...changes }));
}

function truncateFile({ directory }, fileName) {
  truncateSync(path.join(directory, fileName), 100);
}

describe("a restore", () => {
  it.each([
    [
      "a newer backup format",
      (backup) => editManifest(backup, { formatVersion: 2 }),
      "backupTooNew",
    ],
    [
      "a newer database",
      (backup) => editManifest(backup, { databaseVersion: 999 }),
      "backupTooNew",
    ],
    ["a truncated database", (backup) => truncateFile(backup, "database.enc"), "backupDamaged"],
    ["a truncated manifest", (backup) => truncateFile(backup, "manifest.json"), "backupDamaged"],
  ])("refuses %s and changes nothing", async (_description, modifyBackup, expectedCode) => {
    const office = await createTestOffice();
    const backup = await createBackup(office);
    const fileNames = readdirSync(office.context.config.dataDirectory);
    modifyBackup(backup);

    const response = await requestRestore(office, backup);

    expect(response.json().code).toBe(expectedCode);
    expect(readdirSync(office.context.config.dataDirectory)).toEqual(fileNames);
  });

  it.each([
    ["change", changePassword],
    ["reset", resetPasswordAndSignIn],
  ])("needs the new password for a backup made after a %s", async (_description, setPassword) => {
    const office = await createTestOffice();
    await setPassword(office);
    const backup = await createBackup(office);
    const newComputer = await buildTestServer();

    expect((await requestRestore(newComputer, backup)).json().fieldErrors).toEqual({
      password: "That isn’t the password this backup was made with.",
    });
    expect((await requestRestore(newComputer, backup, NEW_PASSWORD)).statusCode).toBe(204);
  });

  it.each(["/api/restore", "/api/backups/browse"])(
    "needs a session for %s after set-up",
    async (url) => {
      const office = await createTestOffice();

      expect((await office.consoleApp.inject({ method: "POST", url })).statusCode).toBe(401);
    },
  );

  it("reports a damaged file and restores the others", async () => {
    const office = await createTestOffice();
    addStoredFile(office, "first.jpg", "first photo");
    addStoredFile(office, "second.jpg", "second photo");
    const backup = await createBackup(office);
    truncateSync(listObjectPaths(backup)[0], 30);
    const newComputer = await buildTestServer();
    newComputer.context.logger.level = "silent";

    const restoredOffice = await restoreBackup(newComputer, backup);

    expect((await restoredOffice.requestConsole("GET", "/api/restore")).json().lostFileCount).toBe(
      1,
    );
    expect(readdirSync(path.join(newComputer.context.config.dataDirectory, "files"))).toHaveLength(
      1,
    );
  });

  it("revokes the phones that the owner does not confirm", async () => {
    const { office, phone } = await createPairedOffice();
    const restoredOffice = await restoreBackup(await buildTestServer(), await createBackup(office));

    await restoredOffice.requestConsole("POST", "/api/restore/confirm", {
      phoneIds: [],
      nextInvoiceNumber: 1001,
    });

    expect((await createPhoneClient(restoredOffice, phone.secret).pullChanges()).code).toBe(
      "unauthorized",
    );
  });
});

describe("a restore on the same computer", () => {
  it("backs up the data that it replaces", async () => {
    const office = await createTestOffice();
    const backup = await createBackup(office);
    office.setCurrentTime("2027-01-15T07:00:00.000Z");

    const restoredOffice = await restoreBackup(office, backup);

    expect(await listBackups(restoredOffice)).toMatchObject([
      { trigger: "restore" },
      { trigger: "manual" },
    ]);
  });

  it("keeps a later password", async () => {
    const office = await createTestOffice();
    const backup = await createBackup(office);
    await changePassword(office);

    await requestRestore(office, backup);
    const { requestConsole } = await reopenOffice(office, NEW_PASSWORD);

    expect((await requestConsole("GET", "/api/session")).json().status).toBe("restoreUnconfirmed");
  });

  it("keeps a later revocation", async () => {
    const { office, phone } = await createPairedOffice();
    const backup = await createBackup(office);
    await phone.request("DELETE", "/pairing");

    const { requestConsole } = await restoreBackup(office, backup);

    expect((await requestConsole("GET", "/api/phones")).json()).toEqual([]);
  });

  it("keeps a later invoice number", async () => {
    const office = await createTestOffice();
    const backup = await createBackup(office);
    await office.requestConsole("PATCH", "/api/settings", { nextInvoiceNumber: 1050 });

    const { requestConsole } = await restoreBackup(office, backup);

    expect((await requestConsole("GET", "/api/restore")).json().nextInvoiceNumber).toBe(1050);
  });
});
