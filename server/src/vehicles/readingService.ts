import { randomUUID } from "node:crypto";

import { isLowerReading } from "@utebook/domain/odometer";
import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { countRows, getPageInfo, PAGE_SIZE } from "../database/pagination";
import { createFieldError, requireRow } from "../http/errors";
import { getPhotoUrl } from "../photos/store";
import { publishEdit } from "../sync/recordVersions";
import {
  deleteReading,
  findReading,
  getReadingReference,
  listLatestReadings,
  upsertReading,
} from "./readingStore";
import type { ReadingFields, ReadingPage } from "./schemas";
import { odometerReadings, type ReadingRow } from "./tables";
import { getVehicle } from "./vehicleStore";

export function getReadingPage(
  database: Database,
  vehicleId: string,
  requestedPage: number,
): ReadingPage {
  const totalCount = countRows(
    database,
    odometerReadings,
    eq(odometerReadings.vehicleId, vehicleId),
  );
  const { offset, ...pageInfo } = getPageInfo(totalCount, requestedPage, PAGE_SIZE);
  // One extra row gives the page's last reading its predecessor.
  const rows = listLatestReadings(database, vehicleId, { limit: PAGE_SIZE + 1, offset });
  const readings = rows.slice(0, PAGE_SIZE).map((reading, index) => ({
    ...reading,
    photoUrl: getPhotoUrl(database, reading.photoId),
    isLower: isLowerReading(reading, rows[index + 1]),
  }));
  return { ...pageInfo, readings };
}

export function saveReadingEdit(database: Database, reading: ReadingRow): ReadingRow {
  runInTransaction(database, () => {
    upsertReading(database, reading);
    publishEdit(database, getReadingReference(reading));
  });
  return reading;
}

export function addOfficeReading(
  { database, getCurrentTime }: OfficeContext,
  vehicleId: string,
  fields: ReadingFields,
): ReadingRow {
  if (fields.at > getCurrentTime()) {
    throw createFieldError("at", "That time hasn’t happened yet.");
  }
  return saveReadingEdit(database, {
    ...fields,
    id: randomUUID(),
    vehicleId: getVehicle(database, vehicleId).id,
    workerId: null,
    photoId: null,
  });
}

export function correctReading(
  database: Database,
  readingId: string,
  changes: Pick<ReadingFields, "km" | "note">,
): ReadingRow {
  const reading = requireRow(findReading(database, readingId), "reading");
  return saveReadingEdit(database, { ...reading, ...changes });
}

export function removeReading(database: Database, readingId: string): void {
  const reading = requireRow(findReading(database, readingId), "reading");
  runInTransaction(database, () => {
    deleteReading(database, readingId);
    publishEdit(database, getReadingReference(reading));
  });
}
