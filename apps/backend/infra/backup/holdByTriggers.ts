import { randomUUID } from "node:crypto";

import type { RunSql } from "../database/sqlSession";
import type { HoldRows, Table } from "./snapshot";

// The embedded database has one connection, so requests would wait for any copy of its rows.
// Nothing is copied, then. While a backup runs, triggers note each place on disk (a `ctid`) at its
// first change, with the row that was there, if any. The backup takes the noted rows, and those at
// all other places as they stand. Only VACUUM FULL and CLUSTER move rows, and we run neither.

const PREFIX = "backup_under_way_";
const PAGES_PER_READ = 8;

const createNotes = (schema: string) => [
  `CREATE SCHEMA ${schema}`,
  `CREATE TABLE ${schema}.notes (source oid, place tid, was text, PRIMARY KEY (source, place))`,
  `CREATE FUNCTION ${schema}.note() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF TG_OP <> 'INSERT' THEN
      INSERT INTO ${schema}.notes VALUES (TG_RELID, OLD.ctid, OLD::text) ON CONFLICT DO NOTHING;
    END IF;
    IF TG_OP <> 'DELETE' THEN
      INSERT INTO ${schema}.notes VALUES (TG_RELID, NEW.ctid, NULL) ON CONFLICT DO NOTHING;
    END IF;
    RETURN NULL;
  END $$`,
];

function selectAsItWas(schema: string, { oid, name, columns }: Table, firstPage: number) {
  const inPages = (place: string) =>
    `${place} >= '(${firstPage},0)' AND ${place} < '(${firstPage + PAGES_PER_READ},0)'`;
  return `
    WITH noted AS (SELECT * FROM ${schema}.notes WHERE source = ${oid} AND ${inPages("place")})
    SELECT ${columns} FROM (
      SELECT ctid AS place_on_disk, * FROM ${name}
      WHERE ${inPages("ctid")} AND ctid NOT IN (SELECT place FROM noted)
      UNION ALL
      SELECT noted.place, earlier.* FROM noted, unnest(ARRAY[noted.was::${name}]) earlier
      WHERE noted.was IS NOT NULL
    ) held ORDER BY place_on_disk`;
}

export const holdByTriggers: HoldRows = async (runInTransaction, tables) => {
  const schema = `"${PREFIX}${randomUUID()}"`;
  const triggers = tables.map(
    ({ name }) => `CREATE TRIGGER ${schema} AFTER INSERT OR UPDATE OR DELETE ON ${name}
      FOR EACH ROW EXECUTE FUNCTION ${schema}.note()`,
  );
  await runInTransaction([...createNotes(schema), ...triggers].join(";"));
  return {
    async *read(run, table, most) {
      // A vacuum may have cut off pages whose rows are noted.
      const [[pages] = []] = await run(`
        SELECT greatest(
          pg_relation_size(${table.oid}) / current_setting('block_size')::int,
          (SELECT (max(place)::text::point)[0] + 1 FROM ${schema}.notes WHERE source = ${table.oid}))`);
      for (let page = 0; page < Number(pages); page += PAGES_PER_READ) {
        const select = selectAsItWas(schema, table, page);
        for (let offset = 0; ; offset += most) {
          const rows = await run(`${select} LIMIT ${most} OFFSET ${offset}`);
          if (rows.length > 0) yield rows;
          if (rows.length < most) break;
        }
      }
    },
    async release(run) {
      await run(`DROP SCHEMA ${schema} CASCADE`);
    },
  };
};

/** A kill during a backup leaves its triggers, which would go on taking notes. */
export async function releaseAbandonedHolds(run: RunSql) {
  const schemas = await run(`
    SELECT quote_ident(nspname) FROM pg_namespace WHERE starts_with(nspname, '${PREFIX}')`);
  for (const [schema] of schemas) await run(`DROP SCHEMA ${schema} CASCADE`);
}
