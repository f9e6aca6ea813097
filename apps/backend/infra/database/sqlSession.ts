import type pg from "pg";

export type SendQuery = (query: pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>;

/** Runs plain SQL and gives its rows, with each value as PostgreSQL's own text for it. */
export type RunSql = (statement: string) => Promise<(string | null)[][]>;

/** One connection to either database, for backups and upkeep. */
export type SqlSession = {
  run: RunSql;
  /** Sees the data as of one moment, and commits unless the work throws. */
  transact<Result>(work: (run: RunSql) => Promise<Result>): Promise<Result>;
};

const AS_TEXT = { rowMode: "array", types: { getTypeParser: () => String } };

export const runOver =
  (send: SendQuery): RunSql =>
  async (text) =>
    (await send({ text, ...AS_TEXT })).rows;

export const sqlSessionOver = (
  send: SendQuery,
  transaction: <Result>(work: (send: SendQuery) => Promise<Result>) => Promise<Result>,
): SqlSession => ({
  run: runOver(send),
  transact: (work) => transaction((inside) => work(runOver(inside))),
});
