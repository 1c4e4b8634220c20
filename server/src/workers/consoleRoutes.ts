import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema } from "../http/schemas";
import { workerFieldsSchema, workerSchema } from "./schemas";
import { createWorker, listWorkers, updateWorker } from "./service";

export function registerWorkerRoutes(app: OfficeApp, { database }: OfficeContext): void {
  app.get("/workers", { schema: { response: { 200: z.array(workerSchema) } } }, () =>
    listWorkers(database),
  );

  app.post(
    "/workers",
    { schema: { body: workerFieldsSchema, response: { 201: workerSchema } } },
    async (request, reply) => reply.code(201).send(createWorker(database, request.body)),
  );

  app.patch(
    "/workers/:id",
    {
      schema: {
        description: "An archived worker’s phones are refused until the worker is restored.",
        params: idParamsSchema,
        body: workerFieldsSchema.extend({ isArchived: z.boolean() }).partial(),
        response: { 200: workerSchema },
      },
    },
    (request) => updateWorker(database, request.params.id, request.body),
  );
}
