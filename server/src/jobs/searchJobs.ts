import { and, count, desc, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import type { JobSearch, JobSearchResult } from "./schemas";
import { toJob } from "./store";
import { jobs } from "./tables";

const PAGE_SIZE = 25;
const STATUS_CONDITIONS = { open: isNull(jobs.closedAt), closed: isNotNull(jobs.closedAt) };
const SEARCHABLE_TEXT = sql`lower(concat_ws(' ', ${jobs.number}, ${jobs.customerName},
  ${jobs.siteAddress}, ${jobs.siteSuburb}, ${jobs.description}))`;

function buildCondition({ text, status, isProvisional }: JobSearch): SQL | undefined {
  return and(
    isNull(jobs.mergedIntoJobId),
    status && STATUS_CONDITIONS[status],
    isProvisional === undefined ? undefined : eq(jobs.isProvisional, isProvisional),
    ...text.split(/\s+/).map((term) => sql`instr(${SEARCHABLE_TEXT}, lower(${term})) > 0`),
  );
}

/** Returns one page of the matching jobs: provisional jobs first, then newest first. */
export function searchJobs(database: Database, search: JobSearch): JobSearchResult {
  const condition = buildCondition(search);
  const totalCount =
    database.select({ value: count() }).from(jobs).where(condition).get()?.value ?? 0;
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const page = Math.min(search.page, pageCount);
  const rows = database
    .select()
    .from(jobs)
    .where(condition)
    .orderBy(desc(jobs.isProvisional), desc(jobs.createdAt), desc(jobs.number))
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .all();
  return { jobs: rows.map(toJob), totalCount, page, pageCount };
}
