import { AxeBuilder } from "@axe-core/playwright";

import { expect, openTab, pressButton, pressRow, test } from "./fixtures";
import { ANIMATION_DURATION_MS, setPhoneTime } from "./screenshots/capture";

const AXE_OPTIONS_BY_COLOR_SCHEME = {
  // The two schemes differ only in colour.
  dark: { runOnly: ["color-contrast"] },
  light: {},
};

async function listSeriousViolations(phonePage, options) {
  // Legacy mode opens no second page per run, and the phone page has no frames that need one.
  const { violations } = await new AxeBuilder({ page: phonePage })
    .options({ ...options, resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function expectNoViolations(phonePage, readyText) {
  await phonePage.getByText(readyText).filter({ visible: true }).first().waitFor();
  for (const [colorScheme, options] of Object.entries(AXE_OPTIONS_BY_COLOR_SCHEME)) {
    await phonePage.emulateMedia({ colorScheme });
    // Text that is still fading in has too little contrast.
    await phonePage.waitForTimeout(ANIMATION_DURATION_MS);
    expect
      .soft(await listSeriousViolations(phonePage, options), `${readyText}, ${colorScheme}`)
      .toEqual([]);
  }
}

test("the main phone screens pass axe", async ({ phonePage }) => {
  test.slow();
  await setPhoneTime(phonePage, "14:00");
  await expectNoViolations(phonePage, "Pair with computer");
  await pressButton(phonePage, "Try with sample data");
  await pressButton(phonePage, "Clock on");
  await expectNoViolations(phonePage, "Start break");
  await phonePage.getByLabel("Change job").click();
  await expectNoViolations(phonePage, "Job not listed");
  await pressRow(phonePage, "Altona Bowls Club");
  await phonePage.getByLabel("Tue 12").click();
  await expectNoViolations(phonePage, "Add a shift");
  await phonePage.getByText("13:30 – 16:00").click();
  await expectNoViolations(phonePage, "Save shift");
  await pressButton(phonePage, "Back");
  await pressButton(phonePage, "Back");

  await openTab(phonePage, "Jobs");
  await expectNoViolations(phonePage, "Harbour View Cafe");
  await pressRow(phonePage, "Harbour View Cafe");
  await expectNoViolations(phonePage, "Add material");
  await pressButton(phonePage, "Add material");
  await pressButton(phonePage, "Tempering valve");
  await expectNoViolations(phonePage, "Remove");
  await pressButton(phonePage, "Close");
  await pressButton(phonePage, "Back");

  await openTab(phonePage, "Capture");
  await expectNoViolations(phonePage, "Scan docket");
  await pressButton(phonePage, "Scan docket");
  await pressButton(phonePage, "Take photo");
  await expectNoViolations(phonePage, "I paid for this");
  await pressButton(phonePage, "Close");

  await openTab(phonePage, "Vehicle");
  await expectNoViolations(phonePage, "Log odometer");
  await pressButton(phonePage, "Log odometer");
  await expectNoViolations(phonePage, "Save reading");
  await pressButton(phonePage, "Back");

  await openTab(phonePage, "Me");
  await expectNoViolations(phonePage, "Request leave");
  await pressButton(phonePage, "Request leave");
  await expectNoViolations(phonePage, "Send request");
});
