import { expect, it } from "vitest";

import { createOfficeWithShift } from "../../test/officeShifts";
import { createShiftItem } from "../../test/syncItems";
import { listBillingItems } from "../../test/testInvoices";
import { addJob, approveWeek } from "../../test/testOffice";

/** Returns a job with a shift from 08:00 to 16:30, whose worker also has a shift on another job. */
async function createShiftsOnTwoJobs(otherShiftFields = {}) {
  const { office, job, phone } = await createOfficeWithShift();
  const otherJob = await addJob(office, { customerName: "Corner Cafe" });
  await phone.pushItems(createShiftItem({ jobId: otherJob.id, ...otherShiftFields }));
  return { office, job };
}

it("flags hours that are also on another job", async () => {
  const { office, job } = await createShiftsOnTwoJobs();

  expect(await listBillingItems(office, job.id)).toMatchObject([{ flags: ["overlapping"] }]);
});

it("keeps the overlap flag after the week is approved", async () => {
  const { office, job } = await createShiftsOnTwoJobs();

  await approveWeek(office);

  expect(await listBillingItems(office, job.id)).toMatchObject([{ flags: ["overlapping"] }]);
});

it("does not flag consecutive shifts", async () => {
  const { office, job } = await createShiftsOnTwoJobs({
    startAt: "2027-01-11T05:30:00.000Z",
    endAt: "2027-01-11T07:00:00.000Z",
    breaks: [],
  });

  expect(await listBillingItems(office, job.id)).toMatchObject([{ flags: [] }]);
});

it("flags an unapproved shift of more than 12 hours", async () => {
  const { office, job } = await createOfficeWithShift({ endAt: "2027-01-11T10:00:00.000Z" });

  expect(await listBillingItems(office, job.id)).toMatchObject([{ flags: ["long"] }]);
});
