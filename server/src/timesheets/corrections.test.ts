import { describe, expect, it } from "vitest";

import { createOfficeWithShift } from "../../test/officeShifts";
import { createEditItem, createShiftItem } from "../../test/syncItems";
import { approveWeek } from "../../test/testOffice";
import { shifts } from "./tables";

describe("adding a shift", () => {
  it("sends it to the worker's phone", async () => {
    const { addShift, phone } = await createOfficeWithShift();

    await addShift({ workDate: "2027-01-12" });

    expect((await phone.pullRecords("shift"))[1]).toMatchObject({
      startAt: "2027-01-11T21:00:00.000Z",
      endAt: "2027-01-12T05:30:00.000Z",
    });
  });

  it("refuses an overlap and names the other shift", async () => {
    const { addShift } = await createOfficeWithShift();

    const response = await addShift({ startTime: "16:29", endTime: "18:00" });

    expect(response.json().message).toBe(
      "This overlaps their Harbour View Cafe shift, which started Mon 11 Jan 08:00.",
    );
  });

  it.each([
    [{ reason: " " }, { reason: "Enter a reason." }],
    [{ startTime: "25:00" }, { startTime: "Enter the start time." }],
    [{ endTime: "08:00" }, { endTime: "The finish must be after the start." }],
    [{ breakMinutes: 600 }, { breakMinutes: "The break must fit inside the shift." }],
    [{ workDate: "0027-01-12" }, { workDate: "Check the year." }],
    [{ workDate: "2027-01-16" }, { startTime: "The start can’t be in the future." }],
  ])("refuses %o", async (changes, expectedErrors) => {
    const { addShift } = await createOfficeWithShift();

    expect((await addShift(changes)).json().fieldErrors).toEqual(expectedErrors);
  });
});

describe("correcting a shift", () => {
  it("keeps the original hours and the reason in its history", async () => {
    const { correctShift, listHistory } = await createOfficeWithShift();

    await correctShift({ endTime: "15:30" });

    expect(await listHistory()).toMatchObject([
      { action: "added", actor: "worker", centihours: 800 },
      { action: "edited", actor: "office", centihours: 700, reason: "Confirmed by phone" },
    ]);
  });

  it("finishes a shift that was left running", async () => {
    const { correctShift, getTimesheet } = await createOfficeWithShift({ endAt: null });

    await correctShift({ endTime: "16:30" });

    expect((await getTimesheet()).shifts).toMatchObject([{ state: "completed", centihours: 800 }]);
  });

  it("keeps an approval and its pay rate", async () => {
    const { office, worker, correctShift, getTimesheet } = await createOfficeWithShift();
    await approveWeek(office);
    await office.requestConsole("PATCH", `/api/workers/${worker.id}`, { payRateCents: 9900 });

    await correctShift({ endTime: "15:30" });

    expect(await getTimesheet()).toMatchObject({
      payCents: 29_750,
      shifts: [{ isApproved: true }],
    });
  });

  it("allows an overlap that the shift already had", async () => {
    const { phone, job, correctShift } = await createOfficeWithShift();
    await phone.pushItems(createShiftItem({ jobId: job.id }));

    expect((await correctShift({ endTime: "13:00" })).statusCode).toBe(204);
  });
});

describe("voiding a shift", () => {
  it("removes its hours and keeps it listed with the reason", async () => {
    const { voidShift, getTimesheet } = await createOfficeWithShift();

    await voidShift({ reason: "Entered twice" });

    expect(await getTimesheet()).toMatchObject({
      centihours: 0,
      deletedShifts: [{ actor: "office", centihours: 800, reason: "Entered twice" }],
    });
  });

  it("sends the phone a tombstone", async () => {
    const { voidShift, phone } = await createOfficeWithShift();

    await voidShift();

    expect(await phone.pullRecords("shift")).toEqual([null]);
  });

  it("stops listing it as voided once the worker keeps their version", async () => {
    const { voidShift, phone, item, getTimesheet } = await createOfficeWithShift();
    await voidShift();
    const [{ change }] = await phone.pushItems(createEditItem(item, {}));

    await phone.pushItems(createEditItem({ ...item, changeIds: change.changeIds }, {}));

    expect(await getTimesheet()).toMatchObject({ centihours: 800, deletedShifts: [] });
  });
});

describe.each(["correctShift", "voidShift"])("%s", (actionName) => {
  it("makes the phone's concurrent edit a conflict", async () => {
    const { phone, item, ...actions } = await createOfficeWithShift();
    await actions[actionName]();

    const [result] = await phone.pushItems(createEditItem(item, { note: "Edited offline" }));

    expect(result.rejection.reason).toBe("conflict");
  });

  it("refuses a shift that changed after the owner opened it", async () => {
    const { office, phone, item, ...actions } = await createOfficeWithShift();
    office.setCurrentTime("2027-01-15T06:01:00.000Z");
    await phone.pushItems(createEditItem(item, { breaks: [] }));

    expect((await actions[actionName]()).json().code).toBe("shiftChanged");
  });

  it("refuses an invoiced shift", async () => {
    const { office, ...actions } = await createOfficeWithShift();
    office.context.database.update(shifts).set({ invoiceId: "invoice" }).run();

    expect((await actions[actionName]()).json().code).toBe("shiftInvoiced");
  });
});
