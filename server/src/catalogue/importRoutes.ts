import { MAX_NAME_LENGTH, MAX_PRICE_FILE_BYTES } from "@utebook/domain/limits";
import { z } from "zod";

import type { OfficeContext } from "../context";
import { receiveUpload } from "../files/receiveUpload";
import type { OfficeApp } from "../http/configureApp";
import { createFieldError, RequestError } from "../http/errors";
import { createTextSchema, idParamsSchema, noContentSchema } from "../http/schemas";
import { addPriceFile, deletePriceFile, previewPriceFile } from "./importFiles";
import {
  deleteImport,
  findQueuedImportId,
  findSavedMapping,
  getImport,
  removeSupplierList,
  type SupplierImport,
  updateImport,
} from "./imports";
import { MANUAL_SUPPLIER_NAME } from "./manualItems";
import { createMapping } from "./priceFiles/mapping";
import { columnMappingSchema, priceFileImportSchema, priceFilePreviewSchema } from "./schemas";

const UPLOAD_LIMITS = { maxFileCount: 1, maxFileBytes: MAX_PRICE_FILE_BYTES };

const supplierNameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1, "Enter the supplier’s name.")
  .refine(
    (name) => name.toLowerCase() !== MANUAL_SUPPLIER_NAME.toLowerCase(),
    "That name is kept for the items that you price yourself.",
  );

const mappingChoiceSchema = columnMappingSchema
  .partial({ isGstIncluded: true, defaultUnitsPerPrice: true })
  .describe("An omitted setting follows the heading of the price column.")
  .meta({ id: "MappingChoice" });

export function registerImportRoutes(app: OfficeApp, context: OfficeContext): void {
  const { config, database, events, importActivity } = context;

  function getUploadedImport(importId: string): SupplierImport {
    const priceImport = getImport(database, importId);
    if (priceImport.status !== "uploaded") {
      const message = "The import of that file has already started.";
      throw new RequestError(409, { code: "importStarted", message });
    }
    return priceImport;
  }

  app.post(
    "/price-files",
    {
      schema: {
        description: "Takes one CSV or XLSX file as multipart. It changes no prices.",
        querystring: z.object({ supplierName: supplierNameSchema }),
        body: z.unknown(),
        response: { 201: idParamsSchema },
      },
    },
    async (request, reply) => {
      const id = await receiveUpload(config, request, UPLOAD_LIMITS, ({ files: [file] }) => {
        if (!file) {
          throw createFieldError("file", "Choose a price file.");
        }
        return addPriceFile(context, request.query.supplierName, file);
      });
      return reply.code(201).send({ id });
    },
  );

  app.get(
    "/price-files/:id",
    { schema: { params: idParamsSchema, response: { 200: priceFileImportSchema } } },
    ({ params }) => {
      const { supplier, ...priceImport } = getImport(database, params.id);
      return {
        ...priceImport,
        supplierName: supplier.name,
        currentItemCount: supplier.itemCount,
        progress: importActivity.getProgress(params.id),
      };
    },
  );

  app.post(
    "/price-files/:id/preview",
    {
      schema: {
        description: "Without a mapping, it uses the supplier’s last one or recognises the header.",
        params: idParamsSchema,
        body: z.object({ mapping: mappingChoiceSchema.nullable() }),
        response: { 200: priceFilePreviewSchema },
      },
    },
    ({ params, body }) => {
      const { supplierId } = getUploadedImport(params.id);
      const mapping = body.mapping
        ? { ...createMapping(body.mapping.columns), ...body.mapping }
        : findSavedMapping(database, supplierId);
      return previewPriceFile(context, params.id, mapping);
    },
  );

  app.post(
    "/price-files/:id/import",
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ mapping: columnMappingSchema }),
        response: { 204: noContentSchema },
      },
    },
    ({ params, body }, reply) => {
      const { id } = getUploadedImport(params.id);
      updateImport(context, id, { status: "queued", mapping: body.mapping });
      events.emit("importQueued");
      return reply.code(204).send();
    },
  );

  app.delete(
    "/price-files/:id",
    {
      schema: {
        description: "Discards a file that was not imported, or removes a supplier’s current list.",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params }, reply) => {
      const { id, status, supplier } = getImport(database, params.id);
      if (status === "uploaded" || status === "failed") {
        deleteImport(database, id);
        await deletePriceFile(context, id);
      } else if (findQueuedImportId(database) !== undefined) {
        const message = "A price file is being imported. Try again when it has finished.";
        throw new RequestError(409, { code: "importStarted", message });
      } else if (supplier.listId === id) {
        removeSupplierList(database, supplier.id);
      }
      return reply.code(204).send();
    },
  );
}
