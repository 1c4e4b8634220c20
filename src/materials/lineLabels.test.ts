import { expect, it } from "vitest";

import { formatDescription } from "./lineLabels";

it("formatDescription joins only units to their numbers", () => {
  expect(formatDescription("Valve 20 mm, 2 male ends")).toBe("Valve 20\u00a0mm, 2 male ends");
});
