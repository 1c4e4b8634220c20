import { requestPairingCode } from "../../dev/consoleClient";
import { openPage, pressDialogButton } from "../console/navigation";
import {
  callPreviewControl,
  openTab,
  pairPhone,
  pressButton,
  pressRow,
  scanPairingCode,
  test,
} from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";

async function openSampleMe(phonePage) {
  await setPhoneTime(phonePage, "14:12");
  await pressButton(phonePage, "Try with sample data");
  await openTab(phonePage, "Me");
}

test("personal details", async ({ phonePage }) => {
  await openSampleMe(phonePage);
  await capturePhone(phonePage, "me");
  const groups = { contact: "Phone and address", bank: "Bank account", super: "Super fund" };
  for (const [name, title] of Object.entries(groups)) {
    await pressRow(phonePage, title);
    await capturePhone(phonePage, `details-${name}`);
    await pressButton(phonePage, "Back");
  }
  await pressRow(phonePage, "Tax file number");
  await phonePage.getByLabel("Your TFN").fill("123 456 789");
  await pressButton(phonePage, "Save details");
  await capturePhone(phonePage, "details-tax-invalid");
});

test("leave on the phone", async ({ phonePage }) => {
  await openSampleMe(phonePage);
  await pressButton(phonePage, "Request leave");
  await capturePhone(phonePage, "leave-time-off");
  await pressButton(phonePage, "Send request");
  await pressButton(phonePage, "Cash out");
  await phonePage.getByLabel("Hours", { exact: true }).fill("200");
  await phonePage.getByText("Request saved").waitFor({ state: "hidden" });
  await capturePhone(phonePage, "leave-cash-out-blocked");
  await phonePage.getByLabel("Hours", { exact: true }).fill("20");
  await pressButton(phonePage, "Send request");
  await pressRow(phonePage, "See all 4 requests");
  await phonePage.getByText("Request saved").waitFor({ state: "hidden" });
  await capturePhone(phonePage, "leave-requests");
  await pressRow(phonePage, "22–26 Mar");
  await capturePhone(phonePage, "leave-request");
});

test("a new worker", async ({ phonePage, consoleClient }) => {
  const displayName = "Alexandria Papadopoulos-Whitfield";
  await consoleClient.POST("/api/workers", {
    body: { displayName, payRateCents: 3100, weekStartsOn: 1 },
  });
  await scanPairingCode(phonePage, await requestPairingCode(consoleClient, displayName));
  await openTab(phonePage, "Me");
  await callPreviewControl(phonePage, "setOffline", true);
  await pressRow(phonePage, "Tax file number");
  await phonePage.getByLabel("Your TFN").fill("876543210");
  await pressButton(phonePage, "Save details");
  await capturePhone(phonePage, "me-new-offline");
});

test("a withdrawal that arrives after the decision", async ({
  phonePage,
  consolePage,
  consoleClient,
}) => {
  await pairPhone(phonePage, consoleClient);
  await openTab(phonePage, "Me");
  await pressButton(phonePage, "Cash out");
  await phonePage.getByLabel("Hours", { exact: true }).fill("76");
  await pressButton(phonePage, "Send request");
  await openPage(consolePage, "Leave");
  await consolePage.getByRole("region", { name: "Cash-out" }).waitFor();
  await callPreviewControl(phonePage, "setOffline", true);
  await pressRow(phonePage, "· 38 h");
  await pressButton(phonePage, "Withdraw request");
  await pressButton(phonePage, "Withdraw");
  await pressButton(consolePage.getByRole("region", { name: "· 38 h" }), "Approve");
  await consolePage.getByLabel("Note to the worker").fill("Enjoy the Prom.");
  await pressDialogButton(consolePage, "Approve");
  await consolePage.getByText("Leave approved").waitFor();
  await callPreviewControl(phonePage, "setOffline", false);
  await phonePage.getByText("Office’s reply").waitFor();
  await capturePhone(phonePage, "leave-request-locked");
  await pressButton(phonePage, "Review");
  await capturePhone(phonePage, "leave-request-locked-sync");
});
