import { describe, expect, it } from "vitest";

import { createDeleteItem, createEditItem, createItem } from "../../test/syncItems";
import { createInvoicingOffice, createMaterialItem, requestInvoice } from "../../test/testInvoices";
import { addWorker } from "../../test/testOffice";
import { createPairedOffice, pairPhone } from "../../test/testPhone";

it("shows a line to other workers, with who added it", async () => {
  const { office, job, phone } = await createPairedOffice();
  const otherPhone = await pairPhone(office, (await addWorker(office, { displayName: "Jo" })).id);

  await phone.pushItems(createMaterialItem({ jobId: job.id, qty: 1.005 }));

  expect(await otherPhone.pullRecords("materialLine")).toMatchObject([
    { qty: 1.005, unitPriceCents: 1450, addedByName: "Sam Carter", status: "draft" },
  ]);
});

it("rejects a quantity that is not above 0 with at most 3 decimals", async () => {
  const { job, phone } = await createPairedOffice();

  const results = await phone.pushItems(
    ...[0, -1, 1.0005].map((qty) => createMaterialItem({ jobId: job.id, qty })),
  );

  expect(results.map((result) => result.status)).toEqual(["rejected", "rejected", "rejected"]);
});

it("deletes a draft line", async () => {
  const { job, phone } = await createPairedOffice();
  const item = createMaterialItem({ jobId: job.id });

  await phone.pushItems(item, createDeleteItem(item));

  expect(await phone.pullRecords("materialLine")).toEqual([null]);
});

describe("a line on a merged job", () => {
  async function createMergedLine() {
    const { office, job, phone } = await createPairedOffice();
    const jobItem = createItem("job", { customerName: "Mrs Patel", siteSuburb: "Altona" });
    const item = createMaterialItem({ jobId: jobItem.entityId });
    await phone.pushItems(jobItem, item);
    await office.requestConsole("POST", `/api/jobs/${jobItem.entityId}/merge`, {
      targetJobId: job.id,
    });
    return { job, phone, item };
  }

  it("moves to the target job", async () => {
    const { job, phone } = await createMergedLine();

    expect(await phone.pullRecords("materialLine")).toMatchObject([{ jobId: job.id }]);
  });

  it("accepts an offline edit that names the old job", async () => {
    const { job, phone, item } = await createMergedLine();

    const [result] = await phone.pushItems(createEditItem(item, { qty: 5 }));

    expect(result.change.record).toMatchObject({ jobId: job.id, qty: 5 });
  });
});

it.each([
  ["an edit", (item) => createEditItem(item, { qty: 5 })],
  ["a delete", createDeleteItem],
])("answers %s of an invoiced line with the line and a notice", async (_name, createChange) => {
  const { office, job, phone } = await createInvoicingOffice();
  const item = createMaterialItem({ jobId: job.id });
  await phone.pushItems(item);
  await requestInvoice(office, job.id);

  const [result] = await phone.pushItems(createChange(item));

  expect(result).toMatchObject({
    status: "locked",
    rejection: { message: "The office invoiced this line before your change arrived." },
    change: { record: { qty: 3, status: "invoiced" } },
  });
});
