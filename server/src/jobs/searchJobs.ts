import { and, desc, eq, isNotNull, isNull, type SQL } from "drizzle-orm";

import type { Database } from "../database/database";
import { countRows, getPageInfo, PAGE_SIZE } from "../database/pagination";
import { matchWords } from "../database/search";
import type { JobSearch, JobSearchResult } from "./schemas";
import { toJob } from "./store";
import { jobs } from "./tables";

const STATUS_CONDITIONS = { open: isNull(jobs.closedAt), closed: isNotNull(jobs.closedAt) };
const SEARCHABLE_COLUMNS = [
  jobs.number,
  jobs.customerName,
  jobs.siteAddress,
  jobs.siteSuburb,
  jobs.description,
];

function matchJobs({ text, status, isProvisional }: JobSearch): SQL | undefined {
  return and(
    isNull(jobs.mergedIntoJobId),
    status && STATUS_CONDITIONS[status],
    isProvisional === undefined ? undefined : eq(jobs.isProvisional, isProvisional),
    matchWords(SEARCHABLE_COLUMNS, text),
  );
}

/** Returns one page of the matching jobs: provisional jobs first, then newest first. */
export function searchJobs(database: Database, search: JobSearch): JobSearchResult {
  const condition = matchJobs(search);
  const { offset, ...pageInfo } = getPageInfo(
    countRows(database, jobs, condition),
    search.page,
    PAGE_SIZE,
  );
  const rows = database
    .select()
    .from(jobs)
    .where(condition)
    .orderBy(desc(jobs.isProvisional), desc(jobs.createdAt), desc(jobs.number))
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  return { ...pageInfo, jobs: rows.map(toJob) };
}
