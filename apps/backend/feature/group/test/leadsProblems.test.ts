import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { JPEG, workWithPhoto } from "../../taskPhoto/test/photoKit";
import { createSites } from "./sites";

const api = await suiteBackend();

const report = (person, fields = {}) =>
  api.ok(person, "POST /problems", { text: person.displayName, ...fields });
const listedFor = async (reader, query = "") =>
  (await api.ok(reader, `GET /problems${query}`)).problems;

test("a problem's group is one of hers that she names, or its task's, or her only one", async () => {
  const { maria, nora, ana, dora, north, south } = await createSites(api);
  const atSouth = await api.assign(maria, ana, { groupId: south.id });
  const groupOf = async (person, fields?) => (await report(person, fields)).groupId;

  expect(await groupOf(ana)).toBe(north.id);
  expect(await groupOf(dora)).toBe(null);
  expect(await groupOf(ana, { groupId: null })).toBe(null);
  for (const person of [dora, maria])
    expect(await groupOf(person, { groupId: south.id })).toBe(south.id);
  for (const person of [ana, nora])
    expect(await groupOf(person, { taskId: atSouth.id })).toBe(south.id);
});

test("a report that waited while she left the group, or it was deleted, still arrives", async () => {
  const { maria, dora, north, south, setPeople } = await createSites(api);
  await setPeople(south, []);
  expect((await report(dora, { groupId: south.id })).groupId).toBe(north.id);
  await api.ok(maria, `DELETE /groups/${north.id}`);
  for (const person of [dora, maria])
    expect((await report(person, { groupId: north.id })).groupId).toBe(null);
});

test("a flag's problem belongs to its task's group, also if the task was deleted first", async () => {
  const { maria, ana, dora, north, south } = await createSites(api);
  const kept = await api.assign(maria, dora, { groupId: south.id });
  const deleted = await api.assign(maria, dora, { groupId: south.id });
  const ungrouped = await api.assign(maria, ana, { groupId: null });
  await api.ok(maria, `DELETE /tasks/${deleted.id}`);
  for (const [person, { id }] of [
    [dora, kept],
    [dora, deleted],
    [ana, ungrouped],
  ]) {
    await api.call(person, `POST /tasks/${id}/flag`, { reason: "broken" });
  }

  const groups = (await listedFor(maria)).map(({ taskId, groupId }) => [taskId, groupId]);
  expect(Object.fromEntries(groups)).toEqual({
    [kept.id]: south.id,
    [deleted.id]: south.id,
    [ungrouped.id]: north.id,
  });
});

test("a lead lists and closes her groups' problems, and her people's that belong to none", async () => {
  const { nora, ana, carl, dora, eve, south } = await createSites(api);
  const hers = [await report(ana), await report(dora), await report(nora)];
  const others = [await report(carl), await report(eve), await report(dora, { groupId: south.id })];
  const texts = async (query?) => (await listedFor(nora, query)).map(({ text }) => text).sort();
  const close = async ({ id }) => outcome(await api.call(nora, `POST /problems/${id}/close`, {}));

  expect(await texts()).toEqual(["Ana", "Dora", "Nora"]);
  expect(await texts("?mine=true")).toEqual(["Nora"]);
  for (const problem of hers) expect(await close(problem)).toBe("204");
  for (const problem of others) expect(await close(problem)).toBe("404 not_found");
});

test("a repair takes its problem's group, and of another group's she learns only how it stands", async () => {
  const { maria, nora, ana, carl, north, south } = await createSites(api);
  const { id: problemId } = await report(ana);
  const repair = await api.assign(maria, carl, { problemId });
  expect(repair.groupId).toBe(north.id);
  expect(await listedFor(nora)).toMatchObject([{ repairTaskId: repair.id }]);

  await api.ok(maria, `PATCH /tasks/${repair.id}`, { groupId: south.id });
  expect(await listedFor(nora)).toMatchObject([
    { repairTaskId: null, repair: { status: "assigned" } },
  ]);
});

test("the photos of a group's tasks and problems open for its lead, for as long as she is that", async () => {
  const { maria, nora, sam, ana, north, setLeads } = await createSites(api);
  const ofProblem = randomUUID();
  await report(ana, { photoIds: [ofProblem] });
  await api.ok(ana, `PUT /task-photos/${ofProblem}`, JPEG);
  const ids = [ofProblem, (await workWithPhoto(api, maria, ana)).id];
  const statusesFor = (reader) =>
    Promise.all(ids.map(async (id) => (await api.call(reader, `GET /task-photos/${id}`)).status));

  expect(await statusesFor(nora)).toEqual([200, 200]);
  expect(await statusesFor(sam)).toEqual([404, 404]);
  await setLeads(north, []);
  expect(await statusesFor(nora)).toEqual([404, 404]);
});

test("the list narrowed to a group is what a lead of that group oversees", async () => {
  const { maria, nora, ana, carl, dora, eve, north, south } = await createSites(api);
  for (const person of [ana, carl, dora, eve]) await report(person);
  const textsFor = async (reader, groupId) =>
    (await listedFor(reader, `?groupId=${groupId}`)).map(({ text }) => text).sort();

  for (const reader of [maria, nora])
    expect(await textsFor(reader, north.id)).toEqual(["Ana", "Dora"]);
  expect(await textsFor(maria, "none")).toEqual(["Dora", "Eve"]);
  for (const reader of [nora, carl]) {
    expect(outcome(await api.call(reader, `GET /problems?groupId=${south.id}`))).toBe(
      "404 not_found",
    );
  }
});
