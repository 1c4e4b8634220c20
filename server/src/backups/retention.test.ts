import dayjs from "dayjs";
import { expect, it } from "vitest";

import { listExpiredBackups } from "./retention";

function listRetainedTimes(backupCount, interval) {
  const backups = Array.from({ length: backupCount }, (_, index) => ({
    createdAt: dayjs("2027-01-20T17:00").subtract(index, interval).toISOString(),
    trigger: "daily",
  }));
  const expiredBackups = listExpiredBackups(backups);
  return backups
    .filter((backup) => !expiredBackups.includes(backup))
    .map((backup) => dayjs(backup.createdAt).format("YYYY-MM-DD HH:mm"));
}

it("keeps 14 days and the end of 11 earlier months from years of daily backups", () => {
  const times = listRetainedTimes(1_000, "day");

  expect(times).toHaveLength(25);
  expect(times.slice(13, 15)).toEqual(["2027-01-07 17:00", "2026-12-31 17:00"]);
  expect(times.at(-1)).toBe("2026-02-28 17:00");
});

it("keeps the previous day's last backup after many in one day", () => {
  expect(listRetainedTimes(24, "hour").slice(4)).toEqual(["2027-01-20 13:00", "2027-01-19 23:00"]);
});

it("keeps the backup before a restore after many automatic ones on its day", () => {
  const backups = [...Array(6).fill("daily"), "restore"].map((trigger, index) => ({
    createdAt: dayjs("2027-01-20T17:00").subtract(index, "minute").toISOString(),
    trigger,
  }));

  expect(listExpiredBackups(backups).map((backup) => backup.trigger)).toEqual(["daily"]);
});
