import { hostname } from "node:os";

import { z } from "zod";

import { findUnconfirmedRestore } from "../backups/store";
import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { createFieldError } from "../http/errors";
import { noContentSchema } from "../http/schemas";
import { verifyPassword } from "../office/password";
import { setupInputSchema } from "../office/schemas";
import { findOffice, getOffice, setUpOffice } from "../office/service";
import { endSession, hasSession, PASSWORD_ROUTE_CONFIG, startSession } from "./service";

const sessionSchema = z
  .discriminatedUnion("status", [
    z.object({ status: z.literal("setupRequired"), defaultComputerName: z.string() }),
    z.object({ status: z.literal("signedOut"), businessName: z.string() }),
    z.object({ status: z.literal("restoreUnconfirmed"), businessName: z.string() }),
    z.object({ status: z.literal("signedIn"), businessName: z.string() }),
  ])
  .meta({ id: "Session" });

/** Registers set-up, sign-in and sign-out, which work without a session. */
export function registerSessionRoutes(app: OfficeApp, context: OfficeContext): void {
  app.get(
    "/session",
    { schema: { response: { 200: sessionSchema } } },
    (request): z.infer<typeof sessionSchema> => {
      const office = findOffice(context.database);
      if (!office) {
        return { status: "setupRequired", defaultComputerName: hostname().replace(/\.local$/, "") };
      }
      if (!hasSession(context, request)) {
        return { status: "signedOut", businessName: office.businessName };
      }
      const status = findUnconfirmedRestore(context.database) ? "restoreUnconfirmed" : "signedIn";
      return { status, businessName: office.businessName };
    },
  );

  app.post(
    "/setup",
    {
      config: PASSWORD_ROUTE_CONFIG,
      schema: { body: setupInputSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await setUpOffice(context, request.body);
      startSession(context, reply);
      return reply.code(204).send();
    },
  );

  app.post(
    "/session",
    {
      config: PASSWORD_ROUTE_CONFIG,
      schema: { body: z.object({ password: z.string() }), response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      const { passwordHash } = getOffice(context.database);
      if (!(await verifyPassword(request.body.password, passwordHash))) {
        throw createFieldError("password", "That password isn’t right.");
      }
      startSession(context, reply);
      return reply.code(204).send();
    },
  );

  app.delete("/session", { schema: { response: { 204: noContentSchema } } }, (_request, reply) => {
    endSession(context, reply);
    return reply.code(204).send();
  });
}
