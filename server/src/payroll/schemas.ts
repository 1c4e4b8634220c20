import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { PAY_CATEGORIES } from "@utebook/domain/payCategories";
import { z } from "zod";

import { createTextSchema, instantSchema, localDateSchema } from "../http/schemas";

const payCategorySchema = z.enum(PAY_CATEGORIES);

const workerTotalSchema = z
  .object({
    workerId: z.string(),
    workerName: z.string(),
    fromDate: localDateSchema,
    toDate: localDateSchema,
    ordinaryCentihours: z.number(),
    overtimeCentihours: z.number(),
    leaveCentihours: z.number(),
    centihours: z.number(),
  })
  .meta({ id: "PayrollWorkerTotal" });

export type WorkerTotal = z.infer<typeof workerTotalSchema>;

export const exportPreviewSchema = z
  .object({
    workerTotals: z.array(workerTotalSchema),
    corrections: z.array(
      z.object({
        sourceId: z.string(),
        workerName: z.string(),
        date: localDateSchema,
        category: payCategorySchema,
        centihours: z.number(),
        customerName: z.string(),
      }),
    ),
    unapprovedShiftCount: z.number(),
    undecidedLeaveCount: z.number(),
  })
  .meta({ id: "PayrollExportPreview" });

export type ExportPreview = z.infer<typeof exportPreviewSchema>;

export const exportSummarySchema = z
  .object({
    number: z.number(),
    toDate: localDateSchema,
    createdAt: instantSchema,
    workerCount: z.number(),
    centihours: z.number(),
  })
  .meta({ id: "PayrollExport" });

export type ExportSummary = z.infer<typeof exportSummarySchema>;

export const payrollSettingsSchema = z
  .object({
    categories: z.array(
      z.object({
        category: payCategorySchema,
        name: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter the category’s name."),
      }),
    ),
    employees: z.array(
      z.object({ workerId: z.uuid(), employeeId: createTextSchema(MAX_NAME_LENGTH) }),
    ),
  })
  .meta({ id: "PayrollSettings" });

export type PayrollSettings = z.infer<typeof payrollSettingsSchema>;
