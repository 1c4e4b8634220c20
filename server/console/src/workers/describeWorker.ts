import { formatCents } from "@utebook/domain/money";

import type { Schemas } from "../api/types";
import { formatWeekday, joinDetails } from "../ui/formats";

export function describeWorker(worker: Schemas["Worker"]): string {
  return joinDetails(
    `${formatCents(worker.payRateCents)} an hour`,
    `week starts ${formatWeekday(worker.weekStartsOn)}`,
  );
}
