import { spawn } from "node:child_process";
import { once } from "node:events";

import { expect, test } from "@playwright/test";

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;
const DEV_URLS = [
  "http://127.0.0.1:8742",
  "http://127.0.0.1:8081/status",
  "http://127.0.0.1:8082/status",
];

let devProcess;

test.beforeEach(() => {
  const env = {
    ...process.env,
    TZ: "Australia/Sydney",
    UTEBOOK_DATA_DIRECTORY: test.info().outputPath("data"),
    // Stops Expo from downloading its debugger, so that all traffic stays on loopback.
    EXPO_UNSTABLE_HEADLESS: "1",
  };
  // Its own process group lets one signal stop everything that the command starts.
  devProcess = spawn("npm", ["run", "dev"], {
    env,
    detached: true,
    stdio: ["ignore", "inherit", "inherit"],
  });
});

test.afterEach(async () => {
  process.kill(-devProcess.pid, "SIGTERM");
  await once(devProcess, "exit");
});

test("npm run dev serves a preview that pairs with the dev server in two clicks", async ({
  page,
}) => {
  for (const url of DEV_URLS) {
    await expect(() => page.request.get(url, { failOnStatusCode: true })).toPass({
      timeout: 180_000,
    });
  }
  await page.goto("http://127.0.0.1:8082", { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  const phoneFrame = page.frameLocator("iframe");

  await phoneFrame.getByRole("button", { name: "Pair with computer" }).click({ timeout: 120_000 });
  await phoneFrame.getByLabel("Camera view").waitFor();
  await page.getByRole("button", { name: "Scan the pairing code" }).click();

  await expect(phoneFrame.getByRole("button", { name: "Clock on" })).toBeVisible();
  await page.screenshot({ path: "build/screenshots/preview.png" });
});
