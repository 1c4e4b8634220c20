import { test as baseTest, expect } from "@playwright/test";

import { requestPairingCode, signInToConsole, TEST_PASSWORD } from "../dev/consoleClient";
import { startOfficeProcess } from "./officeProcess";
import { startPreviewServer } from "./previewServer";

export { expect };

export const test = baseTest.extend({
  /** Set to false with `test.use` for an office that has not been set up. */
  isSeeded: [true, { option: true }],

  /** The phone's device pixels per point. */
  phoneScaleFactor: [1, { option: true }],

  officeProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const officeProcess = await startOfficeProcess();
      await provide(officeProcess);
      await officeProcess.stopProcess();
    },
    { scope: "worker" },
  ],

  /** The real server, on this test's own data directory and ports. */
  server: async ({ officeProcess, isSeeded }, provide) => {
    const server = await officeProcess.startOffice({ isSeeded });
    await provide(server);
    await server.stop();
  },

  /** A typed, signed-in client of the console's API, for arranging data. */
  consoleClient: async ({ server }, provide) => {
    await provide(await signInToConsole(server.consoleUrl));
  },

  /** The console, signed in. */
  consolePage: async ({ page, server }, provide) => {
    await page.request.post(`${server.consoleUrl}/api/session`, {
      data: { password: TEST_PASSWORD },
    });
    await page.goto(server.consoleUrl);
    await provide(page);
  },

  previewUrl: async ({ server }, provide) => {
    const previewServer = await startPreviewServer(server.consoleUrl);
    await provide(previewServer.url);
    previewServer.stop();
  },

  /** The phone app on its Welcome screen, at the size and safe area of a phone. */
  phonePage: async ({ browser, previewUrl, phoneScaleFactor }, provide) => {
    // Its own context gives the phone a clock that a test can set apart from the console's.
    const context = await browser.newContext({ deviceScaleFactor: phoneScaleFactor });
    const page = await context.newPage();
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await page.setViewportSize({ width: 390, height: 844 });
    const devTools = await context.newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
    await page.goto(previewUrl);
    await provide(page);
    await context.close();
    expect(pageErrors).toEqual([]);
  },
});

/** Calls one of the preview's controls, as its side panel does. */
export function callPreviewControl(phonePage, name, argument?) {
  return phonePage.evaluate(
    ([name, argument]) => window.previewControls[name](argument),
    [name, argument],
  );
}

export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Presses the first row whose text contains `text`. */
export function pressRow(phonePage, text) {
  return phonePage.getByRole("button", { name: text }).first().click();
}

export function openTab(phonePage, name) {
  return phonePage.getByRole("tab", { name, exact: true }).click();
}

export async function scanPairingCode(phonePage, codeText) {
  await pressButton(phonePage, "Pair with computer");
  await phonePage.getByLabel("Camera view").waitFor();
  await callPreviewControl(phonePage, "scanCode", codeText);
}

/** Pairs the phone as the seeded worker Sam Carter and waits for the Time tab. */
export async function pairPhone(phonePage, consoleClient) {
  await scanPairingCode(phonePage, await requestPairingCode(consoleClient, "Sam Carter"));
  await phonePage.getByRole("heading", { name: "Time" }).waitFor();
}
