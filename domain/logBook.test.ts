import { describe, expect, it } from "vitest";

import { buildLogBook, getPeriodStarting } from "./logBook";

const PERIOD = getPeriodStarting("2027-01-11");

function createReading(km, date = "2027-01-11", hour = "01") {
  return { km, date, at: `${date}T${hour}:00:00.000Z` };
}

function createTrip(km, overrides = {}) {
  return { km, date: "2027-01-11", legIndex: 0, decision: "business", ...overrides };
}

describe("business use", () => {
  const readings = [createReading(50_000), createReading(61_000, "2027-04-03")];

  it("is a share of the odometer's total, not of the logged trips", () => {
    expect(buildLogBook(PERIOD, readings, [createTrip(6_600)]).businessPercent).toBe(60);
  });

  it.each(["private", "pending", "rejected"])("omits a %s trip", (decision) => {
    expect(buildLogBook(PERIOD, readings, [createTrip(100, { decision })]).businessKm).toBe(0);
  });

  it("adds decimal distances exactly", () => {
    expect(buildLogBook(PERIOD, readings, [createTrip(0.1), createTrip(0.2)]).businessKm).toBe(0.3);
  });

  it("does not count a trip after the closing reading", () => {
    const logBook = buildLogBook(PERIOD, readings, [createTrip(40, { date: "2027-04-04" })]);

    expect(logBook).toMatchObject({ businessKm: 0, unmeasuredBusinessKm: 40 });
  });

  it("ignores a reading on the day after the twelfth week", () => {
    const logBook = buildLogBook(PERIOD, [...readings, createReading(62_000, "2027-04-05")], []);

    expect(logBook.odometerKm).toBe(11_000);
  });

  it("is unknown when the odometer went down during the period", () => {
    const logBook = buildLogBook(PERIOD, [...readings, createReading(12, "2027-02-01")], []);

    expect(logBook).toMatchObject({
      businessPercent: null,
      odometerKm: null,
      flag: "lowerReading",
    });
  });
});

describe("a day with 22.8 km of trips", () => {
  it.each([
    [[], "noReadings"],
    [[100], "oneReading"],
    [[100, 90], "lowerReading"],
    [[100, 110], "tripsExceedOdometer"],
    [[100, 122], null],
  ])("with readings %j has flag %s", (values, expectedFlag) => {
    const readings = values.map((km, index) => createReading(km, "2027-01-11", `0${index}`));

    expect(buildLogBook(PERIOD, readings, [createTrip(22.8)]).days[0].flag).toBe(expectedFlag);
  });

  it("uses no reading from an adjacent day", () => {
    const readings = [createReading(100), createReading(123, "2027-01-13")];

    const { days } = buildLogBook(PERIOD, readings, [createTrip(22.8, { date: "2027-01-12" })]);

    expect(days).toMatchObject([{ openingReading: null, closingReading: null }]);
  });
});
