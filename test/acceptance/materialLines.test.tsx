import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { CAFE_JOB } from "../factories";
import { createMaterialLine } from "../materialFactories";
import { enterText, pressButton, pressText } from "../screens/interactions";
import { renderPairedApp, runSync } from "../screens/renderApp";

const TAPE_LINE = createMaterialLine();

function renderJob(records) {
  return renderPairedApp({ records, initialUrl: `/job/${CAFE_JOB.id}` });
}

describe("a job's materials", () => {
  it("acceptance 7: disables the controls of an invoiced line", async () => {
    await renderJob({ materialLine: [{ ...TAPE_LINE, status: "invoiced" }] });

    await pressText("Thread tape");

    expect(await screen.findByLabelText("Quantity")).toBeDisabled();
    for (const name of ["Increase quantity", "Decrease quantity", "Save", "Remove from job"]) {
      expect(screen.getByRole("button", { name })).toBeDisabled();
    }
  });

  it("reloads a removed line with a notice when the office has invoiced it", async () => {
    const { phone, server } = await renderJob({ materialLine: [TAPE_LINE] });
    server.publishRecord("materialLine", { ...TAPE_LINE, status: "invoiced" });
    server.rejectItems({ reason: "locked", message: "The office invoiced this line." });

    await pressText("Thread tape");
    await pressButton("Remove from job");
    await runSync(phone);

    expect(await screen.findByText("2 × $1.20 · Invoiced")).toBeVisible();
    expect(screen.getByText("The office invoiced this line.")).toBeVisible();
  });

  it("closes only the line's screen on a double tap of Remove", async () => {
    await renderJob({ materialLine: [TAPE_LINE] });
    await pressText("Thread tape");
    const removeButton = await screen.findByRole("button", { name: "Remove from job" });

    await act(async () => {
      fireEvent.press(removeButton);
      fireEvent.press(removeButton);
    });

    expect(await screen.findByText("No materials yet")).toBeVisible();
  });

  it("restores a swiped line with Undo", async () => {
    await renderJob({ materialLine: [TAPE_LINE] });
    const swipeable = screen.UNSAFE_root.find((node) => node.props.onSwipeableOpen);

    await act(() => swipeable.props.onSwipeableOpen());
    await screen.findByText("No materials yet");
    await pressButton("Undo");

    expect(await screen.findByText("2 × $1.20")).toBeVisible();
  });

  it("announces a stepped quantity with its total", async () => {
    await renderJob({ materialLine: [TAPE_LINE] });
    await pressText("Thread tape");

    await pressButton("Increase quantity");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Quantity 3, $3.60",
    );
  });

  it("refuses a quantity of zero", async () => {
    const { phone, server } = await renderJob({ materialLine: [TAPE_LINE] });

    await pressText("Thread tape");
    await enterText("Quantity", "0");
    await pressButton("Save");
    await runSync(phone);

    expect(screen.getByText(/^Enter a quantity above zero/)).toBeVisible();
    expect(server.receivedItems).toEqual([]);
  });

  it("keeps a description that the office changes while the quantity is being edited", async () => {
    const { phone, server } = await renderJob({ materialLine: [TAPE_LINE] });
    await pressText("Thread tape");
    await enterText("Quantity", "5");
    server.publishRecord("materialLine", { ...TAPE_LINE, description: "Gas tape" });
    await runSync(phone);

    await pressButton("Save");
    await runSync(phone);

    expect(server.receivedItems).toMatchObject([{ payload: { description: "Gas tape", qty: 5 } }]);
  });

  it("does not base a save on an office correction that the worker has not seen", async () => {
    const { phone, server } = await renderJob({ materialLine: [TAPE_LINE] });
    await pressText("Thread tape");
    await enterText("Quantity", "5");
    server.publishRecord("materialLine", { ...TAPE_LINE, qty: 3 }, ["office-change"]);
    await runSync(phone);

    await pressButton("Save");
    await runSync(phone);

    expect(server.receivedItems[0].changeIds).not.toContain("office-change");
  });

  it("shows the office's quantity in the open form once a rejected edit is discarded", async () => {
    const { phone, server } = await renderJob({ materialLine: [TAPE_LINE] });
    server.rejectItems({ reason: "conflict", message: "This was also changed at the office." });
    await pressText("Thread tape");
    await enterText("Quantity", "5");
    await pressButton("Save");
    await runSync(phone);
    await pressText("Thread tape");

    await pressButton("Review");
    await pressButton("Discard mine");
    await pressButton("Discard my change");
    await pressButton("Back");

    expect(await screen.findByLabelText("Quantity")).toHaveDisplayValue("2");
  });

  it("calls the customer", async () => {
    const { phone } = await renderJob({ job: [{ ...CAFE_JOB, customerPhone: "(03) 5550 0142" }] });

    await pressButton("Call (03) 5550 0142");

    expect(phone.services.system.openUrl).toHaveBeenCalledWith("tel:0355500142");
  });
});
