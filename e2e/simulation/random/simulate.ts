import assert from "node:assert/strict";

import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, PERIODS, weekStartOf } from "@shiftpoints/rules";

import { storageKeys } from "../../../apps/mobile/src/data/cache/storageKeys";
import { isWaiting } from "../../../packages/pending-actions";
import { saidBy, shownOn } from "../rig/agreement";
import { takeOverIds } from "../rig/ids";
import { createPhone } from "../rig/phone";
import { idle } from "../rig/time";
import { createWorld } from "../rig/world";
import { checkAnswersOnPhone, checkAnswersOnServer, checkRefusedAnswers } from "./answers";
import { createAskedProof } from "./askedProof";
import { createDice } from "./dice";
import {
  checkNoFileIsLeft,
  checkPhotosOnPhone,
  checkPhotosOnServer,
  clearUnsentWork,
} from "./photos";
import { createPlannerSteps } from "./planner";
import { checkProblemDrafts, checkProblemsOnServer } from "./problems";
import { checkScreen, checkServer, checkWorkOf } from "./promises";
import { createRecord } from "./record";
import { createSteps } from "./steps";
import { pressingSteps } from "./weights";
import { createWitness } from "./witness";

const STEPS = 40;
export const ZONES = ["UTC", "America/New_York", "Asia/Kolkata", "Pacific/Auckland"];
// Midweek, a Sunday, the end of a month and a week, and the eve of New York's clock change.
export const STARTS = [
  "2027-01-06T09:00Z",
  "2027-01-10T09:00Z",
  "2027-01-31T09:00Z",
  "2027-03-13T20:00Z",
];
export const SKEWS_MS = [0, 3 * HOUR_MS, -3 * HOUR_MS, 400 * DAY_MS, -10_000 * DAY_MS];

/** Twenty seeds ask only for the tap, the next twenty for proof, and so on. */
export const asksForProof = (seed: number) => seed % 40 >= 20;

/** Her work must arrive although nobody restores her. */
async function checkRemovedMembersWork({ world, phone, record }) {
  if (!record.removedIds.has(phone.state.user?.id)) return;
  await world.time.sleep(32 * MINUTE_MS);
  await phone.wake();
  await phone.network.settle();
  const unsent = record.taps.find(
    (tap) => tap.person.userId === phone.state.user?.id && tap.actionId && !tap.hasArrived,
  );
  assert(!unsent, `Dropped: ${unsent?.seen.title} never left the phone of a removed member`);
}

/** Ends all trouble. Then the queue must empty by its timers alone, and the phone equal the server. */
async function checkEnding(parts) {
  const { world, phone, record, planner, dice } = parts;
  const { network, disk } = phone;
  disk.mend();
  world.setQuotaFull(false);
  network.isOnline = true;
  await network.settle();
  await checkRemovedMembersWork(parts);
  if (dice.chance(0.5)) await planner.credit();

  const isSignedIn = (person) => phone.state.user?.id === person.userId;
  for (const person of isSignedIn(world.ben) ? [world.ben, world.ana] : [world.ana, world.ben]) {
    const deeds = [...record.taps, ...record.flagTaps, ...record.reports, ...record.photos];
    if (!isSignedIn(person) && !deeds.some((deed) => deed.person === person)) continue;
    await planner.restoreMember(person);
    // Twice, since the first request may only find that her token has expired.
    for (let tries = 0; tries < 2; tries++) {
      if (!isSignedIn(person) || !phone.workspace) {
        if (phone.state.account) await phone.signOut();
        await phone.signIn(person);
      } else if (tries === 0) {
        await world.time.sleep(32 * MINUTE_MS);
        await network.settle();
        const isStuck = phone.workspace && phone.actions.some(isWaiting);
        assert(!isStuck, "Stuck: the back-off did not send everything");
        await phone.wake();
        await network.settle();
      }
    }
    await checkWorkOf(parts, person);
    checkRefusedAnswers(parts);

    const weeks = [-7, 0].map((days) => weekStartOf(addDays(world.today(), days)));
    const periods = [dice.pick(PERIODS)];
    assert.deepEqual(shownOn(phone, weeks, periods), await saidBy(world, person, weeks, periods));
    await clearUnsentWork(parts);
  }
  await checkServer(parts);
  if (!record.asksForProof) return;
  await checkAnswersOnServer(parts);
  await checkProblemsOnServer(parts);
  await checkPhotosOnServer(parts);
  await checkNoFileIsLeft(parts);
}

