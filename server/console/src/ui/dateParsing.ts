import type { LocalDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";
import { z } from "zod/mini";

const DATE_PATTERNS = [
  /^(?<year>\d{4})-(?<month>\d{2})-(?<day>\d{2})$/,
  /^(?<day>\d{1,2})[\s/.-]+(?<month>\d{1,2}|[a-z]{3,})[\s/.,-]+(?<year>\d{2}|\d{4})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{2}|\d{4})$/,
];
const TIME_PATTERN = /^(?<hour>\d{1,2})(?:[:.\s]?(?<minute>[0-5]\d))?\s*(?:(?<meridiem>[ap])m?)?$/;
const CENTURY_PREFIX = "20";
const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  dayjs().month(monthIndex).format("MMMM").toLowerCase(),
);

const localDateSchema = z.iso.date().check(z.startsWith(CENTURY_PREFIX));

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

/** Parses a number, or the prefix of a name. An unknown name gives 0. */
function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

/** Parses `4/3/27`, `04032027`, `4 Mar 2027` or `2027-03-04`. Only this century is accepted. */
export function parseDate(text: string): LocalDate | null {
  const normalizedText = text.trim().toLowerCase();
  const fields = DATE_PATTERNS.map((pattern) => pattern.exec(normalizedText)?.groups).find(Boolean);
  const { day = "", month = "", year = "" } = fields ?? {};
  const fullYear = year.padStart(4, CENTURY_PREFIX);
  const date = `${fullYear}-${padNumber(parseMonth(month))}-${padNumber(Number(day))}`;
  return localDateSchema.safeParse(date).data ?? null;
}

/** Parses `8`, `830`, `08:30` or `4.30 pm` into 24-hour `HH:mm`. */
export function parseTime(text: string): string | null {
  const fields = TIME_PATTERN.exec(text.trim().toLowerCase())?.groups;
  if (!fields) {
    return null;
  }
  const { minute = "00", meridiem } = fields;
  const hour = Number(fields.hour);
  if (meridiem === undefined) {
    return hour < 24 ? `${padNumber(hour)}:${minute}` : null;
  }
  const hourOffset = meridiem === "p" ? 12 : 0;
  return hour >= 1 && hour <= 12 ? `${padNumber((hour % 12) + hourOffset)}:${minute}` : null;
}
