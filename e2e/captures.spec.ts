import { readFile } from "node:fs/promises";

import sharp from "sharp";

import sampleImages from "../assets/samples/images.json";
import { createSamplePdf } from "../dev/samplePdf";
import { dragCropHandle, scanSampleCard } from "./captureSteps";
import { openPage, pressDialogButton } from "./console/navigation";
import { callPreviewControl, expect, openTab, pairPhone, pressButton, test } from "./fixtures";

const OCR_WAIT = { timeout: 180_000 };

test.describe.configure({ timeout: 300_000 });

/** The sample docket, tilted and at a camera's resolution. */
async function createDocketPhoto() {
  const { data, info } = await sharp(Buffer.from(sampleImages.docket.uri.split(",")[1], "base64"))
    .resize(2250)
    .rotate(3, { background: "#4A4034" })
    .toBuffer({ resolveWithObject: true });
  return {
    uri: `data:image/jpeg;base64,${data.toString("base64")}`,
    width: info.width,
    height: info.height,
  };
}

test.beforeEach(async ({ phonePage, consoleClient }) => {
  await pairPhone(phonePage, consoleClient);
  await openTab(phonePage, "Capture");
});

test("a photographed docket becomes an approved bill", async ({ phonePage, consolePage }) => {
  await test.step("the worker crops and sends it", async () => {
    await callPreviewControl(phonePage, "supplyPhoto", await createDocketPhoto());
    await pressButton(phonePage, "Scan docket");
    await pressButton(phonePage, "Take photo");
    const handle = await dragCropHandle(phonePage, "top left", 20, 20);
    await expect(handle).toHaveAttribute("aria-valuetext", /^[4-9]% across, [3-9]% down$/);
    await pressButton(phonePage, "Send to office");
    await expect(phonePage.getByText("Draft bill created")).toBeVisible(OCR_WAIT);
  });

  await test.step("the owner sees what was read beside the page", async () => {
    await openPage(consolePage, "Bills");
    await consolePage.getByRole("link", { name: "Bayside Plumbing Supplies" }).click();
    await expect(consolePage.getByLabel("Total")).toHaveValue("188.93");
    await expect(consolePage.getByLabel("Date")).toHaveValue("7 Jan 2027");
    await expect(consolePage.getByLabel("ABN")).toHaveValue("42 999 000 263");
    await expect(consolePage.getByRole("textbox", { name: "Job" })).toHaveValue(/J-1042/);
    await expect(consolePage.getByRole("img", { name: "Page 1" })).toHaveJSProperty(
      "naturalHeight",
      1600,
    );
  });

  await test.step("the owner corrects, approves and exports it", async () => {
    await consolePage.getByLabel("Supplier").fill("Bayside Trade");
    await consolePage.getByText("Charge to customer").click();
    await pressButton(consolePage, "Approve");
    await consolePage.getByText("1 of 2 to check").waitFor();
    await openPage(consolePage, "Bills");
    await pressButton(consolePage, "Export 2 bills to Xero");
    const download = consolePage.waitForEvent("download");
    await pressDialogButton(consolePage, "Download CSV");
    expect(await readFile(await (await download).path(), "utf8")).toMatch(
      /^Bayside Trade,.*,171\.75,/m,
    );
  });

  await test.step("the phone shows the approval", async () => {
    await callPreviewControl(phonePage, "enterForeground");
    await expect(phonePage.getByRole("button", { name: /Bayside Trade/ })).toContainText(
      "Bill approved",
    );
  });
});

test("acceptance 8: a 25 MB PDF is refused and a 2 MB PDF becomes a draft bill", async ({
  phonePage,
}) => {
  await callPreviewControl(phonePage, "supplyDocument", createSamplePdf(25 * 1024 ** 2));
  await pressButton(phonePage, "Pick PDF");
  await expect(phonePage.getByText(/the limit is 20 MB/)).toBeVisible();
  await pressButton(phonePage, "OK");

  await callPreviewControl(phonePage, "setOffline", true);
  await callPreviewControl(phonePage, "supplyDocument", createSamplePdf(2 * 1024 ** 2));
  await pressButton(phonePage, "Pick PDF");
  await expect(phonePage.getByText("Queued")).toBeVisible();
  await callPreviewControl(phonePage, "setOffline", false);

  await expect(phonePage.getByRole("button", { name: /Draft bill created/ })).toContainText(
    "$188.93",
    OCR_WAIT,
  );
});

test("a business card becomes a saved contact", async ({ phonePage, consolePage }) => {
  await scanSampleCard(phonePage);
  await expect(phonePage.getByLabel("Name")).toHaveValue("Priya Raman", OCR_WAIT);

  await pressButton(phonePage, "Save contact");

  await expect(phonePage.getByText("Contact saved")).toBeVisible();
  expect(await phonePage.evaluate(() => window.previewControls.savedContacts)).toMatchObject([
    { name: "Priya Raman", email: "priya@westgate.example" },
  ]);
  await openPage(consolePage, "Contacts");
  await consolePage.getByLabel("Search contacts").fill("0491570110");
  await expect(consolePage.getByRole("rowheader")).toHaveText([/Priya Raman.*Westgate Builders/]);
});
