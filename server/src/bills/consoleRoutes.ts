import { getLocalDate } from "@utebook/domain/localDate";
import { z } from "zod";

import type { OfficeContext } from "../context";
import { sendDownload } from "../exports/downloads";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema } from "../http/schemas";
import { findDuplicateBill } from "./duplicates";
import { countBills, getBillReview, searchBills } from "./queries";
import {
  approvedFieldsSchema,
  billFieldsSchema,
  billReviewSchema,
  billSchema,
  billSearchResultSchema,
  billSearchSchema,
  duplicateQuerySchema,
  supplierSchema,
} from "./schemas";
import { approveBill, discardBill, reopenBill, saveDraftBill } from "./service";
import { toBill } from "./store";
import { findSupplier } from "./suppliers";
import { createBillExport, streamBillExport } from "./xeroExport";

export function registerBillRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;
  const reviewRouteSchema = { params: idParamsSchema, response: { 200: billReviewSchema } };

  app.get(
    "/bills",
    { schema: { querystring: billSearchSchema, response: { 200: billSearchResultSchema } } },
    ({ query }) => searchBills(database, query),
  );

  app.get(
    "/bills/counts",
    { schema: { response: { 200: z.object({ draftCount: z.int(), unexportedCount: z.int() }) } } },
    () => countBills(database),
  );

  app.get("/bills/:id", { schema: reviewRouteSchema }, ({ params }) =>
    getBillReview(database, params.id),
  );

  app.get(
    "/bills/:id/duplicate",
    {
      schema: {
        description:
          "Finds another bill that matches the values in the query, which need not be saved.",
        params: idParamsSchema,
        querystring: duplicateQuerySchema,
        response: { 200: z.object({ duplicate: billSchema.nullable() }) },
      },
    },
    ({ params, query }) => {
      const row = findDuplicateBill(database, { ...params, ...query });
      return { duplicate: row ? toBill(database, row) : null };
    },
  );

  app.put(
    "/bills/:id",
    { schema: { ...reviewRouteSchema, body: billFieldsSchema } },
    ({ params, body }) => {
      saveDraftBill(database, params.id, body);
      return getBillReview(database, params.id);
    },
  );

  app.post(
    "/bills/:id/approve",
    { schema: { ...reviewRouteSchema, body: approvedFieldsSchema } },
    ({ params, body }) => {
      approveBill(context, params.id, body);
      return getBillReview(database, params.id);
    },
  );

  app.post("/bills/:id/discard", { schema: reviewRouteSchema }, ({ params }) => {
    discardBill(context, params.id);
    return getBillReview(database, params.id);
  });

  app.post("/bills/:id/reopen", { schema: reviewRouteSchema }, ({ params }) => {
    reopenBill(context, params.id);
    return getBillReview(database, params.id);
  });

  app.get(
    "/bill-suppliers/:abn",
    {
      schema: {
        description: "Finds the values last approved for an ABN.",
        params: z.object({ abn: z.string() }),
        response: { 200: z.object({ supplier: supplierSchema.nullable() }) },
      },
    },
    ({ params }) => ({ supplier: findSupplier(database, params.abn) ?? null }),
  );

  app.post(
    "/bill-exports",
    { schema: { response: { 201: z.object({ id: z.string() }) } } },
    async (_request, reply) => reply.code(201).send({ id: createBillExport(context) }),
  );

  app.get(
    "/bill-exports/:id",
    {
      schema: {
        description: "Downloads a Xero bills CSV, with amounts ex GST.",
        params: idParamsSchema,
      },
    },
    ({ params }, reply) => {
      const fileName = `xero-bills-${getLocalDate(new Date(context.getCurrentTime()))}.csv`;
      return sendDownload(reply, fileName, streamBillExport(database, params.id));
    },
  );
}
