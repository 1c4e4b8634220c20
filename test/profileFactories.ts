import { randomUUID } from "node:crypto";

import { toInstant, WORKER } from "./factories";

/** Neither number appears in the sample business. */
export const TFN = "876543210";
export const ACCOUNT_NUMBER = "00123456";

export function createTaxDetails(overrides = {}) {
  return {
    id: WORKER.id,
    updatedAt: toInstant("08:00"),
    numberId: randomUUID(),
    lastDigits: "210",
    tfn: TFN,
    ...overrides,
  };
}

export function createBankAccount(overrides = {}) {
  return {
    id: WORKER.id,
    updatedAt: toInstant("08:00"),
    accountName: "S Carter",
    bsb: "063000",
    numberId: randomUUID(),
    lastDigits: "3456",
    accountNumber: ACCOUNT_NUMBER,
    ...overrides,
  };
}

/** An undecided request for Monday 22 to Friday 26 March 2027. */
export function createLeaveRequest(overrides = {}) {
  return {
    id: randomUUID(),
    workerId: WORKER.id,
    kind: "timeOff",
    type: "annual",
    fromDate: "2027-03-22",
    toDate: "2027-03-26",
    centihours: 3800,
    note: "",
    status: "sent",
    reply: "",
    requestedAt: toInstant("07:00"),
    decidedAt: null,
    ...overrides,
  };
}
