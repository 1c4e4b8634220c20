import { describe, expect, it } from "vitest";

import { createOfficeWithShift } from "../../test/officeShifts";
import { createEditItem } from "../../test/syncItems";
import { approveWeek, listTimesheets } from "../../test/testOffice";

describe("approving shifts", () => {
  it("sends the lock in the phone's next pull", async () => {
    const { office, phone } = await createOfficeWithShift();
    const { cursor } = await phone.pullChanges();

    await approveWeek(office);

    expect((await phone.pullChanges(cursor)).changes).toMatchObject([{ record: { locked: true } }]);
  });

  it("refuses a running shift", async () => {
    const { office } = await createOfficeWithShift({ endAt: null });

    expect((await approveWeek(office)).json().code).toBe("shiftRunning");
  });

  it("refuses a shift that changed after the owner saw it", async () => {
    const { office, phone, item } = await createOfficeWithShift();
    const [{ shifts }] = await listTimesheets(office);
    office.setCurrentTime("2027-01-15T06:01:00.000Z");
    await phone.pushItems(createEditItem(item, { breaks: [] }));

    const response = await office.requestConsole("POST", "/api/shifts/approve", { shifts });

    expect(response.json().code).toBe("shiftChanged");
  });

  it("keeps the pay rate of the time", async () => {
    const { office, worker } = await createOfficeWithShift();
    await approveWeek(office);

    await office.requestConsole("PATCH", `/api/workers/${worker.id}`, { payRateCents: 9900 });

    expect(await listTimesheets(office)).toMatchObject([{ payCents: 34_000 }]);
  });

  it("lets the phone edit again after an unlock", async () => {
    const { office, phone, item } = await createOfficeWithShift();
    await approveWeek(office);
    await office.requestConsole("POST", "/api/shifts/unlock", { shiftIds: [item.entityId] });

    const [result] = await phone.pushItems(createEditItem(item, { note: "Edited" }));

    expect(result.status).toBe("accepted");
  });
});
