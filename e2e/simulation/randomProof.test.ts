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

const SEEDS = Array.from({ length: 400 }, (_, index) => index + 1).filter(asksForProof);

test("no answer, photo or problem is lost or doubled in a quick set of random runs", async () => {
  const runs = [];
  for (const seed of SEEDS.slice(0, 15)) runs.push(await simulate(backend, seed));

  expect(runs.filter((run) => run.fault)).toEqual([]);
  for (const drawn of [
    "answers",
    "sentAgain",
    "credits",
    "passed",
    "sentBack",
    "photos",
    "photosWithoutRoom",
    "photosOverQuota",
    "photosPassed",
    "reports",
    "breakages",
    "badReadings",
    "closed",
    "repaired",
  ]) {
    expect(runs.filter(({ counts }) => counts[drawn] > 0).length, drawn).toBeGreaterThan(0);
  }
  expect(await simulate(backend, SEEDS[0]), "the same seed again").toEqual(runs[0]);
});

/** Puts `instead` in the place of the phone's posts to some paths. */
const breakPosts = (paths: RegExp, instead) => ({
  world(world) {
    const { serve } = world;
    world.serve = (path, init) => {
      if (init.method !== "POST" || !paths.test(path)) return serve(path, init);
      const body = JSON.parse(init.body);
      const send = (change = {}) =>
        serve(path, { ...init, body: JSON.stringify({ ...body, ...change }) });
      return instead({ world, path, body, send });
    };
  },
});

/** Runs a statement on the problems of a task, after each completion of it. */
const afterCompletion = (statement: string, kind: string) =>
  breakPosts(/complete$/, async ({ world, path, send }) => {
    const answer = await send();
    await world.sql(`${statement} where task_id = '${path.split("/")[2]}' and kind = '${kind}'`);
    return answer;
  });

const roundReadings = ({ body, send }) =>
  send({
    results: body.results?.map((one) => ({ ...one, value: one.value && Math.round(one.value) })),
  });

const storeNo = (isMeant: (key: string, value: string) => boolean) =>
  breakStorage((storage) => ({
    setItem: async (key, value) => isMeant(key, value) || storage.setItem(key, value),
  }));

const giveUp = (isMeant) =>
  breakQueue((queue) => ({
    update(id, change) {
      const action = { ...queue.list().find((held) => held.id === id), ...change };
      return isMeant(action) ? queue.remove(id) : queue.update(id, change);
    },
  }));

function sendBehindUploads({ network }) {
  const { adapterFor } = network;
  network.adapterFor = (isAlive) => {
    const send = adapterFor(isAlive);
    let upload = Promise.resolve();
    return (request) => {
      if (request.method === "post") return upload.then(() => send(request));
      const sending = send(request);
      if (request.method === "put") upload = sending.catch(() => {});
      return sending;
    };
  };
}

const BREAKAGES = {
  "rounds a reading": [/^Answers/, breakPosts(/complete$/, roundReadings)],
  "does not send the steps that she saw": [/^Answers/, leaveOutOfSeen("steps")],
  "does not store a typed reading": [
    /^Draft: her answer/,
    storeNo((_, value) => value.includes('"typed"')),
  ],
  "does not store a problem's text": [
    /^Draft: Problem/,
    storeNo((key, value) => key.includes("proofDraft") && value.includes('"photoIds":[]')),
  ],
  "drops refused answers": [
    /^Draft: the refused/,
    breakQueue((queue) => ({
      update: (id, change) =>
        queue.update(id, change.refusal ? { ...change, results: [] } : change),
    })),
  ],
  "gives up a photo at a full quota": [
    /^Photo/,
    giveUp(({ lastError }) => lastError === "photoQuotaFull"),
  ],
  "never removes a file": [
    /^Litter/,
    { phone: ({ disk }) => Object.assign(disk.files, { delete() {} }) },
  ],
  "sends work behind a photo": [/^Held up/, { phone: sendBehindUploads }],
  "passes photos to whoever signs in next": [
    /^Leak: a photo/,
    handQueueOver(({ kind }) => kind === "photo"),
  ],
  "gives up a report after a failed try": [
    /^Unheard: a report/,
    giveUp(({ readings, lastError }) => readings?.length === 0 && lastError),
  ],
  "sends a report without its id": [
    /^Twice: one report/,
    breakPosts(/problems$/, ({ send }) => send({ id: undefined })),
  ],
  "opens no problem for a bad reading": [
    /^Unheard: the reading/,
    afterCompletion("update problems set readings = '[]'", "reading"),
  ],
  "forgets that it has had a reading": [
    /^Twice: the reading/,
    afterCompletion("update problems set task_id = null", "reading"),
  ],
  "closes a problem once its room is finished": [
    /^Closed/,
    afterCompletion("update problems set closed_at = updated_at", "reading"),
  ],
};

/** Where a seed is known to catch a build, the search begins there. That only saves time. */
const FIRST_SEEDS = {
  "rounds a reading": 22,
  "does not send the steps that she saw": 23,
  "does not store a typed reading": 23,
  "does not store a problem's text": 33,
  "gives up a photo at a full quota": 30,
  "sends work behind a photo": 23,
  "passes photos to whoever signs in next": 23,
  "gives up a report after a failed try": 25,
  "sends a report without its id": 22,
};

test.each(Object.entries(BREAKAGES))("a build that %s is caught", async (name, [fault, tamper]) => {
  const seeds = SEEDS.filter((seed) => seed >= (FIRST_SEEDS[name] ?? 1));

  expect(await firstFault(backend, seeds, tamper)).toMatch(fault);
});
