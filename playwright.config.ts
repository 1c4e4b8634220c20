import { defineConfig } from "@playwright/test";
import which from "which";

// The headless shell, which is also Playwright's default, draws no browser window around each page.
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

const ACCESSIBILITY_FILES = "**/accessibility.spec.ts";
// Without a graphics card, the CPU draws every frame of an animation.
const REDUCED_MOTION = { contextOptions: { reducedMotion: "reduce" } } as const;

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
function findChromium(): string | undefined {
  const installedPaths = CHROMIUM_COMMANDS.flatMap(
    (command) => which.sync(command, { nothrow: true }) ?? [],
  );
  return process.env.CHROMIUM_PATH ?? installedPaths[0];
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  projects: [
    {
      name: "flows",
      testDir: "e2e",
      testMatch: "**/*.spec.ts",
      testIgnore: ACCESSIBILITY_FILES,
      use: REDUCED_MOTION,
    },
    { name: "accessibility", testDir: "e2e", testMatch: ACCESSIBILITY_FILES, use: REDUCED_MOTION },
    { name: "dev", testDir: "e2e", testMatch: "devCommand.check.ts", timeout: 900_000 },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "**/*.screenshots.ts",
      timeout: 300_000,
      use: { phoneScaleFactor: 2 },
    },
  ],
  use: {
    actionTimeout: 30_000,
    locale: "en-AU",
    timezoneId: "Australia/Sydney",
    viewport: { width: 1360, height: 900 },
    screenshot: "only-on-failure",
    // Without a graphics card, Chromium would emulate one on the CPU.
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
});
