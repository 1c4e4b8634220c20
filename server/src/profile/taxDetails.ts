import { getTfnLastDigits } from "@utebook/domain/tfn";

import type { OfficeContext } from "../context";
import { defineFind, defineUpsert } from "../database/statements";
import { RejectionError } from "../sync/entityDefinition";
import type { DetailGroup } from "./detailGroup";
import { encryptText } from "./encryption";
import { type TaxDetails, taxDetailsSchema, type TaxPayload, taxPayloadSchema } from "./schemas";
import { taxDetails } from "./tables";

const upsertTaxDetails = defineUpsert(taxDetails, [taxDetails.id]);

export const findTaxDetails = defineFind(taxDetails, [taxDetails.id]);

/** A masked payload is accepted only when it refers to the stored number, which it never changes. */
function saveTaxDetails(
  context: OfficeContext,
  workerId: string,
  { tfn, numberId }: TaxPayload,
): void {
  if (tfn !== undefined) {
    upsertTaxDetails(context.database, {
      id: workerId,
      encryptedNumber: encryptText(context.encryptionKey, workerId, tfn),
      numberId,
      lastDigits: getTfnLastDigits(tfn),
      updatedAt: context.getCurrentTime(),
    });
  } else if (findTaxDetails(context.database, workerId)?.numberId !== numberId) {
    const message = "The office doesn’t have this tax file number. Enter it again.";
    throw new RejectionError("numberRequired", message);
  }
}

export const taxDetailsGroup: DetailGroup<TaxDetails, TaxPayload> = {
  name: "taxDetails",
  recordSchema: taxDetailsSchema,
  payloadSchema: taxPayloadSchema,
  findRow: findTaxDetails,
  saveRow: saveTaxDetails,
};
