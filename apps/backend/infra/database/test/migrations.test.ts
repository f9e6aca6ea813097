import { readMigrationFiles } from "drizzle-orm/migrator";
import { expect, test } from "vitest";

import { MIGRATIONS_DIR } from "../../../paths";

test("each migration is dated after the one before, since an upgrade skips one that is not", () => {
  const dates = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map((m) => m.folderMillis);

  expect(dates).toEqual([...new Set(dates)].sort((a, b) => a - b));
});
