import { callPreviewControl, openTab, pressButton, test } from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";

async function pickFinish(phonePage, time) {
  await phonePage.getByRole("button", { name: /^Finish/ }).click();
  await phonePage.getByRole("dialog").locator("input").fill(time);
  await pressButton(phonePage, "Done");
}

test.beforeEach(async ({ phonePage }) => {
  await setPhoneTime(phonePage, "07:00");
  await pressButton(phonePage, "Try with sample data");
  await phonePage.getByText("Clock on").waitFor();
});

test("the clock", async ({ phonePage }) => {
  await capturePhone(phonePage, "time-clocked-off");
  await pressButton(phonePage, "Clock on");
  await setPhoneTime(phonePage, "12:00");
  await pressButton(phonePage, "Start break");
  await setPhoneTime(phonePage, "12:30");
  await capturePhone(phonePage, "time-on-break");
  await pressButton(phonePage, "Resume");
  await setPhoneTime(phonePage, "14:12");
  await callPreviewControl(phonePage, "enterForeground");
  await capturePhone(phonePage, "time-running");
  await pressButton(phonePage, "Clock off");
  await capturePhone(phonePage, "time-undo");
  await setPhoneTime(phonePage, "14:30");
  await pressButton(phonePage, "Clock on");
  await setPhoneTime(phonePage, "06:50", 15);
  await callPreviewControl(phonePage, "enterForeground");
  await capturePhone(phonePage, "time-forgotten");
  await pressButton(phonePage, "Enter finish time");
  await capturePhone(phonePage, "shift-forgotten");
  await pressButton(phonePage, "Save shift");
  await capturePhone(phonePage, "shift-forgotten-no-finish");
});

test("a forgotten break", async ({ phonePage }) => {
  await pressButton(phonePage, "Clock on");
  await phonePage.getByText("Start break").waitFor();
  await setPhoneTime(phonePage, "12:00");
  await pressButton(phonePage, "Start break");
  await phonePage.getByText("Resume").waitFor();
  await setPhoneTime(phonePage, "15:30");
  await callPreviewControl(phonePage, "enterForeground");
  await capturePhone(phonePage, "time-forgotten-break");
});

test("a shift added for today, then an overlapping clock-on", async ({ phonePage }) => {
  await setPhoneTime(phonePage, "15:10");
  await phonePage.getByLabel("Thu 14").click();
  await pressButton(phonePage, "Add a shift");
  await pickFinish(phonePage, "03:30");
  await capturePhone(phonePage, "shift-future-finish");
  await pickFinish(phonePage, "15:30");
  await pressButton(phonePage, "Save shift");
  await phonePage.getByText("07:00 – 15:30").waitFor();
  await pressButton(phonePage, "Back");
  await pressButton(phonePage, "Clock on");
  await capturePhone(phonePage, "time-overlap");
  await phonePage.getByLabel("Thu 14").click();
  await capturePhone(phonePage, "day-overlap");
});

test("a shift that runs into a new week", async ({ phonePage }) => {
  await setPhoneTime(phonePage, "22:00", 17);
  await pressButton(phonePage, "Clock on");
  await phonePage.getByText("Start break").waitFor();
  await setPhoneTime(phonePage, "01:00", 18);
  await callPreviewControl(phonePage, "enterForeground");
  await capturePhone(phonePage, "time-overnight");
});

test("choosing a job", async ({ phonePage }) => {
  await phonePage.getByLabel("Change job").click();
  await capturePhone(phonePage, "job-picker");
  await phonePage.getByLabel("Search jobs").fill("Geelong");
  await capturePhone(phonePage, "job-picker-no-results");
  await pressButton(phonePage, "Job not listed");
  await phonePage.getByLabel("Customer").fill("");
  await pressButton(phonePage, "Clock on to this job");
  await capturePhone(phonePage, "job-not-listed");
});

test("the Jobs tab", async ({ phonePage }) => {
  await openTab(phonePage, "Jobs");
  await capturePhone(phonePage, "jobs");
  await phonePage.getByLabel("Search jobs").fill("Geelong");
  await capturePhone(phonePage, "jobs-no-results");
});

test("a shift's pickers", async ({ phonePage }) => {
  await phonePage.getByLabel("Tue 12").click();
  await phonePage.getByText("13:30 – 16:00").click();
  await pressButton(phonePage, "Start, 13:30");
  await capturePhone(phonePage, "shift-time-picker");
  await pressButton(phonePage, "Cancel");
  await phonePage.getByLabel(/^Job, /).click();
  await capturePhone(phonePage, "shift-job-dropdown");
  await phonePage.getByRole("searchbox").fill("Geelong");
  await capturePhone(phonePage, "shift-job-no-results");
});

test("days and shifts", async ({ phonePage }) => {
  await phonePage.getByLabel("Tue 12").click();
  await capturePhone(phonePage, "day");
  await phonePage.getByText("13:30 – 16:00").click();
  await capturePhone(phonePage, "shift-edit");
  await phonePage.getByRole("radio", { name: "Other" }).click();
  await phonePage.getByLabel("Minutes of break").fill("400");
  await pressButton(phonePage, "Save shift");
  await capturePhone(phonePage, "shift-invalid");
  await pressButton(phonePage, "Back");
  await capturePhone(phonePage, "shift-discard");
  await pressButton(phonePage, "Discard changes");
  await pressButton(phonePage, "Back");
  await pressButton(phonePage, "Previous week");
  await capturePhone(phonePage, "time-locked-week");
  await phonePage.getByLabel("Sat 9").click();
  await capturePhone(phonePage, "day-empty");
  await pressButton(phonePage, "Back");
  await phonePage.getByLabel("Mon 4").click();
  await phonePage.getByText("07:00 – 15:30").click();
  await capturePhone(phonePage, "shift-locked");
});
