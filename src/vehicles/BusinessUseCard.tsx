import { isInPeriod, type OdometerFlag } from "@utebook/domain/logBook";
import { formatKm } from "@utebook/domain/odometer";
import { joinDetails } from "@utebook/domain/textFormats";
import { formatVehicleName } from "@utebook/domain/vehicles";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Vehicle } from "../entities/vehicles";
import { useSession } from "../session/contexts";
import { SummaryCard } from "../ui/Card";
import { formatDateRange } from "../ui/dateFormats";
import { LargeFigure } from "../ui/LargeFigure";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import type { LogBookState } from "./useLogBook";

interface BusinessUseCardProps extends Omit<LogBookState, "trips"> {
  vehicle: Vehicle;
}

const FLAG_ADVICE: Record<OdometerFlag, string> = {
  noReadings: "Log the odometer before and after a day’s driving to see your business use.",
  oneReading: "Log the odometer again after some driving to see your business use.",
  lowerReading: "The odometer went down in this period. Correct the reading if it was a slip.",
  tripsExceedOdometer: "Your trips add up to more than the odometer shows. Log a new reading.",
};

export function BusinessUseCard({
  vehicle,
  logBook,
  periodLabel,
  readings,
}: BusinessUseCardProps): ReactNode {
  const { workerId } = useSession();
  const { businessPercent, businessKm, odometerKm } = logBook;
  const hasOtherDrivers = readings.some(
    (reading) => isInPeriod(reading.date, logBook) && ![null, workerId].includes(reading.workerId),
  );
  return (
    <SummaryCard style={styles.card}>
      <Text variant="strong">{formatVehicleName(vehicle)}</Text>
      {businessPercent === null || odometerKm === null ? (
        <>
          <Text variant="timer">{formatKm(businessKm)} for business</Text>
          <Text variant="label">{FLAG_ADVICE[logBook.flag ?? "oneReading"]}</Text>
        </>
      ) : (
        <>
          <LargeFigure value={`${businessPercent}%`} unit="business" />
          <ProgressBar label="Business use" fraction={businessPercent / 100} />
          <Text variant="label">
            {formatKm(businessKm)} of {formatKm(odometerKm)} on the odometer
          </Text>
        </>
      )}
      <Text variant="secondary" color="muted">
        {joinDetails(formatDateRange(logBook.fromDate, logBook.toDate), periodLabel)}
      </Text>
      {hasOtherDrivers && (
        <Text variant="secondary" color="muted">
          This counts your trips only. The office’s log book has every driver’s.
        </Text>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});
