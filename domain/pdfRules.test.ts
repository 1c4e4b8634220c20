import { expect, it } from "vitest";

import { findPdfError } from "./pdfRules";

it.each([
  [20_971_520, "%PDF-1.7", null],
  [20_971_521, "%PDF-1.7", "That file is 20.1 MB, and the limit is 20 MB."],
  [0, "", "That file is empty."],
  [500, "<html>", "That file isn’t a PDF."],
])("findPdfError for %i bytes starting with '%s' returns %s", (byteCount, header, expected) => {
  expect(findPdfError({ byteCount, header })).toBe(expected);
});
