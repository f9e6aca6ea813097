import { randomUUID } from "node:crypto";

import type { HoldRows } from "./snapshot";

/** For a PostgreSQL server, where a backup has its own connection and may take its time to begin. */
export const holdByCursors: HoldRows = async (runInTransaction, tables) => {
  const id = randomUUID();
  const cursorOf = (oid: string) => `"${id} ${oid}"`;
  for (const { oid, name, columns } of tables) {
    await runInTransaction(
      `DECLARE ${cursorOf(oid)} NO SCROLL CURSOR WITH HOLD FOR SELECT ${columns} FROM ${name}`,
    );
  }
  return {
    async *read(run, { oid }, most) {
      const fetchRows = () => run(`FETCH ${most} FROM ${cursorOf(oid)}`);
      for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) yield rows;
    },
    async release(run) {
      for (const { oid } of tables) await run(`CLOSE ${cursorOf(oid)}`);
    },
  };
};
