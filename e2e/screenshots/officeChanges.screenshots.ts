import {
  createInterval,
  createRunningShift,
  createShift,
  DENTAL_JOB,
  toInstant,
} from "../../test/factories";
import { callPreviewControl, pressButton, pressRow } from "../fixtures";
import { capturePhone } from "./capture";
import { CONFLICT, pairWithRecords, test } from "./fakeOffice";

const TODAY = "2027-01-14";

test("a running shift inside a locked one", async ({ phonePage, server }) => {
  const lockedShift = createShift({
    workDate: TODAY,
    startAt: toInstant("07:00", TODAY),
    endAt: toInstant("14:00", TODAY),
    breaks: [],
    locked: true,
  });
  const runningShift = createRunningShift({ workDate: TODAY, startAt: toInstant("13:00", TODAY) });
  await pairWithRecords(phonePage, server, { shift: [lockedShift, runningShift] });
  await phonePage.getByText("Overlaps another shift").waitFor();
  await capturePhone(phonePage, "time-overlap-locked");
  await pressRow(phonePage, "Thu 14");
  await capturePhone(phonePage, "day-overlap-locked");
});

test("a voided shift, then one with an unsent edit", async ({ phonePage, server }) => {
  const dayShift = createShift();
  const eveningShift = createShift({
    ...createInterval("17:00", "19:00"),
    jobId: DENTAL_JOB.id,
    breaks: [],
  });
  await pairWithRecords(phonePage, server, { shift: [dayShift, eveningShift] });
  server.publishTombstone("shift", dayShift.id);
  await callPreviewControl(phonePage, "enterForeground");
  await phonePage.getByText("was removed").waitFor();
  await capturePhone(phonePage, "time-voided");
  await pressButton(phonePage, "OK");

  await callPreviewControl(phonePage, "setOffline", true);
  await pressRow(phonePage, "Mon 11");
  await pressRow(phonePage, "17:00 – 19:00");
  await phonePage.getByLabel("Note").fill("After-hours call-out.");
  await pressButton(phonePage, "Save shift");
  await phonePage.getByLabel("Note").waitFor({ state: "detached" });
  await pressButton(phonePage, "Back");
  server.publishTombstone("shift", eveningShift.id);
  server.rejectItems(CONFLICT);
  await callPreviewControl(phonePage, "setOffline", false);
  await phonePage.getByText("The office didn’t accept").waitFor();
  await pressButton(phonePage, "Review");
  await capturePhone(phonePage, "sync-voided");
});
