import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { describe, expect, test } from "vitest";

import { version } from "../../package.json";
import { runCommand, serveCommand } from "./command";
import { DATABASES, onPostgres } from "./databases";
import { unpackDataFolder } from "./packedFolder";
import { AWKWARD_NOTE, whatTheySee } from "./sampleCompany";

const FIXTURES = join(import.meta.dirname, "fixtures");
const releases = readdirSync(FIXTURES);

test("this release has its fixture, made by makeFixture.ts", () => {
  expect(releases).toContain(version);
});

async function expectGroupWorking(server, { lead, cook, listedId, deletedId }) {
  const { day } = await server.complete(cook, { id: listedId });
  expect(day).toMatchObject({ points: 70, completed: 1, counted: 1 });

  const { tasks } = await server.ok(lead, "POST /tasks/batch/undo", { ids: [deletedId] });
  const steps = [{ kind: "check" }, { kind: "number" }, { kind: "photo" }];
  expect(tasks).toMatchObject([{ id: deletedId, assigneeId: cook.userId, steps }]);
}

describe.for(releases)("what release %s stored", (release) => {
  const fixture = (name) => join(FIXTURES, release, name);
  const { company, seen } = JSON.parse(readFileSync(fixture("seen.json"), "utf8"));

  async function expectWholeAndWorking(server) {
    // A later release may add fields.
    expect(await whatTheySee(server, company)).toMatchObject(seen);

    const { email, password, userId } = company.employee;
    const employee = await server.ok(null, "POST /auth/sign-in", { email, password });
    const task = await server.assign(company.manager, { userId }, { start: "10:00" });
    const { day } = await server.complete(employee, task);
    expect(day).toMatchObject({ points: 50, tasks: [{ note: AWKWARD_NOTE }, { id: task.id }] });

    const [done] = day.tasks;
    const { events } = await server.ok(employee, `GET /tasks/${done.id}/history`);
    expect(events).toMatchObject([
      { kind: "assigned", at: done.givenAt, actorName: "Maria", assigneeName: "Zoë O'Neill" },
      { kind: "completed", completedAt: done.completedAt, note: AWKWARD_NOTE, points: done.points },
    ]);
    if (company.group) await expectGroupWorking(server, company.group);
  }

  test.for(DATABASES)("its backup opens on $database, and work goes on", async ({ prepare }) => {
    const { env } = await prepare();
    const restored = await runCommand(["restore", fixture("backup.sql"), "--force"], { env });
    expect(restored).toMatchObject({ code: 0 });

    await expectWholeAndWorking(await serveCommand({ env }));
  });

  test("its data folder opens, and a backup of the migrated folder opens on PostgreSQL", async () => {
    const env = { DATA_DIR: tempFolder() };
    unpackDataFolder(fixture("data.tar.br"), env.DATA_DIR);
    const server = await serveCommand({ env });
    const backup = join(tempFolder(), "migrated.sql");
    expect(await runCommand(["backup", backup], { env })).toMatchObject({ code: 0 });
    await expectWholeAndWorking(server);

    const postgres = await onPostgres();
    expect(await runCommand(["restore", backup], postgres)).toMatchObject({ code: 0 });
    await expectWholeAndWorking(await serveCommand(postgres));
  });
});
