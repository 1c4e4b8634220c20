import { expect, test } from "../fixtures";

test("opens on the work that waits for the owner", async ({ consolePage: page }) => {
  await expect(page.getByRole("list", { name: "Waiting for you" })).toContainText(
    "4 timesheets to approve",
  );
  await expect(page.getByText("leave requests show up here")).toBeHidden();
});
