import { randomUUID } from "node:crypto";
import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import type { HttpBindings } from "@hono/node-server";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import * as z from "zod";

import type { SqlSession } from "../database/sqlSession";
import { writePrivateFile } from "../files";
import { OperatorError, reasonOf } from "../operatorError";
import { listen } from "../web/listen";
import { requireRoomForBackup } from "./backupRoom";
import { dump } from "./dump";
import { saveBackup } from "./format";

// Only the running server can read the embedded database, so the backup command asks it, on a
// loopback port of its own. The key is in the data folder: whoever can read it has the data anyway.
const addressFile = (dataDir: string) => join(dataDir, "backup-port.json");
const addressSchema = z.object({ url: z.url(), key: z.string() });

/** The server's side. */
export async function answerBackupRequests(dataDir: string, session: SqlSession) {
  const key = randomUUID();
  const app = new Hono<{ Bindings: HttpBindings }>();
  app.post("/", bearerAuth({ token: key }), async (context) => {
    try {
      await requireRoomForBackup(dataDir, session);
    } catch (error) {
      return context.text(reasonOf(error), 500);
    }
    // A failure from here on breaks the connection, and the command then keeps no file.
    const sql = Readable.from(dump(session), { objectMode: false });
    await pipeline(sql, context.env.outgoing).catch(() => {});
    return RESPONSE_ALREADY_SENT;
  });

  const listener = await listen(app.fetch, "127.0.0.1", 0);
  const close = () => rm(addressFile(dataDir), { force: true }).finally(listener.close);
  await writePrivateFile(addressFile(dataDir), JSON.stringify({ url: listener.url, key })).catch(
    (error) => close().then(() => Promise.reject(error)),
  );
  return { close };
}

async function* dumpOfServer(dataDir: string) {
  try {
    const { url, key } = addressSchema.parse(
      JSON.parse(await readFile(addressFile(dataDir), "utf8")),
    );
    const response = await fetch(url, {
      method: "POST",
      headers: { Authorization: `Bearer ${key}` },
    });
    if (!response.ok || !response.body) throw new Error(await response.text());
    yield* response.body;
  } catch (error) {
    throw new OperatorError(
      `The process using ${dataDir} gave no backup (${reasonOf(error)}). If it is starting, try again.`,
    );
  }
}

/** The command's side. */
export const requestBackup = (file: string, dataDir: string) =>
  saveBackup(file, dumpOfServer(dataDir));
