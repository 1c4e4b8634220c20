import { SAMPLE_HIRE_DOCKET } from "@utebook/domain/sampleDocuments";

import { expect, pressButton, test } from "../fixtures";

test.use({ consolePath: "/bills" });

test("fills only the unedited fields with the values approved for a typed ABN", async ({
  consolePage: page,
}) => {
  await page.getByRole("link", { name: "Stony Creek Hardware" }).click();
  await page.getByLabel("Xero account code").fill("453");

  await page.getByLabel("ABN").fill(SAMPLE_HIRE_DOCKET.abn);

  await expect(page.getByLabel("Terms")).toHaveValue("endOfNextMonth");
  await expect(page.getByLabel("Xero account code")).toHaveValue("453");
});

test("approves one bill when a double-click ends on the next draft", async ({
  consolePage: page,
}) => {
  await page.getByRole("link", { name: "Kororoit Equipment Hire" }).click();
  await pressButton(page, "Approve");
  await page.getByText("1 of 1 to check").waitFor();
  await page.getByRole("button", { name: "Approve" }).hover();

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await pressButton(page, "Save draft");
  await expect(page.getByText("Saved the draft.")).toBeVisible();
});
