import { expect, test } from "vitest";

import { asksForProof, simulate } from "./random/simulate";
import {
  breakQueue,
  breakStorage,
  firstFault,
  handQueueOver,
  leaveOutOfSeen,
} from "./random/tampering";
import { backend } from "./rig/scene";

const SEEDS = Array.from({ length: 400 }, (_, index) => index + 1).filter(
  (seed) => !asksForProof(seed),
);

test("no promise is broken in a quick set of random runs", async () => {
  const runs = [];
  for (const seed of SEEDS.slice(0, 30)) runs.push(await simulate(backend, seed));

  expect(runs.filter((run) => run.fault)).toEqual([]);
  expect(runs.filter(({ counts }) => counts.taps > 0).length).toBeGreaterThan(22);
  expect(runs.filter(({ counts }) => counts.refusals > 0).length).toBeGreaterThan(4);
  for (const drawn of [
    "overnight",
    "staleWrites",
    "corrections",
    "sentAgain",
    "flags",
    "withdrawals",
    "excusedYetDone",
    "mistakes",
    "bonusesTakenBack",
    "missesLeftBehind",
    "handOvers",
    "credits",
  ]) {
    expect(runs.filter(({ counts }) => counts[drawn] > 0).length, drawn).toBeGreaterThan(0);
  }
});

test("a seed gives the same run every time", async () => {
  for (const seed of [1, 2, 3]) {
    expect(await simulate(backend, seed)).toEqual(await simulate(backend, seed));
  }
});

const forgetCorrection = (part: string) =>
  breakQueue((queue) => ({
    update: (id, change) =>
      change.correction?.[part] ? queue.remove(id) : queue.update(id, change),
  }));

/** Tampers with the flags that reach the server. */
const changeFlags = (change) => ({
  world(world) {
    const { serve } = world;
    world.serve = (path, init) => {
      if (!path.endsWith("/flag")) return serve(path, init);
      return serve(path, {
        ...init,
        body: JSON.stringify({ ...JSON.parse(init.body), ...change }),
      });
    };
  },
});

function ignoreManagersScreen(world) {
  const { call } = world;
  world.call = (person, route, body) =>
    call(person, route, body && { ...body, seenStatus: undefined, seenUpdatedAt: undefined });
}

/** Puts `instead` in the place of the manager's requests to some routes. */
const breakRoute = (routes: RegExp, instead) => ({
  world(world) {
    const { call } = world;
    world.call = (person, route, body) => {
      const send = (sent = body) => call(person, route, sent);
      return routes.test(route) ? instead({ world, route, body, send }) : send();
    };
  },
});

async function resumeWithNewItems({ world, route, body, send }) {
  if (body.paused !== false) return send();
  const { items } = await world.ok(world.maria, route.replace("PATCH", "GET"));
  return send({ ...body, items: items.map((item) => ({ ...item, id: undefined })) });
}

async function excuseBeforeRemoving({ world, route, body, send }) {
  if (body.active) return send();
  const { tasks } = await world.ok(world.maria, `GET /open-tasks?userId=${route.split("/")[2]}`);
  for (const { id } of tasks) await world.ok(world.maria, `POST /tasks/${id}/excuse`);
  return send();
}

async function leaveNoMiss({ world, send }) {
  const answer = await send();
  const misses = await world.sql(
    `select id from tasks where company_id = '${world.maria.company.id}' and handed_on_as is not null`,
  );
  for (const { id } of misses) await world.ok(world.maria, `DELETE /tasks/${id}`);
  return answer;
}

const dismissInstead = ({ body, send }) => send({ ...body, action: "dismiss" });

function leaveNoFlag(world) {
  const { serve } = world;
  world.serve = async (path, init) => {
    const answer = await serve(path, init);
    if (path.endsWith("/complete") && answer.status === 409) {
      await world.call(world.maria, `DELETE ${path.replace("/complete", "/flag")}`);
    }
    return answer;
  };
}

