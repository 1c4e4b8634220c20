const OUTPUT_DIRECTORY = "build/screenshots";
export const ANIMATION_DURATION_MS = 450;
const PHONE_HEIGHTS = { 320: 640, 390: 844, 430: 932 };

// SCREENSHOT_WIDTHS=390 makes a run three times as fast.
const phoneWidths = (process.env.SCREENSHOT_WIDTHS ?? "320,430,390").split(",").map(Number);

async function captureColorSchemes(page, fileStem, options) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${fileStem}-${colorScheme}.png`,
      ...options,
    });
  }
}

/** Saves the phone's current screen at each width, in light and dark. */
export async function capturePhone(phonePage, name) {
  for (const width of phoneWidths) {
    await phonePage.setViewportSize({ width, height: PHONE_HEIGHTS[width] });
    await captureColorSchemes(phonePage, `phone/${name}-${width}`, {});
  }
}

export function captureConsole(page, name) {
  return captureColorSchemes(page, `console/${name}`, { fullPage: true });
}

export function capturePreview(page, name) {
  return captureColorSchemes(page, `preview/${name}`, {});
}

/** Sets the phone's clock to a time on a January 2027 day in Sydney, Thursday the 14th by default. */
export function setPhoneTime(phonePage, time, dayOfMonth = 14) {
  return phonePage.clock.setSystemTime(`2027-01-${dayOfMonth}T${time}:00+11:00`);
}
