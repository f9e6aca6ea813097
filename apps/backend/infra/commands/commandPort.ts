import { randomUUID } from "node:crypto";
import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";

import type { HttpBindings } from "@hono/node-server";
import { type Handler, Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import * as z from "zod/mini";

import { writePrivateFile } from "../files";
import { listen } from "../web/listen";

// Only the running server can open the embedded database, so a command asks it, on a loopback
// port of its own. The key is in the data folder: whoever can read it has the data anyway.
const addressFile = (dataDir: string) => join(dataDir, "command-port.json");
const addressSchema = z.object({ url: z.url(), key: z.string() });

export type CommandAnswer = Handler<{ Bindings: HttpBindings }>;

/** The server's side. `answers` has a handler for each command, by its name. */
export async function answerCommands(dataDir: string, answers: Record<string, CommandAnswer>) {
  const key = randomUUID();
  const app = new Hono<{ Bindings: HttpBindings }>().use(bearerAuth({ token: key }));
  for (const [command, answer] of Object.entries(answers)) app.post(`/${command}`, answer);

  const listener = await listen(app.fetch, "127.0.0.1", 0);
  const close = () => rm(addressFile(dataDir), { force: true }).finally(listener.close);
  await writePrivateFile(addressFile(dataDir), JSON.stringify({ url: listener.url, key })).catch(
    (error) => close().then(() => Promise.reject(error)),
  );
  return { close };
}

/** The command's side. Throws unless the server says yes. */
export async function askServer(dataDir: string, command: string, body?: string) {
  const { url, key } = addressSchema.parse(
    JSON.parse(await readFile(addressFile(dataDir), "utf8")),
  );
  const headers = { Authorization: `Bearer ${key}` };
  const response = await fetch(`${url}/${command}`, { method: "POST", headers, body });
  if (!response.ok) throw new Error(await response.text());
  return response;
}
