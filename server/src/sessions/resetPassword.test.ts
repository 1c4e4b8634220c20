import { spawnSync } from "node:child_process";

import { expect, it } from "vitest";

import { buildTestServer, createTestOffice, OWNER_PASSWORD } from "../../test/testOffice";
import { resetPassword } from "./resetPassword";

const NEW_PASSWORD = "copper pipe elbow";

/** Runs the command beside the running `office`, typing `answers`. */
function runResetCommand(office, answers) {
  return spawnSync(process.execPath, ["--import", "tsx", "scripts/resetPassword.ts"], {
    env: { ...process.env, UTEBOOK_DATA_DIRECTORY: office.context.config.dataDirectory },
    input: answers.join("\n"),
    encoding: "utf8",
  });
}

async function getSignInStatus(office, password) {
  return (await office.requestConsole("POST", "/api/session", { password })).statusCode;
}

it("replaces the password while the server runs", async () => {
  const office = await createTestOffice();

  runResetCommand(office, [NEW_PASSWORD, NEW_PASSWORD]);

  expect(await getSignInStatus(office, OWNER_PASSWORD)).toBe(400);
  expect(await getSignInStatus(office, NEW_PASSWORD)).toBe(204);
});

it("says that earlier backups need the old password", async () => {
  const { stdout } = runResetCommand(await createTestOffice(), [NEW_PASSWORD, NEW_PASSWORD]);

  expect(stdout).toContain("Earlier backups still need the old password.");
});

it("ends every session", async () => {
  const office = await createTestOffice();

  await resetPassword(office.context, NEW_PASSWORD);

  expect((await office.requestConsole("GET", "/api/session")).json().status).toBe("signedOut");
});

it.each([
  [["short", "short"], "Use 10 characters or more."],
  [[NEW_PASSWORD, "copper pipe elbwo"], "The two passwords don’t match."],
])("keeps the password after the answers %j", async (answers, expectedMessage) => {
  const office = await createTestOffice();

  const result = runResetCommand(office, answers);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
  expect(await getSignInStatus(office, OWNER_PASSWORD)).toBe(204);
});

it("names the data directory when no business is set up in it", async () => {
  const office = await buildTestServer();

  const { stderr } = runResetCommand(office, []);

  expect(stderr).toContain(`No business is set up in ${office.context.config.dataDirectory}.`);
});
