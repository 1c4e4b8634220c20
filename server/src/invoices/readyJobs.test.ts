import { expect, it } from "vitest";

import { createItem, createShiftItem } from "../../test/syncItems";
import {
  addExtraLine,
  createInvoicingOffice,
  createMaterialItem,
  requestInvoice,
} from "../../test/testInvoices";
import { addJob } from "../../test/testOffice";

async function listReadyJobs(office) {
  return (await office.requestConsole("GET", "/api/ready-jobs")).json().jobs;
}

it("totals a job's priced work and counts its unpriced lines", async () => {
  const { office, job, phone } = await createInvoicingOffice();

  await phone.pushItems(
    createShiftItem({ jobId: job.id }),
    createMaterialItem({ jobId: job.id }),
    createMaterialItem({ jobId: job.id, unitPriceCents: null }),
  );

  expect(await listReadyJobs(office)).toMatchObject([
    { centihours: 800, materialCount: 1, unpricedCount: 1, totalCents: 102_542 },
  ]);
});

it("omits provisional jobs, non-billable jobs and running shifts", async () => {
  const { office, job, phone } = await createInvoicingOffice();
  const jobItem = createItem("job", { customerName: "Mrs Patel", siteSuburb: "Altona" });
  const nonBillableJob = await addJob(office, { isBillable: false });

  await phone.pushItems(
    jobItem,
    createMaterialItem({ jobId: jobItem.entityId }),
    createMaterialItem({ jobId: nonBillableJob.id }),
    createShiftItem({ jobId: job.id, endAt: null }),
  );

  expect(await listReadyJobs(office)).toEqual([]);
});

it("omits a job whose work is all invoiced", async () => {
  const { office, job, phone } = await createInvoicingOffice();
  await phone.pushItems(createShiftItem({ jobId: job.id }), createMaterialItem({ jobId: job.id }));
  await addExtraLine(office, job.id);

  await requestInvoice(office, job.id);

  expect(await listReadyJobs(office)).toEqual([]);
});

it("omits a job whose work is all waived", async () => {
  const { office, job, phone } = await createInvoicingOffice();
  const item = createShiftItem({ jobId: job.id });
  await phone.pushItems(item);

  await office.requestConsole("PUT", "/api/waivers", {
    sourceIds: [item.entityId],
    isWaived: true,
  });

  expect(await listReadyJobs(office)).toEqual([]);
});

it("counts only the closed jobs as waiting for the owner", async () => {
  const { office, job } = await createInvoicingOffice();
  await addExtraLine(office, job.id);
  await addExtraLine(office, (await addJob(office)).id);

  await office.requestConsole("PUT", `/api/jobs/${job.id}/status`, { status: "closed" });

  const response = await office.requestConsole("GET", "/api/ready-jobs/closed-count");
  expect(response.json()).toEqual({ count: 1 });
});
