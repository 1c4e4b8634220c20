import { and, like, ne, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { createFieldError } from "../http/errors";
import { jobFieldsSchema } from "./schemas";
import { type JobRow, jobs } from "./tables";

const JOB_NUMBER_PREFIX = "J-";
const FIRST_JOB_NUMBER = 1001;

function getNextJobNumber(database: Database): string {
  const numericPart = sql`cast(substr(${jobs.number}, ${JOB_NUMBER_PREFIX.length + 1}) as integer)`;
  const row = database
    .select({ nextNumber: sql<number | null>`max(${numericPart}) + 1` })
    .from(jobs)
    .where(like(jobs.number, `${JOB_NUMBER_PREFIX}%`))
    .get();
  const number = `${JOB_NUMBER_PREFIX}${row?.nextNumber ?? FIRST_JOB_NUMBER}`;
  if (!jobFieldsSchema.shape.number.safeParse(number).success) {
    throw createFieldError("number", "Enter a job number. The next one would be too long.");
  }
  return number;
}

/** Returns `job.number`, or the next number if that is empty. Throws if another job has it. */
export function resolveJobNumber(database: Database, job: JobRow): string {
  const number = job.number === "" ? getNextJobNumber(database) : job.number;
  const duplicate = database
    .select()
    .from(jobs)
    .where(and(sql`${jobs.number} = ${number} collate nocase`, ne(jobs.id, job.id)))
    .get();
  if (duplicate) {
    throw createFieldError("number", `${duplicate.customerName} already has this number.`);
  }
  return number;
}
