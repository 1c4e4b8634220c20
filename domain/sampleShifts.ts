import { MS_PER_MINUTE } from "./hours";
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekday,
  getWeekStartDate,
  type LocalDate,
  MONDAY,
} from "./localDate";
import { getInstant } from "./pickedTimes";
import { SAMPLE_JOBS } from "./sampleBusiness";

export interface SampleShift {
  jobNumber: string;
  workDate: LocalDate;
  startAt: string;
  endAt: string;
  breaks: { startAt: string; endAt: string }[];
  note: string;
}

interface ShiftTemplate {
  weekday: number;
  jobOffset: number;
  start: string;
  end: string;
  hasBreak: boolean;
}

const PAST_WEEK_COUNT = 4;
const EARLY_CALL_OUT_MS = 90 * MS_PER_MINUTE;
const STARTED_JOBS = SAMPLE_JOBS.filter((job) => job.shiftNotes.length > 0);

const STANDARD_WEEK: ShiftTemplate[] = [
  { weekday: 1, jobOffset: 2, start: "07:00", end: "15:30", hasBreak: true },
  { weekday: 2, jobOffset: 1, start: "06:45", end: "13:30", hasBreak: true },
  { weekday: 2, jobOffset: 2, start: "13:30", end: "16:00", hasBreak: false },
  { weekday: 3, jobOffset: 0, start: "07:30", end: "15:30", hasBreak: true },
  { weekday: 4, jobOffset: 1, start: "07:00", end: "09:15", hasBreak: false },
  { weekday: 4, jobOffset: 0, start: "09:15", end: "15:15", hasBreak: true },
  { weekday: 5, jobOffset: 0, start: "07:00", end: "13:30", hasBreak: true },
];

const EARLY_START_WEEK: ShiftTemplate[] = [
  { weekday: 1, jobOffset: 0, start: "06:30", end: "14:45", hasBreak: true },
  { weekday: 2, jobOffset: 0, start: "06:30", end: "15:00", hasBreak: true },
  { weekday: 3, jobOffset: 1, start: "06:40", end: "14:55", hasBreak: true },
  { weekday: 4, jobOffset: 1, start: "06:30", end: "14:30", hasBreak: true },
  { weekday: 5, jobOffset: 2, start: "06:30", end: "13:10", hasBreak: true },
];

const PART_TIME_WEEK: ShiftTemplate[] = [
  { weekday: 1, jobOffset: 1, start: "08:00", end: "16:00", hasBreak: true },
  { weekday: 2, jobOffset: 2, start: "07:45", end: "16:30", hasBreak: true },
  { weekday: 3, jobOffset: 2, start: "08:00", end: "12:00", hasBreak: false },
];

const OVERTIME_WEEK: ShiftTemplate[] = [
  { weekday: 1, jobOffset: 1, start: "07:00", end: "15:06", hasBreak: true },
  { weekday: 2, jobOffset: 1, start: "07:00", end: "15:15", hasBreak: true },
  { weekday: 3, jobOffset: 2, start: "06:30", end: "19:21", hasBreak: true },
  { weekday: 4, jobOffset: 2, start: "07:30", end: "15:00", hasBreak: true },
  { weekday: 5, jobOffset: 0, start: "07:00", end: "15:06", hasBreak: true },
];

/** In the order of `SAMPLE_WORKERS`. */
const WORKER_WEEKS = [STANDARD_WEEK, EARLY_START_WEEK, PART_TIME_WEEK, OVERTIME_WEEK];

function createShift(
  template: ShiftTemplate,
  workDate: LocalDate,
  firstJobIndex: number,
): SampleShift {
  const jobIndex = (template.jobOffset + firstJobIndex) % STARTED_JOBS.length;
  const job = STARTED_JOBS[jobIndex];
  if (!job) {
    throw new RangeError(`jobIndex must be below ${STARTED_JOBS.length}, received ${jobIndex}`);
  }
  const lunch = { startAt: getInstant(workDate, "12:00"), endAt: getInstant(workDate, "12:30") };
  return {
    jobNumber: job.number,
    workDate,
    startAt: getInstant(workDate, template.start),
    endAt: getInstant(workDate, template.end),
    breaks: template.hasBreak ? [lunch] : [],
    note: job.shiftNotes[template.weekday % job.shiftNotes.length] ?? "",
  };
}

/** Returns a shift that ends at `now`, for a Monday on which no templated shift has ended yet. */
function createEarlyCallOut(now: Date, firstJobIndex: number): SampleShift {
  const template = { weekday: MONDAY, jobOffset: 0, start: "00:00", end: "00:00", hasBreak: false };
  const shift = createShift(template, getLocalDate(now), firstJobIndex);
  const startMs = Math.max(Date.parse(shift.startAt), now.getTime() - EARLY_CALL_OUT_MS);
  return {
    ...shift,
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(Math.max(now.getTime(), startMs + 1)).toISOString(),
    note: "Call-out: burst flexi hose under the sink.",
  };
}

/** Returns completed shifts for the four past weeks and the current one, which is never empty. */
export function createSampleShifts(now: Date, workerIndex = 0): SampleShift[] {
  const currentMonday = getWeekStartDate(getLocalDate(now), MONDAY);
  const shifts: SampleShift[] = [];
  for (let weekOffset = PAST_WEEK_COUNT; weekOffset >= 0; weekOffset -= 1) {
    const monday = addDays(currentMonday, -weekOffset * DAYS_PER_WEEK);
    for (const template of WORKER_WEEKS[workerIndex] ?? STANDARD_WEEK) {
      const workDate = addDays(monday, template.weekday - getWeekday(monday));
      shifts.push(createShift(template, workDate, weekOffset + workerIndex));
    }
  }
  const endedShifts = shifts.filter((shift) => shift.endAt <= now.toISOString());
  const hasCurrentShift = endedShifts.some((shift) => shift.workDate >= currentMonday);
  return hasCurrentShift ? endedShifts : [...endedShifts, createEarlyCallOut(now, workerIndex)];
}
