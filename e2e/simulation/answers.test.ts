import { DAY_MS, HOUR_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { describeRefusal } from "../../apps/mobile/src/strings/describeNews";
import { isCompletion, isReport } from "./rig/network";
import { FRIDGE, LIGHTS, SHELF, startProofScene } from "./rig/proofScene";
import { refusalOf } from "./rig/scene";

const EMPTY = [undefined, undefined, undefined];
const sentenceOf = (tap) => tap.catch(({ refusal }) => describeRefusal(refusal));

test("answers outlast restarts, show at once, and start empty after a Send back", async () => {
  const { world, phone, disk, log, ...scene } = await startProofScene({ needsCheck: true });
  await phone.setOnline(false);
  await phone.answer(log, FRIDGE, { typed: "3," });
  await phone.restart();
  expect(scene.fields()).toEqual([undefined, "3,", undefined]);
  await scene.fillIn();
  await phone.complete(log);
  await phone.restart();
  const { results } = phone.shows.task(log);
  expect(results).toMatchObject([{ done: true }, { value: 3 }, { photoId: expect.any(String) }]);

  await phone.setOnline(true);
  await scene.network.settle();
  expect((await scene.onServer()).results).toEqual(results);
  expect([phone.actions, disk.keys("proofDraft"), disk.files.size]).toEqual([[], [], 0]);

  await world.time.sleep(MINUTE_MS);
  await world.ok(world.maria, `POST /tasks/${log.id}/check`, { passed: false, note: "Again" });
  await scene.reopen();
  expect([phone.shows.task(log).check.note, scene.fields()]).toEqual(["Again", EMPTY]);
  await scene.fillIn();
  await phone.complete(phone.shows.task(log));
  expect(phone.shows.task(log)).toMatchObject({ status: "completed", check: null });
});

test("a tap that is too early, or lacks an answer or a note, is told so and queues nothing", async () => {
  const { world, phone, log, fillIn } = await startProofScene({ notBefore: true, start: "10:00" });
  await fillIn("−18");
  expect(await sentenceOf(phone.complete(log))).toContain("before its start at 10:00");
  await world.time.sleep(HOUR_MS);
  expect(await sentenceOf(phone.complete(log))).toContain("A reading is out of range");
  for (const typed of ["", "1,000", "-"]) {
    await phone.answer(log, FRIDGE, { typed });
    expect(await sentenceOf(phone.complete(log, "Note"))).toContain("still need an answer");
  }
  expect(phone.actions).toEqual([]);

  await phone.answer(log, FRIDGE, { typed: "0" });
  expect((await phone.complete(log)).results[1]).toEqual({ stepId: "fridge", value: 0 });
});

async function refusedAfter(change, typed?) {
  const scene = await startProofScene();
  await scene.fillIn(typed);
  const given = scene.fields();
  await scene.world.time.sleep(MINUTE_MS);
  await scene.edit(change);
  await scene.phone.complete(scene.log, "Moved the milk");
  await scene.network.settle();
  await scene.reopen();
  const [refused] = scene.phone.actions;
  return { ...scene, photoId: given[2], refused, card: scene.phone.shows.card(refused) };
}

test("“Complete again” resends the answers, and neither the photo nor the problem twice", async () => {
  const { phone, card, refused, photoId, ...scene } = await refusedAfter({ title: "Cellar" }, "13");
  expect(card.reasons).toContain(
    "Your manager has been told of the reading that was out of range.",
  );
  expect(card.reasons).not.toContain("Its steps have changed.");
  expect(scene.disk.files.has(photoId)).toBe(true);
  await phone.complete(card.repeatOn, refused.note, refused);
  await scene.network.settle();

  expect((await scene.onServer()).results).toEqual(refused.results);
  expect([scene.uploads().length, scene.disk.files.size]).toEqual([1, 0]);
  expect(await scene.problems()).toHaveLength(1);
});

test("after a change of steps, the task opens with the answers to the unchanged ones", async () => {
  const steps = [LIGHTS, { ...FRIDGE, unit: "°F" }, SHELF];
  const { phone, log, card, photoId, fields } = await refusedAfter({ steps });
  expect([card.repeatOn, fields()]).toEqual([undefined, [true, undefined, photoId]]);

  await phone.answer(phone.shows.task(log), LIGHTS);
  await phone.restart();
  expect(fields()).toEqual([undefined, undefined, photoId]);
});

test("half-done answers do not follow their task to another day", async () => {
  const { fillIn, edit, reopen, fields } = await startProofScene();
  await fillIn();
  await edit({ date: "2027-01-07" });
  await reopen();

  expect(fields()).toEqual(EMPTY);
});

test("a tick on a reworded step outlasts a restart, while the tick on the old one still waits", async () => {
  const { world, phone, network, log, ...scene } = await startProofScene({ steps: [LIGHTS] });
  await scene.fillIn();
  await phone.complete(log);
  await world.time.pass(1000);
  await scene.edit({ steps: [{ ...LIGHTS, label: "Gas off" }] });
  await phone.wake();
  await network.settle((one) => one.deliver(isCompletion(one) ? refusalOf(world, 503) : undefined));
  expect(scene.fields()).toEqual([undefined]);
  await scene.fillIn();
  await phone.restart();

  expect(scene.fields()).toEqual([true]);
});

test("the next day's “I did it” does not bring back a reading whose problem was closed", async () => {
  const { world, phone, log, problems, reopen } = await refusedAfter({ title: "Cellar" }, "13");
  const [{ id }] = await problems();
  await world.ok(world.maria, `POST /problems/${id}/close`, { note: "New seal" });
  await world.time.sleep(DAY_MS);
  await reopen();
  const { results } = await phone.workspace.flag(phone.shows.task(log), "did_it", "");
  await reopen();

  expect(phone.shows.task(log).flag).toMatchObject({ results });
  expect([results[1].value, await problems()]).toMatchObject([13, [{ id }]]);
});

test.each([
  ["retitled", ({ edit }) => edit({ title: "Cellar" })],
  ["deleted", ({ world, log }) => world.ok(world.maria, `DELETE /tasks/${log.id}`)],
  ["missed", ({ world }) => world.time.sleep(DAY_MS)],
])("a bad reading arrives once, though the phone knows that its task was %s", async (_, change) => {
  const scene = await startProofScene();
  const { phone, log, network } = scene;
  await scene.fillIn("13");
  await change(scene);
  await scene.reopen();
  for (let taps = 0; taps < 2; taps++) {
    await expect(phone.complete(log, "Moved the milk")).rejects.toHaveProperty("refusal");
    phone.workspace.sendQueue();
    await network.settle();
  }

  expect(await scene.problems()).toMatchObject([
    { kind: "reading", text: "Moved the milk", readings: [{ step: FRIDGE, value: 13 }] },
  ]);
  expect([phone.actions, scene.disk.keys("proofDraft").length]).toEqual([[], 3]);
});

test("“I did it” on a missed task brings its answers and photo to the credit", async () => {
  const { world, phone, log, ...scene } = await startProofScene();
  await scene.fillIn();
  await world.time.sleep(DAY_MS);
  const { results } = await phone.workspace.flag(phone.shows.task(log), "did_it", "");
  await scene.reopen();
  await world.ok(world.maria, "POST /tasks/settle", { action: "credit", tasks: [{ id: log.id }] });

  expect((await scene.onServer()).results).toEqual(results);
  expect(await scene.arrivedPhotoIds()).toEqual([results[2].photoId]);
});

test("her problems show offline, waiting or sent, and opening the app does not ask for them", async () => {
  const { world, phone, network, log, reopen, problems } = await startProofScene();
  await phone.typeProblem("The sink leaks", log);
  await Promise.all([phone.reportProblem(log), phone.reportProblem(log)]);
  await network.settle((one) => (isReport(one) ? one.loseAnswer() : one.deliver()));
  await reopen();
  await phone.setOnline(false);
  await phone.typeProblem("No towels");
  await phone.reportProblem();
  await phone.restart();
  expect(
    (await phone.shows.problems()).map((one) => [one.text, one.taskTitle, !one.unsent]),
  ).toEqual([
    ["No towels", null, false],
    ["The sink leaks", "Fridge log", true],
  ]);

  network.isOnline = true;
  await reopen();
  network.sent.length = 0;
  await reopen();
  expect(network.sent.map(({ route }) => route)).toEqual(["GET /sync"]);
  expect(await problems()).toHaveLength(2);
  expect(await world.ok(world.maria, "GET /problems?mine=true")).toEqual({ problems: [] });
});

test("a problem and its photo arrive though she was removed before they were sent", async () => {
  const { world, phone, network, ana, problems, arrivedPhotoIds } = await startProofScene();
  await phone.setOnline(false);
  await phone.takePhoto();
  await phone.reportProblem();
  await world.time.sleep(MINUTE_MS);
  await world.ok(world.maria, `PATCH /team/${ana.userId}`, { active: false });
  await phone.setOnline(true);
  await network.settle();

  expect([phone.state.status, phone.actions]).toEqual(["withoutCompany", []]);
  expect(await problems()).toMatchObject([{ photoIds: [(await arrivedPhotoIds())[0]] }]);
});
