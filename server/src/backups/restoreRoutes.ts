import type { FastifyRequest } from "fastify";
import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { noContentSchema } from "../http/schemas";
import { findOffice } from "../office/service";
import { PASSWORD_ROUTE_CONFIG, requireSession, startSession } from "../sessions/service";
import { browseDirectory } from "./browseDirectory";
import { directoryListingSchema, directorySchema, restoreInputSchema } from "./schemas";
import { stageRestore } from "./stageRestore";

/** Registers the routes that a new computer uses instead of set-up. After set-up they need a session. */
export function registerRestoreRoutes(app: OfficeApp, context: OfficeContext): void {
  async function requireSessionAfterSetup(request: FastifyRequest): Promise<void> {
    if (findOffice(context.database)) {
      requireSession(context, request);
    }
  }

  // A POST, because another site can make a browser send a GET without an `Origin` header.
  app.post(
    "/backups/browse",
    {
      onRequest: requireSessionAfterSetup,
      schema: {
        description: "Lists a directory of this computer. Null lists its drives.",
        body: z.object({ directory: directorySchema.nullable() }),
        response: { 200: directoryListingSchema },
      },
    },
    (request) => browseDirectory(request.body.directory),
  );

  app.post(
    "/restore",
    {
      config: PASSWORD_ROUTE_CONFIG,
      onRequest: requireSessionAfterSetup,
      schema: {
        description: "After answering, the server reopens on the backup with the caller signed in.",
        body: restoreInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await stageRestore(context, request.body, (database) =>
        startSession({ ...context, database }, reply),
      );
      await reply.code(204).send();
      context.events.emit("restoreStaged");
    },
  );
}
