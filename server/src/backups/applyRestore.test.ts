import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import fileSystem from "node:fs/promises";
import { syncBuiltinESMExports } from "node:module";
import path from "node:path";

import { expect, it, onTestFinished, vi } from "vitest";

import { createTemporaryDirectory } from "../../test/testOffice";
import { readConfig } from "../config";
import { applyRestore, commitRestore } from "./applyRestore";

const RESTORED_FILES = {
  "utebook.sqlite": "restored database",
  "certificate.pem": "restored certificate",
  "encryption.key": "restored key",
};
const CURRENT_FILES = {
  "utebook.sqlite": "current database",
  "utebook.sqlite-wal": "current log",
  "certificate.pem": "current certificate",
  "encryption.key": "current key",
};

function writeFiles(directory, files: Record<string, string>) {
  mkdirSync(directory, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), content);
  }
}

function readFiles(directory) {
  const files = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
  return Object.fromEntries(
    files.map(({ name }) => [name, readFileSync(path.join(directory, name), "utf8")]),
  );
}

function failAfterRenames(renameCount) {
  const rename = vi.spyOn(fileSystem, "rename");
  syncBuiltinESMExports();
  onTestFinished(() => {
    rename.mockRestore();
    syncBuiltinESMExports();
  });
  for (let index = 0; index < renameCount; index += 1) {
    rename.mockImplementationOnce(async (source, target) => renameSync(source, target));
  }
  rename.mockRejectedValueOnce(new Error("Simulated crash"));
}

it.each([0, 1, 2, 3, 4, 5, 6, 7])(
  "completes after a crash that follows %i renames",
  async (renameCount) => {
    const dataDirectory = createTemporaryDirectory();
    const config = readConfig({ UTEBOOK_DATA_DIRECTORY: dataDirectory });
    const stagingDirectory = path.join(dataDirectory, "restore.tmp");
    writeFiles(dataDirectory, CURRENT_FILES);
    writeFiles(stagingDirectory, RESTORED_FILES);
    await commitRestore(config, stagingDirectory);
    failAfterRenames(renameCount);
    await expect(applyRestore(config)).rejects.toThrow("Simulated crash");

    await applyRestore(config);

    const [archiveName] = readdirSync(dataDirectory).filter((name) => name.startsWith("replaced-"));
    expect(readFiles(dataDirectory)).toEqual(RESTORED_FILES);
    expect(readFiles(`${dataDirectory}/${archiveName}`)).toEqual(CURRENT_FILES);
  },
);
