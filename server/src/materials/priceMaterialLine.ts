import { toThousandths } from "@utebook/domain/quantity";

import { addManualCatalogueItem } from "../catalogue/manualItems";
import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import { createFieldError, requireRow } from "../http/errors";
import { publishEdit, publishState } from "../sync/recordVersions";
import type { MaterialPricing } from "./schemas";
import { requireUninvoiced } from "./service";
import { findMaterialLine, getMaterialLineReference, upsertMaterialLine } from "./store";
import type { MaterialLineRow } from "./tables";

/** A supplier's credit stays a credit. Only its sign marks it as one, so it cannot become 0. */
function applySavedSign(savedLine: MaterialLineRow, priceCents: number): number {
  const isCredit = (savedLine.unitPriceCents ?? 0) < 0;
  if (isCredit && priceCents === 0) {
    throw createFieldError("unitPriceCents", "Enter a credit above $0.");
  }
  return isCredit ? -priceCents : priceCents;
}

/** Only a changed quantity adds a change id, since that is the field that a worker may also edit. */
export function priceMaterialLine(
  context: OfficeContext,
  lineId: string,
  { qty, shouldAddToCatalogue, ...product }: MaterialPricing,
): MaterialLineRow {
  const { database } = context;
  const savedLine = requireRow(findMaterialLine(database, lineId), "line");
  requireUninvoiced(savedLine);
  const qtyThousandths = qty === undefined ? savedLine.qtyThousandths : toThousandths(qty);
  const unitPriceCents = applySavedSign(savedLine, product.unitPriceCents);
  const line = { ...savedLine, ...product, unitPriceCents, qtyThousandths, isPricedByOffice: true };
  const publishChange = qtyThousandths === savedLine.qtyThousandths ? publishState : publishEdit;
  runInTransaction(database, () => {
    upsertMaterialLine(database, line);
    publishChange(database, getMaterialLineReference(line));
    if (shouldAddToCatalogue) {
      addManualCatalogueItem(context, { ...product, barcode: line.barcode ?? "" });
    }
  });
  return line;
}