/**
 * One seeded run. Gives its steps, and the first broken promise as `fault`.
 * `tamper` may break the `world` or the `phone` before they start, and each `workspace` that it opens.
 */
export async function simulate(backend, seed: number, tamper = {}) {
  const dice = createDice(seed);
  const world = await createWorld(backend, { now: dice.pick(STARTS), zone: dice.pick(ZONES) });
  const phone = createPhone(world, { skewMs: dice.pick(SKEWS_MS) });
  const record = createRecord(world, phone, asksForProof(seed));
  const witness = createWitness({ world, phone, record });
  const people = [world.ana, world.ana, world.ana, world.ben];
  const asked = createAskedProof({ record, dice });
  const planner = createPlannerSteps({ world, record, witness, asked, dice, people });
  const parts = { world, phone, record, witness, planner, asked, dice, people };
  const releaseIds = takeOverIds(world.newId);
  const steps = createSteps(parts);
  const isClockMeddledWith = dice.chance(0.1);
  const { trace } = record;

  tamper.world?.(world);
  tamper.phone?.(phone);
  phone.onWorkspace = (workspace) => {
    tamper.workspace?.(workspace);
    workspace.weeks.subscribe(() => checkScreen(parts));
    workspace.account.actions.subscribe(() => checkScreen(parts));
  };

  async function take(name: string) {
    const line = trace.push(name) - 1;
    record.counts.steps++;
    await world.time.pass(1 + dice.below(300));
    await steps[name][1]();
    await idle();
    checkScreen(parts);
    trace[line] += ` → ${phone.state.status}, ${phone.network.sent.length} requests`;
    assert(record.faults.length === 0, record.faults[0]);
    if (!record.asksForProof || !phone.workspace) return;
    checkPhotosOnPhone(parts);
    checkAnswersOnPhone(parts);
    checkProblemDrafts(parts);
  }

  try {
    await phone.restart();
    const hasRoutines = dice.chance(0.5);
    if (hasRoutines) await take("addRoutine");
    const singleTasks = hasRoutines ? dice.pick([0, 0, 2]) : 3 + dice.below(6);
    for (let count = 0; count < singleTasks; count++) await take("assign");
    await phone.signIn(world.ana);
    assert(phone.disk.items.has(storageKeys.clock), "Clock: its offset was not stored");

    for (let count = 0; count < STEPS; count++) {
      const pressing = pressingSteps(parts, isClockMeddledWith);
      const names = Object.entries(steps).flatMap(([name, [weight]]) =>
        Array(pressing[name] ?? weight).fill(name),
      );
      await take(dice.pick(names));
    }
    await checkEnding(parts);
    assert(record.faults.length === 0, record.faults[0]);
    return { seed, trace, counts: countsOf(parts) };
  } catch (error) {
    return { seed, trace, counts: countsOf(parts), fault: record.faults[0] ?? error.message };
  } finally {
    releaseIds();
    world.close();
  }
}

function countsOf({ phone, record }) {
  const taps = record.taps.filter((tap) => tap.actionId);
  const corrections = phone.toasts.filter((toast) => /^You earned|bonus/.test(toast)).length;
  return {
    taps: taps.length,
    flags: record.flagTaps.filter((tap) => tap.actionId && tap.reason).length,
    withdrawals: record.flagTaps.filter((tap) => tap.actionId && !tap.reason).length,
    mistakes: record.flagTaps.filter((tap) => tap.actionId && tap.reason === "mistake").length,
    credits: record.credited.length,
    overnight: taps.filter((tap) => tap.seen.overnight).length,
    sentAgain: taps.filter((tap) => tap.repeated).length,
    refusals: phone.toasts.length - corrections,
    corrections,
    answers: record.answers.length,
    photos: record.photos.filter(({ hasArrived }) => hasArrived).length,
    photosWithoutRoom: record.photos.filter(({ wasRefused }) => wasRefused).length,
    reports: record.reports.filter(({ hadToast }) => hadToast).length,
    closed: record.closedIds.size,
    repaired: record.repairedIds.size,
    ...record.counts,
    requests: phone.network.sent.length,
  };
}
