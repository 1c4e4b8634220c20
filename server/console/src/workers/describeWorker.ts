import { formatCents } from "@utebook/domain/money";
import { joinDetails } from "@utebook/domain/textFormats";

import type { Schemas } from "../api/types";
import { formatWeekday } from "../ui/formats";

export function describeWorker(worker: Schemas["Worker"]): string {
  return joinDetails(
    `${formatCents(worker.payRateCents)} an hour`,
    `week starts ${formatWeekday(worker.weekStartsOn)}`,
  );
}
