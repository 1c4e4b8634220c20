import { addDays } from "@utebook/domain/localDate";

import { toInstant, WORKER } from "../../test/factories";
import { createBankAccount, createLeaveRequest } from "../../test/profileFactories";
import { callPreviewControl, openTab, pressButton, pressRow } from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";
import { CONFLICT, failStorageWrites, pairWithRecords, test } from "./fakeOffice";

const LONG_REPLY =
  "Sorry Sam, that’s the week of the school shutdown and Jo is already away. Any week in April is fine.";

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

test("a new worker", async ({ phonePage, server }) => {
  const worker = { ...WORKER, displayName: "Alexandria Papadopoulos-Whitfield" };
  await pairWithRecords(phonePage, server, { worker: [worker] });
  await openTab(phonePage, "Me");
  await callPreviewControl(phonePage, "setOffline", true);
  await pressRow(phonePage, "Tax file number");
  await phonePage.getByLabel("Your TFN").fill("876543210");
  await pressButton(phonePage, "Save details");
  await capturePhone(phonePage, "me-new-offline");
});

test("details that are rejected, then fail to save", async ({ phonePage, server }) => {
  await pairWithRecords(phonePage, server, {
    bankAccount: [createBankAccount({ accountNumber: undefined })],
  });
  server.rejectItems(CONFLICT);
  await openTab(phonePage, "Me");
  await pressRow(phonePage, "Bank account");
  await phonePage.getByLabel("Account name").fill("Sam Carter");
  await pressButton(phonePage, "Save details");
  await phonePage.getByText(CONFLICT.message).first().waitFor();
  await capturePhone(phonePage, "me-rejected");
  await pressRow(phonePage, "Bank account");
  await phonePage.getByLabel("Account name").fill("Samuel Carter");
  await failStorageWrites(phonePage);
  await pressButton(phonePage, "Save details");
  await capturePhone(phonePage, "details-save-failed");
});

test("a withdrawal that arrives after the decision", async ({ phonePage, server }) => {
  const request = createLeaveRequest({ note: "Camping at the Prom with the kids." });
  const earlierRequests = Array.from({ length: 200 }, (_, index) => {
    const date = addDays("2026-12-18", -7 * index);
    const requestedAt = toInstant("07:00", date);
    return createLeaveRequest({
      status: "approved",
      fromDate: date,
      toDate: date,
      centihours: 760,
      requestedAt,
    });
  });
  await pairWithRecords(phonePage, server, { leaveRequest: [request, ...earlierRequests] });
  await callPreviewControl(phonePage, "setOffline", true);
  await openTab(phonePage, "Me");
  await pressRow(phonePage, "· 38 h");
  await pressButton(phonePage, "Withdraw request");
  await pressButton(phonePage, "Withdraw");
  await capturePhone(phonePage, "leave-request-pending");
  const decision = { status: "declined", reply: LONG_REPLY, decidedAt: toInstant("09:00") };
  server.publishRecord("leaveRequest", { ...request, ...decision });
  server.rejectItems({
    reason: "locked",
    message: "The office has already answered this request.",
  });
  await callPreviewControl(phonePage, "setOffline", false);
  await phonePage.getByText("Office’s reply").waitFor();
  await capturePhone(phonePage, "leave-request-locked");
  await pressButton(phonePage, "Back");
  await pressRow(phonePage, "See all 201 requests");
  await capturePhone(phonePage, "leave-requests-many");
});
