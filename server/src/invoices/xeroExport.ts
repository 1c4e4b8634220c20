import { formatLineCalculation, type InvoiceLine } from "@utebook/domain/invoice";
import { formatQuantity } from "@utebook/domain/quantity";

import type { Database } from "../database/database";
import { formatExportAmount, formatExportDate } from "../exports/delimitedText";
import { streamXeroFile, XERO_ACCOUNT_COLUMNS, XERO_CONTACT_COLUMNS } from "../exports/xero";
import type { Settings } from "../settings/schemas";
import { getSettings } from "../settings/service";
import { getInvoice } from "./store";
import type { InvoiceRow } from "./tables";

const COLUMNS = [
  ...XERO_CONTACT_COLUMNS,
  "*InvoiceNumber",
  "Reference",
  "*InvoiceDate",
  "*DueDate",
  "InventoryItemCode",
  "*Description",
  "*Quantity",
  "*UnitAmount",
  "Discount",
  ...XERO_ACCOUNT_COLUMNS,
  "BrandingTheme",
] as const;

type SalesRow = Partial<Record<(typeof COLUMNS)[number], string>>;

/** Xero has no price per 100, so such a line becomes one unit at the line's amount. */
function toSingleUnitLine(line: InvoiceLine): InvoiceLine {
  if (line.unitsPerPrice === 1) {
    return line;
  }
  const description = `${line.description} (${formatLineCalculation(line)})`;
  return { ...line, description, qty: 1, unitPriceCents: line.amountCents, unitsPerPrice: 1 };
}

function createRows(invoice: InvoiceRow, settings: Settings): SalesRow[] {
  const [addressLine1, addressLine2, addressLine3, ...otherAddressLines] =
    invoice.buyerAddress.split("\n");
  return invoice.lines.map(toSingleUnitLine).map((line) => ({
    "*ContactName": invoice.buyerName,
    POAddressLine1: addressLine1,
    POAddressLine2: addressLine2,
    POAddressLine3: addressLine3,
    POAddressLine4: otherAddressLines.join(", "),
    "*InvoiceNumber": String(invoice.number),
    Reference: [invoice.jobNumber, invoice.reference].filter(Boolean).join(" / "),
    "*InvoiceDate": formatExportDate(invoice.issueDate),
    "*DueDate": formatExportDate(invoice.dueDate),
    "*Description": line.description,
    "*Quantity": formatQuantity(line.qty),
    "*UnitAmount": formatExportAmount(line.unitPriceCents),
    "*AccountCode":
      line.kind === "material" ? settings.xeroMaterialsAccountCode : settings.xeroLabourAccountCode,
    "*TaxType": "GST on Income",
    Currency: "AUD",
  }));
}

/** Amounts are ex GST. Account codes are the current ones, so one can be corrected and exported again. */
export function streamXeroInvoices(
  database: Database,
  invoiceIds: string[],
): AsyncIterable<string> {
  const settings = getSettings(database);
  return streamXeroFile(COLUMNS, invoiceIds, (invoiceId) =>
    createRows(getInvoice(database, invoiceId), settings),
  );
}
