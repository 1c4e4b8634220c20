import { createHmac, type KeyObject } from "node:crypto";

import { z } from "zod";

export const BACKUP_FORMAT_VERSION = 1;

// A repository is one business's directory of backups. It holds a directory for each backup, and
// the objects (encrypted photos and documents) that the backups share.
export const REPOSITORY_NAME_PREFIX = "Utebook backups";
export const OBJECTS_DIRECTORY_NAME = "files";
export const BACKUP_NAME_PATTERN = /^\d{4}-\d\d-\d\d-\d{6}-[0-9a-f]{8}$/;

// The files of one backup.
export const MANIFEST_FILE_NAME = "manifest.json";
export const OBJECT_INDEX_FILE_NAME = "files.json";
export const ENCRYPTED_CONTENTS_FILE_NAME = "contents.enc";
export const ENCRYPTED_DATABASE_FILE_NAME = "database.enc";

/** The part of the manifest that every format version must keep. */
export const manifestVersionsSchema = z.object({
  formatVersion: z.int(),
  databaseVersion: z.int(),
});

/** A backup's unencrypted metadata. */
export const manifestSchema = manifestVersionsSchema.extend({
  createdAt: z.iso.datetime({ precision: 3 }),
  /** `daily` covers every automatic backup. */
  trigger: z.enum(["daily", "manual", "restore"]),
  businessName: z.string(),
  fileCount: z.int(),
  byteCount: z.int(),
  passwordSalt: z.string(),
  keyCheck: z.string(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const STORED_FILE_NAME_PATTERN = /^\w[\w.-]*$/;

const fileEntrySchema = z.object({
  name: z.string().regex(STORED_FILE_NAME_PATTERN),
  byteCount: z.int(),
});

export type FileEntry = z.infer<typeof fileEntrySchema>;

export const contentsSchema = z.object({
  certificatePem: z.string(),
  encryptionKey: z.hex().length(64),
  files: z.array(fileEntrySchema),
});

export type BackupContents = z.infer<typeof contentsSchema>;

function computeHmac(key: Buffer | KeyObject, label: string): Buffer {
  return createHmac("sha256", key).update(label).digest();
}

/** Returns the value that distinguishes an incorrect password from a damaged file. */
export function getKeyCheck(backupKey: Buffer): string {
  return computeHmac(backupKey, "key check").toString("hex");
}

/**
 * Returns the name and key of the object that holds `file`. They derive from the office's
 * `encryptionKey` rather than the password, so a password change copies no file again.
 */
export function deriveObject(
  encryptionKey: Buffer | KeyObject,
  file: FileEntry,
): { name: string; key: Buffer } {
  const identity = `${file.name}:${file.byteCount}`;
  return {
    name: computeHmac(encryptionKey, `object name:${identity}`).toString("hex", 0, 16),
    key: computeHmac(encryptionKey, `object key:${identity}`),
  };
}
