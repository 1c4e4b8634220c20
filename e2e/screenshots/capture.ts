import { callPreviewControl, waitForPaint } from "../fixtures";

const OUTPUT_DIRECTORY = "build/screenshots";
const ANIMATION_DURATION_MS = 450;
const PHONE_HEIGHTS = { 320: 640, 390: 844, 430: 932 };
const HIGH_RESOLUTION_WIDTH = 390;
const LARGE_FONT_SCALE = 2;

// SCREENSHOT_WIDTHS=390 makes a run about twice as fast.
const phoneWidths = (process.env.SCREENSHOT_WIDTHS ?? "320,430,390").split(",").map(Number);

function saveScreenshot(page, fileStem, options) {
  return page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileStem}.png`, ...options });
}

async function captureColorSchemes(page, fileStem, options) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await saveScreenshot(page, `${fileStem}-${colorScheme}`, options);
  }
}

async function setFontScale(phonePage, fontScale) {
  await callPreviewControl(phonePage, "setFontScale", fontScale);
  await phonePage.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Saves the current screen in light and dark at each width, then with 200% text at the last. */
export async function capturePhone(phonePage, name) {
  for (const width of phoneWidths) {
    await phonePage.setViewportSize({ width, height: PHONE_HEIGHTS[width] });
    const scale = width === HIGH_RESOLUTION_WIDTH ? "device" : "css";
    await captureColorSchemes(phonePage, `phone/${name}-${width}`, { scale });
  }
  await setFontScale(phonePage, LARGE_FONT_SCALE);
  await saveScreenshot(phonePage, `phone/${name}-${phoneWidths.at(-1)}-large-text`, {
    scale: "css",
  });
  await setFontScale(phonePage, 1);
}

export function capturePreview(page, name) {
  return captureColorSchemes(page, `preview/${name}`, {});
}

/** Sets the phone's clock to a time on a January 2027 day in Sydney, Thursday the 14th by default. */
export function setPhoneTime(phonePage, time, dayOfMonth = 14) {
  return phonePage.clock.setSystemTime(`2027-01-${dayOfMonth}T${time}:00+11:00`);
}
