import { formatRows, streamBatches } from "./delimitedText";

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

/** Streams a Xero import file of the records that have `ids`. A column that a row omits is empty. */
export function streamXeroFile<TColumn extends string>(
  columns: readonly TColumn[],
  ids: string[],
  listRows: (id: string) => Partial<Record<NoInfer<TColumn>, string>>[],
): AsyncIterable<string> {
  return streamBatches(formatRows([[...columns]]), ids, (batchIds) =>
    formatRows(batchIds.flatMap(listRows).map((row) => columns.map((name) => row[name] ?? ""))),
  );
}
