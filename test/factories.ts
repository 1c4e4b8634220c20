import { randomUUID } from "node:crypto";

import { createJob } from "../src/entities/job";

export const WORKER = {
  id: "0b0f6f0a-6a53-4f0e-9d6b-1c1f1f4a0001",
  displayName: "Sam Carter",
  payRateCents: 4250,
  weekStartsOn: 1,
  isArchived: false,
};

export const CAFE_JOB = createJob({
  id: "0b0f6f0a-6a53-4f0e-9d6b-1c1f1f4a1042",
  number: "J-1042",
  customerName: "Harbour View Cafe",
  siteSuburb: "Williamstown",
});

export const DENTAL_JOB = createJob({
  id: "0b0f6f0a-6a53-4f0e-9d6b-1c1f1f4a1044",
  number: "J-1044",
  customerName: "Northcote Dental",
  siteSuburb: "Northcote",
});

/** Returns the instant of a Sydney wall-clock time, on Monday 11 January 2027 by default. */
export function toInstant(time, date = "2027-01-11") {
  return new Date(`${date}T${time}`).toISOString();
}

export function createInterval(startTime, endTime) {
  return { startAt: toInstant(startTime), endAt: endTime && toInstant(endTime) };
}

/** Monday 11 January 2027, 08:00 to 16:30, with a break from 12:00 to 12:30. */
export function createShift(overrides = {}) {
  return {
    id: randomUUID(),
    workerId: WORKER.id,
    jobId: CAFE_JOB.id,
    workDate: "2027-01-11",
    ...createInterval("08:00", "16:30"),
    breaks: [createInterval("12:00", "12:30")],
    note: "",
    state: "completed",
    locked: false,
    ...overrides,
  };
}

export function createRunningShift(overrides = {}) {
  return createShift({ endAt: null, breaks: [], state: "running", ...overrides });
}
