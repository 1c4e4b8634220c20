import { keepPreviousData } from "@tanstack/react-query";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import type { BillFormValues } from "./billFormValues";

/** Returns another bill that matches the values as they are typed. */
export function useDuplicateBill(
  billId: string,
  { supplierName, abn, invoiceNumber, invoiceDate, totalCents, isCredit }: BillFormValues,
): Schemas["Bill"] | null {
  const query = {
    supplierName,
    abn,
    invoiceNumber,
    invoiceDate,
    totalCents: totalCents ?? undefined,
    isCredit: String(isCredit),
  };
  const { data } = api.useQuery(
    "get",
    "/api/bills/{id}/duplicate",
    { params: { path: { id: billId }, query } },
    { placeholderData: keepPreviousData },
  );
  return data?.duplicate ?? null;
}
