import type { LocalDate } from "@utebook/domain/localDate";
import { getPeriodStarting, type OdometerFlag } from "@utebook/domain/logBook";
import { formatKm } from "@utebook/domain/odometer";
import { formatCount } from "@utebook/domain/textFormats";

import type { Schemas } from "../api/types";
import { formatDateWithYear } from "../ui/formats";

const FLAG_WARNINGS: Record<OdometerFlag, string> = {
  noReadings: "Business use needs an opening and a closing odometer reading.",
  oneReading: "Business use needs a closing odometer reading.",
  lowerReading:
    "The odometer went down in this period. Correct that reading, or if the odometer was replaced, start the period after it.",
  tripsExceedOdometer: "The business trips add up to more than the odometer’s total.",
};

/** Returns what keeps `logBook` from being a finished record for the ATO. */
export function listLogBookWarnings(logBook: Schemas["LogBook"], today: LocalDate): string[] {
  const { fromDate, toDate, flag, pendingTripCount, unmeasuredBusinessKm } = logBook;
  const flaggedDayCount = logBook.days.filter((day) => day.flag !== null).length;
  return [
    flag !== null && FLAG_WARNINGS[flag],
    toDate < getPeriodStarting(fromDate).toDate && "The ATO asks for 12 continuous weeks or more.",
    toDate > today && `This period runs until ${formatDateWithYear(toDate)}.`,
    flaggedDayCount > 0 &&
      `Odometer readings are missing or don’t add up on ${formatCount(flaggedDayCount, "day")}.`,
    pendingTripCount > 0 &&
      `Drivers have ${formatCount(pendingTripCount, "trip")} still to confirm.`,
    unmeasuredBusinessKm > 0 &&
      `${formatKm(unmeasuredBusinessKm)} of business trips fall outside the opening and closing readings and aren’t counted.`,
  ].filter((warning) => warning !== false);
}
