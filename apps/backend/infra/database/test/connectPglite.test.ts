import { PGlite } from "@electric-sql/pglite";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { MIGRATIONS_DIR } from "../../../paths";
import { connectPglite } from "../connect";
import { isUnreachable } from "../database";

const pglite = new PGlite();
const { db, transaction, close } = await connectPglite(pglite, MIGRATIONS_DIR);
await pglite.exec("create table numbers (n int primary key)");

const insert = (session, n: number) => session.execute(sql`insert into numbers values (${n})`);
const stored = async () =>
  (await pglite.query("select n from numbers order by n")).rows.map(({ n }) => n);

test("a statement is prepared once, and works again after it failed", async () => {
  await insert(db, 1);
  await expect(insert(db, 1)).rejects.toMatchObject({ cause: { code: "23505" } });
  await expect(db.execute(sql`select from nowhere`)).rejects.toMatchObject({
    cause: { code: "42P01" },
  });
  await transaction((tx) => insert(tx, 2));

  expect(await stored()).toEqual([1, 2]);
  const { rows } = await pglite.query("select statement from pg_prepared_statements");
  expect(rows).toEqual([{ statement: "insert into numbers values ($1)" }]);
});

test("a statement sent during another's transaction is not rolled back with it", async () => {
  await pglite.exec("delete from numbers");
  let outside: Promise<unknown>;

  const failing = transaction(async (tx) => {
    await insert(tx, 1);
    outside = insert(db, 2).execute();
    await insert(tx, 3);
    await insert(tx, 3);
  });

  await expect(failing).rejects.toThrow();
  await outside;
  expect(await stored()).toEqual([2]);
});

test("once closed, it is unreachable", async () => {
  await close();

  expect(isUnreachable(await insert(db, 9).catch((error) => error))).toBe(true);
});
