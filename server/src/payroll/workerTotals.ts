import { sumBy } from "@utebook/domain/arithmetic";
import { groupBy } from "@utebook/domain/collections";
import type { LocalDate } from "@utebook/domain/localDate";
import type { PayCategory } from "@utebook/domain/payCategories";

import type { WorkerRow } from "../workers/tables";
import type { WorkerTotal } from "./schemas";

/** One worker's hours in one category. Both dates are inclusive. */
export interface Subtotal {
  workerId: string;
  category: PayCategory;
  fromDate: LocalDate;
  toDate: LocalDate;
  centihours: number;
}

function sumCategories(subtotals: Subtotal[], ...categories: PayCategory[]): number {
  return sumBy(subtotals, ({ category, centihours }) =>
    categories.includes(category) ? centihours : 0,
  );
}

function createWorkerTotal(worker: WorkerRow, subtotals: Subtotal[]): WorkerTotal {
  const dates = subtotals.flatMap(({ fromDate, toDate }) => [fromDate, toDate]);
  const centihours = sumBy(subtotals, (subtotal) => subtotal.centihours);
  const ordinaryCentihours = sumCategories(subtotals, "ordinary");
  const overtimeCentihours = sumCategories(subtotals, "timeAndAHalf", "doubleTime");
  return {
    workerId: worker.id,
    workerName: worker.displayName,
    fromDate: dates.reduce((minDate, date) => (date < minDate ? date : minDate)),
    toDate: dates.reduce((maxDate, date) => (date > maxDate ? date : maxDate)),
    ordinaryCentihours,
    overtimeCentihours,
    leaveCentihours: centihours - ordinaryCentihours - overtimeCentihours,
    centihours,
  };
}

/** Returns a total for each of `workers` that has a subtotal, in the same order. */
export function listWorkerTotals(workers: WorkerRow[], subtotals: Subtotal[]): WorkerTotal[] {
  const subtotalsByWorkerId = groupBy(subtotals, (subtotal) => subtotal.workerId);
  return workers.flatMap((worker) => {
    const workerSubtotals = subtotalsByWorkerId.get(worker.id);
    return workerSubtotals ? createWorkerTotal(worker, workerSubtotals) : [];
  });
}
