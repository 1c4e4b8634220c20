import { expect, it } from "vitest";

import { createBalanceCell, findCellError, listChangedBalances } from "./balanceCells";

const ANNUAL_CELL = createBalanceCell("sam", "annual", 18_640);
const UNSET_CELL = createBalanceCell("sam", "personal", undefined);

it("lists only the edited cells", () => {
  expect(listChangedBalances([ANNUAL_CELL, { ...UNSET_CELL, text: "7.6" }])).toEqual([
    { workerId: "sam", type: "personal", centihours: 760 },
  ]);
});

it("accepts a negative balance", () => {
  expect(listChangedBalances([{ ...ANNUAL_CELL, text: "-7.6" }])).toMatchObject([
    { centihours: -760 },
  ]);
});

it("allows an unset balance to stay empty", () => {
  expect(findCellError(UNSET_CELL)).toBeNull();
});

it.each(["", "lots", "1.234"])("refuses %j in place of a balance", (text) => {
  expect(findCellError({ ...ANNUAL_CELL, text })).toBe("Enter hours, such as 0 or 7.65.");
});
