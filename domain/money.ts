import { scaleInteger } from "./arithmetic";
import { formatInteger } from "./textFormats";

const DOLLARS_PATTERN = /^\$?\s*(\d{1,9}|\d{1,3}(?:,\d{3}){1,2})?(?:\.(\d{0,2}))?$/;

/** Returns the amount for `centihours` (hundredths of an hour) at an hourly rate. */
export function getPayCents(centihours: number, rateCents: number): number {
  return scaleInteger(rateCents, centihours, 100);
}

/** Formats as `$1,030.63`. `Intl` is avoided because its output differs between phone platforms. */
export function formatCents(cents: number): string {
  const sign = cents < 0 ? "−" : "";
  const dollars = Math.floor(Math.abs(cents) / 100);
  const fraction = String(Math.abs(cents) % 100).padStart(2, "0");
  return `${sign}$${formatInteger(dollars)}.${fraction}`;
}

/** Parses a non-negative amount such as `$1,234.5` into cents. Returns null for any other text. */
export function parseDollars(text: string): number | null {
  const [, dollars = "", fraction = ""] = DOLLARS_PATTERN.exec(text.trim()) ?? [];
  if (dollars === "" && fraction === "") {
    return null;
  }
  return Number(dollars.replaceAll(",", "")) * 100 + Number(fraction.padEnd(2, "0"));
}
