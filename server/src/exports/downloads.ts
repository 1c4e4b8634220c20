import type { LocalDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";
import type { FastifyReply } from "fastify";
import Papa from "papaparse";

// Text that a spreadsheet would run as a formula. A plain negative number is left as it is.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Formats rows, header first, so that no cell can run as a spreadsheet formula. */
export function formatTable(rows: string[][], delimiter = ","): string {
  return `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** `11/01/2027`, as Xero and MYOB expect in Australia. */
export function formatExportDate(date: LocalDate): string {
  return dayjs(date).format("DD/MM/YYYY");
}

/** `1030.63` */
export function formatExportAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Sends `text` as a download. Unsafe characters in `fileName` become dashes. */
export function sendDownload(reply: FastifyReply, fileName: string, text: string): FastifyReply {
  return reply
    .type(fileName.endsWith(".csv") ? "text/csv; charset=utf-8" : "text/plain; charset=utf-8")
    .header("content-disposition", `attachment; filename="${fileName.replace(/[^\w.]+/g, "-")}"`)
    .send(text);
}
