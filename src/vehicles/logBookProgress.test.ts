import { describe, expect, it } from "vitest";

import { getLogBookProgress } from "./logBookProgress";

describe("getLogBookProgress", () => {
  it.each([
    ["2026-09-27", "last 12 weeks"],
    ["2026-09-28", "week 1 of 12"],
    ["2026-10-05", "week 2 of 12"],
    ["2026-12-20", "week 12 of 12"],
    ["2026-12-21", "last 12 weeks"],
  ])("labels %s in a log book that starts on 28 September", (today, expectedLabel) => {
    expect(getLogBookProgress("2026-09-28", today).periodLabel).toBe(expectedLabel);
  });
});
