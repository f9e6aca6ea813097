import { getTableColumns, type Placeholder, type SQL, sql, type Table } from "drizzle-orm";

// Statements that take any number of rows as one JSON value, so that one prepared statement serves
// a single row and a thousand. The rows have Drizzle's names for the columns; others are ignored.

function givenRows(table: Table, rows: Placeholder | SQL, keys?: string[]) {
  const columns = Object.entries(getTableColumns(table)).filter(([key, column]) =>
    keys ? keys.includes(key) : !column.generatedIdentity,
  );
  const shape = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const names = columns.map(([, column]) => column.name);
  return {
    source: sql`jsonb_to_recordset(${rows}::jsonb) as given(${sql.raw(shape.join(", "))})`,
    columnsOf: (prefix: string) => sql.raw(names.map((name) => `${prefix}"${name}"`).join(", ")),
  };
}

export function insertRows(table: Table, rows: Placeholder | SQL, condition: SQL): SQL {
  const { source, columnsOf } = givenRows(table, rows);
  return sql`insert into ${table} (${columnsOf("")}) select * from ${source} where ${condition}`;
}

/** A row that meets another on `uniqueKey` replaces it. */
export function upsertRows(table: Table, rows: Placeholder, condition: SQL, uniqueKey: SQL): SQL {
  const { columnsOf } = givenRows(table, rows);
  return sql`${insertRows(table, rows, condition)}
    on conflict ${uniqueKey} do update set (${columnsOf("")}) = row(${columnsOf("excluded.")})`;
}

export function deleteRows<Target extends Table>(
  table: Target,
  keys: (keyof Target["$inferSelect"] & string)[],
  rows: Placeholder | SQL,
  condition: SQL,
): SQL {
  const { source, columnsOf } = givenRows(table, rows, keys);
  return sql`
    delete from ${table} where (${columnsOf("")}) in (select * from ${source}) and ${condition}`;
}
