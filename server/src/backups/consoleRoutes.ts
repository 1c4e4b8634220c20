import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { requireRow } from "../http/errors";
import { noContentSchema } from "../http/schemas";
import { getSettings } from "../settings/service";
import { confirmRestore } from "./confirmRestore";
import {
  backupListSchema,
  backupStatusSchema,
  directorySchema,
  restoreConfirmationSchema,
  unconfirmedRestoreSchema,
} from "./schemas";
import { createBackup, getBackupList, getBackupStatus, setBackupLocation } from "./service";
import { findUnconfirmedRestore } from "./store";

export function registerBackupRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get("/backups", { schema: { response: { 200: backupListSchema } } }, () =>
    getBackupList(context),
  );

  app.post(
    "/backups",
    {
      schema: {
        description: "Answers once the backup is complete.",
        response: { 204: noContentSchema },
      },
    },
    async (_request, reply) => {
      await createBackup(context, "manual");
      return reply.code(204).send();
    },
  );

  app.get("/backups/status", { schema: { response: { 200: backupStatusSchema } } }, () =>
    getBackupStatus(context),
  );

  app.put(
    "/backups/location",
    {
      schema: {
        body: z.object({ directory: directorySchema }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await setBackupLocation(context, request.body.directory);
      return reply.code(204).send();
    },
  );

  app.get(
    "/restore",
    {
      schema: {
        description: "Returns the restore that waits for the owner’s confirmation.",
        response: { 200: unconfirmedRestoreSchema },
      },
    },
    () => ({
      ...requireRow(findUnconfirmedRestore(database), "restore"),
      nextInvoiceNumber: getSettings(database).nextInvoiceNumber,
    }),
  );

  app.post(
    "/restore/confirm",
    { schema: { body: restoreConfirmationSchema, response: { 204: noContentSchema } } },
    (request, reply) => {
      confirmRestore(context, request.body);
      return reply.code(204).send();
    },
  );
}
