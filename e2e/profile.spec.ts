import { openPage, pressDialogButton } from "./console/navigation";
import { callPreviewControl, expect, openTab, pairPhone, pressButton, test } from "./fixtures";

async function saveDetails(phonePage, groupTitle, fields) {
  await phonePage.getByRole("button", { name: groupTitle }).click();
  for (const [label, text] of Object.entries(fields)) {
    await phonePage.getByLabel(label, { exact: true }).fill(text);
  }
  await pressButton(phonePage, "Save details");
}

test.beforeEach(async ({ phonePage, consoleClient }) => {
  await pairPhone(phonePage, consoleClient);
  await openTab(phonePage, "Me");
});

test("an approved leave request becomes a new balance on the phone", async ({
  consolePage,
  phonePage,
}) => {
  await test.step("the worker asks for a day of personal leave", async () => {
    await expect(phonePage.getByText("53.2 h")).toBeVisible();
    await pressButton(phonePage, "Request leave");
    await phonePage.getByLabel("Leave type").click();
    await phonePage.getByLabel("Personal leave", { exact: true }).click();
    await pressButton(phonePage, "Send request");
  });

  await test.step("the owner approves it with a note", async () => {
    await openPage(consolePage, "Leave");
    await pressButton(
      consolePage.getByRole("region", { name: "Sam Carter, Personal leave" }),
      "Approve",
    );
    await consolePage.getByLabel("Note to the worker").fill("Take it easy.");
    await pressDialogButton(consolePage, "Approve");
    await expect(consolePage.getByRole("row", { name: "Sam Carter" })).toContainText("45.6 h");
  });

  await test.step("the phone shows the reply and the reduced balance", async () => {
    await callPreviewControl(phonePage, "enterForeground");
    await expect(phonePage.getByRole("button", { name: "Take it easy." })).toContainText(
      "Approved",
    );
    await expect(phonePage.getByText("45.6 h")).toBeVisible();
  });
});

test("acceptance 10: details saved on the phone reach the console with their leading zeros", async ({
  consolePage,
  phonePage,
}) => {
  await saveDetails(phonePage, "Phone and address", { Postcode: "0820" });
  await saveDetails(phonePage, "Bank account", { BSB: "063-000", "Account number": "00123456" });
  await saveDetails(phonePage, "Tax file number", { "Your TFN": "876 543 210" });

  await openPage(consolePage, "Workers");
  await consolePage.getByRole("link", { name: "Details of Sam Carter" }).click();
  const getGroup = (name) => consolePage.getByRole("region", { name });
  await expect(getGroup("Tax file number")).toContainText("••• ••• 210");
  await pressButton(consolePage, "Reveal tax file number");
  await pressButton(consolePage, "Reveal account number");

  await expect(getGroup("Tax file number")).toContainText("876 543 210");
  await expect(getGroup("Bank account")).toContainText(/063-000.*00123456/);
  await expect(getGroup("Phone and address")).toContainText("VIC 0820");
  await expect(phonePage.getByText("063-000 · •••• 3456")).toBeVisible();
  await phonePage.getByRole("button", { name: "Phone and address" }).click();
  await expect(phonePage.getByLabel("Postcode")).toHaveValue("0820");
});
