import { statSync } from "node:fs";
import { join } from "node:path";

import { openEmbedded } from "@shiftpoints/backend/infra/database/embedded";
import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { runSql } from "@shiftpoints/backend/test/postgres";
import { expect, test } from "vitest";

import { runCommand, serveCommand } from "./command";
import { onEmbedded, onPostgres } from "./databases";

const PHOTOS = 300;
const PHOTO_BYTES = 320_000;
const SMALL_HEAP = { NODE_OPTIONS: "--max-old-space-size=96" };

const DIGEST = "SELECT md5(string_agg(md5(jpeg), '' ORDER BY id)) FROM photos";

/** Gives the photos' digest. Like real ones, they do not compress. */
async function storePhotos(dataDir) {
  const pglite = await openEmbedded(dataDir);
  await pglite.exec(`
    INSERT INTO users (email, password_hash, display_name, prefs, created_at)
      SELECT n || '@example.com', '', '', '{}', now() FROM generate_series(1, ${PHOTOS}) n;
    INSERT INTO photos (id, user_id, jpeg) SELECT id, id, uuid_send(id) || noise FROM users,
      (SELECT string_agg(sha256(int4send(n)), '') noise FROM generate_series(1, ${PHOTO_BYTES / 32}) n) t`);
  return (await pglite.query(DIGEST).finally(() => pglite.close())).rows;
}

test("photos larger than the heap are backed up while served, compressed, and restored", {
  timeout: 600_000,
}, async () => {
  const env = { ...(await onEmbedded()).env, ...SMALL_HEAP };
  // The first start makes the tables.
  await (await serveCommand({ env })).kill("SIGTERM");
  const digest = await storePhotos(env.DATA_DIR);
  const server = await serveCommand({ env });

  const file = join(tempFolder(), "photos.sql.gz");
  expect(await runCommand(["backup", file], { env })).toMatchObject({ code: 0, stderr: "" });
  // As text they take twice their size.
  expect(statSync(file).size).toBeLessThan(1.3 * PHOTOS * PHOTO_BYTES);
  expect(await server.kill("SIGTERM")).toMatchObject({ stderr: "" });

  const target = { ...(await onPostgres()).env, ...SMALL_HEAP };
  expect(await runCommand(["restore", file], { env: target })).toMatchObject({ code: 0 });
  expect(await runSql(target.DATABASE_URL, DIGEST)).toEqual(digest);
});
