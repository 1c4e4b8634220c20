import { z } from "zod";

import type { OfficeContext } from "../context";
import { pageNumberSchema } from "../database/pagination";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, noContentSchema } from "../http/schemas";
import { extraLineFieldsSchema, jobBillingSchema, readyJobPageSchema } from "./billingSchemas";
import { addExtraLine, removeExtraLine, updateExtraLine } from "./extraLines";
import { getJobBilling } from "./jobBilling";
import { countClosedReadyJobs, listReadyJobs } from "./readyJobs";
import { addWaivers, removeWaivers } from "./waivers";

const extraLineRouteSchema = {
  params: idParamsSchema,
  body: extraLineFieldsSchema,
  response: { 204: noContentSchema },
};

/** Registers the routes for work that is not yet on an invoice. */
export function registerBillingRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get(
    "/jobs/:id/billing",
    { schema: { params: idParamsSchema, response: { 200: jobBillingSchema } } },
    (request) => getJobBilling(context, request.params.id),
  );

  app.get(
    "/ready-jobs",
    {
      schema: {
        querystring: z.object({ page: pageNumberSchema }),
        response: { 200: readyJobPageSchema },
      },
    },
    (request) => listReadyJobs(context, request.query.page),
  );

  app.get(
    "/ready-jobs/closed-count",
    { schema: { response: { 200: z.object({ count: z.int() }) } } },
    () => ({ count: countClosedReadyJobs(database) }),
  );

  app.post("/jobs/:id/extra-lines", { schema: extraLineRouteSchema }, async (request, reply) => {
    addExtraLine(context, request.params.id, request.body);
    return reply.code(204).send();
  });

  app.put("/extra-lines/:id", { schema: extraLineRouteSchema }, async (request, reply) => {
    updateExtraLine(database, request.params.id, request.body);
    return reply.code(204).send();
  });

  app.delete(
    "/extra-lines/:id",
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      removeExtraLine(database, request.params.id);
      return reply.code(204).send();
    },
  );

  app.put(
    "/waivers",
    {
      schema: {
        description: "Marks shifts and lines as no charge, or as chargeable again.",
        body: z.object({ sourceIds: z.array(z.uuid()).min(1), isWaived: z.boolean() }),
        response: { 204: noContentSchema },
      },
    },
    async ({ body }, reply) => {
      const updateWaivers = body.isWaived ? addWaivers : removeWaivers;
      updateWaivers(database, body.sourceIds);
      return reply.code(204).send();
    },
  );
}
