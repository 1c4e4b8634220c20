import { describe, expect, it } from "vitest";

import { parsePriceBasis } from "./priceBasis";

describe("parsePriceBasis", () => {
  it.each([
    ["per 1,000", "MT", 1_000, "m"],
    ["per 100", "per 100", 100, "each"],
    ["DOZ", "", 12, "each"],
    ["THOU", "EA", 1_000, "each"],
    ["Ea.", "Roll", 1, "roll"],
    ["Mtr", "MT", 1, "m"],
    ["DOZ", "DOZ", 1, "doz"],
    ["Pallet", "PALLET", 1, "pallet"],
    ["Roll", "", 1, "roll"],
    ["PAIL", "", 1, "pail"],
    ["BOX", "EA", 1, "box"],
    ["C", "C", 100, "each"],
    ["100M", "100M", 100, "m"],
    ["6M", "LEN", 6, "m"],
    ["20KG", "BAG", 20, "kg"],
    ["25LTRS", "DRUM", 25, "ltrs"],
    ["1 EA", "ROLL", 1, "roll"],
    ["100PK", "EA", 100, "each"],
    ["100 EA", "BOX", 100, "each"],
  ])("reads %j beside the unit %j as %i %s", (perText, unitText, unitsPerPrice, unit) => {
    expect(parsePriceBasis(perText, unitText)).toEqual({ unit, unitsPerPrice });
  });

  it.each([
    ["whether M means a metre or a thousand", "M", "M"],
    ["whether MIL means a millilitre or a thousand", "MIL", ""],
    ["the quantity in a phrase", "box of 50", "EA"],
  ])("does not guess %s", (_description, perText, unitText) => {
    expect(parsePriceBasis(perText, unitText)).toBeNull();
  });
});
