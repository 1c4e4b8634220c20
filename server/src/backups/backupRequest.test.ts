import { describe, expect, it } from "vitest";

import { createBackup } from "../../test/backups";
import { createTestOffice, OWNER_PASSWORD } from "../../test/testOffice";
import { changePassword } from "../office/service";
import { resetPassword } from "../sessions/resetPassword";
import { createBackupIfDue } from "./automaticBackups";
import { isBackupRequestedAfter, requestBackup } from "./backupRequest";
import { getBackupList } from "./service";

const PASSWORDS = { currentPassword: OWNER_PASSWORD, newPassword: "copper pipe elbow" };

describe("a backup request", () => {
  it.each([
    ["change", (context) => changePassword(context, PASSWORDS)],
    ["reset", (context) => resetPassword(context, PASSWORDS.newPassword)],
  ])("adds a backup with the new password after a %s", async (_description, setPassword) => {
    const office = await createTestOffice();
    await createBackup(office);
    office.setCurrentTime("2027-01-15T06:30:00.000Z");
    await setPassword(office.context);

    await createBackupIfDue(office.context);

    expect((await getBackupList(office.context)).backups).toMatchObject([
      { trigger: "daily", needsOtherPassword: false },
      { trigger: "manual", needsOtherPassword: true },
    ]);
  });

  it("is satisfied by a backup that starts after it", async () => {
    const { context } = await createTestOffice();

    requestBackup(context);

    expect(isBackupRequestedAfter(context, "2027-01-15T06:01:00.000Z")).toBe(false);
  });

  it("is ignored while the clock is behind it", async () => {
    const { context, setCurrentTime } = await createTestOffice();
    requestBackup(context);

    setCurrentTime("2027-01-15T05:00:00.000Z");

    expect(isBackupRequestedAfter(context, "2027-01-15T04:00:00.000Z")).toBe(false);
  });
});
