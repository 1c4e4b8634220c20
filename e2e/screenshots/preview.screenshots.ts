import { pressButton, test } from "../fixtures";
import { capturePreview } from "./capture";

test("the wide preview page", async ({ page, previewUrl }) => {
  await page.goto(previewUrl);
  const phoneFrame = page.frameLocator("iframe");
  await phoneFrame.getByRole("heading", { name: "Utebook" }).waitFor();
  await pressButton(page, "Scan the pairing code");
  await capturePreview(page, "welcome");
  await pressButton(phoneFrame, "Pair with computer");
  await phoneFrame.getByLabel("Camera view").waitFor();
  await pressButton(page, "Scan the pairing code");
  await pressButton(phoneFrame, "Clock on");
  await pressButton(phoneFrame, "Scan part");
  await phoneFrame.getByText("Point at a barcode").waitFor();
  await pressButton(page, "Ball valve");
  await capturePreview(page, "scanner");
});
