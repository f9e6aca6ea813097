import { randomUUID } from "node:crypto";

import { openEmbedded } from "@shiftpoints/backend/infra/database/embedded";
import { runSql } from "@shiftpoints/backend/test/postgres";
import { expect, test } from "vitest";

import { serveCommand } from "./command";
import { DATABASES, onPostgres } from "./databases";

const ROUNDS = 30;
const WRITERS = 4;

/** Assigns and completes until the server goes, noting each write that was answered. */
async function writeUntilKilled(server, manager, employee, answered, onAnswer) {
  try {
    for (;;) {
      const { id } = await server.assign(manager, employee);
      answered.set(id, null);
      onAnswer();
      const note = randomUUID();
      await server.complete(employee, { id }, { note });
      answered.set(id, note);
      onAnswer();
    }
  } catch (error) {
    // Only a lost connection ends the load; a refusal is a failure.
    if (!(error instanceof TypeError)) throw error;
  }
}

const UNMATCHED_CREDITS = `
  SELECT tasks.id FROM tasks FULL JOIN (SELECT * FROM point_entries WHERE kind = 'task') credits
    ON credits.task_id = tasks.id
  WHERE credits.amount IS DISTINCT FROM (CASE WHEN completed_at IS NOT NULL THEN points END)`;

async function queryStopped(env, sql) {
  if (env.DATABASE_URL) return runSql(env.DATABASE_URL, sql);
  const pglite = await openEmbedded(env.DATA_DIR);
  return (await pglite.query(sql).finally(() => pglite.close())).rows;
}

test.for(DATABASES)(
  "after each of 30 kills under load on $database, every answered write is there with its points",
  { timeout: 1_200_000 },
  async ({ prepare }) => {
    const { env, postgres } = await prepare({ durable: true });
    let server = await serveCommand({ env });
    const manager = await server.createCompany();
    const staff = [];
    for (let writer = 0; writer < WRITERS; writer++) {
      staff.push({ employee: await server.hire(manager), answered: new Map() });
    }

    for (let round = 0; round < ROUNDS; round++) {
      // Each round is cut at another point, while the other writers are in mid-request.
      let answersLeft = 5 + ((round * 7) % 16);
      const onAnswer = () => --answersLeft === 0 && server.kill("SIGKILL");
      await Promise.all(
        staff.map(({ employee, answered }) =>
          writeUntilKilled(server, manager, employee, answered, onAnswer),
        ),
      );
      expect(answersLeft).toBeLessThanOrEqual(0);
      await server.ended;
      if (postgres && round % 5 === 0) await postgres.stop("immediate").then(postgres.start);
      server = await serveCommand({ env });

      for (const { employee, answered } of staff) {
        const day = await server.ok(employee, "GET /days/2027-01-06");
        const notes = new Map(day.tasks.map((task) => [task.id, task.note]));
        const lost = [...answered].filter(
          ([id, note]) => !notes.has(id) || (note && notes.get(id) !== note),
        );
        expect(lost).toEqual([]);

        const completed = day.tasks.filter((task) => task.status === "completed");
        const { totalPoints } = await server.ok(employee, "GET /me/profile");
        expect(totalPoints).toBe(20 * completed.length + day.bonusPoints);
      }
    }

    await server.kill("SIGKILL");
    expect(await queryStopped(env, UNMATCHED_CREDITS)).toEqual([]);
  },
);

test("while PostgreSQL is down the API answers 503, signs nobody out and recovers by itself", async () => {
  const { env, postgres } = await onPostgres();
  const server = await serveCommand({ env });
  const manager = await server.createCompany();
  const task = await server.assign(manager, manager);
  const routes = ["GET /health", "GET /me", "GET /week", `POST /tasks/${task.id}/complete`];
  const statuses = () =>
    Promise.all(routes.map(async (route) => (await server.call(manager, route)).status));

  for (const mode of ["fast", "immediate"]) {
    await postgres.stop(mode);
    expect(await statuses()).toEqual([503, 503, 503, 503]);
    await postgres.start();
    await expect.poll(statuses).toEqual([200, 200, 200, 200]);
  }
  expect((await server.ok(manager, "GET /me/profile")).totalPoints).toBe(30);

  await postgres.stop();
  expect(await server.kill("SIGTERM")).toMatchObject({ code: 0, stderr: "" });
});
