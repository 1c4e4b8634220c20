import { z } from "zod";

import type { OfficeContext } from "../context";
import { pageInfoSchema, pageNumberSchema } from "../database/pagination";
import { sendDownload } from "../exports/downloads";
import type { OfficeApp } from "../http/configureApp";
import { noContentSchema, typedDateSchema } from "../http/schemas";
import { createExportFile, EXPORT_FORMATS } from "./exportFiles";
import { listExportPage, summarizeExport } from "./exportStore";
import { exportPreviewSchema, exportSummarySchema, payrollSettingsSchema } from "./schemas";
import { createExport, previewExport } from "./service";
import { getPayrollSettings, savePayrollSettings } from "./settings";

const periodSchema = z.object({ toDate: typedDateSchema });
const ordinalSchema = z.coerce.number().int().min(1).max(1_000_000);

export function registerPayrollRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get(
    "/payroll/next-export",
    { schema: { querystring: periodSchema, response: { 200: exportPreviewSchema } } },
    (request) => previewExport(context, request.query.toDate),
  );

  app.post(
    "/payroll/exports",
    {
      schema: {
        description: "Stores the approved hours and leave up to `toDate` that no export holds yet.",
        body: periodSchema,
        response: { 201: exportSummarySchema },
      },
    },
    async (request, reply) => reply.code(201).send(createExport(context, request.body.toDate)),
  );

  app.get(
    "/payroll/exports",
    {
      schema: {
        querystring: z.object({ page: pageNumberSchema }),
        response: {
          200: pageInfoSchema.extend({ exports: z.array(exportSummarySchema) }),
        },
      },
    },
    (request) => {
      const { rows, ...pageInfo } = listExportPage(database, request.query.page);
      return { ...pageInfo, exports: rows.map((row) => summarizeExport(database, row)) };
    },
  );

  app.get(
    "/payroll/exports/:number/:format",
    {
      schema: {
        description: "Downloads the export as CSV or as a MYOB timesheet import file.",
        params: z.object({ number: ordinalSchema, format: z.enum(EXPORT_FORMATS) }),
      },
    },
    ({ params }, reply) => {
      const { fileName, content } = createExportFile(database, params.number, params.format);
      return sendDownload(reply, fileName, content);
    },
  );

  app.get("/payroll/settings", { schema: { response: { 200: payrollSettingsSchema } } }, () =>
    getPayrollSettings(database),
  );

  app.put(
    "/payroll/settings",
    { schema: { body: payrollSettingsSchema, response: { 204: noContentSchema } } },
    (request, reply) => {
      savePayrollSettings(database, request.body);
      return reply.code(204).send();
    },
  );
}
