import { SHARD_COUNT } from "@utebook/domain/catalogueShards";
import { z } from "zod";

const columnNameSchema = z.string().nullable();

export const columnMappingSchema = z
  .object({
    columns: z.object({
      sku: columnNameSchema,
      description: columnNameSchema,
      barcode: columnNameSchema,
      unit: columnNameSchema,
      price: columnNameSchema,
      unitsPerPrice: columnNameSchema,
    }),
    isGstIncluded: z.boolean(),
    defaultUnitsPerPrice: z.int().min(1).max(1_000).describe("For rows that state no quantity."),
  })
  .meta({ id: "ColumnMapping" });

export type ColumnMapping = z.infer<typeof columnMappingSchema>;

const priceListItemSchema = z
  .object({
    sku: z.string(),
    description: z.string(),
    barcode: z.string().nullable(),
    unit: z.string(),
    unitPriceCents: z.number(),
    unitsPerPrice: z.number(),
  })
  .meta({ id: "PriceListItem" });

const rowWarningSchema = z
  .object({ rowNumber: z.number(), message: z.string() })
  .meta({ id: "RowWarning" });

export type RowWarning = z.infer<typeof rowWarningSchema>;

const parseSummarySchema = z.object({
  itemCount: z.number(),
  skippedCount: z.number(),
  warningCount: z.number(),
  warnings: z.array(rowWarningSchema).describe("The first of `warningCount` warnings."),
});

export type ParseSummary = z.infer<typeof parseSummarySchema>;

const importReportSchema = parseSummarySchema
  .extend({ addedCount: z.number(), changedCount: z.number(), removedCount: z.number() })
  .meta({ id: "ImportReport" });

export type ImportReport = z.infer<typeof importReportSchema>;

export const priceFilePreviewSchema = parseSummarySchema
  .extend({
    columnNames: z.array(z.string()),
    mapping: columnMappingSchema,
    items: z.array(priceListItemSchema).describe("The first of `itemCount` items."),
  })
  .meta({ id: "PriceFilePreview" });

export type PriceFilePreview = z.infer<typeof priceFilePreviewSchema>;

export const priceFileImportSchema = z
  .object({
    id: z.string(),
    supplierName: z.string(),
    currentItemCount: z.number().describe("The size of the supplier’s current list."),
    fileName: z.string(),
    status: z.enum(["uploaded", "queued", "imported", "failed"]),
    progress: z.number().describe("From 0 to 1 while the status is `queued`."),
    report: importReportSchema.nullable(),
    errorMessage: z.string().nullable(),
    updatedAt: z.string(),
  })
  .meta({ id: "PriceFileImport" });

const priceListSchema = z
  .object({
    importId: z.string(),
    supplierName: z.string(),
    itemCount: z.number(),
    fileName: z.string(),
    status: priceFileImportSchema.shape.status,
    updatedAt: z.string(),
  })
  .meta({ id: "PriceList" });

export type PriceList = z.infer<typeof priceListSchema>;

export const catalogueOverviewSchema = z.object({
  priceLists: z.array(priceListSchema).describe("Current lists, and unfinished or failed imports."),
  manualItems: z.array(priceListItemSchema),
});

export const catalogueRecordSchema = z
  .object({
    id: z.string(),
    revision: z.string().nullable(),
    suppliers: z.array(z.object({ id: z.number(), name: z.string(), itemCount: z.number() })),
  })
  .meta({ id: "CatalogueRecord" });

export type CatalogueRecord = z.infer<typeof catalogueRecordSchema>;

export const catalogueCursorSchema = z.object({
  since: z.string().optional().describe("The revision that every shard on the phone has reached."),
  target: z.string().optional().describe("The revision of the previous page of this pull."),
  shardIndex: z.coerce.number().int().min(0).lt(SHARD_COUNT).default(0),
});

export type CatalogueCursor = z.infer<typeof catalogueCursorSchema>;

export const cataloguePageSchema = z
  .object({
    revision: z.string().nullable(),
    isSnapshot: z.boolean().describe("True when `lines` replace each shard, false for changes."),
    shards: z.array(z.object({ index: z.number(), lines: z.string() })),
    nextShardIndex: z.number().nullable(),
  })
  .meta({ id: "CataloguePage" });

export type CataloguePage = z.infer<typeof cataloguePageSchema>;
