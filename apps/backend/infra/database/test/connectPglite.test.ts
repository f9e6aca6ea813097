import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { sql } from "drizzle-orm";
import { integer, pgTable } from "drizzle-orm/pg-core";
import { expect, test } from "vitest";

import { emptyPglite } from "../../../test/sharedPglite";
import { connectPglite } from "../connect";
import { isUnreachable, prepared } from "../database";

const pglite = emptyPglite();
const { db, transaction, close } = await connectPglite(pglite, MIGRATIONS_DIR);
await pglite.exec("create table numbers (n int primary key)");

const numbers = pgTable("numbers", { n: integer() });
const insertNumber = prepared("insertNumber", (on, slot) =>
  on.insert(numbers).values({ n: slot("n") }),
);
const insert = (on, n: number) => insertNumber(on, { n });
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
  expect(rows).toEqual([{ statement: 'insert into "numbers" ("n") values ($1)' }]);
});

test("a statement sent during another's transaction is not rolled back with it", async () => {
  await pglite.exec("delete from numbers");
  let outside: Promise<unknown>;

  const failing = transaction(async (tx) => {
    await insert(tx, 1);
    outside = insert(db, 2);
    await insert(tx, 3);
    await insert(tx, 3);
  });

  await expect(failing).rejects.toThrow();
  await outside;
  expect(await stored()).toEqual([2]);
});

test("statements and transactions sent all at once each get their own answer", async () => {
  await pglite.exec("delete from numbers");
  const divide = async (on, n) => (await on.execute(sql`select 60 / ${n % 4}::int as n`)).rows[0].n;
  const keepUnlessFailing = (n) => transaction((tx) => insert(tx, n).then(() => divide(tx, n)));
  const all = Array.from({ length: 60 }, (_, n) => n);

  const answers = await Promise.all(
    all.map((n) => (n % 3 ? divide(db, n) : keepUnlessFailing(n)).catch(({ cause }) => cause.code)),
  );

  expect(answers).toEqual(all.map((n) => (n % 4 ? 60 / (n % 4) : "22012")));
  expect(await stored()).toEqual(all.filter((n) => n % 3 === 0 && n % 4));
});

test("once closed, it is unreachable", async () => {
  await close();

  expect(isUnreachable(await insert(db, 9).catch((error) => error))).toBe(true);
});
