import { groupBy } from "./collections";
import { MS_PER_MINUTE } from "./hours";
import { getLocalDate, getWeekday, type LocalDate, MONDAY } from "./localDate";
import { SAMPLE_JOBS } from "./sampleBusiness";
import { createSampleShifts, type SampleShift } from "./sampleShifts";
import { listTripLegs, type SiteJob } from "./tripLegs";
import { sumTripKm, type TripValues } from "./trips";

/** Each is the usual vehicle of the sample worker at the same index. */
export const SAMPLE_VEHICLES = [
  { make: "Toyota", model: "Hilux", registration: "1QZ 4KD", engineCapacity: "2.8 L" },
  { make: "Ford", model: "Transit", registration: "2BN 7RW", engineCapacity: "2.0 L" },
] as const;

/** By job number. The other jobs have no distance, so the worker is asked for one. */
export const SAMPLE_DEPOT_METRES: Record<string, number> = {
  "J-1036": 5_900,
  "J-1039": 6_800,
  "J-1040": 9_200,
  "J-1041": 7_500,
  "J-1042": 11_400,
  "J-1043": 6_300,
};

interface SampleReading {
  km: number;
  at: string;
  date: LocalDate;
  note: string;
  photoId: null;
}

interface SampleLogBook {
  startDate: LocalDate | null;
  readings: SampleReading[];
  trips: TripValues[];
}

interface SampleDriver {
  workerId: string;
  workerIndex: number;
  getJobId: (jobNumber: string) => string;
}

const FIRST_ODOMETER_KM = 83_760;
const ODOMETER_KM_PER_VEHICLE = 38_415;
const BETWEEN_JOBS_KM = 4.2;
const WEEKEND_PRIVATE_KM = 14;
const DRIVE_MS = 20 * MS_PER_MINUTE;
const DAY_INDEX_WITHOUT_READINGS = 12;

function createDayTrips(
  date: LocalDate,
  shifts: SampleShift[],
  { workerId, getJobId }: SampleDriver,
): TripValues[] {
  const visits = shifts.flatMap(({ jobNumber, endAt }) =>
    SAMPLE_JOBS.filter(({ number }) => number === jobNumber).map((sampleJob) => {
      const job: SiteJob = {
        ...sampleJob,
        id: getJobId(jobNumber),
        isBillable: true,
        distanceFromDepotMetres: SAMPLE_DEPOT_METRES[jobNumber] ?? null,
      };
      return { job, endAt };
    }),
  );
  return listTripLegs({ workerId, startLocation: "depot" }, visits).map((leg) => ({
    ...leg,
    date,
    km: leg.km ?? BETWEEN_JOBS_KM,
    decision: "business",
  }));
}

function createReading(km: number, epochMs: number): SampleReading {
  const instant = new Date(epochMs);
  return { km, at: instant.toISOString(), date: getLocalDate(instant), note: "", photoId: null };
}

/** Returns readings and trips that agree with the sample shifts. The last day is left undecided. */
export function createSampleLogBook(now: Date, driver: SampleDriver): SampleLogBook {
  const shifts = createSampleShifts(now, driver.workerIndex);
  const days = [...groupBy(shifts, (shift) => shift.workDate)];
  const readings: SampleReading[] = [];
  const trips: TripValues[] = [];
  let odometerKm = FIRST_ODOMETER_KM + driver.workerIndex * ODOMETER_KM_PER_VEHICLE;
  for (const [dayIndex, [date, dayShifts]] of days.entries()) {
    const dayTrips = createDayTrips(date, dayShifts, driver);
    const openingKm = odometerKm + (getWeekday(date) === MONDAY ? WEEKEND_PRIVATE_KM : 0);
    odometerKm = openingKm + Math.ceil(sumTripKm(dayTrips, "business"));
    const instants = dayShifts.flatMap(({ startAt, endAt }) => [startAt, endAt]).map(Date.parse);
    if (dayIndex !== DAY_INDEX_WITHOUT_READINGS) {
      readings.push(
        createReading(openingKm, Math.min(...instants) - DRIVE_MS),
        createReading(odometerKm, Math.min(Math.max(...instants) + DRIVE_MS, now.getTime())),
      );
    }
    const decision = dayIndex === days.length - 1 ? "pending" : "business";
    trips.push(...dayTrips.map((trip): TripValues => ({ ...trip, decision })));
  }
  return { startDate: shifts[0]?.workDate ?? null, readings, trips };
}
