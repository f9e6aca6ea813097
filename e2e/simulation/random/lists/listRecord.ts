import assert from "node:assert/strict";

import { isCompletion } from "../../rig/network";
import { createDayReader } from "../days";
import { checkFigures } from "./listPromises";

/** What the two did and were answered, noted outside the app. The server's days are read after each write. */
export function createListRecord(world, workers) {
  const reader = createDayReader(world);
  let reopenings = 0;

  const record = {
    /** Each "Confirm" at a shared task. One that had its toast has an `actionId`. */
    taps: [],
    /** The server's answers to completions, whether or not the phone heard. */
    answers: [],
    /** By task: who was answered that it is hers, until it is reopened. */
    holders: new Map<string, { worker; actionId: string }>(),
    /** The cards that were read and dismissed. */
    dismissed: [],
    /** The task that someone last turned to. */
    contestedId: undefined,
    trace: [] as string[],
    faults: [] as string[],
    dateIn: reader.dateIn,

    noteReopening(taskId: string) {
      if (record.holders.delete(taskId)) reopenings++;
    },

    async asManager(route: string, body, onSaved = () => {}) {
      const { status } = await world.call(world.maria, route, body);
      assert(status < 500, `The server failed on ${route}`);
      if (status < 300) onSaved();
      await checkDays();
    },

    counts() {
      const refusedAs = (reason: string) =>
        record.answers.filter(({ error }) => error?.reason === reason).length;
      return {
        taps: record.taps.filter((tap) => tap.actionId).length,
        cameSecond: refusedAs("done_by_other"),
        knewOfTheFirst: record.taps.filter(({ toast }) => toast?.includes("got there first"))
          .length,
        crossedReopening: refusedAs("reopened"),
        takenAway: refusedAs("taken_away"),
        refusedReadings: record.answers.filter(({ error }) => error?.problemId).length,
        bonuses: record.answers.filter(({ day }) => day?.bonusPoints).length,
        reopenings,
      };
    },
  };

  async function checkDays() {
    const { days, tasks } = await reader.read();
    checkFigures(record, days, "the server");
    const onDays = tasks.filter((task) => task.routineId);
    for (const { id, title, assigneeId } of onDays) {
      if (record.holders.get(id)?.worker.person.userId === assigneeId) continue;
      record.faults.push(`Twice: ${title} is on the day of someone who does not hold it`);
    }
    for (const [id, { worker }] of record.holders) {
      if (onDays.some((task) => task.id === id)) continue;
      record.faults.push(`Unpaid: a task that ${worker.name} holds is on nobody's day`);
    }
  }

  async function noteAnswer(worker, { route, body: { actionId }, answer }) {
    const { task, day, error } = JSON.parse(answer.data);
    const first = record.holders.get(route.split("/")[2])?.worker.name;
    const lostTo = error?.reason === "done_by_other" ? first : undefined;
    record.answers.push({ actionId, task, day, error, lostTo });
    record.trace.push(
      `  ${worker.name}: ${answer.status} ${task?.title ?? error.reason ?? error.code}`,
    );
    if (task?.routineId) {
      const holder = record.holders.get(task.id) ?? { worker, actionId };
      if (holder.worker !== worker) record.faults.push(`Twice: both have earned ${task.title}`);
      record.holders.set(task.id, holder);
    }
    await checkDays();
  }

  for (const worker of workers) {
    worker.phone.network.onServed = (exchange) =>
      isCompletion(exchange) && noteAnswer(worker, exchange);
  }
  return record;
}
