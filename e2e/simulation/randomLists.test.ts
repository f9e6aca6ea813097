import { expect, test } from "vitest";

import { simulateLists } from "./random/lists/simulateLists";
import { breakQueue, firstFault } from "./random/tampering";
import { backend } from "./rig/scene";

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

test("no promise is broken in a quick set of random runs on a shared list", async () => {
  const runs = [];
  for (const seed of SEEDS.slice(0, 8)) runs.push(await simulateLists(backend, seed));

  expect(runs.filter((run) => run.fault)).toEqual([]);
  for (const drawn of Object.keys(runs[0].counts)) {
    expect(runs.filter(({ counts }) => counts[drawn] > 0).length, drawn).toBeGreaterThan(0);
  }
  expect(await simulateLists(backend, SEEDS[0])).toEqual(runs[0]);
});

/** Puts `instead` in the place of the server's handling of a shared task's completion. */
const breakCompletion = (instead) => ({
  world(world) {
    const { serve } = world;
    world.serve = async (path, init) => {
      const id = path.match(/^.tasks.(.*).complete$/)?.[1];
      const [task] = id ? await world.sql(`select * from tasks where id = '${id}' and shared`) : [];
      if (!task) return serve(path, init);
      const send = (change = {}) =>
        serve(path, { ...init, body: JSON.stringify({ ...JSON.parse(init.body), ...change }) });
      return instead({ world, id, isSecond: Boolean(task.completed_at), send });
    };
  },
});

const afterCompletion = (query: (id: string) => string) =>
  breakCompletion(async ({ world, id, send }) => {
    const answer = await send();
    if (answer.status === 200) await world.sql(query(id));
    return answer;
  });

async function acceptSecond({ world, id, send }) {
  const answer = await send();
  if (!answer.data.includes("done_by_other")) return answer;
  await world.ok(world.maria, `POST /tasks/${id}/reopen`);
  await world.ok(world.maria, `PATCH /tasks/${id}`, { steps: [] });
  return send({ completedAt: null, actionId: null, seen: null });
}

async function nameNobody({ send }) {
  const answer = await send();
  return { ...answer, data: answer.data.replace(/"userName":"\w+"/, '"userName":""') };
}

const changeTicks = (change) =>
  breakQueue((queue) => ({
    add: (plan) =>
      queue.add((held) => {
        const action = plan(held);
        return action.sharedTask ? Object.assign(action, change(action)) : action;
      }),
  }));

const BREAKAGES = {
  "accepts the second tick too": [/^Twice: both/, breakCompletion(acceptSecond)],
  "pays a shared task double": [
    /^Twice: Item/,
    afterCompletion((id) => `update point_entries set amount = 2 * amount where task_id = '${id}'`),
  ],
  "pays nobody": [
    /^Unpaid/,
    afterCompletion((id) => `delete from point_entries where task_id = '${id}'`),
  ],
  "does not say who was first": [/^Untold: .* who was first/, breakCompletion(nameNobody)],
  "drops the note of the second": [
    /^Lost: what/,
    breakCompletion(({ isSecond, send }) => send(isSecond ? { note: null } : {})),
  ],
  "counts a shared task in her rate": [
    /^Rate: .* the server/,
    afterCompletion((id) => `update tasks set shared = false where id = '${id}'`),
  ],
  "counts a waiting tick in her rate": [
    /^Rate: .* phone/,
    changeTicks(({ sharedTask }) => ({ sharedTask: { ...sharedTask, shared: undefined } })),
  ],
  "promises a bonus for a shared task": [/^Bonus/, changeTicks(() => ({ shownBonus: 10 }))],
  "leaves a waiting tick on the list": [/^Flicker/, changeTicks(() => ({ sharedTask: undefined }))],
};

test.each(Object.entries(BREAKAGES))("a build that %s is caught", async (_, [fault, tamper]) => {
  expect(await firstFault(backend, SEEDS, tamper, simulateLists)).toMatch(fault);
});
