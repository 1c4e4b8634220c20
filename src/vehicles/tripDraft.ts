import { findAmbiguousCommaError, parseDecimal } from "@utebook/domain/decimals";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from "@utebook/domain/limits";
import {
  hasRequiredPurpose,
  MAX_TRIP_KM,
  TRIP_DISTANCE_MESSAGE,
  TRIP_PURPOSE_MESSAGE,
} from "@utebook/domain/trips";
import { z } from "zod";

import type { Trip } from "../entities/vehicles";
import { createTextSchema } from "../ui/textSchema";

function isValidDistance(text: string): boolean {
  const km = parseDecimal(text);
  return km !== null && km > 0 && km <= MAX_TRIP_KM;
}

export const tripDraftSchema = z
  .object({
    vehicleId: z.string(),
    date: z.string(),
    fromLabel: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter where you started."),
    toLabel: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter where you went."),
    decision: z.enum(["business", "private"]),
    purpose: createTextSchema(MAX_DESCRIPTION_LENGTH),
    km: z.string().refine(isValidDistance, {
      error: ({ input }) => findAmbiguousCommaError(String(input)) ?? TRIP_DISTANCE_MESSAGE,
    }),
  })
  .refine(hasRequiredPurpose, { path: ["purpose"], message: TRIP_PURPOSE_MESSAGE });

export type TripDraft = z.infer<typeof tripDraftSchema>;

export function createTripDraft({
  vehicleId,
  date,
  fromLabel,
  toLabel,
  decision,
  purpose,
  km,
}: Trip): TripDraft {
  return {
    vehicleId,
    date,
    fromLabel,
    toLabel,
    decision: decision === "private" ? "private" : "business",
    purpose,
    km: String(km ?? ""),
  };
}

export function applyTripDraft(trip: Trip, draft: TripDraft): Trip {
  return { ...trip, ...draft, km: parseDecimal(draft.km) };
}
