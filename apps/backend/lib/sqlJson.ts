import { type SQL, sql } from "drizzle-orm";

/** A timestamp column as `toISOString()` writes it, for JSON that the database builds. */
export const isoText = (column: string): SQL =>
  sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** A subquery's rows as one JSON value, so that one statement can answer a whole screen. */
export const jsonRows = <Row>(rows: SQL) =>
  sql<Row[]>`(select coalesce(json_agg(item), '[]') from (${rows}) item)`;

/** `expression as "name"`, for each name. */
export const selectList = (columns: Record<string, SQL>): SQL =>
  sql.join(
    Object.entries(columns).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`),
    sql`, `,
  );
