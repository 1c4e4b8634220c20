import { describe, expect, it } from "vitest";

import { createShiftItem } from "../../test/syncItems";
import { approveWeek, listTimesheets } from "../../test/testOffice";
import { createPairedOffice } from "../../test/testPhone";

const TUESDAY_MORNING = {
  workDate: "2027-01-12",
  startAt: "2027-01-11T21:00:00.000Z",
  endAt: "2027-01-11T21:50:00.000Z",
  breaks: [],
};

async function listFlags(office) {
  const [timesheet] = await listTimesheets(office);
  return timesheet.shifts.map((shift) => shift.flags);
}

describe("GET /api/timesheets", () => {
  it("multiplies the printed hours by the rate", async () => {
    const { office, phone, job } = await createPairedOffice({ payRateCents: 10_000 });
    await phone.pushItems(createShiftItem({ jobId: job.id, ...TUESDAY_MORNING }));

    expect(await listTimesheets(office)).toMatchObject([{ centihours: 83, payCents: 8300 }]);
  });

  it("lists a Monday morning shift in Monday's week although it starts on Sunday in UTC", async () => {
    const { office, phone, job } = await createPairedOffice();
    await phone.pushItems(createShiftItem({ jobId: job.id, startAt: "2027-01-10T20:00:00.000Z" }));

    const [timesheet] = await listTimesheets(office, "2027-01-11");

    expect(timesheet.shifts).toMatchObject([{ workDate: "2027-01-11" }]);
  });

  it("counts a shift from Sunday 22:00 to Monday 02:00 in Sunday's week", async () => {
    const { office, phone, job } = await createPairedOffice();
    const times = { startAt: "2027-01-10T11:00:00.000Z", endAt: "2027-01-10T15:00:00.000Z" };
    await phone.pushItems(
      createShiftItem({ jobId: job.id, workDate: "2027-01-10", breaks: [], ...times }),
    );

    expect(await listTimesheets(office, "2027-01-10")).toMatchObject([{ centihours: 400 }]);
    expect(await listTimesheets(office, "2027-01-11")).toMatchObject([{ centihours: 0 }]);
  });

  it("starts the week on the worker's own day", async () => {
    const { office } = await createPairedOffice({ weekStartsOn: 0 });

    expect(await listTimesheets(office, "2027-01-10")).toMatchObject([
      { weekStartDate: "2027-01-10" },
    ]);
  });

  it("flags both of two overlapping shifts", async () => {
    const { office, phone, job } = await createPairedOffice();

    await phone.pushItems(createShiftItem({ jobId: job.id }), createShiftItem({ jobId: job.id }));

    expect(await listFlags(office)).toEqual([["overlapping"], ["overlapping"]]);
  });

  it("flags a shift of more than 12 hours", async () => {
    const { office, phone, job } = await createPairedOffice();

    await phone.pushItems(createShiftItem({ jobId: job.id, endAt: "2027-01-11T09:01:00.000Z" }));

    expect(await listFlags(office)).toEqual([["long"]]);
  });

  it("flags a shift that arrives after its week was approved", async () => {
    const { office, phone, job } = await createPairedOffice();
    await phone.pushItems(createShiftItem({ jobId: job.id }));
    await approveWeek(office);

    await phone.pushItems(createShiftItem({ jobId: job.id, ...TUESDAY_MORNING }));

    expect(await listFlags(office)).toEqual([[], ["late"]]);
  });

  it("flags a shift that arrives after its job was closed", async () => {
    const { office, phone, job } = await createPairedOffice();
    await office.requestConsole("PUT", `/api/jobs/${job.id}/status`, { status: "closed" });
    office.setCurrentTime("2027-01-15T07:00:00.000Z");

    await phone.pushItems(createShiftItem({ jobId: job.id }));

    expect(await listFlags(office)).toEqual([["closedJob"]]);
  });
});
