import { MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import {
  formatKm,
  isLowerReading,
  MAX_ODOMETER_KM,
  ODOMETER_MESSAGE,
  type ReadingValue,
} from "@utebook/domain/odometer";
import { z } from "zod";

import type { OdometerReading } from "../entities/vehicles";
import { createTextSchema } from "../ui/textSchema";

export interface ReadingDraft {
  km: string;
  note: string;
}

export type ReadingFields = Pick<OdometerReading, keyof ReadingDraft>;

/** A reading without the values that the form supplies. */
export type NewReading = Omit<OdometerReading, keyof ReadingDraft>;

/** Parses whole kilometres, with or without thousands separators. Returns null for other text. */
export function parseOdometer(text: string): number | null {
  const digits = text.trim().replace(/[\s,](?=\d{3}(\D|$))/g, "");
  return /^\d+$/.test(digits) && Number(digits) <= MAX_ODOMETER_KM ? Number(digits) : null;
}

/** Returns the last of `sortedReadings` before `reading`, which is never the reading itself. */
export function findPreviousReading<TReading extends OdometerReading>(
  sortedReadings: readonly TReading[],
  reading: NewReading,
): TReading | undefined {
  return sortedReadings.filter(({ id, at }) => id !== reading.id && at <= reading.at).at(-1);
}

export function isLowerDraft(kmText: string, previous: ReadingValue | undefined): boolean {
  const km = parseOdometer(kmText);
  return km !== null && isLowerReading({ km }, previous);
}

/** `Previous reading 84,229 km`, or once `kmText` is higher, `171 km since 84,229 km` */
export function describePreviousReading(
  kmText: string,
  previous: ReadingValue | undefined,
): string {
  if (!previous) {
    return "First reading for this vehicle";
  }
  const distanceKm = (parseOdometer(kmText) ?? 0) - previous.km;
  return distanceKm > 0
    ? `${formatKm(distanceKm)} since ${formatKm(previous.km)}`
    : `Previous reading ${formatKm(previous.km)}`;
}

export function createReadingSchema(
  previous: ReadingValue | undefined,
): z.ZodType<ReadingFields, ReadingDraft> {
  return z
    .object({
      km: z.string().transform(parseOdometer).pipe(z.number(ODOMETER_MESSAGE)),
      note: createTextSchema(MAX_NOTE_LENGTH),
    })
    .refine(({ km, note }) => note !== "" || !isLowerReading({ km }, previous), {
      path: ["note"],
      message: "Add a note to save a lower reading.",
    });
}
