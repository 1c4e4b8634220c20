import { count, desc, eq, ne, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { getPageInfo, type PageInfo } from "../database/pagination";
import { defineStatement, defineUpsert } from "../database/statements";
import { appendHistoryEntry, type ChangeSource } from "../history/service";
import type { EntityKey } from "../sync/entityDefinition";
import { type LeaveRequestRow, leaveRequests } from "./tables";

export const LEAVE_REQUEST_ENTITY_KEY: EntityKey = { name: "leaveRequest", isShared: false };

const PAGE_SIZE = 25;

const upsertRequest = defineUpsert(leaveRequests, [leaveRequests.id]);

const getRequestStatement = defineStatement((database) =>
  database
    .select()
    .from(leaveRequests)
    .where(eq(leaveRequests.id, sql.placeholder("requestId")))
    .prepare(),
);

export function findLeaveRequest(
  database: Database,
  requestId: string,
): LeaveRequestRow | undefined {
  return getRequestStatement(database).get({ requestId });
}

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
  const total = database.select({ rowCount: count() }).from(leaveRequests).where(isClosed).get();
  const { offset, ...pageInfo } = getPageInfo(total?.rowCount ?? 0, page, PAGE_SIZE);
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
