export interface PickedDocument {
  /** A temporary copy. */
  uri: string;
  name: string;
  byteCount: number;
  /** Up to the first 1,024 bytes, one character each. A file's name does not prove its type. */
  header: string;
}

export interface DocumentPicker {
  /** Resolves with null when the worker cancels. */
  pickPdf(): Promise<PickedDocument | null>;
}
