import { z } from "zod";

import type { OfficeContext } from "../context";
import { sendDownload } from "../exports/downloads";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, localDateSchema, noContentSchema } from "../http/schemas";
import { getLogBook, logBookSchema } from "./logBook";
import { formatLogBookCsv } from "./logBookCsv";
import {
  addOfficeReading,
  correctReading,
  getReadingPage,
  readingPageSchema,
  removeReading,
} from "./readingService";
import { readingFieldsSchema, readingSchema } from "./schemas";

const periodSchema = z.object({ fromDate: localDateSchema, toDate: localDateSchema });

const pageSchema = z.object({
  page: z.coerce.number().int().min(1).default(1).describe("Clamped to the last page."),
});

const correctionSchema = readingFieldsSchema.pick({ km: true, note: true });

export function registerLogBookRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;
  const params = idParamsSchema;

  app.get(
    "/vehicles/:id/log-book",
    { schema: { params, querystring: periodSchema, response: { 200: logBookSchema } } },
    (request) => getLogBook(database, request.params.id, request.query),
  );

  app.get(
    "/vehicles/:id/log-book.csv",
    { schema: { params, querystring: periodSchema } },
    (request, reply) => {
      const logBook = getLogBook(database, request.params.id, request.query);
      const fileName = `log-book-${logBook.vehicle.registration}-${logBook.fromDate}.csv`;
      return sendDownload(reply, fileName, formatLogBookCsv(logBook));
    },
  );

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
