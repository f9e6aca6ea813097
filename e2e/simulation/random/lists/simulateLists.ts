import assert from "node:assert/strict";

import { addDays, MINUTE_MS, PERIODS, weekStartOf } from "@shiftpoints/rules";

import { isWaiting } from "../../../../packages/pending-actions";
import { saidBy, shownOn } from "../../rig/agreement";
import { takeOverIds } from "../../rig/ids";
import { createPhone } from "../../rig/phone";
import { idle } from "../../rig/time";
import { createWorld } from "../../rig/world";
import { createDice } from "../dice";
import { SKEWS_MS, STARTS, ZONES } from "../simulate";
import { createTroubles, createWaiting } from "../troubles";
import { createListManager } from "./listManager";
import { checkListScreen, checkListsAgree, checkPayments, checkTapsOf } from "./listPromises";
import { createListRecord } from "./listRecord";
import { createWorkerSteps } from "./worker";

const STEPS = 50;

/** Ends all trouble. Then the queues must empty by their timers alone, and each phone equal the server. */
async function checkEnding(parts) {
  const { world, workers, dice } = parts;
  for (const { phone } of workers) {
    phone.disk.mend();
    phone.network.isOnline = true;
    await phone.network.settle();
  }
  await world.time.sleep(32 * MINUTE_MS);
  for (const { phone } of workers) {
    await phone.network.settle();
    assert(!phone.actions.some(isWaiting), "Stuck: the back-off did not send everything");
  }

  await checkPayments(parts);
  const weeks = [-7, 0].map((days) => weekStartOf(addDays(world.today(), days)));
  for (const worker of workers) {
    const { phone, person } = worker;
    await phone.wake();
    await phone.network.settle();
    await checkTapsOf(parts, worker);
    await checkListsAgree(parts, worker);
    const periods = [dice.pick(PERIODS)];
    assert.deepEqual(shownOn(phone, weeks, periods), await saidBy(world, person, weeks, periods));
  }
}

/** One seeded run in which Ana and Ben, each with a phone, share a list. It is used as `simulate` is. */
export async function simulateLists(backend, seed: number, tamper = {}) {
  const dice = createDice(seed);
  const world = await createWorld(backend, { now: dice.pick(STARTS), zone: dice.pick(ZONES) });
  const workers = Object.entries({ Ana: world.ana, Ben: world.ben }).map(([name, person]) => ({
    name,
    person,
    phone: createPhone(world, { skewMs: dice.pick(SKEWS_MS) }),
  }));
  const record = createListRecord(world, workers);
  const parts = { world, workers, record, dice };
  const manager = createListManager(parts);
  const releaseIds = takeOverIds(world.newId);

  const phones = workers.map(({ phone }) => phone);
  const steps = { ...manager.steps, ...createWaiting({ world, phones, dice }).timeSteps };
  tamper.world?.(world);
  for (const worker of workers) {
    const { phone } = worker;
    worker.steps = { ...createWorkerSteps(parts, worker), ...createTroubles({ phone, dice }) };
    for (const [name, step] of Object.entries(worker.steps))
      steps[`${worker.name}: ${name}`] = step;
    phone.onWorkspace = (workspace) => {
      tamper.workspace?.(workspace);
      for (const store of [workspace.weeks, workspace.lists, workspace.account.actions]) {
        store.subscribe(() => checkListScreen(record, worker));
      }
    };
  }
  const names = Object.entries(steps).flatMap(([name, [weight]]) => Array(weight).fill(name));

  const outcome = () => ({ seed, trace: record.trace, counts: record.counts() });
  try {
    await manager.plan();
    for (const { phone, person } of workers) {
      await phone.restart();
      await phone.signIn(person);
    }
    for (let count = 0; count < STEPS; count++) {
      const name = dice.pick(names);
      record.trace.push(name);
      await world.time.pass(1 + dice.below(300));
      await steps[name][1]();
      await idle();
      for (const worker of workers) checkListScreen(record, worker);
      assert(record.faults.length === 0, record.faults[0]);
    }
    await checkEnding(parts);
    assert(record.faults.length === 0, record.faults[0]);
    return outcome();
  } catch (error) {
    return { ...outcome(), fault: record.faults[0] ?? error.message };
  } finally {
    releaseIds();
    world.close();
  }
}
