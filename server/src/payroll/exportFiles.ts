import { formatCentihours } from "@utebook/domain/hours";

import type { Database } from "../database/database";
import {
  BYTE_ORDER_MARK,
  formatExportAmount,
  formatExportDate,
  formatRows,
  streamBatches,
} from "../exports/delimitedText";
import { getExport, listExportLineIds, listLines } from "./exportStore";
import { getCategoryNames, getEmployeeIds } from "./settings";
import type { PayrollLine } from "./tables";

export const EXPORT_FORMATS = ["csv", "myob"] as const;

type FileLine = PayrollLine & { categoryName: string; employeeId: string };

/** Each column's header, and the function that returns its cell. */
type Columns = Record<string, (line: FileLine) => string>;

const CSV_COLUMNS: Columns = {
  Worker: (line) => line.workerName,
  "Employee ID": (line) => line.employeeId,
  Date: (line) => formatExportDate(line.date),
  "Payroll category": (line) => line.categoryName,
  Hours: (line) => formatCentihours(line.centihours),
  "Base rate": (line) => (line.payRateCents === null ? "" : formatExportAmount(line.payRateCents)),
  Job: (line) => line.jobNumber,
  Customer: (line) => line.customerName,
  Correction: (line) => (line.isCorrection ? "Yes" : ""),
};

// The job and customer columns refer to MYOB's own records, which need not exist for Utebook's jobs.
const MYOB_COLUMNS: Columns = {
  "Employee Co./Last Name": (line) => line.workerName.split(" ").at(-1) ?? "",
  "Employee First Name": (line) => line.workerName.split(" ").slice(0, -1).join(" "),
  "Payroll Category": (line) => line.categoryName,
  Job: () => "",
  "Customer Co./Last Name": () => "",
  "Customer First Name": () => "",
  Notes: (line) =>
    [line.jobNumber, line.customerName, line.isCorrection ? "(correction)" : ""].join(" "),
  Date: (line) => formatExportDate(line.date),
  Units: (line) => formatCentihours(line.centihours),
  "Employee Card ID": (line) => line.employeeId,
};

const FILE_LAYOUTS = {
  csv: { fileNameSuffix: ".csv", preamble: BYTE_ORDER_MARK, columns: CSV_COLUMNS, delimiter: "," },
  myob: { fileNameSuffix: "-myob.txt", preamble: "{}\r\n", columns: MYOB_COLUMNS, delimiter: "\t" },
};

/** Collapses white space, so that no cell contains a tab or a line break. */
function createRow(line: FileLine, columns: Columns): string[] {
  return Object.values(columns).map((getCell) => getCell(line).replace(/\s+/g, " ").trim());
}

/**
 * Formats the stored lines with the current category names and employee ids, so that a file which
 * the payroll product refused can be downloaded again after those are corrected.
 */
export function createExportFile(
  database: Database,
  exportNumber: number,
  format: (typeof EXPORT_FORMATS)[number],
): { fileName: string; content: AsyncIterable<string> } {
  const { fileNameSuffix, preamble, columns, delimiter } = FILE_LAYOUTS[format];
  const { toDate } = getExport(database, exportNumber);
  const categoryNames = getCategoryNames(database);
  const employeeIds = getEmployeeIds(database);

  function formatBatch(lineIds: number[]): string {
    const lines = listLines(database, lineIds).map((line) => ({
      categoryName: categoryNames[line.category],
      employeeId: employeeIds.get(line.workerId) ?? "",
      ...line,
    }));
    return formatRows(
      lines.map((line) => createRow(line, columns)),
      delimiter,
    );
  }

  const header = preamble + formatRows([Object.keys(columns)], delimiter);
  return {
    fileName: `payroll-${exportNumber}-to-${toDate}${fileNameSuffix}`,
    content: streamBatches(header, listExportLineIds(database, exportNumber), formatBatch),
  };
}
