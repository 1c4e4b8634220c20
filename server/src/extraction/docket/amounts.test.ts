import { describe, expect, it } from "vitest";

import { createTextRows } from "../../../test/textRows";
import { parseDocket } from "./parseDocket";

function parseLines(...lines) {
  return parseDocket(createTextRows(...lines));
}

describe("total", () => {
  it.each([
    ["TOTAL  $1,244.10", 124410],
    ["TOTAL  $1.244.10", 124410],
    ["Total AUD 86.40", 8640],
    ["GST inclusive total  86.40", 8640],
    ["Total.......86.40", 8640],
    ["Total for 3 items:  $86.40", 8640],
    ["Amount due  $450", 45000],
    ["T0TAL  86,4O", 8640],
    ["TOTAL  86 40", 8640],
  ])("reads %s", (line, expectedCents) => {
    expect(parseLines(line).totalCents).toBe(expectedCents);
  });

  it.each([
    ["cash tendered and change", ["Total  42.90", "Total tendered  50.00", "Change  7.10"]],
    ["savings", ["Total  42.90", "Total savings  55.00"]],
    ["the balance after a deposit", ["Total  42.90", "Paid  20.00", "Balance due  22.90"]],
    [
      "the account's balance",
      ["GST  3.90", "Total  42.90", "Previous balance  100.00", "Total due  142.90"],
    ],
    ["the account's outstanding total", ["Total  42.90", "Total outstanding  142.90"]],
    ["the balance after this invoice", ["This invoice  42.90", "Total balance owing  142.90"]],
    ["the amount due after new charges", ["New charges  42.90", "Total amount due  142.90"]],
    ["a total before GST", ["Total  39.00", "GST  3.90", "Amount due  42.90"]],
    ["the total of one section", ["Total parts  12.90", "Total labour  30.00", "Total  42.90"]],
    [
      "an item under a Total column",
      ["Qty  Price  Total", "2    10.00  20.00", "Amount due  42.90"],
    ],
    ["the total before cash rounding", ["Total  42.92", "Rounding  -0.02", "Total  42.90"]],
  ])("is not %s", (_, lines) => {
    expect(parseLines(...lines).totalCents).toBe(4290);
  });

  it("is the printed total when only the cash payment is rounded", () => {
    expect(
      parseLines("Total  10.02", "Rounding  -0.02", "Cash  10.00", "Change  0.00").totalCents,
    ).toBe(1002);
  });

  it("is the subtotal when the total is illegible and cash less change agrees", () => {
    expect(parseLines("Subtotal  10.02", "Cash  20.00", "Change  10.00").totalCents).toBe(1002);
  });

  it.each([
    ["before the total", ["Subtotal  110.00", "Card fee  1.65", "Total  111.65"]],
    ["after the total", ["Total inc GST  110.00", "Surcharge 1.5%  1.65", "Total paid  111.65"]],
    [
      "on the EFTPOS slip",
      ["Total  110.00", "GST  10.00", "Purchase  110.00", "Surcharge  1.65", "Total  111.65"],
    ],
  ])("includes a card surcharge that is printed %s", (_, lines) => {
    expect(parseLines(...lines).totalCents).toBe(11165);
  });

  it.each([
    ["only item prices", ["Tape  3.90", "Valve  42.00"]],
    ["only cash", ["Cash  50.00"]],
    ["two equally supported totals", ["Total  18.00", "Total  78.00"]],
  ])("is null for %s", (_, lines) => {
    expect(parseLines(...lines).totalCents).toBeNull();
  });

  it("is doubtful when nothing confirms it", () => {
    expect(parseLines("Total  42.90").doubtfulFields).toEqual(["totalCents"]);
  });

  it("is certain when the subtotal and GST add up to it", () => {
    expect(parseLines("Subtotal  39.00", "GST  3.90", "Total  42.90").doubtfulFields).toEqual([]);
  });
});

describe("a credit", () => {
  it.each([
    ["a negative total", ["Total  -$42.90"]],
    ["an EFTPOS refund", ["REFUND  $42.90", "TOTAL AUD  $42.90"]],
    ["its title", ["ADJUSTMENT NOTE", "Total  42.90"]],
  ])("is recognised by %s", (_, lines) => {
    expect(parseLines(...lines)).toMatchObject({ isCredit: true, totalCents: -4290 });
  });

  it("has a negative subtotal and GST", () => {
    expect(parseLines("CREDIT NOTE", "GST  3.90", "Total  42.90")).toMatchObject({
      subtotalCents: -3900,
      gstCents: -390,
    });
  });

  it("is not inferred from a negative discount", () => {
    expect(parseLines("Discount  -5.00", "Total  42.90").isCredit).toBe(false);
  });
});

describe("GST", () => {
  it.each([
    ["beside a rate", ["GST 10.00%  10.00", "Total  110.00"]],
    ["after 'Total includes GST'", ["Total  110.00", "Total includes GST  10.00"]],
    ["before 'Total including GST'", ["Total GST  10.00", "Total including GST  110.00"]],
    ["inside the total's label", ["Total (inc. $10.00 GST)  $110.00"]],
    ["beside an 'Inc GST' column", ["Ex GST  GST    Inc GST", "100.00  10.00  110.00"]],
    ["in a row of column totals", ["Totals  100.00  10.00  110.00"]],
    ["below its label", ["Total ex GST  GST    Total inc GST", "100.00        10.00  110.00"]],
  ])("is read %s", (_, lines) => {
    expect(parseLines(...lines)).toMatchObject({
      subtotalCents: 10000,
      gstCents: 1000,
      totalCents: 11000,
    });
  });

  it("may be less than an eleventh of the total", () => {
    expect(parseLines("Total  110.00", "GST included in total  4.20").gstCents).toBe(420);
  });

  it("is read before its label", () => {
    expect(parseLines("Total  110.00", "This sale includes $4.20 GST").gstCents).toBe(420);
  });

  it("is not derived when it is not printed", () => {
    expect(parseLines("Tape  10.00", "Total  110.00")).toMatchObject({
      subtotalCents: null,
      gstCents: null,
    });
  });

  it("is null when it exceeds an eleventh of the total", () => {
    expect(parseLines("GST  70.00", "Total  110.00").gstCents).toBeNull();
  });
});
