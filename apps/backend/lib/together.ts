import DataLoader from "dataloader";
import { type SQL, sql } from "drizzle-orm";

import { type Preparable, prepared, type Queryable, type Slot } from "../infra/database/database";

/** Few, so that the server can answer some requests while the database reads for the next. */
const MOST_TOGETHER = 6;
/** The longest that a call waits for that many. */
const GATHER_MS = 4;

function createLoader<Item, Result>(
  runAll: (items: readonly Item[]) => Promise<Result[]>,
  maxBatchSize: number,
) {
  let underWay = 0;
  function run(items: readonly Item[]) {
    underWay++;
    return runAll(items).finally(() => underWay--);
  }

  let gathering: { calls: number; sendEarly?: () => void };
  function beginGathering(send: () => void) {
    gathering = { calls: 0 };
    if (underWay === 0) return void setImmediate(send);
    const timer = setTimeout(send, GATHER_MS);
    gathering.sendEarly = () => {
      clearTimeout(timer);
      setImmediate(send);
    };
  }

  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: beginGathering,
  });
  return (item: Item) => {
    const result = loader.load(item);
    if (++gathering.calls === MOST_TOGETHER) gathering.sendEarly?.();
    return result;
  };
}

/**
 * Hands the calls that are made at the same moment to `runAll`, which gives a result for each.
 * A call waits for others to come only while earlier ones are under way. Nothing is cached.
 */
export function together<Item, Result>(
  runAll: (db: Queryable, items: readonly Item[]) => Promise<Result[]>,
  most = MOST_TOGETHER,
) {
  const loaders = new WeakMap<Queryable, (item: Item) => Promise<Result>>();
  return (db: Queryable, item: Item): Promise<Result> => {
    const load = loaders.get(db) ?? createLoader<Item, Result>((items) => runAll(db, items), most);
    loaders.set(db, load);
    return load(item);
  };
}

/** A field for the select of `readTogether`: which of the requests a row answers. */
export const askedPlace = sql<number>`asked.place`;

/**
 * A small read of one row or none. Requests that come to it at the same moment share a statement,
 * and so the cost of setting it up.
 *
 * `build` selects from `asked`, a table with a row for each request and columns of these SQL types.
 * Values must be valid for their types, or the statement fails for all who share it.
 */
export function readTogether<Column extends string, Row extends { place: number }>(
  name: string,
  columnTypes: Record<Column, string>,
  build: (db: Queryable, asked: SQL) => Preparable<Row[]>,
) {
  type Asked = Record<Column, string | string[]>;

  const columns = Object.entries(columnTypes).map(([column, type]) => `"${column}" ${type}`);
  const shape = sql.raw(`asked(place int, ${columns.join(", ")})`);
  const select = prepared(name, (db, slot: Slot<{ asked: string }>) =>
    build(db, sql`jsonb_to_recordset(${slot("asked")}::jsonb) as ${shape}`),
  );

  return together(async (db, requests: readonly Asked[]) => {
    const asked = JSON.stringify(requests.map((request, place) => ({ place, ...request })));
    const rows = await select(db, { asked });
    return requests.map((_, place) => rows.find((row) => row.place === place));
  });
}
