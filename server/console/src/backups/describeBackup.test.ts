import { expect, it } from "vitest";

import { describeBackup } from "./describeBackup";

it.each([
  [0, "Automatic · 1 MB"],
  [6, "Automatic · 6 files · 1 MB"],
])("describes a backup whose fileCount is %i", (fileCount, expectedText) => {
  expect(describeBackup({ trigger: "daily", fileCount, byteCount: 900_000 })).toBe(expectedText);
});
