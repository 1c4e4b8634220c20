import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

export function createTemporaryDirectory() {
  return mkdtemp(path.join(tmpdir(), "utebook-test-"));
}

export function deleteDirectory(directory) {
  return rm(directory, { recursive: true, force: true });
}
