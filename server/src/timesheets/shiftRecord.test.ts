import { describe, expect, it } from "vitest";

import { createOfficeWithShift } from "../../test/officeShifts";
import { createEditItem } from "../../test/syncItems";
import { approveWeek } from "../../test/testOffice";
import { historyEntries } from "../history/tables";

describe("a shift's officeChange", () => {
  it("gives the reason for a shift that the office added", async () => {
    const { addShift, phone } = await createOfficeWithShift();

    await addShift({ workDate: "2027-01-12", reason: "From the site diary" });

    const [, addedShift] = await phone.pullRecords("shift");
    expect(addedShift.officeChange).toEqual({ action: "added", reason: "From the site diary" });
  });

  it("keeps the reason for a correction after approval", async () => {
    const { office, correctShift, phone } = await createOfficeWithShift();
    await correctShift({ endTime: "15:30" });

    await approveWeek(office);

    expect(await phone.pullRecords("shift")).toMatchObject([
      { locked: true, officeChange: { action: "edited", reason: "Confirmed by phone" } },
    ]);
  });

  it("is absent when the office only approved the shift", async () => {
    const { office, phone } = await createOfficeWithShift();

    await approveWeek(office);

    const [shift] = await phone.pullRecords("shift");
    expect(shift).not.toHaveProperty("officeChange");
  });

  it("is absent for a reason that was recorded only for the history", async () => {
    const { office, correctShift, phone } = await createOfficeWithShift();
    await correctShift({ endTime: "15:30" });

    office.context.database.update(historyEntries).set({ isReasonShared: false }).run();

    const [shift] = await phone.pullRecords("shift");
    expect(shift).not.toHaveProperty("officeChange");
  });

  it("is absent once the worker has replaced the correction", async () => {
    const { correctShift, phone, item } = await createOfficeWithShift();
    await correctShift({ endTime: "15:30" });
    const [conflict] = await phone.pushItems(createEditItem(item, {}));

    const [{ change }] = await phone.pushItems(
      createEditItem({ ...item, changeIds: conflict.change.changeIds }, {}),
    );

    expect(change.record).not.toHaveProperty("officeChange");
  });
});
