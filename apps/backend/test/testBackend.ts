import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { setImmediate } from "node:timers/promises";
import { fileURLToPath } from "node:url";

import { PGlite } from "@electric-sql/pglite";
import { serve } from "@hono/node-server";
import { dateAt } from "@shiftpoints/rules";
import { pino } from "pino";

import { createBackend } from "../app";
import { connectPglite, connectPostgres } from "../infra/database/connect";
import type { Database } from "../infra/database/database";
import type { PushDelivery } from "../infra/push/pushDelivery";

export const MIGRATIONS = fileURLToPath(
  new URL("../../../infra/drizzle/migrations", import.meta.url),
);
export const PASSWORD = "correct horse";
/** A Wednesday, and the "today" of the worked example in the docs. */
export const START = "2027-01-06T09:00:00.000Z";

type Options = {
  /** A PostgreSQL database to use. Without it or `database`, a new in-memory PGlite. */
  databaseUrl?: string;
  database?: Database;
  now?: string | number;
  pushDelivery?: PushDelivery;
};

/** Stands still until it is moved. */
function createClock(start: string | number) {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set(moment: string | number) {
      now = new Date(moment).getTime();
    },
    advance(ms: number) {
      now += ms;
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/** The real backend with a settable clock, captured mail and logs, and shortcuts for setting up. */
export async function createTestBackend(options: Options = {}) {
  const database =
    options.database ??
    (options.databaseUrl
      ? await connectPostgres(options.databaseUrl, MIGRATIONS)
      : await connectPglite(new PGlite(), MIGRATIONS));
  const clock = createClock(options.now ?? START);
  const mail = [];
  const logs: string[] = [];
  const servers = [];
  let publicUrl = "https://shiftpoints.example.com";

  const { app, jobs } = createBackend({
    database,
    clock: clock.now,
    mailer: { send: async (message) => void mail.push(message) },
    logger: pino({ level: "trace" }, { write: (line) => logs.push(line) }),
    publicUrl: () => publicUrl,
    pushDelivery: options.pushDelivery,
  });

  /** `route` is like "GET /week". Bytes and strings are sent as they are, anything else as JSON. */
  async function call(person: { token: string } | null, route: string, body?, headers = {}) {
    const [method, path] = route.split(" ");
    const isRaw = typeof body === "string" || body instanceof Uint8Array;
    const response = await app.request(path, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: { ...(person && { authorization: `Bearer ${person.token}` }), ...headers },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      response.headers.get("content-type") === "application/json" &&
      !response.headers.has("content-encoding");
    // Mail leaves just after the answer.
    await setImmediate();
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** The body of a call that must succeed. */
  async function ok(person: { token: string } | null, route: string, body?) {
    const answer = await call(person, route, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${route} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
  }

  async function signUp(displayName = "Ana", email = `${randomUUID()}@example.com`) {
    const credentials = { email, password: PASSWORD };
    const { token, user } = await ok(null, "POST /auth/sign-up", { ...credentials, displayName });
    return { ...credentials, displayName, token, userId: user.id };
  }

  /** A new company's manager, with `company` and its `taskTypes`. */
  async function createCompany({ name = "Hotel Demo", timeZone = "UTC", manager = "Maria" } = {}) {
    const person = await signUp(manager);
    const { company } = await ok(person, "POST /companies", { name, timeZone });
    const { taskTypes } = await ok(person, "GET /task-types");
    return { ...person, company, taskTypes };
  }

  type Manager = Awaited<ReturnType<typeof createCompany>>;

  async function hire(manager: Manager, displayName = "Ana", email?: string) {
    const person = await signUp(displayName, email);
    const { code } = await ok(manager, "POST /invites");
    await ok(person, "POST /join", { code });
    return person;
  }

  /** A valid body for POST /tasks: 30 minutes and 20 points today, unless `fields` differ. */
  const taskFor = (manager: Manager, assignee: { userId: string }, fields = {}) => ({
    assigneeId: assignee.userId,
    title: "Clean room 101",
    typeId: manager.taskTypes[0].id,
    date: dateAt(clock.now(), manager.company.timeZone),
    start: "09:00",
    durationMin: 30,
    points: 20,
    ...fields,
  });

  return {
    app,
    jobs,
    database,
    clock,
    mail,
    logs,
    call,
    ok,
    signUp,
    createCompany,
    hire,
    taskFor,
    assign: (manager: Manager, assignee: { userId: string }, fields = {}) =>
      ok(manager, "POST /tasks", taskFor(manager, assignee, fields)),
    complete: (person: { token: string }, task: { id: string }, fields = {}) =>
      ok(person, `POST /tasks/${task.id}/complete`, fields),

    /** Serves the app on a free loopback port, and gives its address. */
    async listen() {
      const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
      servers.push(server);
      await once(server, "listening");
      publicUrl = `http://127.0.0.1:${server.address().port}`;
      return publicUrl;
    },

    async close() {
      for (const server of servers) server.close().closeAllConnections();
      await database.close();
    },
  };
}
