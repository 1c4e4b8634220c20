import { screen } from "@testing-library/react-native";

import { WORKER } from "../factories";
import { createErrorReply } from "../fakeServer";
import { createBankAccount, createLeaveRequest } from "../profileFactories";
import {
  enterText,
  pickDateTime,
  pressButton,
  pressText,
  setPhoneOffline,
  setPhoneTime,
} from "../screens/interactions";
import { renderPairedApp, renderSampleApp, runSync } from "../screens/renderApp";

const LEAVE_BALANCES = {
  id: WORKER.id,
  balances: [{ type: "annual", centihours: 18_640, asOf: "2027-01-10" }],
};
const MASKED_ACCOUNT = createBankAccount({ accountNumber: undefined });

function renderMe(records = {}) {
  return renderPairedApp({
    records: { leaveBalances: [LEAVE_BALANCES], ...records },
    initialUrl: "/me",
  });
}

async function saveDetails(groupTitle, fields) {
  await pressText(groupTitle);
  for (const [label, text] of Object.entries(fields)) {
    await enterText(label, text);
  }
  await pressButton("Save details");
}

describe("personal details", () => {
  it("acceptance 10: rejects the TFN 123456789", async () => {
    const { phone, server } = await renderMe();

    await saveDetails("Tax file number", { "Your TFN": "123456789" });
    await runSync(phone);

    expect(screen.getByText("That isn’t a valid TFN. Check the 9 digits.")).toBeVisible();
    expect(server.receivedItems).toEqual([]);
  });

  it("acceptance 10: sends a valid TFN in one sync", async () => {
    const { phone, server } = await renderMe();

    await saveDetails("Tax file number", { "Your TFN": "123 456-782" });
    await runSync(phone);

    expect(server.receivedItems).toMatchObject([{ payload: { tfn: "123456782" } }]);
  });

  it("masks a saved TFN", async () => {
    const { phone } = await renderMe();

    await saveDetails("Tax file number", { "Your TFN": "123456782" });
    await runSync(phone);

    expect(screen.getByText("••• ••• 782")).toBeVisible();
  });

  it("changes the account name without the masked number", async () => {
    const { phone, server } = await renderMe({ bankAccount: [MASKED_ACCOUNT] });

    await saveDetails("Bank account", { "Account name": "Sam Carter" });
    await runSync(phone);

    expect(server.receivedItems[0].payload).toEqual({
      ...MASKED_ACCOUNT,
      accountName: "Sam Carter",
    });
  });

  it("asks for the account number when the BSB changes", async () => {
    await renderMe({ bankAccount: [MASKED_ACCOUNT] });

    await saveDetails("Bank account", { BSB: "083-004" });

    expect(screen.getByText("Enter the account number for this BSB.")).toBeVisible();
  });

  it("requires the account number once the office reports that it lacks it", async () => {
    const { phone, server } = await renderMe({ bankAccount: [MASKED_ACCOUNT] });
    server.rejectItems({ reason: "numberRequired", message: "Enter it again." });
    await saveDetails("Bank account", { "Account name": "Sam Carter" });
    await runSync(phone);

    await saveDetails("Enter it again.", {});

    expect(screen.getByText("An account number has 5 to 9 digits.")).toBeVisible();
  });

  it("shows the office's values in the open form once a rejected edit is discarded", async () => {
    const { phone, server } = await renderMe({ bankAccount: [MASKED_ACCOUNT] });
    server.rejectItems({ reason: "conflict", message: "This was also changed at the office." });
    await saveDetails("Bank account", { "Account name": "Sam Carter" });
    await runSync(phone);
    await pressText("Bank account");

    await pressButton("Review");
    await pressButton("Discard mine");
    await pressButton("Discard my change");
    await pressButton("Back");

    expect(await screen.findByLabelText("Account name")).toHaveDisplayValue("S Carter");
  });

  it("empties the open form once a rejected first entry is discarded", async () => {
    const { phone, server } = await renderMe();
    server.rejectItems({ reason: "invalid", message: "Check the member number." });
    await saveDetails("Super fund", { "Member number": "7704410" });
    await runSync(phone);
    await pressText("Super fund");

    await pressButton("Review");
    await pressButton("Discard");
    await pressButton("Discard my change");
    await pressButton("Back");

    expect(await screen.findByLabelText("Member number")).toHaveDisplayValue("");
  });

  it("asks the worker to check them after the office restores a backup", async () => {
    const { phone, server } = await renderMe();
    const listChanges = server.routes["GET /sync/pull"];
    server.routes["GET /sync/pull"] = () => {
      server.routes["GET /sync/pull"] = listChanges;
      return createErrorReply(409, "restored");
    };

    await runSync(phone);

    expect(screen.getByText(/The office restored a backup. Check your details/)).toBeVisible();
  });
});

describe("leave", () => {
  it("acceptance 11: blocks a cash-out above the balance", async () => {
    await renderMe();
    await pressButton("Cash out");

    await enterText("Hours", "200");

    expect(screen.getByText("That’s more than your balance of 186.4 hours.")).toBeVisible();
    expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
  });

  it("deducts the hours already requested from a cash-out's preview", async () => {
    await renderMe({ leaveRequest: [createLeaveRequest()] });
    await pressButton("Cash out");

    await enterText("Hours", "10");

    expect(screen.getByText("38 h")).toBeVisible();
    expect(screen.getByText("138.4 h")).toBeVisible();
  });

  it("saves a request offline with the proposed hours", async () => {
    const { phone } = await renderMe();
    await setPhoneOffline(phone, true);
    await pressButton("Request leave");

    await pickDateTime("First day", "2027-03-19T00:00");
    await pickDateTime("Last day", "2027-03-22T00:00");
    await pressButton("Send request");

    expect(await screen.findByRole("button", { name: "19–22 Mar · 15.2 h" })).toHaveTextContent(
      /Not sent yet/,
    );
  });

  it("withdraws an undecided request", async () => {
    const { phone, server } = await renderMe({ leaveRequest: [createLeaveRequest()] });
    await pressText("22–26 Mar · 38 h");

    await pressButton("Withdraw request");
    await pressButton("Withdraw");
    await runSync(phone);

    expect(server.receivedItems).toMatchObject([{ payload: { status: "withdrawn" } }]);
    expect(screen.getByText("Withdrawn")).toBeVisible();
  });

  it("approves a request in sample mode and reduces the balance", async () => {
    const { phone } = await renderSampleApp("/me");
    await pressButton("Cash out");
    await enterText("Hours", "6.4");
    await pressButton("Send request");

    await setPhoneTime(phone, "08:01");
    await runSync(phone);

    expect(screen.getByText("180 h")).toBeVisible();
  });
});
