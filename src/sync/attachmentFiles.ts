import type { FileStore } from "../device/persistence";

const DIRECTORY_PATH = "attachments";

function getPath(fileName: string): string {
  return `${DIRECTORY_PATH}/${fileName}`;
}

/** The photos and PDFs on this phone. Each file name is its record's id, a dot and any suffix. */
export class AttachmentFiles {
  private constructor(
    private readonly files: FileStore,
    private readonly fileNames: Set<string>,
  ) {}

  static async open(files: FileStore): Promise<AttachmentFiles> {
    return new AttachmentFiles(files, new Set(await files.listFileNames(DIRECTORY_PATH)));
  }

  hasFile(fileName: string): boolean {
    return this.fileNames.has(fileName);
  }

  /** Call it before saving the record, so that a saved record always has its files. */
  async addFile(fileName: string, sourceUri: string): Promise<void> {
    await this.files.importFile(sourceUri, getPath(fileName));
    this.fileNames.add(fileName);
  }

  /** Returns null when the file is not on this phone. */
  getFileUri(fileName: string): Promise<string | null> {
    return this.files.getUri(getPath(fileName));
  }

  async deleteFiles(shouldDelete: (entityId: string) => boolean): Promise<void> {
    for (const fileName of [...this.fileNames]) {
      if (shouldDelete(fileName.slice(0, fileName.indexOf(".")))) {
        await this.files.deleteFile(getPath(fileName));
        this.fileNames.delete(fileName);
      }
    }
  }
}
