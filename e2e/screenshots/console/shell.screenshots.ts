import { openPage } from "../../console/navigation";
import { pressButton, test } from "../../fixtures";
import { captureConsole, captureVariants } from "./capture";

test("sign-in", async ({ page, server }) => {
  await page.goto(server.consoleUrl);
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await captureConsole(page, "sign-in");
  await pressButton(page, "Sign in");
  await page.locator("[aria-invalid=true], [data-invalid]").waitFor();
  await pressButton(page, "Forgotten it?");
  await captureConsole(page, "sign-in-refused");
});

test("an expired session", async ({ consolePage: page, context }) => {
  await openPage(page, "Settings");
  await context.clearCookies();
  await page.getByRole("button", { name: "Sign in" }).waitFor();
  await captureConsole(page, "session-expired");
});

test("loading", async ({ consolePage: page }) => {
  await page.route("**/api/contacts?*", () => {});
  await openPage(page, "Contacts");
  await captureVariants(page, "page-loading");
  await page.route("**/api/session", () => {});
  await page.reload();
  await captureVariants(page, "start-loading");
});

test("an unreachable server", async ({ consolePage: page }) => {
  await page.getByText("timesheets to approve").waitFor();
  await page.route("**/api/**", (route) => route.abort());
  await page.getByText("may be out of date").first().waitFor();
  await captureConsole(page, "page-stale");
  await openPage(page, "Contacts");
  await captureConsole(page, "page-unreachable");
  await page.reload();
  await captureConsole(page, "start-unreachable");
});

test("an unknown address and a crash", async ({ consolePage: page, server }) => {
  await page.goto(`${server.consoleUrl}/quotes`);
  await captureConsole(page, "not-found");
  await page.setViewportSize({ width: 680, height: 450 });
  await pressButton(page, "Menu");
  await captureConsole(page, "menu");
  await page.route("**/api/contacts?*", (route) => route.fulfill({ json: {} }));
  await page.getByRole("link", { name: "Contacts" }).click();
  await captureConsole(page, "page-crash");
  await page.route("**/api/vehicles", (route) => route.fulfill({ json: {} }));
  await page.reload();
  await captureConsole(page, "start-crash");
});

test("settings", async ({ consolePage: page }) => {
  await openPage(page, "Settings");
  await captureConsole(page, "settings");
  await pressButton(page, "Change password");
  await captureConsole(page, "settings-password");
});

test("toasts beside a page’s controls", async ({ consolePage: page }) => {
  await openPage(page, "Settings");
  await pressButton(page, "Save settings");
  await page.getByText("Saved your settings.").waitFor();
  await captureConsole(page, "toast-settings");
  await page.reload();
  await openPage(page, "Bills");
  await page.getByRole("link", { name: "Stony Creek Hardware" }).click();
  await pressButton(page, "Save draft");
  await page.getByText("Saved the draft.").waitFor();
  await captureConsole(page, "toast-bill");
});
