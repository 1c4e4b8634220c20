import { openPage, pressDialogButton } from "../../console/navigation";
import { createPhoneClient } from "../../console/phoneClient";
import { pressButton, test } from "../../fixtures";
import { captureConsole } from "./capture";

const DETAIL_GROUPS = {
  contact: "phone and address",
  bank: "bank account",
  tax: "tax file number",
  super: "super fund",
};

test("a worker’s details", async ({ consolePage: page }) => {
  await openPage(page, "Workers");
  await captureConsole(page, "workers");
  await page.getByRole("link", { name: "Details of Jo Tran" }).click();
  await pressButton(page, "Reveal account number");
  await captureConsole(page, "worker");
  for (const [name, title] of Object.entries(DETAIL_GROUPS)) {
    await pressButton(page, `Edit ${title}`);
    await captureConsole(page, `worker-${name}-form`);
    await pressDialogButton(page, "Cancel");
  }
});

test("leave", async ({ consolePage: page, consoleClient }) => {
  const phone = await createPhoneClient(consoleClient);
  await phone.pushRecord("leaveRequest", {
    kind: "cashOut",
    type: "annual",
    fromDate: null,
    toDate: null,
    centihours: 7600,
    note: "",
    status: "sent",
    requestedAt: new Date().toISOString(),
  });
  await openPage(page, "Leave");
  await page.getByRole("region", { name: "Cash-out" }).waitFor();
  await captureConsole(page, "leave");
  await pressButton(page.getByRole("region", { name: "· 38 h" }), "Approve");
  await page.getByLabel("Note to the worker").fill("Enjoy the Prom.");
  await captureConsole(page, "leave-approve");
  await pressDialogButton(page, "Approve");
  await pressButton(page, "Set balances");
  await page.getByLabel("Jo Tran, Annual leave").fill("lots");
  await pressDialogButton(page, "Save balances");
  await captureConsole(page, "leave-balances-invalid");
});
