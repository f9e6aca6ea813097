import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { appendFile, chown, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";

import pg from "pg";

const run = promisify(execFile);
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

async function findBinaries() {
  const configured = await run("pg_config", ["--bindir"]).catch(() => ({ stdout: "" }));
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? "").split(delimiter),
    configured.stdout.trim(),
    ...versions.sort((a, b) => Number(b) - Number(a)).map((v) => join(DEBIAN_VERSIONS, v, "bin")),
  ].find((candidate) => candidate && existsSync(join(candidate, "initdb")));
  if (!folder)
    throw new Error("PostgreSQL's initdb was not found. Install PostgreSQL 15 or later.");
  return folder;
}

/** PostgreSQL refuses to run as root. */
async function serverAccount() {
  if (process.getuid?.() !== 0) return null;
  const idOf = async (flag: string) => Number((await run("id", [flag, "postgres"])).stdout);
  return { uid: await idOf("-u"), gid: await idOf("-g") };
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Runs statements in turn on one connection, and gives the last one's rows. */
export async function runSql(url: string, ...statements: string[]) {
  // A lost connection also fails the statement that meets it.
  const client = new pg.Client(url).on("error", () => {});
  await client.connect();
  try {
    let rows = [];
    for (const statement of statements) ({ rows } = await client.query(statement));
    return rows;
  } finally {
    await client.end();
  }
}

/** A new database on the server at `url`, empty or copied from a template. Gives its address. */
export async function createDatabase(url: string, template = "template0"): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(url, `create database ${name} template ${template}`);
  return new URL(name, url).href;
}

/** A throwaway cluster on loopback. It syncs to disk only if `durable`. */
export async function startPostgres({ durable = false, settings = [] as string[] } = {}) {
  const binaries = await findBinaries();
  const account = await serverAccount();
  const folder = await mkdtemp(join(tmpdir(), "shiftpoints-postgres-"));
  if (account) await chown(folder, account.uid, account.gid);
  const data = join(folder, "data");
  const tool = (name: string, ...args: string[]) =>
    run(join(binaries, name), ["-D", data, ...args], { cwd: folder, ...account });

  const port = await freePort();
  await tool("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  const lines = [
    `port = ${port}`,
    "listen_addresses = '127.0.0.1'",
    "unix_socket_directories = ''",
    `fsync = ${durable}`,
    // Not UTC and not a whole hour, so that nothing can lean on the server's zone.
    "timezone = 'Asia/Kathmandu'",
    ...settings,
  ];
  await appendFile(join(data, "postgresql.conf"), `\n${lines.join("\n")}\n`);

  const start = () => tool("pg_ctl", "start", "--wait", "-l", join(folder, "log"));
  /** "immediate" is a crash: nothing is flushed, and the next start recovers. */
  const stop = (mode: "fast" | "immediate" = "fast") =>
    tool("pg_ctl", "stop", "--wait", "-m", mode);
  await start();

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    url,
    binaries,
    start,
    stop,
    createDatabase: (template?: string) => createDatabase(url, template),
    /** Stops the cluster and deletes it. */
    async remove() {
      if (existsSync(join(data, "postmaster.pid"))) await stop("immediate");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
