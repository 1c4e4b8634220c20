import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { createTextSchema, noContentSchema } from "../http/schemas";
import { getAuthenticatedPhone, getBearerToken } from "./authentication";
import { redeemPairingCode } from "./pairing";
import { revokePhone } from "./service";

/** Registers the only phone routes that work without a paired phone's token. */
export function registerPublicPhoneRoutes(app: OfficeApp, context: OfficeContext): void {
  app.get(
    "/health",
    {
      schema: {
        description: "Lets a phone find which address presents the pinned certificate.",
        response: { 204: noContentSchema },
      },
    },
    (_request, reply) => reply.code(204).send(),
  );

  app.post(
    "/pairing",
    {
      schema: {
        description: "The bearer token is the secret in the pairing code.",
        body: z.object({
          secret: z.string().regex(/^[0-9a-f]{64}$/),
          deviceName: createTextSchema(MAX_NAME_LENGTH),
        }),
        response: { 204: noContentSchema },
      },
    },
    (request, reply) => {
      redeemPairingCode(context, getBearerToken(request), request.body);
      return reply.code(204).send();
    },
  );
}

export function registerUnpairRoute(app: OfficeApp, context: OfficeContext): void {
  app.delete("/pairing", { schema: { response: { 204: noContentSchema } } }, (request, reply) => {
    revokePhone(context, getAuthenticatedPhone(request).id);
    return reply.code(204).send();
  });
}
