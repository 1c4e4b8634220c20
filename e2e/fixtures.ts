import { test as baseTest, expect } from "@playwright/test";

import { createConsoleClient } from "../dev/consoleClient";
import { startOfficeProcess } from "./officeProcess";
import { startPreviewServer } from "./previewServer";

export { expect };
export * from "./steps";

export const test = baseTest.extend({
  /** Set to false with `test.use` for an office that has not been set up. */
  isSeeded: [true, { option: true }],

  /** The path that `consolePage` opens. */
  consolePath: ["/", { option: true }],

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
    await provide(createConsoleClient(server.consoleUrl, server.sessionCookie));
  },

  /** The console, signed in. */
  consolePage: async ({ page, server, consolePath }, provide) => {
    const [name, value] = server.sessionCookie.split("=");
    await page.context().addCookies([{ name, value, url: server.consoleUrl }]);
    await page.goto(`${server.consoleUrl}${consolePath}`);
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
