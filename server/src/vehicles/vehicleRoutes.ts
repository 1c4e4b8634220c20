import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema } from "../http/schemas";
import { listWorkers } from "../workers/service";
import { assignVehicle, getAssignment } from "./assignments";
import { listLatestReadings } from "./readingStore";
import {
  assignmentFieldsSchema,
  assignmentSchema,
  readingSchema,
  vehicleFieldsSchema,
  vehicleSchema,
} from "./schemas";
import { createVehicle, mergeVehicle, setVehicleArchived, updateVehicle } from "./vehicleService";
import { listVehicles } from "./vehicleStore";

const listedVehicleSchema = z
  .object({ ...vehicleSchema.shape, lastReading: readingSchema.nullable() })
  .meta({ id: "ListedVehicle" });

const driverSchema = z
  .object({ ...assignmentSchema.shape, displayName: z.string() })
  .meta({ id: "Driver" });

export function registerVehicleRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;
  const params = idParamsSchema;
  const response = { 200: vehicleSchema };

  app.get("/vehicles", { schema: { response: { 200: z.array(listedVehicleSchema) } } }, () =>
    listVehicles(database).map((vehicle) => ({
      ...vehicle,
      lastReading: listLatestReadings(database, vehicle.id, { limit: 1 })[0] ?? null,
    })),
  );

  app.post(
    "/vehicles",
    { schema: { body: vehicleFieldsSchema, response: { 201: vehicleSchema } } },
    async (request, reply) => reply.code(201).send(createVehicle(database, request.body)),
  );

  app.put("/vehicles/:id", { schema: { params, body: vehicleFieldsSchema, response } }, (request) =>
    updateVehicle(database, request.params.id, request.body),
  );

  app.put(
    "/vehicles/:id/archived",
    { schema: { params, body: z.object({ isArchived: z.boolean() }), response } },
    (request) => setVehicleArchived(database, request.params.id, request.body.isArchived),
  );

  app.post(
    "/vehicles/:id/merge",
    {
      schema: {
        params,
        body: z.object({ targetVehicleId: z.uuid("Choose a vehicle.") }),
        response,
      },
    },
    (request) => mergeVehicle(database, request.params.id, request.body.targetVehicleId),
  );

  app.get("/drivers", { schema: { response: { 200: z.array(driverSchema) } } }, () =>
    listWorkers(database)
      .filter((worker) => !worker.isArchived)
      .map((worker) => ({ ...worker, ...getAssignment(database, worker.id) })),
  );

  app.put(
    "/drivers/:id",
    { schema: { params, body: assignmentFieldsSchema, response: { 200: assignmentSchema } } },
    ({ params: { id }, body }) => {
      assignVehicle(context, { workerId: id, ...body });
      return { id, ...body };
    },
  );
}
