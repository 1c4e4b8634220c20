import { randomUUID } from "node:crypto";

import { toThousandths } from "@utebook/domain/quantity";
import { eq, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { defineFind, defineStatement } from "../database/statements";
import { requireRow } from "../http/errors";
import { getInvoiceableJob } from "../jobs/service";
import { requireUninvoiced } from "../materials/service";
import type { ExtraLineFields } from "./billingSchemas";
import { type ExtraLineRow, extraLines } from "./tables";

const findExtraLine = defineFind(extraLines, [extraLines.id]);

const getJobLinesStatement = defineStatement((database) =>
  database
    .select()
    .from(extraLines)
    .where(eq(extraLines.jobId, sql.placeholder("jobId")))
    .orderBy(extraLines.addedAt, sql`rowid`)
    .prepare(),
);

function toColumns(
  fields: ExtraLineFields,
): Pick<ExtraLineRow, "description" | "qtyThousandths" | "unitPriceCents"> {
  return {
    description: fields.description,
    qtyThousandths: toThousandths(fields.qty),
    unitPriceCents: fields.isDiscount ? -fields.priceCents : fields.priceCents,
  };
}

function getExtraLine(database: Database, lineId: string): ExtraLineRow {
  return requireRow(findExtraLine(database, lineId), "line");
}

export function listExtraLines(database: Database, jobId: string): ExtraLineRow[] {
  return getJobLinesStatement(database).all({ jobId });
}

export function addExtraLine(
  { database, getCurrentTime }: OfficeContext,
  jobId: string,
  fields: ExtraLineFields,
): void {
  const job = getInvoiceableJob(database, jobId);
  database
    .insert(extraLines)
    .values({ ...toColumns(fields), id: randomUUID(), jobId: job.id, addedAt: getCurrentTime() })
    .run();
}

export function updateExtraLine(database: Database, lineId: string, fields: ExtraLineFields): void {
  requireUninvoiced(getExtraLine(database, lineId));
  database.update(extraLines).set(toColumns(fields)).where(eq(extraLines.id, lineId)).run();
}

export function removeExtraLine(database: Database, lineId: string): void {
  requireUninvoiced(getExtraLine(database, lineId));
  database.delete(extraLines).where(eq(extraLines.id, lineId)).run();
}

export function setExtraLineInvoice(
  database: Database,
  lineId: string,
  invoiceId: string | null,
): void {
  database.update(extraLines).set({ invoiceId }).where(eq(extraLines.id, lineId)).run();
}
