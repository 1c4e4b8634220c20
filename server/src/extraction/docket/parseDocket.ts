import type { LocalDate } from "@utebook/domain/localDate";
import { parseDollars } from "@utebook/domain/money";

import { getRowText, type TextRow } from "../textRows";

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

export function parseDocket(rows: TextRow[], options: DocketOptions = {}): DocketFields {
  const text = rows.map(getRowText).join("\n");
  return {
    supplierName: rows[0]?.[0]?.text ?? null,
    abn: null,
    invoiceNumber: null,
    invoiceDate: null,
    subtotalCents: null,
    gstCents: parseDollars(/^GST\D*([\d,.]+)$/im.exec(text)?.[1] ?? ""),
    totalCents: parseDollars(/^Total\D*([\d,.]+)$/im.exec(text)?.[1] ?? ""),
    doubtfulFields: [],
    jobNumber: options.jobNumbers?.find((jobNumber) => text.includes(jobNumber)) ?? null,
  };
}
