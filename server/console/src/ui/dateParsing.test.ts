import { describe, expect, it } from "vitest";

import { parseDate, parseTime } from "./dateParsing";
import { formatDateWithYear } from "./formats";

describe("parseDate", () => {
  it.each(["4/3/27", "04/03/2027", "4.3.27", "4-3-2027", "040327", "04032027"])(
    "reads the day first in %s",
    (text) => {
      expect(parseDate(text)).toBe("2027-03-04");
    },
  );

  it.each(["4 Sep 2027", "4 sept 27", " 4 SEPTEMBER, 2027 ", "04-Sep-27"])(
    "reads the month name in %s",
    (text) => {
      expect(parseDate(text)).toBe("2027-09-04");
    },
  );

  it("reads an ISO date", () => {
    expect(parseDate("2027-03-04")).toBe("2027-03-04");
  });

  it("reads the text that the field displays", () => {
    expect(parseDate(formatDateWithYear("2028-02-29"))).toBe("2028-02-29");
  });

  it.each(["3/25/27", "29/2/27", "0/3/27", "4/3/1027"])("refuses the out-of-range %s", (text) => {
    expect(parseDate(text)).toBeNull();
  });

  it.each(["", "soon", "4/3", "4/3/202", "4 Marx 2027"])("refuses the malformed %j", (text) => {
    expect(parseDate(text)).toBeNull();
  });
});

describe("parseTime", () => {
  it.each([
    ["8", "08:00"],
    ["830", "08:30"],
    ["1630", "16:30"],
    ["8.30", "08:30"],
    ["00:05", "00:05"],
    ["4:30 PM", "16:30"],
    ["12am", "00:00"],
    ["12pm", "12:00"],
  ])("reads %s as %s", (text, expectedTime) => {
    expect(parseTime(text)).toBe(expectedTime);
  });

  it.each(["", "24:00", "8:60", "8.5", "13pm", "0am", "late"])("refuses %j", (text) => {
    expect(parseTime(text)).toBeNull();
  });
});
