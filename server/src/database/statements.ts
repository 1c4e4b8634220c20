import { and, eq, getTableColumns, type Query, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./database";

// The functions that this module defines run several times for each synced item. Drizzle writes
// their SQL and better-sqlite3 runs it, because Drizzle's own row mapping costs more than the query.

type NamedColumn = [name: string, column: SQLiteColumn];
type Row = Record<string, unknown>;

/** Prepares a statement once per database. */
export function defineStatement<TStatement>(
  prepareStatement: (database: Database) => TStatement,
): (database: Database) => TStatement {
  const statements = new WeakMap<Database, TStatement>();
  return (database) => {
    let statement = statements.get(database);
    if (statement === undefined) {
      statement = prepareStatement(database);
      statements.set(database, statement);
    }
    return statement;
  };
}

function listColumns(table: SQLiteTable): NamedColumn[] {
  return Object.entries(getTableColumns(table));
}

/** `buildQuery` must use each of `placeholders` once, in order, and no other parameter. */
function defineWrite(
  columns: NamedColumn[],
  buildQuery: (database: Database, placeholders: Row) => { toSQL(): Query },
): (database: Database, row: Row) => void {
  const placeholders = Object.fromEntries(columns.map(([name]) => [name, sql.placeholder(name)]));
  const getStatement = defineStatement((database) =>
    database.$client.prepare(buildQuery(database, placeholders).toSQL().sql),
  );
  return (database, row) => {
    getStatement(database).run(
      ...columns.map(([name, column]) => column.mapToDriverValue(row[name])),
    );
  };
}

/** Returns a function that inserts a row, whose integer `id` SQLite assigns. */
export function defineInsert<TTable extends SQLiteTable>(
  table: TTable,
): (database: Database, row: Omit<TTable["$inferSelect"], "id">) => void {
  return defineWrite(
    listColumns(table).filter(([name]) => name !== "id"),
    (database, placeholders) => database.insert<SQLiteTable>(table).values(placeholders),
  );
}

/** Returns a function that inserts a whole row, or replaces the row with the same key. */
export function defineUpsert<TTable extends SQLiteTable>(
  table: TTable,
  keyColumns: SQLiteColumn[],
): (database: Database, row: TTable["$inferSelect"]) => void {
  const columns = listColumns(table);
  const set = Object.fromEntries(
    columns
      .filter(([, column]) => !keyColumns.includes(column))
      .map(([name]) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
  return defineWrite(columns, (database, placeholders) =>
    database
      .insert<SQLiteTable>(table)
      .values(placeholders)
      .onConflictDoUpdate({ target: keyColumns, set }),
  );
}

/** Returns a function that reads the row whose `keyColumns` hold `keyValues`. */
export function defineFind<TTable extends SQLiteTable>(
  table: TTable,
  keyColumns: SQLiteColumn[],
): (database: Database, ...keyValues: string[]) => TTable["$inferSelect"] | undefined {
  const columns = listColumns(table);
  const hasKey = and(...keyColumns.map((column) => eq(column, sql.placeholder(column.name))));
  const getStatement = defineStatement((database) => {
    const query = database.select().from<SQLiteTable>(table).where(hasKey).toSQL();
    return database.$client.prepare<string[], unknown[]>(query.sql).raw();
  });
  return (database, ...keyValues) => {
    const values = getStatement(database).get(...keyValues);
    if (!values) {
      return undefined;
    }
    const row: Row = {};
    columns.forEach(([name, column], index) => {
      row[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
  };
}
