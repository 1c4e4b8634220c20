import { expect, it } from "vitest";

import { isValidAbn } from "./abn";

it.each([
  ["11223491505", true],
  ["11223493504", false],
  ["1122349150", false],
])("isValidAbn for %s returns %s", (abn, expectedResult) => {
  expect(isValidAbn(abn)).toBe(expectedResult);
});
