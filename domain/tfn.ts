import { sumBy } from "./arithmetic";

const NINE_DIGIT_WEIGHTS = [1, 4, 3, 7, 5, 8, 6, 9, 10];
const EIGHT_DIGIT_WEIGHTS = [10, 7, 8, 4, 6, 3, 5, 1];

/** Payroll's codes for a TFN that is applied for, a worker under 18 and a pensioner. */
const EXEMPTION_CODES = ["111111111", "333333333", "444444444"];

function matchesChecksum(tfn: string, weights: number[]): boolean {
  const weightedSum = sumBy(
    [...weights.entries()],
    ([index, weight]) => weight * Number(tfn[index]),
  );
  return /^\d+$/.test(tfn) && tfn.length === weights.length && weightedSum % 11 === 0;
}

/** Checks 9 digits, without spaces, against the tax file number checksum. */
export function isValidTfn(tfn: string): boolean {
  return matchesChecksum(tfn, NINE_DIGIT_WEIGHTS);
}

/** Also accepts the older 8-digit numbers and the exemption codes, which only the office enters. */
export function isValidOfficeTfn(tfn: string): boolean {
  return (
    isValidTfn(tfn) || matchesChecksum(tfn, EIGHT_DIGIT_WEIGHTS) || EXEMPTION_CODES.includes(tfn)
  );
}

export function getTfnLastDigits(tfn: string): string {
  return tfn.slice(-3);
}

/** `123 456 782` */
export function formatTfn(tfn: string): string {
  return tfn.replace(/^(\d+)(\d{3})(\d{3})$/, "$1 $2 $3");
}

/** `••• ••• 782` */
export function formatMaskedTfn(lastDigits: string): string {
  return `••• ••• ${lastDigits}`;
}
