import { SAMPLE_HIRE_DOCKET } from "@utebook/domain/sampleDocuments";

import { expect, test } from "../fixtures";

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
