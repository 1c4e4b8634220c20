import { formatLeaveCentihours, type LeaveType } from "./leave";
import { listDates } from "./leaveDays";
import { addDays, type LocalDate } from "./localDate";

const MAX_LEAVE_DAY_COUNT = 366;
const CENTIHOURS_PER_DAY = 2_400;
const FOUR_WEEKS_CENTIHOURS = 15_200;

export const LEAVE_HOURS_MESSAGE = "Enter hours above zero, such as 7.6.";

const CASH_OUT_ADVICE: Record<LeaveType, string> = {
  annual:
    "Four weeks of annual leave (152 hours for a full-time worker) must be left, and each cash-out needs a signed agreement.",
  personal: "Personal leave can be cashed out only where the award allows it.",
  longService: "Long service leave can’t be cashed out in NSW, Victoria, the ACT or the NT.",
};

/** Returns the message for an invalid period, or null. */
export function findLeavePeriodError(fromDate: LocalDate, toDate: LocalDate): string | null {
  if (toDate < fromDate) {
    return "The last day can’t be before the first.";
  }
  return toDate >= addDays(fromDate, MAX_LEAVE_DAY_COUNT)
    ? "One request can cover a year at most."
    : null;
}

/** Returns the message for more hours than a valid period contains, or null. */
export function findTimeOffHoursError(
  fromDate: LocalDate,
  toDate: LocalDate,
  centihours: number,
): string | null {
  return centihours > listDates(fromDate, toDate).length * CENTIHOURS_PER_DAY
    ? "That is more than 24 hours a day. Check the hours and the dates."
    : null;
}

/** Returns the message for a cash-out above the balance, or null. */
export function findCashOutError(centihours: number, balanceCentihours: number): string | null {
  if (centihours <= balanceCentihours) {
    return null;
  }
  return balanceCentihours > 0
    ? `That’s more than your balance of ${formatLeaveCentihours(balanceCentihours)} hours.`
    : "You have none of this leave to cash out.";
}

interface CashOutAdvice {
  message: string;
  /** True when the cash-out is unlikely to be lawful. It is advice only: the office decides. */
  isWarning: boolean;
}

export function getCashOutAdvice(type: LeaveType, remainingCentihours: number): CashOutAdvice {
  return {
    message: CASH_OUT_ADVICE[type],
    isWarning: type !== "annual" || remainingCentihours < FOUR_WEEKS_CENTIHOURS,
  };
}
