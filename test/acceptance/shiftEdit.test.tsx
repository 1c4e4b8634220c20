import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { shiftEntity } from "../../src/entities/shift";
import { CAFE_JOB, createShift, toInstant } from "../factories";
import {
  enterText,
  pickDateTime,
  pressButton,
  pressRadio,
  pressText,
  selectOption,
  setPhoneOffline,
} from "../screens/interactions";
import { renderPairedApp, runSync } from "../screens/renderApp";

async function renderMonday(...shifts) {
  const app = await renderPairedApp({ records: { shift: shifts }, now: toInstant("18:00") });
  await pressButton(/^Mon 11, /);
  return app;
}

async function renderShift(overrides = {}) {
  const app = await renderMonday(createShift(overrides));
  await pressText("08:00 – 16:30");
  return app;
}

async function saveFinishAndReopen(time) {
  await pickDateTime("Finish", toInstant(time));
  await pressButton("Save shift");
  await pressText(`08:00 – ${time}`);
}

describe("editing shifts", () => {
  it("adds a missed shift", async () => {
    await renderMonday();

    await pressButton("Add a shift");
    await pressRadio("30");
    await selectOption("Job", "J-1044 · Northcote Dental");
    await pressButton("Save shift");

    expect(await screen.findByRole("button", { name: "07:00 – 15:30" })).toHaveTextContent(
      /8.00 h.*Northcote Dental/,
    );
  });

  it("refuses a break that is longer than the shift", async () => {
    await renderShift();

    await pressRadio("Other");
    await enterText("Minutes of break", "600");
    await pressButton("Save shift");

    expect(screen.getByText("The break must fit inside the shift.")).toBeVisible();
    expect(screen.getByHintText("The break must fit inside the shift.")).toHaveDisplayValue("600");
  });

  it("asks before leaving with changes", async () => {
    await renderShift();
    await enterText("Note", "Replaced two basin mixers.");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });

  it("offers no delete for a synced shift that has an unsent edit", async () => {
    const { phone } = await renderShift();
    await setPhoneOffline(phone, true);

    await saveFinishAndReopen("17:00");

    expect(screen.queryByRole("button", { name: "Delete shift" })).toBeNull();
  });

  it("offers delete for a synced shift with no time in it", async () => {
    await renderMonday(createShift({ endAt: toInstant("08:00:05"), breaks: [] }));

    await pressText("08:00 – 08:00");

    expect(screen.getByRole("button", { name: "Delete shift" })).toBeVisible();
  });

  it("lists the jobs in a dialog for a screen reader", async () => {
    await renderShift();
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

    await pressText("J-1042 · Harbour View Cafe");

    expect(screen.getByRole("heading", { name: "Job" })).toBeVisible();
    expect(screen.getByRole("radio", { name: "J-1042 · Harbour View Cafe" })).toBeChecked();
  });

  it("keeps a job search applied when the form renders again", async () => {
    const shift = createShift();
    const jobs = Array.from({ length: 8 }, (_, index) => ({ ...CAFE_JOB, id: `job-${index}` }));
    const { phone } = await renderPairedApp({
      records: { job: jobs, shift: [shift] },
      initialUrl: `/shift/${shift.id}`,
    });
    await pressButton(/^Job, /);
    await enterText("Search", "Geelong");

    await act(async () => phone.device.enterForeground());

    expect(screen.getByText("Nothing matches that search.")).toBeVisible();
  });

  it("deletes an unsynced shift after confirmation", async () => {
    const { phone } = await renderMonday();
    await setPhoneOffline(phone, true);
    await act(() => phone.session.records.saveRecord(shiftEntity, createShift()));
    await pressText("08:00 – 16:30");

    await pressButton("Delete shift");
    await pressButton("Delete");

    expect(await screen.findByText("No shifts")).toBeVisible();
  });

  it("shows the office's version in the open form once a rejected edit is discarded", async () => {
    const { phone, server } = await renderShift();
    server.rejectItems({ reason: "conflict", message: "This was also changed at the office." });
    await saveFinishAndReopen("17:00");
    await runSync(phone);

    await pressButton("Review");
    await pressButton("Discard mine");
    await pressButton("Discard my change");
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Finish, 16:30" })).toBeVisible();
  });

  it("gives the office's reason for a correction", async () => {
    await renderMonday(createShift({ officeChange: { action: "edited", reason: "Rained off" } }));

    expect(await screen.findByText("Changed by office: Rained off")).toBeVisible();
  });

  it("gives the office's reason beside only its version of a conflict", async () => {
    const officeChange = { action: "edited", reason: "Rained off" };
    const { phone, server } = await renderShift({ officeChange });
    server.rejectItems({ reason: "conflict", message: "This was also changed at the office." });
    await saveFinishAndReopen("17:00");
    await runSync(phone);

    await pressButton("Review");

    expect(await screen.findByText(/Reason: Rained off/)).toHaveTextContent(/^08:00 – 16:30/);
  });

  it("names a shift that the office voids, until the worker acknowledges it", async () => {
    const shift = createShift();
    const { phone, server } = await renderPairedApp({ records: { shift: [shift] } });
    server.publishTombstone("shift", shift.id);
    await runSync(phone);
    expect(screen.getByText(/Harbour View Cafe shift, Mon 11 Jan 08:00 – 16:30/)).toBeVisible();

    await pressButton("OK");

    expect(screen.queryByText(/was removed/)).toBeNull();
  });

  it("shows a locked shift with no way to change it", async () => {
    await renderShift({ locked: true });

    expect(screen.getAllByRole("button").map((button) => button.props.accessibilityLabel)).toEqual([
      "Back",
    ]);
  });

  it("keeps a typed note when the office locks the shift", async () => {
    const shift = createShift();
    const { phone, server } = await renderShift(shift);
    await enterText("Note", "Replaced the tempering valve");

    server.publishRecord("shift", { ...shift, locked: true });
    await runSync(phone);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Replaced the tempering valve");
  });

  it("opens the office's correction when it unlocks the shift on screen", async () => {
    const shift = createShift({ locked: true });
    const { phone, server } = await renderShift(shift);

    server.publishRecord("shift", { ...shift, locked: false, note: "Corrected" });
    await runSync(phone);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Corrected");
  });

  it("reopens the latest shift", async () => {
    await renderShift();

    await pressButton("Undo clock-off");

    expect(await screen.findByText("08:00 – now")).toBeVisible();
  });
});
