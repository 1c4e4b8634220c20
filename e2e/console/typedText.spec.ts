import { requireData } from "../../dev/consoleClient";
import { expect, pressButton, test } from "../fixtures";
import { openPage, pressDialogButton } from "./navigation";
import { createPhoneClient } from "./phoneClient";

const TEXT = `=SUM(A1) <i id="typed">O'Neil</i> &amp; "Sons"`;

const fillFields = (...names) => Object.fromEntries(names.map((name) => [name, TEXT]));

/** Puts `TEXT` in the owner's fields and in those that a phone sends. Returns the job's id. */
async function addTypedRecords(consoleClient) {
  await consoleClient.PATCH("/api/settings", {
    body: fillFields("address", "accountName", "invoiceFooter"),
  });
  await consoleClient.POST("/api/workers", {
    body: { displayName: TEXT, payRateCents: 4250, weekStartsOn: 1 },
  });
  const job = await requireData(
    consoleClient.POST("/api/jobs", {
      body: fillFields("customerName", "siteAddress", "description"),
    }),
  );
  const phone = await createPhoneClient(consoleClient);
  await phone.pushRecord("materialLine", {
    ...fillFields("description", "unit", "supplierName", "sku", "barcode"),
    jobId: job.id,
    photoId: null,
    qty: 1,
    unitPriceCents: 1450,
    unitsPerPrice: 1,
    addedAt: "2024-03-04T00:00:00.000Z",
  });
  await phone.pushRecord("cardContact", {
    ...fillFields("name", "company", "role"),
    phones: [],
    email: "",
  });
  await phone.pushRecord("leaveRequest", {
    kind: "timeOff",
    type: "annual",
    fromDate: "2024-03-05",
    toDate: "2024-03-05",
    centihours: 760,
    note: TEXT,
    status: "sent",
    requestedAt: "2024-03-04T00:00:00.000Z",
  });
  return job.id;
}

async function expectLiteralText(page, region) {
  await expect(region).toContainText(TEXT);
  await expect(page.locator("#typed")).toHaveCount(0);
}

test("shows typed markup, quotes and formulas as text, on screen and in print", async ({
  consolePage: page,
  consoleClient,
  server,
}) => {
  const jobId = await addTypedRecords(consoleClient);

  for (const pageName of ["Workers", "Leave", "Contacts", "Jobs", "Invoices"]) {
    await openPage(page, pageName);
    await expectLiteralText(page, page.getByRole("main"));
  }
  await page.goto(`${server.consoleUrl}/jobs/${jobId}`);
  await expectLiteralText(page, page.getByRole("main"));

  await pressButton(page, "Create invoice");
  await pressDialogButton(page, "Create invoice");
  await page.getByRole("button", { name: "Print" }).waitFor();
  await page.emulateMedia({ media: "print" });
  await expect(page.getByRole("navigation")).toBeHidden();
  await expectLiteralText(page, page.getByRole("article").getByRole("cell").first());
});
