import { z } from "zod";

import type { OfficeContext } from "../context";
import { pageInfoSchema, pageNumberSchema } from "../database/pagination";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, noContentSchema } from "../http/schemas";
import { listWorkers } from "../workers/service";
import { listBalances, setBalances } from "./balances";
import { decideLeaveRequest } from "./decideRequest";
import { getLeaveOverlap } from "./overlaps";
import { listClosedRequests, listUndecidedRequests } from "./requestStore";
import {
  balanceChangesSchema,
  leaveBalancesSchema,
  leaveDecisionSchema,
  leaveRequestSchema,
  undecidedRequestSchema,
} from "./schemas";

export function registerLeaveRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get("/leave/balances", { schema: { response: { 200: z.array(leaveBalancesSchema) } } }, () =>
    listWorkers(database).map(({ id }) => ({ id, balances: listBalances(database, id) })),
  );

  app.patch(
    "/leave/balances",
    {
      schema: {
        description: "Sets the given balances and leaves the others unchanged.",
        body: balanceChangesSchema,
        response: { 204: noContentSchema },
      },
    },
    (request, reply) => {
      setBalances(context, request.body);
      return reply.code(204).send();
    },
  );

  app.get(
    "/leave/requests/undecided",
    { schema: { response: { 200: z.array(undecidedRequestSchema) } } },
    () =>
      listUndecidedRequests(database).map((request) => ({
        ...request,
        ...getLeaveOverlap(database, request),
      })),
  );

  app.get(
    "/leave/requests/closed",
    {
      schema: {
        querystring: z.object({ page: pageNumberSchema }),
        response: {
          200: pageInfoSchema.extend({ requests: z.array(leaveRequestSchema) }),
        },
      },
    },
    (request) => listClosedRequests(database, request.query.page),
  );

  app.put(
    "/leave/requests/:id/decision",
    {
      schema: {
        params: idParamsSchema,
        body: leaveDecisionSchema,
        response: { 200: leaveRequestSchema },
      },
    },
    (request) => decideLeaveRequest(context, request.params.id, request.body),
  );
}
