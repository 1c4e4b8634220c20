import { spawnSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { beforeAll, describe, expect, it } from "vitest";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

/** Runs the script as npm does when it is called from the fixture directory. */
function runExtractDocument(...args) {
  const { status, stdout } = spawnSync(
    process.execPath,
    ["--import", "tsx", "scripts/extractDocument.ts", ...args],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, INIT_CWD: path.join(SERVER_DIRECTORY, "test/fixtures") },
      encoding: "utf8",
    },
  );
  const lines = stdout.split("\n").filter(Boolean);
  return { exitCode: status, records: lines.map((line) => JSON.parse(line)) };
}

describe("extract-document with a missing file and then an invoice", () => {
  let result;

  beforeAll(() => {
    result = runExtractDocument("docket", "missing.pdf", "invoice.pdf");
  }, 60_000);

  it("prints null fields and an error for the missing file", () => {
    expect(result.records[0]).toMatchObject({
      totalCents: null,
      error: expect.stringContaining("ENOENT"),
    });
  });

  it("reads the invoice by its path relative to the caller's directory", () => {
    expect(result.records[1]).toMatchObject({ filePath: "invoice.pdf", totalCents: 124410 });
  });

  it("exits with 1", () => {
    expect(result.exitCode).toBe(1);
  });
});
