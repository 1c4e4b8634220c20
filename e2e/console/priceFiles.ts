import { pressButton } from "../fixtures";

/** Uploads `csvText` from the Catalogues page and waits for its preview. */
export async function uploadPriceFile(consolePage, supplierName, csvText) {
  await pressButton(consolePage, "Import a price file");
  const dialog = consolePage.getByRole("dialog");
  await dialog.getByRole("textbox", { name: "Supplier" }).fill(supplierName);
  await dialog
    .locator("input[type=file]")
    .setInputFiles({ name: "prices.csv", mimeType: "text/csv", buffer: Buffer.from(csvText) });
  await pressButton(consolePage, "Preview");
  await consolePage.getByLabel("Price you pay").waitFor();
}
