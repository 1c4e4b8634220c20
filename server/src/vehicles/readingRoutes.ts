import { z } from "zod";

import type { OfficeContext } from "../context";
import { pageNumberSchema } from "../database/pagination";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, noContentSchema } from "../http/schemas";
import { addOfficeReading, correctReading, getReadingPage, removeReading } from "./readingService";
import { readingFieldsSchema, readingPageSchema, readingSchema } from "./schemas";

const pageSchema = z.object({ page: pageNumberSchema });
const correctionSchema = readingFieldsSchema.pick({ km: true, note: true });

export function registerReadingRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;
  const params = idParamsSchema;

  app.get(
    "/vehicles/:id/readings",
    { schema: { params, querystring: pageSchema, response: { 200: readingPageSchema } } },
    (request) => getReadingPage(database, request.params.id, request.query.page),
  );

  app.post(
    "/vehicles/:id/readings",
    { schema: { params, body: readingFieldsSchema, response: { 201: readingSchema } } },
    async (request, reply) =>
      reply.code(201).send(addOfficeReading(context, request.params.id, request.body)),
  );

  app.patch(
    "/odometer-readings/:id",
    { schema: { params, body: correctionSchema, response: { 200: readingSchema } } },
    (request) => correctReading(database, request.params.id, request.body),
  );

  app.delete(
    "/odometer-readings/:id",
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      removeReading(database, request.params.id);
      return reply.code(204).send();
    },
  );
}
