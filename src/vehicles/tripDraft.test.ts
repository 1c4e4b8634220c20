import { describe, expect, it } from "vitest";

import { createTrip } from "../../test/vehicleFactories";
import { applyTripDraft, createTripDraft, tripDraftSchema } from "./tripDraft";

const trip = createTrip();
const parseDraft = (changes) => tripDraftSchema.safeParse({ ...createTripDraft(trip), ...changes });

describe("a trip draft", () => {
  it.each(["6.8", "6,8", " 6.80 "])("reads the distance %j", (km) => {
    expect(applyTripDraft(trip, parseDraft({ km }).data).km).toBe(6.8);
  });

  it.each(["", ".", "0", "-1", "1,200", "1e3", "5001"])("refuses the distance %j", (km) => {
    expect(parseDraft({ km }).error.issues).toMatchObject([{ path: ["km"] }]);
  });

  it("names both distances for an ambiguous comma", () => {
    expect(parseDraft({ km: "1,200" }).error.issues[0].message).toMatch("1200 or 1.2");
  });

  it.each([
    ["business", false],
    ["private", true],
  ])("validates a %s trip with no purpose as %s", (decision, expected) => {
    expect(parseDraft({ purpose: " ", decision }).success).toBe(expected);
  });
});