function holdWorkOnceRemoved(phone) {
  const { adapterFor } = phone.network;
  phone.network.adapterFor = (isAlive) => (request) =>
    phone.state.status === "withoutCompany" && request.url.endsWith("/complete")
      ? Promise.reject(new Error("Not sent"))
      : adapterFor(isAlive)(request);
}

const BREAKAGES = {
  "gives up after a failed try": [
    /^(Lost|Flicker)/,
    breakQueue((queue) => ({
      update: (id, change) => (change.lastError ? queue.remove(id) : queue.update(id, change)),
    })),
  ],
  "drops a refused note": [
    /^(Lost|Flicker)/,
    breakQueue((queue) => ({
      update: (id, change) => (change.refusal ? queue.remove(id) : queue.update(id, change)),
    })),
  ],
  "sends the work without its note": [
    /^Lost/,
    breakQueue((queue) => ({
      add: (plan) =>
        queue.add((held) => {
          const action = plan(held);
          return action.kind === "flag" ? action : Object.assign(action, { note: null });
        }),
    })),
  ],
  "does not wait for storage": [
    /^(Lost|Flicker)/,
    breakStorage((storage) => ({
      setItem: async (key, value) => void storage.setItem(key, value).catch(() => {}),
    })),
  ],
  "lets go before the cache has the answer": [
    /^Flicker/,
    { workspace: ({ own }) => Object.assign(own, { edit() {} }) },
  ],
  "passes to whoever signs in next": [/^Leak/, handQueueOver()],
  "does not send the date that she saw": [/^Wrong job/, leaveOutOfSeen("date")],
  "does not send the title that she saw": [/^Wrong job/, leaveOutOfSeen("title")],
  "does not send the description that she saw": [/^Wrong job/, leaveOutOfSeen("description")],
  "says nothing of changed points": [/^Untold: .* other points/, forgetCorrection("points")],
  "says nothing of a bonus that waits": [/^Untold: the bonus/, forgetCorrection("bonus")],
  "sends a flag without its note": [/^(Lost|Flicker): .*flag/, changeFlags({ note: null })],
  "flags a task that was rewritten": [/^Wrong job: a flag/, changeFlags({ seen: null })],
  "takes a manager's write from an old screen": [/^Stale/, { world: ignoreManagersScreen }],
  "sends “Ticked by mistake” as another flag": [
    /^(Lost|Flicker): .*flag/,
    changeFlags({ reason: "did_it" }),
  ],
  "takes a resumed routine's work for new": [
    /^Bonus: .* work undone/,
    breakRoute(/^PATCH .routines/, resumeWithNewItems),
  ],
  "pays for what a removal excused": [
    /^Bonus: .* departure/,
    breakRoute(/^PATCH .team/, excuseBeforeRemoving),
  ],
  "hands on a miss and leaves none": [
    /^Past: "edit" took/,
    breakRoute(/^PATCH .tasks/, leaveNoMiss),
  ],
  "tells no manager of work before a hand-over": [
    /^Dropped: .* no manager/,
    { world: leaveNoFlag },
  ],
  "keeps a removed member's work on her phone": [
    /^Dropped: .* never left/,
    { phone: holdWorkOnceRemoved },
  ],
  "only ends the flag on Credit": [/^Credit/, breakRoute(/settle$/, dismissInstead)],
};

/** Where a seed is known to catch a build, the search begins there. That only saves time. */
const FIRST_SEEDS = {
  "passes to whoever signs in next": 17,
  "does not send the date that she saw": 13,
  "does not send the description that she saw": 10,
  "says nothing of changed points": 12,
  "takes a resumed routine's work for new": 17,
  "hands on a miss and leaves none": 6,
  "tells no manager of work before a hand-over": 7,
  "keeps a removed member's work on her phone": 11,
  "only ends the flag on Credit": 7,
};

test.each(Object.entries(BREAKAGES))("a build that %s is caught", async (name, [fault, tamper]) => {
  const seeds = SEEDS.filter((seed) => seed >= (FIRST_SEEDS[name] ?? 1));

  expect(await firstFault(backend, seeds, tamper)).toMatch(fault);
});
