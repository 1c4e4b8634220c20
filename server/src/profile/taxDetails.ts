import { getTfnLastDigits } from "@utebook/domain/tfn";
import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { defineUpsert } from "../database/statements";
import { OFFICE_SOURCE } from "../history/service";
import { requireRow } from "../http/errors";
import { RejectionError } from "../sync/entityDefinition";
import { appendDetailHistory, type DetailGroup } from "./detailGroup";
import { decryptText, encryptText } from "./encryption";
import { type TaxDetails, taxDetailsSchema, type TaxPayload, taxPayloadSchema } from "./schemas";
import { taxDetails, type TaxDetailsRow } from "./tables";

const upsertTaxDetails = defineUpsert(taxDetails, [taxDetails.id]);

function findTaxDetails(database: Database, workerId: string): TaxDetailsRow | undefined {
  return database.select().from(taxDetails).where(eq(taxDetails.id, workerId)).get();
}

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

/** Returns the whole TFN, and records in the worker's history that it was shown. */
export function revealTfn(context: OfficeContext, workerId: string): string {
  const row = requireRow(findTaxDetails(context.database, workerId), "tax file number");
  const tfn = decryptText(context.encryptionKey, workerId, row.encryptedNumber);
  appendDetailHistory(context, taxDetailsGroup, {
    workerId,
    action: "revealed",
    source: OFFICE_SOURCE,
  });
  return tfn;
}
