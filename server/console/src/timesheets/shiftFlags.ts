import type { Schemas } from "../api/types";

export const SHIFT_FLAG_MESSAGES: Record<Schemas["ShiftFlag"], string> = {
  long: "Unusually long. They may have forgotten to clock off.",
  overlapping: "Overlaps another of their shifts, so some time is counted twice.",
  late: "Added after you approved this week.",
  closedJob: "Added or changed after the job was closed.",
};
