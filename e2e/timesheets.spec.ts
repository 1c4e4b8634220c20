import { TEST_PASSWORD } from "../dev/consoleClient";
import {
  callPreviewControl,
  expect,
  pressButton,
  scanPairingCode,
  setPhoneDateTime,
  test,
} from "./fixtures";

// A Monday that is always earlier than the seeded shifts, so its week starts empty.
const WORK_DATE = "2024-07-01";

test("a shift worked offline reaches the console and is then locked on the phone", async ({
  page,
  phonePage,
  server,
}) => {
  await test.step("the owner signs in and the phone pairs", async () => {
    await page.goto(server.consoleUrl);
    await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
    await pressButton(page, "Sign in");
    await page.getByRole("navigation").getByRole("link", { name: "Phones" }).click();
    await page.getByLabel("Worker").selectOption("Sam Carter");
    await scanPairingCode(
      phonePage,
      await page.getByRole("textbox", { name: "Pairing code" }).inputValue(),
    );
    await phonePage.getByRole("heading", { name: "Time" }).waitFor();
  });

  await test.step("the worker clocks a day offline", async () => {
    await callPreviewControl(phonePage, "setOffline", true);
    const taps = [
      ["08:00", "Clock on"],
      ["12:00", "Start break"],
      ["12:30", "Resume"],
      ["16:30", "Clock off"],
    ];
    for (const [time, buttonName] of taps) {
      await phonePage.getByRole("button", { name: buttonName }).waitFor();
      await setPhoneDateTime(phonePage, WORK_DATE, time);
      await pressButton(phonePage, buttonName);
      await phonePage.getByRole("button", { name: buttonName }).waitFor({ state: "detached" });
    }
    await expect(phonePage.getByText("8.00 h", { exact: true })).toBeVisible();
    await expect(phonePage.getByLabel("Not sent yet", { exact: true })).toBeVisible();
  });

  await test.step("the console shows the shift once the phone is online", async () => {
    const customerName = (
      await phonePage.getByLabel("Change job").getAttribute("aria-label")
    ).replace("Change job, ", "");
    await callPreviewControl(phonePage, "setOffline", false);
    await expect(phonePage.getByLabel("Not sent yet", { exact: true })).toBeHidden();
    await page.goto(`${server.consoleUrl}/timesheets?date=${WORK_DATE}`);
    await page.getByRole("button", { name: /Sam Carter, Mon/ }).click();
    await expect(page.getByRole("dialog")).toContainText(customerName);
    await expect(page.getByRole("dialog")).toContainText(/08:00.*16:30.*8.00 h/);
    await page.keyboard.press("Escape");
  });

  await test.step("the owner locks the week and the phone shows it read-only", async () => {
    await page.getByRole("button", { name: /^Approve/ }).click();
    await page.getByRole("button", { name: /^Unlock/ }).waitFor();
    await callPreviewControl(phonePage, "enterForeground");
    await pressButton(
      phonePage,
      "Mon 1, start 08:00, finish 16:30, break 0:30, hours 8.00, locked",
    );
    await phonePage.getByText("08:00 – 16:30").click();
    await expect(phonePage.getByText("Locked by office. Ask them")).toBeVisible();
    await expect(phonePage.getByRole("button", { name: "Save shift" })).toBeHidden();
  });
});
