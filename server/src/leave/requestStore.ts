import { desc, eq, ne } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { countRows, getPageInfo, PAGE_SIZE, type PageInfo } from "../database/pagination";
import { defineFind, defineUpsert } from "../database/statements";
import { appendHistoryEntry, type ChangeSource } from "../history/service";
import type { EntityKey } from "../sync/entityDefinition";
import { type LeaveRequestRow, leaveRequests } from "./tables";

export const LEAVE_REQUEST_ENTITY_KEY: EntityKey = { name: "leaveRequest", isShared: false };

const upsertRequest = defineUpsert(leaveRequests, [leaveRequests.id]);

export const findLeaveRequest = defineFind(leaveRequests, [leaveRequests.id]);

export function saveLeaveRequest(
  context: OfficeContext,
  request: LeaveRequestRow,
  source: ChangeSource,
): void {
  upsertRequest(context.database, request);
  appendHistoryEntry(context, {
    ...source,
    entity: LEAVE_REQUEST_ENTITY_KEY.name,
    entityId: request.id,
    action: request.status,
    snapshot: request,
  });
}

/** Returns the requests that wait for a decision, oldest first. */
export function listUndecidedRequests(database: Database): LeaveRequestRow[] {
  return database
    .select()
    .from(leaveRequests)
    .where(eq(leaveRequests.status, "sent"))
    .orderBy(leaveRequests.requestedAt)
    .all();
}

/** Returns one page of decided and withdrawn requests, newest first. `page` starts at 1. */
export function listClosedRequests(
  database: Database,
  page: number,
): PageInfo & { requests: LeaveRequestRow[] } {
  const isClosed = ne(leaveRequests.status, "sent");
  const totalCount = countRows(database, leaveRequests, isClosed);
  const { offset, ...pageInfo } = getPageInfo(totalCount, page, PAGE_SIZE);
  const requests = database
    .select()
    .from(leaveRequests)
    .where(isClosed)
    .orderBy(desc(leaveRequests.requestedAt))
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  return { ...pageInfo, requests };
}
