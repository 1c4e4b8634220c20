import { compareStrings } from "./collections";
import { MS_PER_DAY } from "./localDate";
import { formatInteger } from "./textFormats";

export interface ReadingValue {
  km: number;
  at: string;
}

export const MAX_ODOMETER_KM = 9_999_999;
export const ODOMETER_MESSAGE = "Enter the odometer in whole kilometres, up to 7 digits.";

const PLAUSIBLE_BASE_KM = 1_000;
const PLAUSIBLE_KM_PER_DAY = 300;

/** Returns `readings` in time order, whichever order they reached the office in. */
export function sortReadings<TReading extends ReadingValue>(
  readings: readonly TReading[],
): TReading[] {
  return [...readings].sort(
    (left, right) => compareStrings(left.at, right.at) || left.km - right.km,
  );
}

export function isLowerReading(
  reading: Pick<ReadingValue, "km">,
  previous: ReadingValue | undefined,
): boolean {
  return previous !== undefined && reading.km < previous.km;
}

/** True when a work vehicle is unlikely to have covered the distance since `previous`. */
export function isImplausibleJump(reading: ReadingValue, previous: ReadingValue): boolean {
  const elapsedDays = (Date.parse(reading.at) - Date.parse(previous.at)) / MS_PER_DAY;
  return reading.km - previous.km > PLAUSIBLE_BASE_KM + PLAUSIBLE_KM_PER_DAY * elapsedDays;
}

/** `84,213 km` or `11.4 km` */
export function formatKm(km: number): string {
  const [, fraction] = String(km).split(".");
  return `${formatInteger(Math.trunc(km))}${fraction ? `.${fraction}` : ""} km`;
}
