import { formatTable } from "./downloads";

/** The first columns of both Xero's sales invoice template and its bill template. */
export const XERO_CONTACT_COLUMNS = [
  "*ContactName",
  "EmailAddress",
  "POAddressLine1",
  "POAddressLine2",
  "POAddressLine3",
  "POAddressLine4",
  "POCity",
  "PORegion",
  "POPostalCode",
  "POCountry",
] as const;

/** The columns that follow a line's amounts in both templates. */
export const XERO_ACCOUNT_COLUMNS = [
  "*AccountCode",
  "*TaxType",
  "TrackingName1",
  "TrackingOption1",
  "TrackingName2",
  "TrackingOption2",
  "Currency",
] as const;

/** Formats a Xero import file. A column that a row omits is left empty. */
export function formatXeroTable<TColumn extends string>(
  columns: readonly TColumn[],
  rows: Partial<Record<NoInfer<TColumn>, string>>[],
): string {
  return formatTable([[...columns], ...rows.map((row) => columns.map((name) => row[name] ?? ""))]);
}
