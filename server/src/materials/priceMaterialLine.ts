import { toThousandths } from "@utebook/domain/quantity";

import { addManualCatalogueItem } from "../catalogue/manualItems";
import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import { requireRow } from "../http/errors";
import { publishEdit, publishState } from "../sync/recordVersions";
import type { MaterialPricing } from "./schemas";
import { requireUninvoiced } from "./service";
import { findMaterialLine, getMaterialLineReference, upsertMaterialLine } from "./store";
import type { MaterialLineRow } from "./tables";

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
  const line = { ...savedLine, ...product, qtyThousandths, isPricedByOffice: true };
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
