import assert from "node:assert/strict";

import { isCompletion, isFlagging, isReport, isUpload } from "../rig/network";
import { createBonusCheck } from "./bonus";
import { createDayReader, flagsOn } from "./days";
import { createHandOverCheck } from "./handOvers";
import { checkMisses } from "./misses";
import { noteUpload } from "./photos";
import { checkClosings } from "./problems";

/**
 * Reads everyone's days after each write, and holds the difference against the deed that made it.
 * A deed is `{ kind, ids?, userId? }`: what was asked for, of which tasks or which member.
 */
export function createWitness({ world, phone, record }) {
  const reader = createDayReader(world);
  const checkBonuses = createBonusCheck({ world, record });
  const checkHandOvers = createHandOverCheck({ world, record });
  const { workById } = record;

  /** Names the job behind a new id. A miss left behind is no new job. */
  function workOf(task) {
    if (task.handedOnAs) return workById.get(task.handedOnAs);
    const routine = record.routines.find(({ id }) => id === task.routineId);
    if (!routine) return task.id;
    const item = `${task.title} ${task.date}`;
    return routine.mode === "each" ? `${item} for ${task.assigneeId}` : item;
  }

  function describe(task) {
    const name = task.assigneeId === world.ana.userId ? "Ana" : "Ben";
    const flags = flagsOn(task).map(({ reason }) => reason);
    return [task.title, name, task.date, task.status, ...flags].join(", ");
  }

  function addToTrace({ before, after, deed }) {
    const [was, is] = [before.tasks.map(describe), after.tasks.map(describe)];
    record.trace.push(
      `  ${deed.kind} ${deed.exchange?.answer.status ?? "by the manager"}`,
      ...was.filter((line) => !is.includes(line)).map((line) => `    - ${line}`),
      ...is.filter((line) => !was.includes(line)).map((line) => `    + ${line}`),
    );
  }

  async function see(deed) {
    const before = record.server;
    const after = await reader.read();
    for (const task of after.tasks) {
      task.work = workById.get(task.id) ?? workOf(task);
      workById.set(task.id, task.work);
    }
    record.server = after;

    const change = { before, after, deed: { ids: [], ...deed } };
    addToTrace(change);
    if (!deed.exchange) record.noteManagersChange(change);
    checkMisses({ world, record }, change);
    checkBonuses(change);
    await checkHandOvers(change);
    if (record.asksForProof) await checkClosings({ world, record }, deed);
  }

  phone.network.onServed = async (exchange) => {
    if (isUpload(exchange)) noteUpload({ world, record }, exchange);
    if (isReport(exchange)) await checkClosings({ world, record }, { kind: "report" });
    if (!isCompletion(exchange) && !isFlagging(exchange)) return;
    record.noteExchange(exchange);
    await see({
      kind: isCompletion(exchange) ? "complete" : "flag",
      ids: [exchange.route.split("/")[2]],
      userId: world.ownerOf(exchange.headers.authorization),
      exchange,
    });
  };

  return {
    dateIn: reader.dateIn,

    /** Every write of the manager's goes through here. */
    async asManager(deed, route: string, body?) {
      const answer = await world.call(world.maria, route, body);
      assert(answer.status < 500, `The server failed on the manager's "${deed.kind}"`);
      await see(answer.status < 300 ? deed : { kind: "refused" });
      return answer;
    },
  };
}
