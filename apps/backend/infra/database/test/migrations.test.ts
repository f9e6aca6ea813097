import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { expect, test } from "vitest";

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

test("each migration is dated after the one before, since an upgrade skips one that is not", () => {
  const dates = migrations.map(({ folderMillis }) => folderMillis);

  expect(dates).toEqual([...new Set(dates)].sort((a, b) => a - b));
});

// An upgrade and a restore are each one transaction, in which PostgreSQL refuses such a value.
test("no migration adds a value to an enum; 0002 shows how to make the type afresh", () => {
  const statements = migrations.flatMap(({ sql }) => sql);

  expect(statements.filter((sql) => /ADD\s+VALUE/i.test(sql))).toEqual([]);
});
