import { MAX_SYNC_BODY_BYTES } from "@utebook/domain/limits";
import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { listAddresses } from "../office/addresses";
import { getOffice } from "../office/service";
import { getAuthenticatedPhone } from "../phones/authentication";
import { recordPhoneSync } from "../phones/service";
import { applyItems } from "./applyItems";
import { listChanges } from "./changes";
import type { EntityDefinition } from "./entityDefinition";
import { getPosition, positionSchema, requireKnownPosition } from "./position";
import {
  createRecordChangeSchema,
  pullQuerySchema,
  pushRequestSchema,
  rejectionSchema,
} from "./schemas";

export function registerSyncRoutes(
  app: OfficeApp,
  context: OfficeContext,
  entityDefinitions: EntityDefinition[],
): void {
  const { database } = context;
  const entities = new Map(entityDefinitions.map((entity) => [entity.name, entity]));
  const recordChangeSchema = createRecordChangeSchema(entityDefinitions);

  const syncResultSchema = z
    .object({
      status: z.enum(["accepted", "rejected", "locked"]),
      rejection: rejectionSchema.nullable(),
      change: recordChangeSchema.nullable().describe("The office’s current record, if it has one."),
    })
    .meta({ id: "SyncResult" });
  const changePageSchema = z.object({
    changes: z.array(recordChangeSchema),
    cursor: z.number(),
    hasMore: z.boolean(),
  });
  const pushResponseSchema = z
    .object({
      position: positionSchema,
      results: z.array(syncResultSchema).describe("One result per item, in the same order."),
      page: changePageSchema
        .optional()
        .describe("The changes after `cursor`, without those that `results` holds."),
    })
    .meta({ id: "PushResponse" });
  const pullResponseSchema = z
    .object({
      position: positionSchema,
      ...changePageSchema.shape,
      computerName: z.string(),
      addresses: z.array(z.string()),
    })
    .meta({ id: "PullResponse" });

  app.post(
    "/sync",
    {
      bodyLimit: MAX_SYNC_BODY_BYTES,
      schema: { body: pushRequestSchema, response: { 200: pushResponseSchema } },
    },
    (request) => {
      const { position, cursor, items } = request.body;
      const scope = { context, entities, workerId: getAuthenticatedPhone(request).workerId };
      requireKnownPosition(database, position);
      const results = applyItems(scope, items);
      const returnedChanges = results.flatMap((result) => result.change ?? []);
      const page = cursor === undefined ? undefined : listChanges(scope, cursor, returnedChanges);
      return { position: getPosition(database), results, page };
    },
  );

  app.get(
    "/sync/pull",
    { schema: { querystring: pullQuerySchema, response: { 200: pullResponseSchema } } },
    (request) => {
      const { id: phoneId, workerId } = getAuthenticatedPhone(request);
      requireKnownPosition(database, request.query.position);
      // A phone pulls only after its outbox has drained, so a pull marks a complete sync.
      recordPhoneSync(context, phoneId);
      return {
        ...listChanges({ context, entities, workerId }, request.query.cursor),
        position: getPosition(database),
        computerName: getOffice(database).computerName,
        addresses: listAddresses(context.config.host),
      };
    },
  );
}
