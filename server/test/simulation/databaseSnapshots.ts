/** Copies and replaces every row on an open connection, so that prepared statements stay valid. */
export function createSnapshotter(connection) {
  const tables = connection
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'")
    .pluck()
    .all()
    .map((name) => {
      const selectRows = connection.prepare(`SELECT * FROM "${name}"`).raw();
      const placeholders = selectRows.columns().map(() => "?");
      return {
        selectRows,
        deleteRows: connection.prepare(`DELETE FROM "${name}"`),
        insertRow: connection.prepare(`INSERT INTO "${name}" VALUES (${placeholders.join()})`),
      };
    });

  const replaceRows = connection.transaction((snapshot) => {
    for (const [index, { deleteRows, insertRow }] of tables.entries()) {
      deleteRows.run();
      snapshot[index].forEach((row) => insertRow.run(row));
    }
  });

  return {
    takeSnapshot: () => tables.map(({ selectRows }) => selectRows.all()),
    loadSnapshot(snapshot) {
      connection.pragma("foreign_keys = OFF");
      replaceRows(snapshot);
      connection.pragma("foreign_keys = ON");
    },
  };
}
