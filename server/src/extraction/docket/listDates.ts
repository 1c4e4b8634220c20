import type { LocalDate } from "@utebook/domain/localDate";

import { repairDigits } from "./repairDigits";

const MONTH_NAMES = [
  "jan",
  "feb",
  "mar",
  "apr",
  "may",
  "jun",
  "jul",
  "aug",
  "sep",
  "oct",
  "nov",
  "dec",
];

const DAY = String.raw`(?<day>\d{1,2})`;
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)?`;
const MONTH = String.raw`(?<month>\d{1,2})`;
const MONTH_NAME = `(?<month>${MONTH_NAMES.join("|")})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;
// OCR may drop the space between a date and its time.
const DATE_END = String.raw`(?:(?!\d)|(?=\d{1,2}:\d\d))`;
const YEAR = String.raw`(?<year>20\d\d|\d\d(?![:.]\d))${DATE_END}`;

const DATE_PATTERNS = [
  String.raw`(?<!\d[./-]?)${DAY} ?(?<separator>[./-]) ?${MONTH} ?\k<separator> ?${YEAR}`,
  String.raw`(?<!\d)(?<year>20\d\d)[./-]${MONTH}[./-]${DAY}${DATE_END}`,
  String.raw`(?<!\d:?)${ORDINAL_DAY}(?: of)?[ ./-]*${MONTH_NAME}[ .,/'-]*${YEAR}`,
  String.raw`\b${MONTH_NAME}[ .]*${ORDINAL_DAY}[ .,]+(?<year>20\d\d)${DATE_END}`,
].map((source) => new RegExp(source, "gi"));

interface DateMatch {
  date: LocalDate;
  offset: number;
  isMonthFirst: boolean;
}

function createDate(year: number, month: number, day: number): LocalDate | null {
  const date = new Date(Date.UTC(2000 + (year % 100), month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : null;
}

/** Finds the valid dates in `text`. Numbers are read day first unless that is impossible. */
export function listDates(text: string): DateMatch[] {
  const repairedText = repairDigits(text).replace(/0ct/gi, "Oct").replace(/n0v/gi, "Nov");
  return DATE_PATTERNS.flatMap((pattern) => [...repairedText.matchAll(pattern)]).flatMap(
    (match) => {
      const { year, month = "", day, separator } = match.groups ?? {};
      const monthNumber = MONTH_NAMES.indexOf(month.toLowerCase()) + 1 || Number(month);
      const dayFirstDate = createDate(Number(year), monthNumber, Number(day));
      const monthFirstDate =
        separator === "/" ? createDate(Number(year), Number(day), monthNumber) : null;
      const date = dayFirstDate ?? monthFirstDate;
      return date ? [{ date, offset: match.index, isMonthFirst: dayFirstDate === null }] : [];
    },
  );
}
