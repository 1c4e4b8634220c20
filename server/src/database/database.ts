import { fileURLToPath } from "node:url";

import Sqlite from "better-sqlite3";
import { type BetterSQLite3Database, drizzle } from "drizzle-orm/better-sqlite3";
import { migrate } from "drizzle-orm/better-sqlite3/migrator";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { registerSqlFunctions } from "./sqlFunctions";
import { defineStatement } from "./statements";

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)),
};

/**
 * Opens and migrates the database at `filePath`. Its format version, stored as `user_version`, is
 * the number of applied migrations. A newer format is refused before anything is written.
 */
export function openDatabase(filePath: string): Database {
  const connection = new Sqlite(filePath);
  const supportedVersion = readMigrationFiles(MIGRATION_CONFIG).length;
  const storedVersion = Number(connection.pragma("user_version", { simple: true }));
  if (storedVersion > supportedVersion) {
    connection.close();
    throw new Error(
      `${filePath} has format version ${storedVersion}; this build supports up to ${supportedVersion}. Update Utebook Office.`,
    );
  }
  // On macOS, a plain fsync leaves the data in the drive's cache. Other systems ignore this.
  connection.pragma("fullfsync = ON");
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  // Savepoint journals play no part in crash recovery, and a sync opens one for every item.
  connection.pragma("temp_store = MEMORY");
  registerSqlFunctions(connection);
  const database = drizzle({ client: connection, casing: "snake_case" });
  // A migration that rebuilds a table needs foreign keys off, which no transaction can change.
  connection.pragma("foreign_keys = OFF");
  migrate(database, MIGRATION_CONFIG);
  connection.pragma("foreign_keys = ON");
  connection.pragma(`user_version = ${supportedVersion}`);
  return database;
}

// better-sqlite3 builds a transaction function slowly, and a sync uses one for every item.
const getTransaction = defineStatement(({ $client }) =>
  $client.transaction((operation: () => unknown) => operation()),
);

/** Runs `operation` atomically. A nested call uses a savepoint. */
export function runInTransaction<TResult>(database: Database, operation: () => TResult): TResult {
  return getTransaction(database).immediate(operation) as TResult;
}
