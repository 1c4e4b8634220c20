import path from "node:path";

import { z } from "zod";

import { instantSchema } from "../http/schemas";
import { nextInvoiceNumberSchema } from "../settings/schemas";
import { manifestSchema } from "./format";

export const directorySchema = z
  .string()
  .max(4_096, "That path is too long.")
  .refine(
    (directory) => path.isAbsolute(directory) && !directory.includes("\0"),
    "Choose a folder, or type its full path.",
  );

const backupSchema = manifestSchema
  .pick({ createdAt: true, trigger: true, businessName: true, fileCount: true, byteCount: true })
  .extend({ directory: z.string() })
  .meta({ id: "Backup" });

export const backupStatusSchema = z
  .object({
    directory: z.string(),
    lastBackupAt: instantSchema.nullable(),
    isRunning: z.boolean(),
    problem: z.enum(["failed", "overdue", "locationNotChosen"]).nullable(),
    failureMessage: z.string().nullable(),
  })
  .meta({ id: "BackupStatus" });

export type BackupStatus = z.infer<typeof backupStatusSchema>;

export const backupListSchema = z
  .object({
    backups: z
      .array(backupSchema.extend({ needsOtherPassword: z.boolean() }))
      .describe("Newest first."),
    isOnDataDrive: z.boolean(),
    errorMessage: z.string().nullable().describe("Why the backup directory cannot be read."),
  })
  .meta({ id: "BackupList" });

export type BackupList = z.infer<typeof backupListSchema>;

const directoryLinkSchema = z.object({ name: z.string(), directory: z.string() });

export type DirectoryLink = z.infer<typeof directoryLinkSchema>;

export const directoryListingSchema = z
  .object({
    parentDirectory: z.string().nullable(),
    subdirectories: z.array(directoryLinkSchema),
    backups: z.array(backupSchema).describe("Of any business, newest first."),
  })
  .meta({ id: "DirectoryListing" });

export type DirectoryListing = z.infer<typeof directoryListingSchema>;

export const restoreInputSchema = z.object({ directory: directorySchema, password: z.string() });

export type RestoreInput = z.infer<typeof restoreInputSchema>;

export const unconfirmedRestoreSchema = z
  .object({ backupCreatedAt: instantSchema, lostFileCount: z.int(), nextInvoiceNumber: z.int() })
  .meta({ id: "UnconfirmedRestore" });

export const restoreConfirmationSchema = z.object({
  phoneIds: z.array(z.uuid()).describe("The phones that stay paired. The others are revoked."),
  nextInvoiceNumber: nextInvoiceNumberSchema,
});

export type RestoreConfirmation = z.infer<typeof restoreConfirmationSchema>;
