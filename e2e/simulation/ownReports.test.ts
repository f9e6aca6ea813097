// "Your reports" also lists the problems that her flags and readings open.

import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { ownProblemsResource } from "../../apps/mobile/src/data/browse/resources";
import { FRIDGE, startProofScene } from "./rig/proofScene";

const NOTE = "Moved the milk";
const READING = { kind: "reading", readings: [{ step: FRIDGE, value: 13 }] };

const complete = ({ phone, log }) => phone.complete(phone.shows.task(log), NOTE);
const flag = ({ phone, log }, reason) => phone.workspace.flag(phone.shows.task(log), reason, NOTE);

async function claimOnceMissed(scene) {
  await scene.world.time.sleep(DAY_MS);
  await flag(scene, "did_it");
}

test.each([
  ["a bad reading", complete, READING],
  ["a bad reading in “I did it”", claimOnceMissed, READING],
  ["a “broken” flag", (scene) => flag(scene, "broken"), { kind: "broken", readings: [] }],
])("%s is among her reports while it waits, and once it has arrived", async (_, tap, found) => {
  const scene = await startProofScene({ steps: [FRIDGE] });
  const { phone, network, log } = scene;
  const problem = { ...found, text: NOTE, taskId: log.id, taskTitle: "Fridge log" };
  await scene.fillIn("13");
  await phone.setOnline(false);
  await tap(scene);
  expect(await phone.shows.problems()).toMatchObject([{ ...problem, unsent: {} }]);

  network.isOnline = true;
  await scene.reopen();
  await phone.setOnline(false);
  await phone.restart();
  const [{ id }] = await scene.problems();
  expect(await phone.shows.problems()).toMatchObject([{ ...problem, id }]);
});

test("after a lost answer it is listed once", async () => {
  const scene = await startProofScene({ steps: [FRIDGE] });
  const { phone, network } = scene;
  const loseItsAnswer = (one) =>
    one.route.endsWith("/complete") ? one.loseAnswer() : one.deliver();
  await scene.fillIn("13");
  await complete(scene);
  await network.settle(loseItsAnswer);
  const listing = phone.workspace.browsed.renew(ownProblemsResource);
  await network.settle(loseItsAnswer);
  await listing;

  expect(phone.actions[0].kind).toBe("completion");
  const readings = (await phone.shows.problems()).filter(({ kind }) => kind === "reading");
  expect(readings.map(({ unsent }) => unsent)).toEqual([undefined]);
});
