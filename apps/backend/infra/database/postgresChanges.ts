import { setInterval as every, setTimeout as sleep } from "node:timers/promises";

import pg from "pg";

import { CHANGES_CHANNEL, type ChangeListener, listenForChanges, type Topic } from "./changes";
import { CONNECT_TIMEOUT_MS, ignoreError, openClient, verifyingUrl } from "./postgresClient";

/** Has the trigger tell this connection of a change, in a notice with that code, and not NOTIFY. */
export const RELAY_CHANGES = "set shiftpoints.relays_changes = on";
const CHANGE_NOTICE = "SP001";

const GATHER_MS = 20;
const RETRY_MS = 500;
/** A connection that died without a word is found out by using it. */
const PROBE_EVERY_MS = 10_000;

/**
 * A transaction that calls NOTIFY holds one lock of the whole server until its commit is on the
 * disk, so completions would sync one at a time. The pool's writes are therefore announced
 * afterwards, many in one statement that has nothing to sync. If the process dies in between, the
 * change is found when a wait ends.
 */
export function relayChanges(pool: pg.Pool, url: string) {
  // A connection of its own, so that news never queues behind requests.
  const teller = new pg.Pool({
    connectionString: verifyingUrl(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: 60_000,
    max: 1,
  }).on("error", ignoreError);
  const uncommitted = new WeakMap<pg.PoolClient, Topic[]>();
  const untold = new Set<Topic>();
  let telling: Promise<void> | undefined;
  let isClosing = false;

  async function tellAll() {
    while (untold.size > 0) {
      const topics = [...untold];
      untold.clear();
      try {
        await teller.query("select pg_notify($1, unnest($2::text[]))", [CHANGES_CHANNEL, topics]);
        await sleep(GATHER_MS);
      } catch {
        if (isClosing) break;
        for (const topic of topics) untold.add(topic);
        await sleep(RETRY_MS);
      }
    }
    telling = undefined;
  }

  pool.on("connect", (client) => {
    const topics: Topic[] = [];
    uncommitted.set(client, topics);
    client.on("notice", ({ code, message = "" }) => {
      if (code === CHANGE_NOTICE) topics.push(...(message.split(" ") as Topic[]));
    });
  });

  // A connection comes back when its transaction has ended. After a rollback, waking does no harm.
  pool.on("release", (_error, client) => {
    for (const topic of uncommitted.get(client)?.splice(0) ?? []) untold.add(topic);
    if (untold.size > 0) telling ??= tellAll();
  });

  return {
    /** Tells what is left. */
    async close() {
      isClosing = true;
      await telling;
      await teller.end();
    },
  };
}

async function listenUntilLost(url: string, listener: ChangeListener, closed: AbortSignal) {
  const client = await openClient(url, {
    application_name: "shiftpoints listener",
    query_timeout: CONNECT_TIMEOUT_MS,
  });
  const lost = new AbortController();
  client.on("error", () => lost.abort());
  try {
    await listenForChanges(client, listener);
    const signal = AbortSignal.any([closed, lost.signal]);
    for await (const _ of every(PROBE_EVERY_MS, null, { signal })) await client.query("select");
  } finally {
    await client.end();
  }
}

/** Listens on a connection of its own, and opens another whenever that is lost. */
export async function keepListening(url: string, listener: ChangeListener, closed: AbortSignal) {
  while (!closed.aborted) {
    await listenUntilLost(url, listener, closed).catch(ignoreError);
    await sleep(RETRY_MS, null, { signal: closed }).catch(ignoreError);
  }
}
