import { describe, expect, it } from "vitest";

import { createItem } from "../../test/syncItems";
import { addJob, createTestOffice } from "../../test/testOffice";
import { createPairedOffice } from "../../test/testPhone";

async function searchCustomerNames(office, queryString) {
  const response = await office.requestConsole("GET", `/api/jobs/search?${queryString}`);
  return response.json().jobs.map((job) => job.customerName);
}

describe("job search", () => {
  it("matches every word, in any field and case", async () => {
    const office = await createTestOffice();
    await addJob(office, { customerName: "Harbour View Cafe", siteSuburb: "Williamstown" });
    await addJob(office, { customerName: "Corner Cafe", siteSuburb: "Seddon" });

    expect(await searchCustomerNames(office, "text=SEDDON+cafe")).toEqual(["Corner Cafe"]);
  });

  it("treats a percent sign as text", async () => {
    const office = await createTestOffice();
    await addJob(office, { customerName: "100% Juice" });

    expect(await searchCustomerNames(office, "text=%25")).toEqual(["100% Juice"]);
  });

  it("filters by status", async () => {
    const office = await createTestOffice();
    const job = await addJob(office);
    await office.requestConsole("PUT", `/api/jobs/${job.id}/status`, { status: "closed" });

    expect(await searchCustomerNames(office, "status=closed")).toEqual(["Harbour View Cafe"]);
  });

  it("filters provisional jobs", async () => {
    const { office, phone } = await createPairedOffice();
    await phone.pushItems(createItem("job", { customerName: "Mrs Patel", siteSuburb: "Altona" }));

    expect(await searchCustomerNames(office, "isProvisional=true")).toEqual(["Mrs Patel"]);
  });

  it("returns the last page for a page past the end", async () => {
    const office = await createTestOffice();
    for (let index = 0; index < 26; index += 1) {
      await addJob(office, { customerName: `Customer ${index}` });
    }

    expect(await searchCustomerNames(office, "text=customer&page=9")).toEqual(["Customer 0"]);
  });
});
