import { expect, it } from "vitest";

import { createRunningShift, toInstant } from "../../test/factories";
import { pullSampleShifts } from "./sampleTimesheets";

/** Pulls at 01:00 on Monday 11 January, while a shift from 22:00 on `workDate` is still open. */
function pullWithOpenShift(workDate) {
  const startAt = toInstant("22:00", workDate);
  return pullSampleShifts({
    now: new Date(toInstant("01:00")),
    previousPullAt: new Date(startAt),
    records: { listRecords: () => [createRunningShift({ workDate, startAt })] },
  });
}

it("adds no shift that overlaps a stored one", () => {
  expect(pullWithOpenShift("2027-01-10")).toEqual([]);
});

it("adds the new week's shifts despite an overdue one", () => {
  expect(pullWithOpenShift("2027-01-08")).toMatchObject([{ record: { workDate: "2027-01-11" } }]);
});
