import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { PASSWORD } from "../../../test/testBackend";

const api = await suiteBackend();

const note = "A private remark";
const tappedAt = "2027-01-06T09:05:00.000Z";
const rowsWithNote = async () => (await api.dump()).filter((row) => row.includes(note));
const deleteAccount = (person) => api.ok(person, "DELETE /me", { password: PASSWORD });

/** The body is asked for once the request has been let in. It arrives after the deletion. */
function postAcrossDeletion(person, path, fields) {
  async function pull(stream) {
    await deleteAccount(person);
    stream.enqueue(Buffer.from(JSON.stringify(fields)));
    stream.close();
  }
  return api.app.request(path, {
    method: "POST",
    headers: { authorization: `Bearer ${person.token}` },
    body: new ReadableStream({ pull }, { highWaterMark: 0 }),
    duplex: "half",
  });
}

test.each([
  ["complete", { note, completedAt: tappedAt }],
  ["flag", { note, reason: "did_it", flaggedAt: tappedAt }],
])("a request to %s that was let in before the deletion leaves no note", async (verb, fields) => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  api.clock.advance(10 * MINUTE_MS);

  const answer = await postAcrossDeletion(ana, `/tasks/${task.id}/${verb}`, fields);

  expect(await rowsWithNote()).toEqual([]);
  expect(answer.status).toBe(401);
});

test("nor does a manager's reason stay", async () => {
  const { maria, ana } = await api.team();
  await api.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" });
  const task = await api.assign(maria, ana);

  const answer = await postAcrossDeletion(maria, `/tasks/${task.id}/excuse`, { reason: note });

  expect(await rowsWithNote()).toEqual([]);
  expect(answer.status).toBe(401);
});

test("no note stays of completions that are sent all through the deletion", async () => {
  const { maria, ana } = await api.team();
  const proposed = Array.from({ length: 60 }, () => api.taskFor(maria, ana));
  const { tasks } = await api.ok(maria, "POST /tasks/batch", { tasks: proposed });
  api.clock.advance(10 * MINUTE_MS);
  async function completeInTurn() {
    while (tasks.length > 0) {
      const route = `POST /tasks/${tasks.pop().id}/complete`;
      expect((await api.call(ana, route, { note, completedAt: tappedAt })).status).toBeLessThan(
        500,
      );
    }
  }

  await Promise.all([deleteAccount(ana), completeInTurn(), completeInTurn()]);

  expect(await rowsWithNote()).toEqual([]);
});
