import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { shiftEntity } from "../../src/entities/shift";
import {
  CAFE_JOB,
  createInterval,
  createRunningShift,
  createShift,
  DENTAL_JOB,
  toInstant,
} from "../factories";
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  pressRadio,
  pressText,
  setPhoneOffline,
  setPhoneTime,
} from "../screens/interactions";
import { renderPairedApp, restartApp } from "../screens/renderApp";

const FRIDAY_SHIFT = createShift({
  workDate: "2027-01-08",
  startAt: toInstant("08:00", "2027-01-08"),
  endAt: toInstant("12:00", "2027-01-08"),
  breaks: [],
});

const renderClockedOff = () => renderPairedApp({ records: { shift: [FRIDAY_SHIFT] } });
const renderClockedOn = (now = toInstant("10:00")) =>
  renderPairedApp({ records: { shift: [createRunningShift()] }, now });

/** Renders a day that had its break before a job switch at 14:00. */
function renderAfterJobSwitch(now = toInstant("16:30")) {
  const shifts = [
    createShift({ endAt: toInstant("14:00") }),
    createRunningShift({ jobId: DENTAL_JOB.id, startAt: toInstant("14:00") }),
  ];
  return renderPairedApp({ records: { shift: shifts }, now });
}

function listMondayShifts(phone) {
  return phone.session.records
    .listRecords(shiftEntity)
    .filter((shift) => shift.workDate === "2027-01-11");
}

async function clockOnToUnlistedJob() {
  await pressButton("Change job, Harbour View Cafe");
  await pressButton("Job not listed");
  await enterText("Customer", "Mrs Patel");
  await enterText("Suburb", "Altona");
  await pressButton("Clock on to this job");
}

