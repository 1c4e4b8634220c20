import { openPage, pressDialogButton } from "./console/navigation";
import { uploadPriceFile } from "./console/priceFiles";
import { callPreviewControl, expect, openTab, pairPhone, pressButton, test } from "./fixtures";

const PRICE_FILE = `Account prices from 1 January;;;
Part No;Description;Price inc GST;Barcode
GR20;Gas regulator 20 mm;$64.90;36000291452
`;

test("a price file prices a scan, which is invoiced and then read-only", async ({
  consoleClient,
  consolePage,
  phonePage,
}) => {
  await test.step("the owner imports the price file", async () => {
    await openPage(consolePage, "Catalogues");
    await uploadPriceFile(consolePage, "Altona Gas", PRICE_FILE);
    await pressButton(consolePage, "Import 1 item");
    await expect(consolePage.getByText("This list has 1 item.")).toBeVisible();
  });

  await test.step("the worker scans the part", async () => {
    await pairPhone(phonePage, consoleClient);
    await openTab(phonePage, "Jobs");
    await phonePage.getByRole("button", { name: /^Altona Bowls Club/ }).click();
    await pressButton(phonePage, "Add material");
    await phonePage.getByLabel("Camera view").waitFor();
    await expect(phonePage.getByText(/% downloaded/)).toBeHidden();
    await callPreviewControl(phonePage, "scanCode", "036000291452");
    await phonePage.getByLabel("Quantity", { exact: true }).fill("3");
    await pressButton(phonePage, "Done");
    await expect(phonePage.getByRole("button", { name: /^Gas regulator/ })).toContainText(
      "$177.00",
    );
  });

  await test.step("the owner invoices the job, with a 20% markup", async () => {
    await openPage(consolePage, "Invoices");
    await consolePage.getByRole("link", { name: "Altona Bowls Club" }).click();
    await expect(consolePage.getByRole("status", { name: "Total" })).toHaveText("$233.64");
    await pressButton(consolePage, "Create invoice");
    await pressDialogButton(consolePage, "Create invoice");
    await expect(consolePage.getByRole("article")).toContainText("Gas regulator 20 mm");
  });

  await test.step("the line is read-only on the phone", async () => {
    await callPreviewControl(phonePage, "enterForeground");
    await phonePage.getByRole("button", { name: /Invoiced/ }).click();
    await expect(phonePage.getByRole("button", { name: "Increase quantity" })).toBeDisabled();
    await expect(phonePage.getByRole("button", { name: "Remove from job" })).toBeDisabled();
  });
});
