import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { PASSWORD } from "../../../test/testBackend";
import { answers, createKitchen, DOOR, FRIDGE, NEW_STEPS, STEPS } from "./kitchen";

const api = await suiteBackend();

const READING = 36.125;
const PROOF = { steps: STEPS, results: answers(READING) };
const SENT = { seen: { steps: STEPS }, results: PROOF.results, note: "Ask my sister" };

test.each([
  ["it arrives too late", () => api.clock.advance(16 * DAY_MS)],
  [
    "she was removed",
    ({ maria, ana }) => api.ok(maria, `PATCH /team/${ana.userId}`, { active: false }),
  ],
  [
    "it went to Ben with other steps",
    ({ ben, edit }, task) => edit(task, { assigneeId: ben.userId, steps: NEW_STEPS }),
  ],
])("a refused completion keeps its answers for a credit when %s", async (_, meanwhile) => {
  const kitchen = await createKitchen(api);
  const { maria, ana, read, settle, eventsOf, tickOffline } = kitchen;
  const task = await api.assign(maria, ana, { steps: STEPS });
  const send = tickOffline(ana, task, SENT);
  await meanwhile(kitchen, task);

  expect((await send()).body.error.flagged).toBe(true);
  await send();
  expect(await read(task)).toMatchObject({ results: [], flag: PROOF });
  await settle("credit", [task]);

  expect(await read(task)).toMatchObject({ ...PROOF, assigneeId: ana.userId, status: "completed" });
  expect(await eventsOf(task, "flagged")).toMatchObject([PROOF]);
  expect(await eventsOf(task, "credited")).toMatchObject([PROOF]);
});

test("a claim's steps are ones that the task has had, and never ones that a caller made up", async () => {
  const { maria, ana, ben, read, edit, tickOffline } = await createKitchen(api);
  async function stepsClaimed(sent) {
    const task = await api.assign(maria, ana, { steps: STEPS });
    await edit(task, { steps: NEW_STEPS });
    const send = tickOffline(ana, task, sent);
    await edit(task, { assigneeId: ben.userId, steps: [] });
    await send();
    return (await read(task)).flag.steps;
  }

  expect(await stepsClaimed(SENT)).toEqual(STEPS);
  expect(await stepsClaimed({ results: answers() })).toEqual(STEPS);
  expect(await stepsClaimed({ results: answers().slice(0, 1) })).toEqual(NEW_STEPS);
  const seen = { steps: [{ ...FRIDGE, max: 99 }, DOOR] };
  expect(await stepsClaimed({ ...SENT, seen })).toEqual(NEW_STEPS);
});

test("her own did_it flag can carry answers, and a credit without any has none", async () => {
  const { maria, ana, read, edit, settle } = await createKitchen(api);
  const answered = await api.assign(maria, ana, { steps: STEPS });
  const unanswered = await api.assign(maria, ana, { steps: STEPS });
  for (const { id } of [answered, unanswered])
    await api.ok(ana, `POST /tasks/${id}/flag`, { reason: "did_it" });
  await api.ok(ana, `POST /tasks/${answered.id}/flag`, { reason: "did_it", ...SENT });
  for (const task of [answered, unanswered]) await edit(task, { steps: NEW_STEPS });
  await settle("credit", [answered, unanswered]);

  expect(await read(answered)).toMatchObject(PROOF);
  expect(await read(unanswered)).toMatchObject({
    status: "completed",
    steps: NEW_STEPS,
    results: [],
  });
});

/** Ana's reading is on a task, in her own flag, in a claim, and in each kind of event. */
async function answersEverywhere() {
  const kitchen = await createKitchen(api);
  const { maria, ana, ben, edit, reopen, settle, tickOffline } = kitchen;
  const assign = () => api.assign(maria, ana, { steps: STEPS });
  await api.complete(ana, await assign(), SENT);
  const [flagged, deleted] = [await assign(), await assign()];
  for (const { id } of [flagged, deleted])
    await api.ok(ana, `POST /tasks/${id}/flag`, { reason: "did_it", ...SENT });
  await api.ok(maria, "POST /tasks/batch/delete", { ids: [deleted.id] });

  const task = await assign();
  await api.complete(ana, task, SENT);
  await reopen(task);
  await api.ok(ana, `POST /tasks/${task.id}/flag`, { reason: "did_it", ...SENT });
  await settle("credit", [task]);
  await reopen(task);
  const send = tickOffline(ana, task, SENT);
  await edit(task, { assigneeId: ben.userId });
  await send();
  return { ...kitchen, task, bens: await api.complete(ben, task, { results: answers(40) }) };
}

test("a colleague reads none of her answers, on the task or in its history", async () => {
  const { ana, ben, task, bens, eventsOf } = await answersEverywhere();
  const history = await api.ok(ben, `GET /tasks/${task.id}/history`);

  expect(bens.task.flag).toMatchObject({ userId: ana.userId });
  expect(JSON.stringify([bens, history, await api.ok(ben, "GET /week")])).not.toContain(READING);
  expect(history.events.at(-1).results).toEqual(answers(40));
  expect(await eventsOf(task, "flagged")).toMatchObject([PROOF, PROOF]);
});

test("deleting her account leaves her ticks and readings wherever they are, and erases their note", async () => {
  const { ana, task, read, eventsOf } = await answersEverywhere();
  const rowsWith = async (text) => (await api.dump()).filter((row) => row.includes(text));
  const before = await rowsWith(READING);
  expect(before.length).toBeGreaterThan(9);
  expect((await rowsWith(SENT.note)).length).toBeGreaterThan(9);
  await api.ok(ana, "DELETE /me", { password: PASSWORD });

  expect(await rowsWith(SENT.note)).toEqual([]);
  // All but the copy of the deleted task that was kept for Undo.
  expect(await rowsWith(READING)).toHaveLength(before.length - 1);
  expect((await eventsOf(task, "completed"))[0]).toMatchObject({ ...PROOF, note: null });
  expect((await read(task)).results).toEqual(answers(40));
  expect((await eventsOf(task, "completed")).at(-1).results).toEqual(answers(40));
});
