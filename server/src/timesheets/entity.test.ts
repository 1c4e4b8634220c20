import { describe, expect, it } from "vitest";

import { createDeleteItem, createEditItem, createShiftItem } from "../../test/syncItems";
import { createPairedOffice } from "../../test/testPhone";
import { historyEntries } from "../history/tables";

describe("the shift entity", () => {
  it.each([
    ["endNotAfterStart", "2027-01-10T21:00:00.000Z"],
    ["shiftTooLong", "2027-01-11T21:01:00.000Z"],
    ["breakOutsideShift", "2027-01-11T01:15:00.000Z"],
  ])("rejects a shift as %s", async (expectedReason, endAt) => {
    const { phone, job } = await createPairedOffice();

    const [result] = await phone.pushItems(createShiftItem({ jobId: job.id, endAt }));

    expect(result.rejection.reason).toBe(expectedReason);
  });

  it("keeps every version of a deleted shift in the history", async () => {
    const { office, phone, job } = await createPairedOffice();
    const item = createShiftItem({ jobId: job.id, note: "First" });
    const editItem = createEditItem(item, { note: "Second" });

    await phone.pushItems(item, editItem, createDeleteItem(editItem));

    expect(office.context.database.select().from(historyEntries).all()).toMatchObject([
      { action: "added", snapshot: { note: "First" } },
      { action: "edited", snapshot: { note: "Second" } },
      { action: "deleted", snapshot: { note: "Second" } },
    ]);
  });
});
