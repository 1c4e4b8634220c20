import { applyMarkup, createInvoiceLine, type InvoiceLine } from "@utebook/domain/invoice";
import type { LocalDate } from "@utebook/domain/localDate";
import { fromThousandths } from "@utebook/domain/quantity";
import dayjs from "dayjs";

import type { MaterialLine } from "../materials/schemas";
import type { ExtraLineRow } from "./tables";

export function createLabourLine(
  shift: { id: string; workerName: string; workDate: LocalDate; centihours: number },
  chargeOutRateCents: number,
): InvoiceLine {
  return createInvoiceLine({
    kind: "labour",
    sourceId: shift.id,
    description: `Labour: ${shift.workerName}, ${dayjs(shift.workDate).format("ddd D MMM YYYY")}`,
    qty: shift.centihours / 100,
    unit: "h",
    unitPriceCents: chargeOutRateCents,
    unitsPerPrice: 1,
  });
}

export function createMarkedUpLine(material: MaterialLine, markupBasisPoints: number): InvoiceLine {
  return createInvoiceLine({
    kind: "material",
    sourceId: material.id,
    description: material.description,
    qty: material.qty,
    unit: material.unit,
    unitPriceCents: applyMarkup(material.unitPriceCents ?? 0, markupBasisPoints),
    unitsPerPrice: material.unitsPerPrice,
  });
}

export function createExtraLine(row: ExtraLineRow): InvoiceLine {
  return createInvoiceLine({
    kind: "extra",
    sourceId: row.id,
    description: row.description,
    qty: fromThousandths(row.qtyThousandths),
    unit: "",
    unitPriceCents: row.unitPriceCents,
    unitsPerPrice: 1,
  });
}
