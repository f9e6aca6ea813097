import pg from "pg";

import { OperatorError, reasonOf } from "../operatorError";

export const CONNECT_TIMEOUT_MS = 4_000;

/** A lost connection also fails the statement that meets it, and that is where it is answered. */
export const ignoreError = () => {};

/** `pg` verifies the certificate in these modes too, and warns at length that it will stop doing so. */
export function verifyingUrl(url: string) {
  if (new URL(url).searchParams.has("uselibpqcompat")) return url;
  return url.replace(/([?&]sslmode=)(prefer|require|verify-ca)\b/, "$1verify-full");
}

const UNKNOWN_AUTHORITY = /unable to (verify|get)|self.signed certificate/i;
const WRONG_NAME = /does not match certificate/i;

function adviceFor(reason: string) {
  if (UNKNOWN_AUTHORITY.test(reason)) {
    return " Add sslrootcert=/path/to/ca.pem to DATABASE_URL, naming the certificate of the authority that signed the server's.";
  }
  return WRONG_NAME.test(reason) ? " In DATABASE_URL, use a host name from its certificate." : "";
}

export function unusablePostgres(url: string, error: unknown) {
  const reason = reasonOf(error);
  return new OperatorError(
    `Cannot use the database at ${new URL(url).host} (DATABASE_URL): ${reason}.${adviceFor(reason)}`,
  );
}

export async function openClient(url: string, config: pg.ClientConfig = {}) {
  const client = new pg.Client({
    connectionString: verifyingUrl(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...config,
  });
  await client.on("error", ignoreError).connect();
  return client;
}

export async function backendPidOf(client: pg.Client): Promise<number> {
  return (await client.query("select pg_backend_pid() as pid")).rows[0].pid;
}

/**
 * Prepared statements, settings, the migration's lock and a backup's cursors all belong to one
 * server process. A pooler that hands those round shows itself: two clients meet the same one, or
 * one client meets two.
 */
export async function refuseTransactionPooler(url: string) {
  const clients: pg.Client[] = [];
  try {
    const pids: number[] = [];
    for (const _ of [1, 2]) {
      const client = await openClient(url, { query_timeout: CONNECT_TIMEOUT_MS });
      clients.push(client);
      // Twice in a row: clients that took turns would each keep one of two rotating processes.
      pids.push(await backendPidOf(client), await backendPidOf(client));
    }
    const [first, firstAgain, second, secondAgain] = pids;
    if (first !== second && first === firstAgain && second === secondAgain) return;
    throw new Error(
      "it is a pooler in transaction mode, such as PgBouncer. " +
        "Connect to PostgreSQL itself, or set pool_mode = session",
    );
  } finally {
    for (const client of clients) await client.end();
  }
}
