import { and, asc, desc, eq } from "drizzle-orm";

import type { Database } from "../database/database";
import { countRows, getPageInfo, PAGE_SIZE } from "../database/pagination";
import { matchWords } from "../database/search";
import { findDuplicateBill } from "./duplicates";
import type { BillReview, BillSearch, BillSearchResult } from "./schemas";
import { getBill, IS_UNEXPORTED, toBill } from "./store";
import { bills } from "./tables";

/** Returns one page: drafts oldest first, as they are checked, and other bills newest first. */
export function searchBills(database: Database, search: BillSearch): BillSearchResult {
  const isDraft = search.status === "draft";
  const condition = and(
    eq(bills.status, search.status),
    matchWords([bills.supplierName, bills.invoiceNumber, bills.abn], search.text),
  );
  const { offset, ...pageInfo } = getPageInfo(
    countRows(database, bills, condition),
    search.page,
    PAGE_SIZE,
  );
  const rows = database
    .select()
    .from(bills)
    .where(condition)
    .orderBy(isDraft ? asc(bills.createdAt) : desc(bills.createdAt), bills.id)
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  return {
    ...pageInfo,
    bills: rows.map((row) => ({
      ...toBill(database, row),
      hasDuplicate: isDraft && findDuplicateBill(database, row) !== undefined,
    })),
  };
}

export function getBillReview(database: Database, billId: string): BillReview {
  const draftIds = database
    .select({ id: bills.id })
    .from(bills)
    .where(eq(bills.status, "draft"))
    .orderBy(bills.createdAt, bills.id)
    .all()
    .map(({ id }) => id);
  const draftIndex = draftIds.indexOf(billId);
  return {
    bill: toBill(database, getBill(database, billId)),
    draftIndex,
    draftCount: draftIds.length,
    nextDraftId: draftIds[draftIndex + 1] ?? draftIds.find((id) => id !== billId) ?? null,
  };
}

export function countBills(database: Database): { draftCount: number; unexportedCount: number } {
  return {
    draftCount: countRows(database, bills, eq(bills.status, "draft")),
    unexportedCount: countRows(database, bills, IS_UNEXPORTED),
  };
}
