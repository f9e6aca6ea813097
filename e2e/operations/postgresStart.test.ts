import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { MIGRATION_LOCK } from "@shiftpoints/backend/infra/database/migratePostgres";
import { openClient } from "@shiftpoints/backend/infra/database/postgresClient";
import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { freePort, runSql } from "@shiftpoints/backend/test/postgres";
import { expect, onTestFinished, test, vi } from "vitest";

import { expectRefusal, serveCommand, spawnCommand } from "./command";
import { onPostgres } from "./databases";

/** PgBouncer on loopback, in front of a test's database. Gives the address to use in its place. */
async function behindPgBouncer(databaseUrl, settings) {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const config = join(tempFolder(), "pgbouncer.ini");
  const lines = [
    "[databases]",
    `shiftpoints = host=127.0.0.1 port=${url.port} user=shiftpoints`,
    "[pgbouncer]",
    "listen_addr = 127.0.0.1",
    `listen_port = ${port}`,
    "unix_socket_dir =",
    "auth_type = any",
    ...settings,
  ];
  writeFileSync(config, lines.join("\n"));
  // It refuses to run as root. Debian installs it in /usr/sbin.
  const user = process.getuid() === 0 ? ["--user", "postgres"] : [];
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const pooler = spawn("pgbouncer", [...user, config], { env, stdio: "ignore" });
  await once(pooler, "spawn");
  onTestFinished(() => pooler.kill("SIGKILL") && once(pooler, "exit"));

  url.port = String(port);
  await vi.waitFor(() => runSql(url.href, "select"), { timeout: 30_000 });
  return url.href;
}

test("PgBouncer is refused by name in transaction mode, and works in session mode", async () => {
  const { env } = await onPostgres();
  const through = async (...settings) => ({
    ...env,
    DATABASE_URL: await behindPgBouncer(env.DATABASE_URL, settings),
  });

  const pooled = await through("pool_mode = transaction");
  await expectRefusal([], pooled, "transaction mode, such as PgBouncer");
  await expectRefusal(["backup"], pooled, "transaction mode, such as PgBouncer");
  const rotating = await through("pool_mode = transaction", "server_round_robin = 1");
  // Two transactions that are open together give the pooler two processes to hand round.
  const clients = await Promise.all([1, 2].map(() => openClient(rotating.DATABASE_URL)));
  for (const step of ["begin", "commit"]) for (const client of clients) await client.query(step);
  for (const client of clients) await client.end();
  await expectRefusal([], rotating, "transaction mode, such as PgBouncer");
  expect(
    await runSql(env.DATABASE_URL, "select from pg_locks where locktype = 'advisory'"),
  ).toEqual([]);

  const server = await serveCommand({ env: await through("pool_mode = session") });
  const manager = await server.createCompany();
  await Promise.all(
    Array.from({ length: 12 }, async () =>
      server.complete(manager, await server.assign(manager, manager)),
    ),
  );
  expect((await server.ok(manager, "GET /days/2027-01-06")).completed).toBe(12);
});

test("a start that waits for a lock names the session that holds it, and then goes on", async () => {
  const { env } = await onPostgres();
  const holder = await openClient(env.DATABASE_URL);
  await holder.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);

  const { output } = spawnCommand([], { env });
  await expect
    .poll(() => output.stdout)
    .toContain(`select pg_terminate_backend(${holder.processID})`);
  await holder.end();
  await expect.poll(() => output.stdout).toContain("Shiftpoints is at");
});

test("with a private authority, the start says what to set, and that works", async () => {
  const { env, postgres } = await onPostgres();
  const [{ data_directory: data }] = await runSql(postgres.url, "show data_directory");
  const certify = (name, ...options) =>
    execFileSync(
      "openssl",
      [
        "req",
        "-x509",
        "-newkey",
        "rsa:2048",
        "-nodes",
        "-subj",
        `/CN=${name}`,
        "-keyout",
        `${name}.key`,
        "-out",
        `${name}.crt`,
        ...options,
      ],
      { cwd: data, stdio: "pipe" },
    );
  certify("ca");
  certify("server", "-CA", "ca.crt", "-CAkey", "ca.key", "-addext", "subjectAltName=DNS:localhost");
  const { uid, gid } = statSync(data);
  chownSync(join(data, "server.key"), uid, gid);
  await runSql(postgres.url, "alter system set ssl = on");
  await postgres.stop().then(postgres.start);

  const byAddress = `${env.DATABASE_URL}?sslmode=require`;
  const byName = byAddress.replace("127.0.0.1", "localhost");
  const trusted = `&sslrootcert=${join(data, "ca.crt")}`;
  await expectRefusal([], { ...env, DATABASE_URL: byName }, "Add sslrootcert=");
  await expectRefusal(
    [],
    { ...env, DATABASE_URL: byAddress + trusted },
    "use a host name from its certificate",
  );

  const server = await serveCommand({ env: { ...env, DATABASE_URL: byName + trusted } });
  await server.createCompany();
  expect(
    await runSql(
      postgres.url,
      "select distinct ssl from pg_stat_ssl join pg_stat_activity using (pid) where usename = 'shiftpoints'",
    ),
  ).toEqual([{ ssl: true }]);
  expect(server.output.stderr).toBe("");
});

test("/health fails while PostgreSQL takes no writes", async () => {
  const { env, postgres } = await onPostgres();
  const server = await serveCommand({ env });
  const status = async () => (await server.call(null, "GET /health")).status;
  const setReadOnly = (value) =>
    runSql(
      postgres.url,
      `alter system set default_transaction_read_only = ${value}`,
      "select pg_reload_conf()",
    );

  expect(await status()).toBe(200);
  await setReadOnly("on");
  await expect.poll(status).toBe(503);
  await setReadOnly("off");
  await expect.poll(status).toBe(200);
});
