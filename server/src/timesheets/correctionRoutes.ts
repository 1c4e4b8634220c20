import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, instantSchema, noContentSchema } from "../http/schemas";
import { addShift, correctShift, voidShift } from "./corrections";
import { markOvertime } from "./overtime";
import {
  overtimeSchema,
  reasonSchema,
  shiftCorrectionSchema,
  shiftHistoryEntrySchema,
} from "./schemas";
import { listShiftHistory } from "./shiftHistory";

export function registerCorrectionRoutes(app: OfficeApp, context: OfficeContext): void {
  app.post(
    "/shifts",
    {
      schema: {
        body: z.object({ workerId: z.uuid("Choose a worker."), ...shiftCorrectionSchema.shape }),
        response: { 201: z.object({ id: z.string() }) },
      },
    },
    ({ body }, reply) => {
      reply.code(201);
      return { id: addShift(context, body.workerId, body) };
    },
  );

  app.put(
    "/shifts/:id",
    {
      schema: {
        description: "Corrects the shift, unless it changed after `receivedAt` or is invoiced.",
        params: idParamsSchema,
        body: shiftCorrectionSchema.extend({ receivedAt: instantSchema }),
        response: { 204: noContentSchema },
      },
    },
    ({ params, body }, reply) => {
      correctShift(context, { id: params.id, receivedAt: body.receivedAt }, body);
      return reply.code(204).send();
    },
  );

  app.post(
    "/shifts/:id/void",
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ receivedAt: instantSchema, reason: reasonSchema }),
        response: { 204: noContentSchema },
      },
    },
    ({ params, body }, reply) => {
      voidShift(context, { id: params.id, receivedAt: body.receivedAt }, body.reason);
      return reply.code(204).send();
    },
  );

  app.get(
    "/shifts/:id/history",
    { schema: { params: idParamsSchema, response: { 200: z.array(shiftHistoryEntrySchema) } } },
    (request) => listShiftHistory(context.database, request.params.id),
  );

  app.post(
    "/shifts/overtime",
    {
      schema: {
        body: z.object({ shifts: z.array(overtimeSchema.extend({ id: z.uuid() })) }),
        response: { 204: noContentSchema },
      },
    },
    (request, reply) => {
      markOvertime(context, request.body.shifts);
      return reply.code(204).send();
    },
  );
}
