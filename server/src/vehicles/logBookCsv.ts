import { ODOMETER_FLAG_LABELS, type OdometerSpan } from "@utebook/domain/logBook";
import { formatKm } from "@utebook/domain/odometer";
import { formatRoute } from "@utebook/domain/trips";

import { BYTE_ORDER_MARK, formatExportDate, formatRows } from "../exports/delimitedText";
import type { VehicleLogBook } from "./logBookSchemas";

const JOURNEY_HEADER = [
  "Start date",
  "End date",
  "Odometer start",
  "Odometer end",
  "Odometer km",
  "Business km",
  "Private km",
  "Reason for journey",
  "Driver",
  "Check",
];

function formatNumber(value: number | null | undefined): string {
  return String(value ?? "");
}

function formatFlag({ flag, openingReading }: OdometerSpan): string {
  if (flag === "oneReading" && openingReading) {
    return `${ODOMETER_FLAG_LABELS[flag]}: ${formatKm(openingReading.km)}`;
  }
  return flag ? ODOMETER_FLAG_LABELS[flag] : "";
}

function createJourneyRow(day: VehicleLogBook["days"][number]): string[] {
  const reasons = day.trips.map(
    (trip) => `${formatRoute(trip)}: ${trip.decision === "business" ? trip.purpose : "Private"}`,
  );
  return [
    formatExportDate(day.date),
    formatExportDate(day.date),
    // A day's only reading could be its start or its end, so it is given as neither.
    formatNumber(day.closingReading && day.openingReading?.km),
    formatNumber(day.closingReading?.km),
    formatNumber(day.odometerKm),
    formatNumber(day.businessKm),
    formatNumber(day.privateKm),
    reasons.join("; "),
    [...new Set(day.trips.map((trip) => trip.workerName))].join("; "),
    formatFlag(day),
  ];
}

function createReadingRow(label: string, reading: OdometerSpan["openingReading"]): string[] {
  return reading ? [label, String(reading.km), formatExportDate(reading.date)] : [label, ""];
}

/** Returns the journeys under one header row, followed by the vehicle and the period's totals. */
export function formatLogBookCsv(logBook: VehicleLogBook): string {
  const { vehicle } = logBook;
  const rows = [
    JOURNEY_HEADER,
    ...logBook.days.map(createJourneyRow),
    [""],
    ["Make", vehicle.make],
    ["Model", vehicle.model],
    ["Engine capacity", vehicle.engineCapacity],
    ["Registration", vehicle.registration],
    ["Period start", formatExportDate(logBook.fromDate)],
    ["Period end", formatExportDate(logBook.toDate)],
    createReadingRow("Opening odometer", logBook.openingReading),
    createReadingRow("Closing odometer", logBook.closingReading),
    ["Total km", formatNumber(logBook.odometerKm)],
    ["Business km", formatNumber(logBook.businessKm)],
    ["Business km outside the readings", formatNumber(logBook.unmeasuredBusinessKm)],
    ["Business use %", formatNumber(logBook.businessPercent), formatFlag(logBook)],
  ];
  return BYTE_ORDER_MARK + formatRows(rows);
}
