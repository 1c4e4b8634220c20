import { expect, it } from "vitest";

import { listChangedDetails } from "./historyDescriptions";

const ENTRY = {
  action: "edited",
  workDate: "2024-03-04",
  startAt: "2024-03-03T21:00:00.000Z",
  endAt: "2024-03-04T05:30:00.000Z",
  breakMinutes: 30,
  centihours: 800,
  jobNumber: "J-1042",
  customerName: "Harbour View Cafe",
  note: "Grease trap",
};

it("lists only the details that changed", () => {
  expect(listChangedDetails({ ...ENTRY, breakMinutes: 0, centihours: 850 }, ENTRY)).toEqual([
    "Mon 4 Mar 2024, 08:00–16:30 · 8.50 h",
  ]);
});

it("reports a removed note", () => {
  expect(listChangedDetails({ ...ENTRY, note: "" }, ENTRY)).toEqual(["Note removed"]);
});
