import { expect, it } from "vitest";

import { createShiftItem } from "../../test/syncItems";
import { addJob } from "../../test/testOffice";
import { createPairedOffice } from "../../test/testPhone";

/** Returns the billing of a job with 101 shifts, the first of which has a note. */
async function getLongJobBilling({ isBillable }) {
  const { office, phone } = await createPairedOffice();
  const { id: jobId } = await addJob(office, { isBillable });
  await phone.pushItems(
    ...Array.from({ length: 100 }, () => createShiftItem({ jobId })),
    createShiftItem({ jobId, startAt: "2027-01-10T20:00:00.000Z", note: "First" }),
  );
  return (await office.requestConsole("GET", `/api/jobs/${jobId}/billing`)).json();
}

it("lists every shift of a billable job", async () => {
  const { labour, earlierShiftCount } = await getLongJobBilling({ isBillable: true });

  expect([labour.length, labour[0].note, earlierShiftCount]).toEqual([101, "First", 0]);
});

it("lists the latest 100 shifts of a non-billable job, and counts the others", async () => {
  const { labour, earlierShiftCount } = await getLongJobBilling({ isBillable: false });

  expect([labour.length, labour[0].note, earlierShiftCount]).toEqual([100, "", 1]);
});
