import { expect, it } from "vitest";

import { createOfficeWithShift } from "../../test/officeShifts";
import { createEditItem } from "../../test/syncItems";

it("refuses more overtime than the shift has hours", async () => {
  const { markOvertime } = await createOfficeWithShift();

  expect((await markOvertime(200, 601)).json().message).toBe("The shift is only 8.00 h.");
});

it("keeps overtime when the phone edits the shift", async () => {
  const { markOvertime, phone, item, getTimesheet } = await createOfficeWithShift();
  await markOvertime(150);

  await phone.pushItems(createEditItem(item, { note: "Edited" }));

  expect((await getTimesheet()).shifts[0].overtime.timeAndAHalfCentihours).toBe(150);
});

it("subtracts removed time from the highest rate first", async () => {
  const { markOvertime, correctShift, getTimesheet } = await createOfficeWithShift();
  await markOvertime(200, 100);

  await correctShift({ endTime: "15:00" });

  expect((await getTimesheet()).shifts[0].overtime).toEqual({
    timeAndAHalfCentihours: 150,
    doubleTimeCentihours: 0,
  });
});

it("records only a change of overtime in the history", async () => {
  const { markOvertime, listHistory } = await createOfficeWithShift();
  await markOvertime(150);

  await markOvertime(150);

  expect((await listHistory()).map((entry) => entry.action)).toEqual(["added", "overtimeMarked"]);
});
