import { getShiftCentihours } from "@utebook/domain/hours";
import type Sqlite from "better-sqlite3";

/** Lets queries on `connection` apply the domain's rules to rows without loading them. */
export function registerSqlFunctions(connection: Sqlite.Database): void {
  connection.function("shift_centihours", (startAt: string, endAt: string, breaksJson: string) =>
    getShiftCentihours({ startAt, endAt, breaks: JSON.parse(breaksJson) }, endAt),
  );
}
