import { getTableColumns, type Placeholder, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./database";

/** Prepares a statement once per database. Use it for queries that run once per synced item. */
export function defineStatement<TStatement>(
  prepareStatement: (database: Database) => TStatement,
): (database: Database) => TStatement {
  const statements = new WeakMap<Database, TStatement>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}

/** Returns a prepared function that inserts a row, whose integer `id` SQLite assigns. */
export function defineInsert<TTable extends SQLiteTable>(
  table: TTable,
): (database: Database, row: Omit<TTable["$inferSelect"], "id">) => void {
  const columnNames = Object.keys(getTableColumns(table)).filter((name) => name !== "id");
  const values = Object.fromEntries(columnNames.map((name) => [name, sql.placeholder(name)]));
  const getStatement = defineStatement((database) =>
    database.insert<SQLiteTable>(table).values(values).prepare(),
  );
  return (database, row) => {
    getStatement(database).run(row);
  };
}

/** Returns a prepared function that inserts a whole row, or replaces the row with the same key. */
export function defineUpsert<TTable extends SQLiteTable>(
  table: TTable,
  keyColumns: SQLiteColumn[],
): (database: Database, row: TTable["$inferSelect"]) => void {
  const values: Record<string, Placeholder> = {};
  const set: Record<string, SQL> = {};
  for (const columnName of Object.keys(getTableColumns(table))) {
    values[columnName] = sql.placeholder(columnName);
    set[columnName] = sql`excluded.${sql.identifier(toSnakeCase(columnName))}`;
  }
  const getStatement = defineStatement((database) =>
    database
      .insert<SQLiteTable>(table)
      .values(values)
      .onConflictDoUpdate({ target: keyColumns, set })
      .prepare(),
  );
  return (database, row) => {
    getStatement(database).run(row);
  };
}
