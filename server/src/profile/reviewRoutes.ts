import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, noContentSchema } from "../http/schemas";
import { getWorker } from "../workers/service";
import { findBankAccount } from "./bankAccount";
import { acknowledgeBankAccountChange, listBankAccountChanges } from "./bankAccountChanges";
import { contactDetailsGroup } from "./contactDetails";
import { revealNumber } from "./revealNumber";
import {
  bankAccountChangeSchema,
  personalDetailsSchema,
  workerHistoryQuerySchema,
  workerHistorySchema,
} from "./schemas";
import { superFundGroup } from "./superFund";
import { taxDetailsGroup } from "./taxDetails";
import { listWorkerHistory } from "./workerHistory";

export function registerDetailReviewRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get(
    "/workers/:id/details",
    { schema: { params: idParamsSchema, response: { 200: personalDetailsSchema } } },
    (request) => {
      const worker = getWorker(database, request.params.id);
      return {
        contactDetails: contactDetailsGroup.findRow(database, worker.id),
        bankAccount: findBankAccount(database, worker.id),
        taxDetails: taxDetailsGroup.findRow(database, worker.id),
        superFund: superFundGroup.findRow(database, worker.id),
      };
    },
  );

  app.post(
    "/workers/:id/details/reveal",
    {
      schema: {
        description: "Returns one whole number, and records that in the worker’s history.",
        params: idParamsSchema,
        body: z.object({ field: z.enum(["tfn", "accountNumber"]) }),
        response: { 200: z.object({ value: z.string() }) },
      },
    },
    ({ params, body }) => ({ value: revealNumber(context, params.id, body.field) }),
  );

  app.get(
    "/workers/:id/history",
    {
      schema: {
        params: idParamsSchema,
        querystring: workerHistoryQuerySchema,
        response: { 200: workerHistorySchema },
      },
    },
    ({ params, query }) => listWorkerHistory(database, params.id, query),
  );

  app.get(
    "/bank-account-changes",
    { schema: { response: { 200: z.array(bankAccountChangeSchema) } } },
    () => listBankAccountChanges(database),
  );

  app.post(
    "/bank-account-changes/:id/acknowledge",
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    (request, reply) => {
      acknowledgeBankAccountChange(context, request.params.id);
      return reply.code(204).send();
    },
  );
}
