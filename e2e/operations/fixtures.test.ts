import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { version } from "../../package.json";
import { runCommand, serveCommand } from "./command";
import { DATABASES } from "./databases";
import { AWKWARD_NOTE, whatTheySee } from "./sampleCompany";

const FIXTURES = join(import.meta.dirname, "fixtures");
const releases = readdirSync(FIXTURES);

test("this release has its fixture, made by makeFixture.ts", () => {
  expect(releases).toContain(version);
});

describe.for(releases)("a backup made by release %s", (release) => {
  test.for(DATABASES)("opens on $database, and work goes on", async ({ prepare }) => {
    const { env } = await prepare();
    const backup = join(FIXTURES, release, "backup.sql");
    const { company, seen } = JSON.parse(
      readFileSync(join(FIXTURES, release, "seen.json"), "utf8"),
    );
    expect(await runCommand(["restore", backup, "--force"], { env })).toMatchObject({ code: 0 });

    const server = await serveCommand({ env });
    // A later release may add fields.
    expect(await whatTheySee(server, company)).toMatchObject(seen);

    const { email, password, userId } = company.employee;
    const employee = await server.ok(null, "POST /auth/sign-in", { email, password });
    const task = await server.assign(company.manager, { userId }, { start: "10:00" });
    const { day } = await server.complete(employee, task);
    expect(day).toMatchObject({ points: 50, tasks: [{ note: AWKWARD_NOTE }, { id: task.id }] });
  });
});
