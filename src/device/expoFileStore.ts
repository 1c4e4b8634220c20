import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "./persistence";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns the file at `path` after creating its parent directories. */
function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const expoFileStore: FileStore = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  async writeText(path, text) {
    prepareFile(path).write(text);
  },
  importFile: async (sourceUri, path) =>
    new File(sourceUri).copy(prepareFile(path), { overwrite: true }),
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
