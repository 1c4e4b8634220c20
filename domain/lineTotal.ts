import { scaleInteger } from "./arithmetic";
import { toThousandths } from "./quantity";

interface LineAmounts {
  qty: number;
  /** The price of `unitsPerPrice` units, ex GST. Null until the line is priced. */
  unitPriceCents: number | null;
  unitsPerPrice: number;
}

/** Returns a line's amount, rounded half up once. An unpriced line counts as 0. */
export function getLineTotalCents({ qty, unitPriceCents, unitsPerPrice }: LineAmounts): number {
  return scaleInteger(unitPriceCents ?? 0, toThousandths(qty), toThousandths(unitsPerPrice));
}
