import { readFile } from "node:fs/promises";

import type { CardFields } from "./card/cardFields";
import { type DocketFields, type DocketOptions, parseDocket } from "./docket/parseDocket";
import { createOutcome, type ExtractionOutcome } from "./outcome";
import { mapPdfPages } from "./pdf/mapPdfPages";
import { renderPdfPage } from "./pdf/renderPdfPage";
import { readRows } from "./readRows";
import type { TextRow } from "./textRows";

/** Reads one document from its JPEG pages or its PDF. An illegible page succeeds with null fields. */
export function extractDocket(
  filePaths: readonly string[],
  options: DocketOptions = {},
): Promise<ExtractionOutcome<DocketFields>> {
  return createOutcome(async () => {
    const pages: TextRow[][] = [];
    for (const filePath of filePaths) {
      pages.push(await readRows(filePath));
    }
    return parseDocket(pages.flat(), options);
  });
}

/** Reads a business card. An illegible card succeeds with null fields. */
export async function extractCard(filePath: string): Promise<ExtractionOutcome<CardFields>> {
  // Imported on demand, so that reading a docket does not wait for the phone number metadata.
  const { parseCard } = await import("./card/parseCard");
  return createOutcome(async () => parseCard(await readRows(filePath)));
}

/** Renders each of a PDF's first 10 pages as a JPEG whose long edge is 1600 pixels. */
export function renderPdfPages(filePath: string): Promise<ExtractionOutcome<Buffer[]>> {
  return createOutcome(async () => mapPdfPages(await readFile(filePath), renderPdfPage));
}
