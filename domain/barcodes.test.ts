import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatBarcode, getCheckDigit, normalizeBarcode } from "./barcodes";

describe("normalizeBarcode", () => {
  it.each(["025582144676", "0025582144676", "00025582144676", "25582144676"])(
    "reads %s as one GTIN",
    (text) => {
      expect(normalizeBarcode(text)).toBe("00025582144676");
    },
  );

  it.each([
    ["EAN-13", "9312345000012", "09312345000012"],
    ["EAN-13 with spaces", " 9 312345 000012", "09312345000012"],
    ["EAN-8", "93123457", "00000093123457"],
    ["UPC-E ending in 0 to 2", "04252614", "00042100005264"],
    ["UPC-E ending in 3", "01234531", "00012300000451"],
    ["UPC-E ending in 4", "01234543", "00012340000053"],
    ["UPC-E ending in 5 to 9", "01234558", "00012345000058"],
    ["ITF-14", "19312345000019", "19312345000019"],
    ["GS1-128 from Android", "]C1010931234500001210LOT7\u001d21555", "09312345000012"],
    ["GS1-128 from iOS", "\u001d010931234500001217270101", "09312345000012"],
    ["GS1-128 after a batch number", "10LOT7\u001d0109312345000012", "09312345000012"],
    ["GS1-128 as printed", "(01)09312345000012", "09312345000012"],
    ["plain Code 128", " BV15-L ", "BV15-L"],
    ["a wrong check digit as text", "9312345000013", "9312345000013"],
    ["blank text as null", " ", null],
  ])("reads %s", (_name, text, expected) => {
    expect(normalizeBarcode(text)).toBe(expected);
  });

  it("reads the printed form of any EAN-13 as the same GTIN", () => {
    const property = fc.property(fc.stringMatching(/^\d{3}[1-9]\d{8}$/), (digits) => {
      const gtin = `0${digits}${getCheckDigit(digits)}`;

      expect(normalizeBarcode(formatBarcode(gtin))).toBe(gtin);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("formatBarcode", () => {
  it.each([
    ["09312345000012", "9312345000012"],
    ["00012345000058", "012345000058"],
    ["00000093123457", "93123457"],
    ["00417", "00417"],
  ])("formats %s as %s", (barcode, expected) => {
    expect(formatBarcode(barcode)).toBe(expected);
  });
});