describe("the clock", () => {
  it("acceptance 2: shows the times, hours and pay of a day with a break", async () => {
    const { phone } = await renderPairedApp();

    await pressButton("Clock on");
    await pressText("Harbour View Cafe");
    await setPhoneTime(phone, "12:00");
    await pressButton("Start break");
    await setPhoneTime(phone, "12:30");
    await pressButton("Resume");
    await setPhoneTime(phone, "16:30");
    await pressButton("Clock off");

    expect(
      await screen.findByLabelText("Mon 11, start 08:00, finish 16:30, break 0:30, hours 8.00"),
    ).toBeVisible();
    expect(screen.getByText("8.00 h")).toBeVisible();
    expect(screen.getByText("$340.00")).toBeVisible();
  });

  it("acceptance 3: blocks a second clock-on with a message", async () => {
    const { phone } = await renderClockedOn();

    await openTab("Jobs");
    await pressText("Northcote Dental");
    await pressButton("Clock on");

    expect(screen.getByText("You’re already clocked on")).toBeVisible();
    expect(screen.getByRole("button", { name: "Switch job" })).toBeVisible();
    expect(listMondayShifts(phone)).toHaveLength(1);
  });

  it("acceptance 4: keeps an offline shift pending until the computer is reachable", async () => {
    const { phone, server } = await renderClockedOff();
    await setPhoneOffline(phone, true);
    await pressButton("Clock on");
    await setPhoneTime(phone, "16:00");
    await pressButton("Clock off");
    expect(screen.getByLabelText(/^Mon 11, .*, not sent yet$/)).toBeVisible();
    expect(screen.getByText("Computer not reachable — saved on phone")).toBeVisible();

    await setPhoneOffline(phone, false);

    expect(await screen.findByLabelText(/^Mon 11, .*, hours 8.00$/)).toBeVisible();
    expect(server.receivedItems).toMatchObject([
      { payload: { jobId: CAFE_JOB.id, endAt: toInstant("16:00") } },
    ]);
  });

  it("clocks on to the last job in one tap", async () => {
    const { phone } = await renderClockedOff();

    await pressButton("Clock on");

    expect(listMondayShifts(phone)).toMatchObject([{ jobId: CAFE_JOB.id, state: "running" }]);
  });

  it("announces a clock-on", async () => {
    await renderClockedOff();

    await pressButton("Clock on");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Clocked on to Harbour View Cafe",
    );
  });

  it("treats two taps within 200 ms as one", async () => {
    const { phone } = await renderClockedOff();

    await pressButton("Clock on");
    await act(async () => phone.clock.advanceTime(200));
    await pressButton("Start break");

    expect(listMondayShifts(phone)).toMatchObject([{ state: "running", breaks: [] }]);
  });

  it("switches job in two taps, with no gap between the shifts", async () => {
    const { phone } = await renderClockedOn();

    await pressButton("Change job, Harbour View Cafe");
    await pressText("Northcote Dental");

    expect(listMondayShifts(phone)).toMatchObject([
      { jobId: CAFE_JOB.id, endAt: toInstant("10:00") },
      { jobId: DENTAL_JOB.id, startAt: toInstant("10:00"), endAt: null },
    ]);
  });

  it("hides the screen from screen readers while the job picker is open", async () => {
    await renderClockedOff();

    await pressButton("Change job, Harbour View Cafe");

    expect(screen.queryByRole("button", { name: "Clock on" })).toBeNull();
  });

  it("does not make a second break the main action after a job switch", async () => {
    await renderAfterJobSwitch();

    expect(screen.queryByRole("button", { name: "Start break" })).toBeNull();
    expect(screen.getByRole("button", { name: "Break" })).toBeVisible();
  });

  it("reports the hours of every job since the clock-on when clocking off", async () => {
    await renderAfterJobSwitch();

    await pressButton("Clock off");

    expect(screen.getByText("Clocked off · 8.00 h")).toBeVisible();
  });

  it("resumes and shortens a break that was left running", async () => {
    const shift = createRunningShift({ state: "onBreak", breaks: [createInterval("12:00", null)] });
    await renderPairedApp({ records: { shift: [shift] }, now: toInstant("15:30") });

    await pressButton("Fix break");
    await pressRadio("30");
    await pressButton("Save shift");

    expect(
      await screen.findByLabelText(/^Mon 11, .*finish now, break 0:30, hours 7.00/),
    ).toBeVisible();
  });

  it("undoes a mistaken clock-off", async () => {
    const { phone } = await renderClockedOn();
    await pressButton("Clock off");

    await pressButton("Undo");

    expect(listMondayShifts(phone)).toMatchObject([
      { state: "running", startAt: toInstant("08:00") },
    ]);
  });

  it("keeps an unsent running shift when the app is killed", async () => {
    const { phone } = await renderClockedOff();
    await setPhoneOffline(phone, true);
    await pressButton("Clock on");
    await setPhoneTime(phone, "09:30");

    await restartApp(phone);

    expect(screen.getByText("1:30:00")).toBeVisible();
  });

  it("ends an overlapped shift at the clock-on in one tap", async () => {
    const { phone } = await renderPairedApp({
      records: { shift: [createShift()] },
      now: toInstant("16:10"),
    });
    await pressButton("Clock on");

    await pressButton("End it at 16:10");

    expect(listMondayShifts(phone)).toMatchObject([
      createInterval("08:00", "16:10"),
      createInterval("16:10", null),
    ]);
  });

  it("offers no clock-off 26 hours after the clock-on, despite a job switch", async () => {
    await renderAfterJobSwitch(toInstant("10:00", "2027-01-12"));

    expect(screen.getByText("Forgot to clock off? On since yesterday, 08:00.")).toBeVisible();
    expect(screen.queryByRole("button", { name: /Clock off|End now/ })).toBeNull();
  });

  it("saves the real finish of a forgotten shift", async () => {
    await renderClockedOn(toInstant("10:00", "2027-01-12"));

    await pressButton("Enter finish time");
    await pickDateTime("Finish", toInstant("16:00"));
    await pressButton("Save shift");

    expect(await screen.findByLabelText(/^Mon 11, start 08:00, finish 16:00/)).toBeVisible();
  });

  it("starts work on a job that is not listed", async () => {
    await renderClockedOff();

    await clockOnToUnlistedJob();

    expect(await screen.findByText("New job · Altona")).toBeVisible();
  });

  it("sends an unlisted job before its shift", async () => {
    const { server } = await renderClockedOff();

    await clockOnToUnlistedJob();

    await waitFor(() =>
      expect(server.receivedItems.map((item) => item.entity)).toEqual(["job", "shift"]),
    );
  });

  it("carries a search that found no job into the new job's form", async () => {
    await renderClockedOff();

    await pressButton("Change job, Harbour View Cafe");
    await enterText("Search jobs", "Patel & Sons");
    await pressButton("Job not listed");

    expect(await screen.findByLabelText("Customer")).toHaveDisplayValue("Patel & Sons");
  });

  it("stays clocked off and says so when the save fails", async () => {
    const { phone } = await renderClockedOff();
    phone.services.storage.multiSet = () => Promise.reject(new Error("SQLITE_FULL"));

    await pressButton("Clock on");

    expect(screen.getByText(/That didn’t save/)).toBeVisible();
    expect(listMondayShifts(phone)).toEqual([]);
  });
});
