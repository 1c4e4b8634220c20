import { z } from "zod";

import type { OfficeContext } from "../context";
import { searchQuerySchema } from "../database/search";
import { sendDownload } from "../exports/downloads";
import type { OfficeApp } from "../http/configureApp";
import { RequestError } from "../http/errors";
import { idParamsSchema } from "../http/schemas";
import { listUnexportedInvoices, recordInvoiceExport } from "./exportHistory";
import {
  exportFilterSchema,
  invoiceSchema,
  invoiceSearchResultSchema,
  newInvoiceSchema,
} from "./schemas";
import { createInvoice, voidInvoice } from "./service";
import {
  countExportableInvoices,
  getInvoice,
  listExportableInvoices,
  searchInvoices,
} from "./store";
import { streamXeroInvoices } from "./xeroExport";

export function registerInvoiceRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get(
    "/invoices",
    { schema: { querystring: searchQuerySchema, response: { 200: invoiceSearchResultSchema } } },
    (request) => searchInvoices(database, request.query),
  );

  app.post(
    "/invoices",
    { schema: { body: newInvoiceSchema, response: { 201: invoiceSchema } } },
    async (request, reply) => reply.code(201).send(createInvoice(context, request.body)),
  );

  app.get(
    "/invoices/:id",
    { schema: { params: idParamsSchema, response: { 200: invoiceSchema } } },
    (request) => getInvoice(database, request.params.id),
  );

  app.post(
    "/invoices/:id/void",
    { schema: { params: idParamsSchema, response: { 200: invoiceSchema } } },
    (request) => voidInvoice(context, request.params.id),
  );

  app.get(
    "/invoices/:id/export",
    { schema: { description: "Downloads a Xero sales CSV.", params: idParamsSchema } },
    async (request, reply) => {
      const invoice = getInvoice(database, request.params.id);
      if (invoice.voidedAt !== null) {
        const message = "A void invoice can’t be exported.";
        throw new RequestError(409, { code: "invoiceVoid", message });
      }
      const content = streamXeroInvoices(database, [invoice.id]);
      recordInvoiceExport(context, [invoice]);
      return sendDownload(reply, `xero-invoice-${invoice.number}.csv`, content);
    },
  );

  app.get(
    "/invoices/export",
    {
      schema: {
        description: "Downloads a Xero sales CSV of the period’s invoices that are not void.",
        querystring: exportFilterSchema,
      },
    },
    async ({ query }, reply) => {
      const periodInvoices = listExportableInvoices(database, query);
      const content = streamXeroInvoices(
        database,
        periodInvoices.map(({ id }) => id),
      );
      recordInvoiceExport(context, periodInvoices);
      return sendDownload(reply, `xero-invoices-${query.fromDate}-to-${query.toDate}.csv`, content);
    },
  );

  app.get(
    "/invoices/export/count",
    {
      schema: { querystring: exportFilterSchema, response: { 200: z.object({ count: z.int() }) } },
    },
    (request) => ({ count: countExportableInvoices(database, request.query) }),
  );

  app.get(
    "/invoices/unexported",
    {
      schema: { response: { 200: z.array(invoiceSchema.pick({ number: true, issueDate: true })) } },
    },
    () => listUnexportedInvoices(database),
  );
}
