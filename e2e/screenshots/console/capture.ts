import { expect } from "../../fixtures";

const OUTPUT_DIRECTORY = "build/screenshots/console";
const TRANSITION_DURATION_MS = 300;

/** The last variant is the state that a test continues in. 680 × 450 is 1360 × 900 at 200% zoom. */
const VARIANTS = [
  { suffix: "dark", colorScheme: "dark", width: 1360, height: 900 },
  { suffix: "narrow", colorScheme: "light", width: 1024, height: 700 },
  { suffix: "zoomed", colorScheme: "light", width: 680, height: 450 },
  { suffix: "light", colorScheme: "light", width: 1360, height: 900 },
];

/** Saves each variant of the whole page, or of the window while a dialog is open. */
export async function captureVariants(page, name) {
  await page.mouse.move(0, 0);
  await page.evaluate(() => window.scrollTo(0, 0));
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  const fullPage = (await page.getByRole("dialog").count()) === 0;
  for (const { suffix, colorScheme, ...viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}-${suffix}.png`,
      fullPage,
      animations: "disabled",
    });
  }
}

export async function captureConsole(page, name) {
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  await captureVariants(page, name);
}

/** Prints from the dark scheme, which must not reach the paper. */
export async function capturePrintLayout(page, name) {
  await page.emulateMedia({ colorScheme: "dark" });
  await page.pdf({
    path: `${OUTPUT_DIRECTORY}/${name}.pdf`,
    format: "A4",
    preferCSSPageSize: true,
  });
  await page.emulateMedia({ colorScheme: "light" });
}
