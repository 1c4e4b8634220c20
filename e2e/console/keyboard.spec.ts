import { expect, pressButton, test, waitForPaint } from "../fixtures";
import { openPage } from "./navigation";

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

  await test.step("a navigation sets the page title", async () => {
    await activateWithKeyboard(page, page.getByRole("link", { name: "1 leave request" }));
    await expect(page).toHaveTitle("Leave · Utebook Office");
  });

  await test.step("a navigation focuses the new page", async () => {
    await expect(page.getByRole("main")).toBeFocused();
  });

  await test.step("an opened dialog focuses its first field", async () => {
    await activateWithKeyboard(page, approveButton);
    await expect(noteInput).toBeFocused();
  });

  await test.step("a closed dialog returns focus to its opener", async () => {
    await page.keyboard.press("Escape");
    await expect(approveButton).toBeFocused();
  });

  await test.step("Space presses the focused button", async () => {
    await page.keyboard.press("Space");
    await expect(noteInput).toBeFocused();
  });

  await test.step("a removed opener leaves focus in its section", async () => {
    await activateWithKeyboard(
      page,
      page.getByRole("dialog").getByRole("button", { name: "Approve" }),
    );
    await expect(page.locator("section:focus")).toContainText("Nothing to decide");
  });
});

test("works through the week grid by keyboard", async ({ consolePage: page }) => {
  const getButton = (name) => page.getByRole("button", { name });
  const pendingRoutes = [];
  await page.route("**/api/shifts/approve", (route) => pendingRoutes.push(route));
  await page.getByRole("link", { name: "timesheets to approve" }).click();

  await test.step("the arrow keys move between cells", async () => {
    await getButton("Jo Tran, Mon").press("ArrowRight");
    await page.keyboard.press("ArrowDown");
    await expect(getButton("Lee Okafor, Tue")).toBeFocused();
  });

  await test.step("Tab skips the rest of the row’s days", async () => {
    await page.keyboard.press("ArrowUp");
    await page.keyboard.press("Tab");
    await expect(getButton("Approve Jo Tran")).toBeFocused();
  });

  await test.step("a loading button is disabled", async () => {
    await page.keyboard.press("Enter");
    await expect(getButton("Approve Jo Tran")).toBeDisabled();
  });

  await test.step("a loading button ignores another press", async () => {
    await page.keyboard.press("Enter");
    await waitForPaint(page);
    expect(pendingRoutes).toHaveLength(1);
  });

  await test.step("a loading button keeps its focus ring", async () => {
    await expect(getButton("Approve Jo Tran")).toHaveCSS("outline-style", "solid");
  });
});

test.describe("in a month-first locale", () => {
  test.use({ locale: "en-US" });

  test("enters a date by keyboard", async ({ consolePage: page }) => {
    const dateInput = page.getByLabel("Log book starts");
    const calendarButton = page.getByRole("button", { name: "Calendar" });
    const getDayButton = (name) => page.getByRole("button", { name, exact: true });
    await openPage(page, "Vehicles");
    await pressButton(page, "Add a vehicle");
    await expect(page.getByLabel("Make")).toBeFocused();

    await test.step("an impossible date stops the form", async () => {
      await dateInput.fill("3/25/27");
      await pressButton(page, "Save");
      await expect(dateInput).toHaveAccessibleDescription(/Enter a date like 25\/3\/27/);
    });

    await test.step("a stopped form focuses the invalid field", async () => {
      await expect(dateInput).toBeFocused();
    });

    await test.step("the day comes first", async () => {
      await dateInput.fill("4/3/27");
      await page.keyboard.press("Tab");
      await expect(dateInput).toHaveValue("4 Mar 2027");
    });

    await test.step("the calendar opens on the entered day", async () => {
      await calendarButton.press("Enter");
      await expect(getDayButton("4 March 2027")).toBeFocused();
    });

    await test.step("the arrow keys choose a day in the calendar", async () => {
      await page.keyboard.press("ArrowDown");
      await page.keyboard.press("Enter");
      await expect(dateInput).toHaveValue("11 Mar 2027");
    });

    await test.step("a chosen day returns focus to the calendar button", async () => {
      await expect(calendarButton).toBeFocused();
    });

    await test.step("Escape closes only the calendar", async () => {
      await page.keyboard.press("Enter");
      await expect(getDayButton("11 March 2027")).toBeFocused();
      await pressButton(page, "Next month");
      await page.keyboard.press("Escape");
      await expect(calendarButton).toBeFocused();
      await expect(page.getByRole("button", { name: "Save" })).toBeVisible();
    });
  });
});
