// The entry point of the child process. The server imports only its types.
import type { CardFields } from "../extraction/card/cardFields";
import type { DocketFields, DocketOptions } from "../extraction/docket/parseDocket";
import { extractCard, extractDocket, renderPdfPages } from "../extraction/extract";
import type { ExtractionOutcome } from "../extraction/outcome";
import { serveTasks } from "../processes/serveTasks";

export type ExtractionTask =
  | { type: "renderPdf"; filePath: string }
  | { type: "readCard"; filePath: string }
  | { type: "readDocket"; filePaths: string[]; options: DocketOptions };

/** Holds the field for the task's type, or `failureMessage` when the file cannot be opened. */
export interface ExtractionResult {
  pages?: Buffer[];
  card?: CardFields;
  docket?: DocketFields;
  failureMessage?: string;
}

function toResult<TValue>(
  outcome: ExtractionOutcome<TValue>,
  wrapValue: (value: TValue) => ExtractionResult,
): ExtractionResult {
  return outcome.status === "failed"
    ? { failureMessage: outcome.message }
    : wrapValue(outcome.value);
}

serveTasks<ExtractionTask, ExtractionResult>(async (task) => {
  switch (task.type) {
    case "renderPdf":
      return toResult(await renderPdfPages(task.filePath), (pages) => ({ pages }));
    case "readCard":
      return toResult(await extractCard(task.filePath), (card) => ({ card }));
    case "readDocket":
      return toResult(await extractDocket(task.filePaths, task.options), (docket) => ({ docket }));
  }
});
