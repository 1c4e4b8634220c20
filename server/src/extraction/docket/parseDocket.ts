import type { LocalDate } from "@utebook/domain/localDate";

import { locateCells } from "../locateCells";
import type { TextRow } from "../textRows";
import { excludeCustomerCells } from "./excludeCustomerCells";
import { findAbn } from "./findAbn";
import { findGst } from "./findGst";
import { findInvoiceDate } from "./findInvoiceDate";
import { findInvoiceNumber } from "./findInvoiceNumber";
import { findJobNumber } from "./findJobNumber";
import { findSupplierName } from "./findSupplierName";
import { findTotal } from "./findTotal";
import { listAmounts } from "./listAmounts";

const CREDIT_NOTE_TITLE_PATTERN = /^(?:tax )?(?:credit|adjustment) ?note$/i;

export const DOCKET_FIELD_NAMES = [
  "supplierName",
  "abn",
  "invoiceNumber",
  "invoiceDate",
  "subtotalCents",
  "gstCents",
  "totalCents",
] as const;

export type DocketFieldName = (typeof DOCKET_FIELD_NAMES)[number];

/** A field is null when the document does not establish it. */
export interface DocketFields {
  supplierName: string | null;
  /** 11 digits that pass the checksum. */
  abn: string | null;
  invoiceNumber: string | null;
  invoiceDate: LocalDate | null;
  /** The total without GST. */
  subtotalCents: number | null;
  gstCents: number | null;
  totalCents: number | null;
  /** The non-null fields whose evidence is weak. */
  doubtfulFields: DocketFieldName[];
  /** An element of `DocketOptions.jobNumbers`. */
  jobNumber: string | null;
}

export interface DocketOptions {
  /** The job numbers to search for. */
  jobNumbers?: readonly string[];
  /** The buyer, whose name and ABN are never the supplier's. */
  ownBusiness?: { name: string; abn: string | null };
}

export function parseDocket(
  rows: readonly TextRow[],
  { jobNumbers = [], ownBusiness }: DocketOptions = {},
): DocketFields {
  const cells = locateCells(rows);
  const supplierCells = excludeCustomerCells(cells, ownBusiness?.name ?? "");
  const supplierName = findSupplierName(supplierCells);
  const amounts = listAmounts(rows);
  // A credit note prints positive amounts, but they are not a cost.
  const isCreditNote = cells.some(({ text }) => CREDIT_NOTE_TITLE_PATTERN.test(text));
  const total = isCreditNote ? null : findTotal(amounts);
  const gst = total && findGst(amounts, total.value);
  const readings = {
    supplierName,
    abn: findAbn(supplierCells, supplierName?.cell, ownBusiness?.abn ?? ""),
    invoiceNumber: findInvoiceNumber(cells),
    invoiceDate: findInvoiceDate(cells),
    // A printed subtotal may include GST or omit freight, so it is derived.
    subtotalCents: total &&
      gst && { value: total.value - gst.value, isDoubtful: total.isDoubtful || gst.isDoubtful },
    gstCents: gst,
    totalCents: total,
  };
  return {
    supplierName: readings.supplierName?.value ?? null,
    abn: readings.abn?.value ?? null,
    invoiceNumber: readings.invoiceNumber?.value ?? null,
    invoiceDate: readings.invoiceDate?.value ?? null,
    subtotalCents: readings.subtotalCents?.value ?? null,
    gstCents: readings.gstCents?.value ?? null,
    totalCents: readings.totalCents?.value ?? null,
    doubtfulFields: DOCKET_FIELD_NAMES.filter((fieldName) => readings[fieldName]?.isDoubtful),
    jobNumber: findJobNumber(cells, jobNumbers),
  };
}
