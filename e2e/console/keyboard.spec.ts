import { expect, test } from "../fixtures";

const MAX_TAB_COUNT = 40;

async function activateWithKeyboard(page, control) {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press("Tab");
    if (await control.evaluate((element) => element.matches(":focus-visible"))) {
      return page.keyboard.press("Enter");
    }
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

test("keeps focus in order while a leave request is approved by keyboard", async ({
  consolePage: page,
}) => {
  const approveButton = page.getByRole("main").getByRole("button", { name: "Approve" });
  const noteInput = page.getByLabel("Note to the worker");

  await test.step("a navigation focuses the new page", async () => {
    await activateWithKeyboard(page, page.getByRole("link", { name: "1 leave request" }));
    await expect(page).toHaveTitle("Leave · Utebook Office");
    await expect(page.getByRole("main")).toBeFocused();
  });

  await test.step("a closed dialog returns focus to its opener", async () => {
    await activateWithKeyboard(page, approveButton);
    await expect(noteInput).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(approveButton).toBeFocused();
  });

  await test.step("a removed opener leaves focus in its section", async () => {
    await page.keyboard.press("Space");
    await expect(noteInput).toBeFocused();
    await activateWithKeyboard(
      page,
      page.getByRole("dialog").getByRole("button", { name: "Approve" }),
    );
    await expect(page.locator("section:focus")).toContainText("Nothing to decide");
  });
});
