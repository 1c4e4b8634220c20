import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { instantSchema, localDateSchema, noContentSchema } from "../http/schemas";
import { approveShifts, unlockShifts } from "./approval";
import { listTimesheets } from "./listTimesheets";
import { runningShiftSchema, timesheetSchema, unapprovedWeekSchema } from "./schemas";
import { listRunningShifts, listUnapprovedWeeks } from "./unapprovedShifts";

export function registerTimesheetRoutes(app: OfficeApp, context: OfficeContext): void {
  app.get(
    "/timesheets",
    {
      schema: {
        description: "Returns, for each worker, their own week that contains `date`.",
        querystring: z.object({ date: localDateSchema }),
        response: { 200: z.array(timesheetSchema) },
      },
    },
    (request) => listTimesheets(context, request.query.date),
  );

  app.get(
    "/timesheets/unapproved-weeks",
    { schema: { response: { 200: z.array(unapprovedWeekSchema) } } },
    () => listUnapprovedWeeks(context),
  );

  app.get("/shifts/running", { schema: { response: { 200: z.array(runningShiftSchema) } } }, () =>
    listRunningShifts(context),
  );

  app.post(
    "/shifts/approve",
    {
      schema: {
        description: "Locks exactly the shifts that the owner reviewed.",
        body: z.object({ shifts: z.array(z.object({ id: z.uuid(), receivedAt: instantSchema })) }),
        response: { 204: noContentSchema },
      },
    },
    (request, reply) => {
      approveShifts(context, request.body.shifts);
      return reply.code(204).send();
    },
  );

  app.post(
    "/shifts/unlock",
    {
      schema: {
        body: z.object({ shiftIds: z.array(z.uuid()) }),
        response: { 204: noContentSchema },
      },
    },
    (request, reply) => {
      unlockShifts(context, request.body.shiftIds);
      return reply.code(204).send();
    },
  );
}
