import { scaleInteger } from "./arithmetic";
import { groupBy } from "./collections";
import { addDays, DAYS_PER_WEEK, type LocalDate } from "./localDate";
import { isLowerReading, type ReadingValue, sortReadings } from "./odometer";
import { isTripConfirmed, METRES_PER_KM, sortTrips, sumTripKm, type TripValues } from "./trips";

export const LOG_BOOK_WEEK_COUNT = 12;
export const ODOMETER_FLAGS = [
  "noReadings",
  "oneReading",
  "lowerReading",
  "tripsExceedOdometer",
] as const;

export type OdometerFlag = (typeof ODOMETER_FLAGS)[number];

export const ODOMETER_FLAG_LABELS: Record<OdometerFlag, string> = {
  noReadings: "No odometer readings",
  oneReading: "Only one reading",
  lowerReading: "Odometer went down",
  tripsExceedOdometer: "Trips exceed the odometer",
};

/** Both dates are inclusive. */
export interface Period {
  fromDate: LocalDate;
  toDate: LocalDate;
}

interface DatedReading extends ReadingValue {
  date: LocalDate;
}

/** The first and last readings of a day or a period. No reading is ever estimated. */
export interface OdometerSpan {
  openingReading: DatedReading | null;
  /** Null unless there are two readings or more. */
  closingReading: DatedReading | null;
  /** Null when a reading is missing or the odometer went down. */
  odometerKm: number | null;
  flag: OdometerFlag | null;
}

export interface LogBookDay<TTrip> extends OdometerSpan {
  date: LocalDate;
  trips: TTrip[];
  businessKm: number;
  privateKm: number;
}

export interface LogBook<TTrip = TripValues> extends Period, OdometerSpan {
  days: LogBookDay<TTrip>[];
  /** The business trips from the opening reading's day to the closing reading's. */
  businessKm: number;
  /** The business trips outside those days, which the odometer's total does not include. */
  unmeasuredBusinessKm: number;
  businessPercent: number | null;
}

const LAST_DAY_OFFSET = LOG_BOOK_WEEK_COUNT * DAYS_PER_WEEK - 1;
// An odometer shows whole kilometres, so the difference of two readings can be 1 km short.
const ODOMETER_TOLERANCE_KM = 1;

export function getPeriodStarting(fromDate: LocalDate): Period {
  return { fromDate, toDate: addDays(fromDate, LAST_DAY_OFFSET) };
}

export function getPeriodEnding(toDate: LocalDate): Period {
  return { fromDate: addDays(toDate, -LAST_DAY_OFFSET), toDate };
}

export function isInPeriod(date: LocalDate, { fromDate, toDate }: Period): boolean {
  return date >= fromDate && date <= toDate;
}

function measureSpan(sortedReadings: DatedReading[], businessKm: number): OdometerSpan {
  const [openingReading = null, ...laterReadings] = sortedReadings;
  const closingReading = laterReadings.at(-1) ?? null;
  const span = { openingReading, closingReading, odometerKm: null };
  if (!openingReading || !closingReading) {
    return { ...span, flag: openingReading ? "oneReading" : "noReadings" };
  }
  if (laterReadings.some((reading, index) => isLowerReading(reading, sortedReadings[index]))) {
    return { ...span, flag: "lowerReading" };
  }
  const odometerKm = closingReading.km - openingReading.km;
  const isExceededByTrips = businessKm > odometerKm + ODOMETER_TOLERANCE_KM;
  return { ...span, odometerKm, flag: isExceededByTrips ? "tripsExceedOdometer" : null };
}

function listDays<TTrip extends TripValues>(
  readings: DatedReading[],
  trips: TTrip[],
): LogBookDay<TTrip>[] {
  const readingsByDate = groupBy(readings, (reading) => reading.date);
  return [...groupBy(trips, (trip) => trip.date)].map(([date, dayTrips]) => {
    const businessKm = sumTripKm(dayTrips, "business");
    return {
      date,
      trips: dayTrips,
      businessKm,
      privateKm: sumTripKm(dayTrips, "private"),
      ...measureSpan(readingsByDate.get(date) ?? [], businessKm),
    };
  });
}

function getBusinessPercent(businessKm: number, { odometerKm, flag }: OdometerSpan): number | null {
  if (!odometerKm || flag !== null) {
    return null;
  }
  const businessMetres = Math.round(businessKm * METRES_PER_KM);
  return Math.min(100, scaleInteger(businessMetres, 100, odometerKm * METRES_PER_KM));
}

/**
 * Returns one vehicle's log book, with an entry for each day that has a confirmed trip. Business
 * use is a share of the odometer's total, not of the logged trips.
 */
export function buildLogBook<TTrip extends TripValues>(
  period: Period,
  vehicleReadings: readonly DatedReading[],
  vehicleTrips: readonly TTrip[],
): LogBook<TTrip> {
  const readings = sortReadings(vehicleReadings.filter(({ date }) => isInPeriod(date, period)));
  const trips = sortTrips(
    vehicleTrips.filter((trip) => isTripConfirmed(trip) && isInPeriod(trip.date, period)),
  );
  const [opening, ...laterReadings] = readings;
  const closing = laterReadings.at(-1);
  const measuredPeriod =
    opening && closing ? { fromDate: opening.date, toDate: closing.date } : period;
  const tripsByCoverage = groupBy(trips, ({ date }) => isInPeriod(date, measuredPeriod));
  const businessKm = sumTripKm(tripsByCoverage.get(true) ?? [], "business");
  const span = measureSpan(readings, businessKm);
  return {
    ...period,
    ...span,
    days: listDays(readings, trips),
    businessKm,
    unmeasuredBusinessKm: sumTripKm(tripsByCoverage.get(false) ?? [], "business"),
    businessPercent: getBusinessPercent(businessKm, span),
  };
}
