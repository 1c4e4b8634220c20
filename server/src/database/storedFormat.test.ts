import { cpSync } from "node:fs";
import path from "node:path";

import { describe, expect, it, onTestFinished } from "vitest";

import rowCounts from "../../test/fixtures/format1/rowCounts.json";
import { buildTestServer, createTemporaryDirectory } from "../../test/testOffice";
import { pairPhone } from "../../test/testPhone";
import { openDatabase } from "./database";

function copyFixture() {
  const dataDirectory = createTemporaryDirectory();
  cpSync(new URL("../../test/fixtures/format1", import.meta.url), dataDirectory, {
    recursive: true,
  });
  return dataDirectory;
}

async function signInToFixture() {
  const office = await buildTestServer(copyFixture());
  await office.requestConsole("POST", "/api/session", { password: "utebook-dev" });
  const workers = (await office.requestConsole("GET", "/api/workers")).json();
  return { office, worker: workers.find(({ displayName }) => displayName === "Sam Carter") };
}

// The fixture is what a released server stored. Never regenerate it: add a migration instead.
describe("a database at format version 1", () => {
  it("opens with every row", async () => {
    const connection = openDatabase(path.join(copyFixture(), "utebook.sqlite")).$client;
    onTestFinished(() => connection.close());
    const countRows = (tableName) =>
      connection.prepare(`select count(*) from ${tableName}`).pluck().get();

    expect(
      Object.fromEntries(Object.keys(rowCounts).map((name) => [name, countRows(name)])),
    ).toEqual(rowCounts);
  });

  it("shares none of its history's reasons with workers", () => {
    const connection = openDatabase(path.join(copyFixture(), "utebook.sqlite")).$client;
    onTestFinished(() => connection.close());

    const query = connection.prepare("select distinct is_reason_shared from history_entries");

    expect(query.pluck().all()).toEqual([0]);
  });

  it("decrypts a stored TFN", async () => {
    const { office, worker } = await signInToFixture();

    const response = await office.requestConsole(
      "POST",
      `/api/workers/${worker.id}/details/reveal`,
      { field: "tfn" },
    );

    expect(response.json().value).toBe("123456782");
  });

  it("sends its shifts to a newly paired phone", async () => {
    const { office, worker } = await signInToFixture();

    const phone = await pairPhone(office, worker.id);

    expect(await phone.pullRecords("shift")).toHaveLength(35);
  });
});
