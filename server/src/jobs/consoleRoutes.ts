import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema } from "../http/schemas";
import {
  jobFieldsSchema,
  jobSchema,
  jobSearchResultSchema,
  jobSearchSchema,
  jobStatusSchema,
  newJobSchema,
} from "./schemas";
import { searchJobs } from "./searchJobs";
import { createJob, mergeJob, setJobStatus, updateJob } from "./service";
import { getJob, toJob } from "./store";

export function registerJobRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get(
    "/jobs/search",
    { schema: { querystring: jobSearchSchema, response: { 200: jobSearchResultSchema } } },
    (request) => searchJobs(database, request.query),
  );

  app.post(
    "/jobs",
    { schema: { body: newJobSchema, response: { 201: jobSchema } } },
    async (request, reply) => reply.code(201).send(toJob(createJob(context, request.body))),
  );

  app.get(
    "/jobs/:id",
    { schema: { params: idParamsSchema, response: { 200: jobSchema } } },
    (request) => toJob(getJob(database, request.params.id)),
  );

  app.patch(
    "/jobs/:id",
    {
      schema: {
        description: "Saving a provisional job confirms it.",
        params: idParamsSchema,
        body: jobFieldsSchema.partial(),
        response: { 200: jobSchema },
      },
    },
    (request) => toJob(updateJob(context, request.params.id, request.body)),
  );

  app.put(
    "/jobs/:id/status",
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ status: jobStatusSchema }),
        response: { 200: jobSchema },
      },
    },
    (request) => toJob(setJobStatus(context, request.params.id, request.body.status)),
  );

  app.post(
    "/jobs/:id/merge",
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ targetJobId: z.uuid("Choose a job.") }),
        response: { 200: jobSchema },
      },
    },
    (request) => toJob(mergeJob(context, request.params.id, request.body.targetJobId)),
  );
}
