import axe from "axe-core";

import { expect, waitForPaint } from "./fixtures";

const AXE_OPTIONS_BY_COLOR_SCHEME = {
  // The two schemes differ only in colour.
  dark: { runOnly: ["color-contrast"] },
  light: {},
};

/** Text that is still fading in has too little contrast. */
async function waitForAnimations(page) {
  await waitForPaint(page);
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
      .every(({ playState }) => playState !== "running"),
  );
}

async function listSeriousViolations(page, options) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async (runOptions) => (await window.axe.run(runOptions)).violations,
    { ...options, resultTypes: ["violations"] },
  );
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Runs axe in dark and in light. `screenName` labels a failure. */
export async function expectNoSeriousViolations(page, screenName, waitForColorScheme?) {
  for (const [colorScheme, options] of Object.entries(AXE_OPTIONS_BY_COLOR_SCHEME)) {
    await page.emulateMedia({ colorScheme });
    await waitForColorScheme?.(colorScheme);
    await waitForAnimations(page);
    expect
      .soft(await listSeriousViolations(page, options), `${screenName}, ${colorScheme}`)
      .toEqual([]);
  }
}
