import QRCode from "qrcode";
import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, instantSchema, noContentSchema } from "../http/schemas";
import { issuePairingCode } from "./pairing";
import { listActivePhones, revokePhone } from "./service";

const phoneSchema = z
  .object({
    id: z.string(),
    workerId: z.string(),
    workerName: z.string(),
    deviceName: z.string(),
    pairedAt: instantSchema,
    lastSyncAt: instantSchema.nullable(),
  })
  .meta({ id: "Phone" });

const pairingCodeSchema = z
  .object({
    text: z.string(),
    qrImageUrl: z.string().describe("The QR code as a data URL."),
    phoneId: z.string().describe("The id of the phone that uses this code."),
    expiresAt: instantSchema,
  })
  .meta({ id: "PairingCode" });

async function createQrImageUrl(text: string): Promise<string> {
  const svg = await QRCode.toString(text, { type: "svg", errorCorrectionLevel: "L" });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function registerPhoneManagementRoutes(app: OfficeApp, context: OfficeContext): void {
  app.get("/phones", { schema: { response: { 200: z.array(phoneSchema) } } }, () =>
    listActivePhones(context.database),
  );

  app.delete(
    "/phones/:id",
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    (request, reply) => {
      revokePhone(context, request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    "/pairing-codes",
    {
      schema: {
        body: z.object({ workerId: z.uuid("Choose a worker.") }),
        response: { 201: pairingCodeSchema },
      },
    },
    async (request, reply) => {
      const code = issuePairingCode(context, request.body.workerId);
      return reply.code(201).send({ ...code, qrImageUrl: await createQrImageUrl(code.text) });
    },
  );
}
