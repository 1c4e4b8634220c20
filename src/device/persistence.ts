/** The part of AsyncStorage that the app uses. A write of several keys is not atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keychain or keystore. Keys match `[\w.-]+` and values stay under 2,048 bytes. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** Files by `/`-separated path under the document directory, whose absolute path can change. */
export interface FileStore {
  /** Returns null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates missing parent directories. */
  writeText(path: string, text: string): Promise<void>;
  /** Copies a temporary file to `path`, replacing any file there. `sourceUri` is a `file:` URI. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI for display or upload, or null when the file does not exist. Never store it. */
  getUri(path: string): Promise<string | null>;
  /** Returns no names when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
}
