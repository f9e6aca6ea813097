import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { startSmtpServer } from "@shiftpoints/backend/infra/mail/test/smtpServer";
import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { freePort } from "@shiftpoints/backend/test/postgres";
import { expect, test } from "vitest";

import { version } from "../../package.json";
import { expectRefusal, runCommand, serveCommand } from "./command";
import { onAnyDatabase, onEmbedded } from "./databases";

test("--help and --version answer without touching anything", async () => {
  const options = { cwd: tempFolder(), env: { PORT: "not a port" } };
  expect(await runCommand(["--version"], options)).toMatchObject({
    code: 0,
    stdout: `${version}\n`,
  });
  expect(await runCommand(["--help"], options)).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/backup.*restore.*DATABASE_URL/s),
  });
  expect(readdirSync(options.cwd)).toEqual([]);
});

test("a wrong command, option or setting is one line, and starts nothing", async () => {
  const env = { DATA_DIR: tempFolder() };
  await expectRefusal(["bakcup"], env, "See --help");
  await expectRefusal(["restore"], env, "restore FILE");
  await expectRefusal(["--port", "80"], env, "Unknown option '--port'");
  await expectRefusal([], { ...env, PORT: "eighty" }, "PORT must be a whole number");
  expect(readdirSync(env.DATA_DIR)).toEqual([]);
  await expectRefusal([], { DATA_DIR: join(import.meta.filename, "data") }, "not a directory");
});

test("a busy port, a locked folder and an unreachable database are each named", async () => {
  const { env } = await onEmbedded();
  const first = await serveCommand({ env });
  const PORT = new URL(first.url).port;
  await expectRefusal([], env, `${env.DATA_DIR} is in use by process ${first.child.pid}`);
  await expectRefusal(
    [],
    { ...(await onEmbedded()).env, PORT },
    `Port ${PORT} on 127.0.0.1 is in use`,
  );

  const address = `127.0.0.1:${await freePort()}`;
  const DATABASE_URL = `postgres://ana:s3cret@${address}/tasks`;
  const line = await expectRefusal([], { ...env, DATABASE_URL }, `the database at ${address}`);
  expect(line).not.toContain("s3cret");
  expect((await first.call(null, "GET /health")).status).toBe(200);
});

test("a first start says where things are, keeps its files private and stops cleanly", async () => {
  const cwd = tempFolder();
  const dataDir = join(cwd, "data");
  const first = await serveCommand({ cwd, env: {} });
  const person = await first.signUp();
  await first.ok(null, "POST /auth/reset", { email: person.email });
  const startLine = `Shiftpoints is at ${first.url}/app/ (data in ${dataDir}; mail is written to ${dataDir}/mail)\n`;
  const { stdout, ...ending } = await first.kill("SIGINT");
  const [firstLine, ...logLines] = stdout.split(/(?<=\n)/);
  expect({ ...ending, firstLine }).toEqual({ code: 0, firstLine: startLine, stderr: "" });
  expect(logLines.map((line) => JSON.parse(line).route)).toEqual([
    "POST /auth/sign-up",
    "POST /auth/reset",
  ]);

  const names = [".", ...readdirSync(dataDir, { recursive: true })];
  expect(names).toContain("backups/daily-2027-01-06.sql.gz");
  expect(names).toContainEqual(expect.stringMatching(/^mail\/.*\.txt$/));
  // Inside the database's own private folder, PostgreSQL chooses the modes.
  const ours = names.filter((name) => !name.startsWith("database/"));
  expect(ours.filter((name) => statSync(join(dataDir, name)).mode & 0o077)).toEqual([]);

  const second = await serveCommand({ cwd, env: {} });
  expect((await second.ok(person, "GET /me")).user.email).toBe(person.email);
  expect(await second.kill("SIGTERM")).toMatchObject({ code: 0, stderr: "" });
});

test("a reset link goes out through SMTP_URL, leads to PUBLIC_URL and works", async () => {
  const smtp = await startSmtpServer();
  const { env } = await onAnyDatabase();
  const server = await serveCommand({
    env: { ...env, SMTP_URL: smtp.url, PUBLIC_URL: "https://tasks.example.com" },
  });
  const { email } = await server.signUp();
  await server.ok(null, "POST /auth/reset", { email });

  await expect
    .poll(() => smtp.inbox)
    .toMatchObject([{ from: "no-reply@tasks.example.com", to: [email] }]);
  const [, token] = smtp.inbox[0].text.match(
    /https:\/\/tasks\.example\.com\/app\/reset\?token=(\S+)/,
  );
  await server.ok(null, "POST /auth/reset/confirm", { token, password: "a new password" });
  const signIn = await server.call(null, "POST /auth/sign-in", {
    email,
    password: "a new password",
  });
  expect(signIn.status).toBe(200);
  expect(readdirSync(env.DATA_DIR)).not.toContain("mail");
});
