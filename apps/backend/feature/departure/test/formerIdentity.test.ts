import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { PASSWORD } from "../../../test/testBackend";

const api = await suiteBackend();

const RANGE = "from=2027-01-01&to=2027-01-31";
const NEW_IDENTITY = { displayName: "Hidden Name", email: "hidden@example.com" };

/** Ana has assigned a task, has an open one that she says she did, and has gone and been renamed. */
async function afterRenaming(go = ({ ana }) => api.ok(ana, "POST /me/leave")) {
  const { maria, ana } = await api.team();
  await api.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" });
  const given = await api.ok(ana, "POST /tasks", api.taskFor(maria, maria));
  const own = await api.assign(maria, ana);
  await api.assign(maria, ana);
  await api.complete(ana, await api.assign(maria, ana));
  api.clock.advance(10 * MINUTE_MS);
  await go({ maria, ana });
  await api.ok(ana, "PATCH /me", { ...NEW_IDENTITY, password: PASSWORD });
  const tap = { completedAt: "2027-01-06T09:05:00.000Z" };
  const refused = await api.call(ana, `POST /tasks/${own.id}/complete`, tap);
  expect(refused.body.error.flagged).toBe(true);

  const paths = [
    "/team",
    "/board",
    "/week",
    `/tasks/${own.id}`,
    `/tasks/${own.id}/history`,
    `/tasks/${given.id}/history`,
    `/reports/team?${RANGE}`,
    `/reports/team.csv?${RANGE}`,
    `/reports/tasks.csv?${RANGE}`,
  ];
  async function read(path) {
    const body = await api.ok(maria, `GET ${path}`);
    return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  }
  return { maria, ana, paths, read };
}

const remove = ({ maria, ana }) => api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });

test.each([
  ["left", undefined],
  ["was removed", remove],
])("the old company reads the old name and address of someone who %s", async (_, go) => {
  const { ana, paths, read } = await afterRenaming(go);

  for (const path of paths) {
    const text = await read(path);
    expect(text, path).toContain("Ana");
    expect(text, path).not.toMatch(/hidden/i);
  }
  expect(await read("/team")).toContain(ana.email);
  expect((await api.ok(ana, "GET /me")).user).toMatchObject(NEW_IDENTITY);
});

test("someone who returns, by an invite or by being restored, has her present name", async () => {
  const { maria, ana, read } = await afterRenaming();
  await api.ok(ana, "POST /join", await api.ok(maria, "POST /invites"));
  expect(await read("/team")).toContain(NEW_IDENTITY.email);

  await remove({ maria, ana });
  await api.ok(ana, "PATCH /me", { displayName: "Third Name" });
  await api.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" });
  expect(await read("/team")).toContain(NEW_IDENTITY.displayName);
  await api.ok(maria, `PATCH /team/${ana.userId}`, { active: true });
  expect(await read("/team")).toContain("Third Name");
});

test("deleting the account removes the name and address that the company kept", async () => {
  const { ana, paths, read } = await afterRenaming();

  expect(outcome(await api.call(ana, "DELETE /me", { password: PASSWORD }))).toBe("204");

  for (const path of paths) expect(await read(path), path).not.toContain("Ana");
  expect((await api.dump()).join()).not.toContain(ana.email);
});
