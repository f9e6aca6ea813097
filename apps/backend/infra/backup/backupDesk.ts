import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";

import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import * as z from "zod";

import { makePrivateFolder, writePrivateFile } from "../files";
import { OperatorError, reasonOf } from "../operatorError";
import { listen } from "../web/listen";
import { dumpTo } from "./dump";
import type { SqlSession } from "./session";

// Only the running server can read the embedded database, so the backup command asks it, on a
// loopback port of its own. The key is in the data folder: whoever can read it has the data anyway.
const deskFile = (dataDir: string) => join(dataDir, "backup-desk.json");
const handoverFolder = (dataDir: string) => join(dataDir, "handover");
const deskSchema = z.object({ url: z.url(), key: z.string() });

export async function openBackupDesk(dataDir: string, session: SqlSession) {
  // An interrupted command leaves its copy behind.
  await rm(handoverFolder(dataDir), { recursive: true, force: true });
  await makePrivateFolder(handoverFolder(dataDir));
  const key = randomUUID();
  const app = new Hono().post("/", bearerAuth({ token: key }), (context) => {
    const name = `${randomUUID()}.sql`;
    return dumpTo(join(handoverFolder(dataDir), name), session).then(
      () => context.text(name),
      (error) => context.text(reasonOf(error), 500),
    );
  });
  const listener = await listen(app.fetch, "127.0.0.1", 0);
  const close = () => rm(deskFile(dataDir), { force: true }).finally(listener.close);
  await writePrivateFile(deskFile(dataDir), JSON.stringify({ url: listener.url, key })).catch(
    (error) => close().then(() => Promise.reject(error)),
  );
  return { close };
}

async function askDesk(dataDir: string) {
  const { url, key } = deskSchema.parse(JSON.parse(await readFile(deskFile(dataDir), "utf8")));
  const response = await fetch(url, {
    method: "POST",
    headers: { Authorization: `Bearer ${key}` },
  });
  if (!response.ok) throw new Error(await response.text());
  return join(handoverFolder(dataDir), await response.text());
}

export async function dumpThroughDesk(file: string, dataDir: string) {
  const handover = await askDesk(dataDir).catch((error) => {
    throw new OperatorError(
      `The process using ${dataDir} gave no backup (${reasonOf(error)}). If it is starting, try again.`,
    );
  });
  await writePrivateFile(file, createReadStream(handover)).finally(() => rm(handover));
}
