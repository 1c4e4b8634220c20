import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PRICE_CENTS,
  MAX_UNITS_PER_PRICE,
} from "@utebook/domain/limits";
import { INVALID_QUANTITY_MESSAGE, isValidQuantity } from "@utebook/domain/quantity";
import { z } from "zod";

import { createTextSchema, instantSchema } from "../http/schemas";

const PRICE_MESSAGE = "Enter a price from $0 to $1,000,000.";
const UNITS_PER_PRICE_MESSAGE = "Enter a whole number from 1 to 100,000.";

export const quantitySchema = z
  .number(INVALID_QUANTITY_MESSAGE)
  .refine(isValidQuantity, INVALID_QUANTITY_MESSAGE);

export const priceCentsSchema = z
  .int(PRICE_MESSAGE)
  .min(0, PRICE_MESSAGE)
  .max(MAX_PRICE_CENTS, PRICE_MESSAGE);

export const materialLinePayloadSchema = z.object({
  jobId: z.uuid(),
  barcode: createTextSchema(MAX_DESCRIPTION_LENGTH).nullable(),
  photoId: z.uuid().nullable(),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1, "Enter a description."),
  qty: quantitySchema,
  unit: createTextSchema(MAX_NAME_LENGTH),
  unitPriceCents: priceCentsSchema.nullable(),
  unitsPerPrice: z
    .int(UNITS_PER_PRICE_MESSAGE)
    .min(1, UNITS_PER_PRICE_MESSAGE)
    .max(MAX_UNITS_PER_PRICE, UNITS_PER_PRICE_MESSAGE),
  supplierName: createTextSchema(MAX_NAME_LENGTH),
  sku: createTextSchema(MAX_NAME_LENGTH),
  addedAt: instantSchema,
});

export type MaterialLinePayload = z.infer<typeof materialLinePayloadSchema>;

export const materialLineSchema = z
  .object({
    id: z.string(),
    ...materialLinePayloadSchema.shape,
    description: z.string(),
    supplierName: z.string(),
    unitPriceCents: z
      .int()
      .nullable()
      .describe("The cost of `unitsPerPrice` units, ex GST. Negative for a supplier’s credit."),
    isPricedByOffice: z
      .boolean()
      .describe("When true, a phone can change only `qty`, `photoId` and `jobId`."),
    addedByWorkerId: z.string().nullable().describe("Null for a line that the office added."),
    addedByName: z.string(),
    status: z.enum(["draft", "invoiced"]),
  })
  .meta({ id: "MaterialLine" });

export type MaterialLine = z.infer<typeof materialLineSchema>;

export const materialPricingSchema = materialLinePayloadSchema
  .pick({ description: true, unit: true, unitsPerPrice: true })
  .extend({
    unitPriceCents: priceCentsSchema.describe("Without its sign: a credit stays a credit."),
    qty: quantitySchema.optional().describe("Omit to keep the worker’s latest quantity."),
    shouldAddToCatalogue: z.boolean(),
  });

export type MaterialPricing = z.infer<typeof materialPricingSchema>;
