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
import { findTotal, isRefund } from "./findTotal";
import { listAmounts } from "./listAmounts";
import type { Reading } from "./reading";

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
  /** True for a credit note or a refund. Its amounts are negative, however they are printed. */
  isCredit: boolean;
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

function getSignedReadingCents(reading: Reading<number> | null, isCredit: boolean): number | null {
  const cents = reading?.value ?? null;
  return cents && isCredit ? -cents : cents;
}

export function parseDocket(
  rows: readonly TextRow[],
  { jobNumbers = [], ownBusiness }: DocketOptions = {},
): DocketFields {
  const cells = locateCells(rows);
  const supplierCells = excludeCustomerCells(cells, ownBusiness?.name ?? "");
  const supplierName = findSupplierName(supplierCells);
  const amounts = listAmounts(rows);
  const total = findTotal(amounts);
  const isCredit =
    cells.some(({ text }) => CREDIT_NOTE_TITLE_PATTERN.test(text)) ||
    (total !== null && isRefund(total.value, amounts));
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
    subtotalCents: getSignedReadingCents(readings.subtotalCents, isCredit),
    gstCents: getSignedReadingCents(readings.gstCents, isCredit),
    totalCents: getSignedReadingCents(readings.totalCents, isCredit),
    isCredit,
    doubtfulFields: DOCKET_FIELD_NAMES.filter((fieldName) => readings[fieldName]?.isDoubtful),
    jobNumber: findJobNumber(cells, jobNumbers),
  };
}
