import { formatKm } from "@utebook/domain/odometer";
import { joinDetails } from "@utebook/domain/textFormats";
import { formatRoute } from "@utebook/domain/trips";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import { PathIcon } from "phosphor-react-native/src/icons/Path";

import {
  type OdometerReading,
  readingEntity,
  type Trip,
  tripEntity,
  vehicleEntity,
} from "../entities/vehicles";
import type { RecordPresenter } from "../session/recordPresenter";
import { formatShortDate, formatTime } from "../ui/dateFormats";
import { DECISION_LABELS } from "./tripLabels";

const readingPresenter: RecordPresenter<OdometerReading> = {
  entity: readingEntity,
  summarizeRecord: (reading, records) => ({
    icon: GaugeIcon,
    title: `Odometer, ${formatShortDate(reading.date)}`,
    subtitle: joinDetails(
      formatKm(reading.km),
      records.findRecord(vehicleEntity, reading.vehicleId)?.model,
    ),
    details: joinDetails(formatTime(reading.at), reading.note),
    href: `/odometer/${reading.id}`,
  }),
};

const tripPresenter: RecordPresenter<Trip> = {
  entity: tripEntity,
  summarizeRecord: (trip) => ({
    icon: PathIcon,
    title: `Trip, ${formatShortDate(trip.date)}`,
    subtitle: joinDetails(DECISION_LABELS[trip.decision].label, formatRoute(trip)),
    details: joinDetails(trip.km !== null && formatKm(trip.km), trip.purpose),
    href: `/trip/${trip.id}`,
  }),
};

export const VEHICLE_PRESENTERS: RecordPresenter[] = [readingPresenter, tripPresenter];
