import { describe, expect, it } from "vitest";

import { detectMapping } from "./mapping";

function detectFromHeadings(...columnNames) {
  return detectMapping({ columnNames, rows: [columnNames.map(() => "5")] });
}

describe("detectMapping", () => {
  it.each(["Nett", "Your Price", "Unit Cost", "Price after discount", "Trade", "Price per unit"])(
    "prefers %s to the list price and to figures that are not prices",
    (heading) => {
      const mapping = detectFromHeadings("List Price", "Net Weight", "Trade Discount", heading);

      expect(mapping.columns.price).toBe(heading);
    },
  );

  it.each([
    ["Price inc 10% GST", true],
    ["Price (GST included)", true],
    ["PriceIncGST", true],
    ["Price not including GST", false],
    ["Price ex GST", false],
  ])("reads whether %s includes GST", (heading, expected) => {
    expect(detectFromHeadings(heading).isGstIncluded).toBe(expected);
  });
});
