import { randomUUID } from "node:crypto";

import { CAFE_JOB, toInstant, WORKER } from "./factories";

/** Two rolls of thread tape at $1.20, on the cafe's job. */
export function createMaterialLine(overrides = {}) {
  return {
    id: randomUUID(),
    jobId: CAFE_JOB.id,
    barcode: null,
    photoId: null,
    description: "Thread tape",
    qty: 2,
    unit: "each",
    unitPriceCents: 120,
    unitsPerPrice: 1,
    supplierName: "Bayside Plumbing Supplies",
    sku: "TT12",
    addedAt: toInstant("07:30"),
    isPricedByOffice: false,
    addedByWorkerId: WORKER.id,
    addedByName: WORKER.displayName,
    status: "draft",
    ...overrides,
  };
}
