import { expect, it } from "vitest";

import { createOfficeWithShift } from "../../test/officeShifts";
import { approveWeek } from "../../test/testOffice";
import { listRunningShifts, listUnapprovedWeeks } from "./unapprovedShifts";

const NEXT_MONDAY_MIDNIGHT = "2027-01-17T13:00:00.000Z";

it("does not list a week before its last day ends", async () => {
  const { office } = await createOfficeWithShift();

  office.setCurrentTime("2027-01-17T12:59:00.000Z");

  expect(listUnapprovedWeeks(office.context)).toEqual([]);
});

it("lists an unapproved week that has ended", async () => {
  const { office } = await createOfficeWithShift();

  office.setCurrentTime(NEXT_MONDAY_MIDNIGHT);

  expect(listUnapprovedWeeks(office.context)).toEqual([
    { weekStartDate: "2027-01-11", workerCount: 1 },
  ]);
});

it("uses the worker's own week start", async () => {
  const { office, worker } = await createOfficeWithShift();

  await office.requestConsole("PATCH", `/api/workers/${worker.id}`, { weekStartsOn: 3 });

  expect(listUnapprovedWeeks(office.context)).toMatchObject([{ weekStartDate: "2027-01-06" }]);
});

it("does not list an approved week", async () => {
  const { office } = await createOfficeWithShift();
  await approveWeek(office);

  office.setCurrentTime(NEXT_MONDAY_MIDNIGHT);

  expect(listUnapprovedWeeks(office.context)).toEqual([]);
});

it("marks a shift that has been running for days as long", async () => {
  const { office } = await createOfficeWithShift({ endAt: null });

  expect(listRunningShifts(office.context)).toMatchObject([
    { workerName: "Sam Carter", isLong: true },
  ]);
});
