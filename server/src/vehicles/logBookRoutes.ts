import { z } from "zod";

import type { OfficeContext } from "../context";
import { sendDownload } from "../exports/downloads";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, localDateSchema } from "../http/schemas";
import { getLogBook } from "./logBook";
import { formatLogBookCsv } from "./logBookCsv";
import { logBookSchema } from "./logBookSchemas";

const periodSchema = z.object({ fromDate: localDateSchema, toDate: localDateSchema });

export function registerLogBookRoutes(app: OfficeApp, { database }: OfficeContext): void {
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
}
