import { Card, SimpleGrid } from "@mantine/core";
import { formatKm } from "@utebook/domain/odometer";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Detail } from "../ui/Detail";
import { formatDateWithYear } from "../ui/formats";
import { StatTile } from "../ui/StatTile";

const UNKNOWN_TEXT = "Not known";

function formatReading(reading: Schemas["LogBook"]["openingReading"]): string {
  return reading ? `${formatKm(reading.km)}, ${formatDateWithYear(reading.date)}` : "Not recorded";
}

export function LogBookSummary({ logBook }: { logBook: Schemas["LogBook"] }): ReactNode {
  const { vehicle, odometerKm, businessPercent } = logBook;
  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        <StatTile
          label="Business use"
          value={businessPercent === null ? UNKNOWN_TEXT : `${businessPercent}%`}
        />
        <StatTile label="Business distance" value={formatKm(logBook.businessKm)} />
        <StatTile
          label="Total on the odometer"
          value={odometerKm === null ? UNKNOWN_TEXT : formatKm(odometerKm)}
        />
      </SimpleGrid>
      <Card>
        <SimpleGrid component="dl" cols={{ base: 2, xs: 4 }} m={0}>
          <Detail label="Make" value={vehicle.make} />
          <Detail label="Model" value={vehicle.model} />
          <Detail label="Engine capacity" value={vehicle.engineCapacity} />
          <Detail label="Registration" value={vehicle.registration} />
          <Detail label="Period start" value={formatDateWithYear(logBook.fromDate)} />
          <Detail label="Period end" value={formatDateWithYear(logBook.toDate)} />
          <Detail label="Opening odometer" value={formatReading(logBook.openingReading)} />
          <Detail label="Closing odometer" value={formatReading(logBook.closingReading)} />
        </SimpleGrid>
      </Card>
    </>
  );
}
