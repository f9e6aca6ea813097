import { expect, test } from "vitest";
import * as z from "zod/mini";

import { everyAction, KINDS, lastDateToSend, layOverDays, newAction } from "..";
import { dayOf, NOW, openQueue, taskOf } from "./samples";

// Two kinds that are nothing but their rows.
const rowOf = (kind: string) => ({
  schema: z.object({ ...everyAction.shape, kind: z.literal(kind) }),
  timeOf: () => "2027-01-06T12:00:00.000Z",
});
Object.assign(KINDS, { remark: rowOf("remark"), upload: { ...rowOf("upload"), goesLast: true } });

const add = (queue, kind: string, id: string, taskId: string | null) =>
  queue.add(() =>
    KINDS[kind].schema.parse({ ...newAction(id, taskOf("t"), null, "UTC"), kind, taskId }),
  );

const idsOf = (actions) => actions.map(({ id }) => id);
const declined = () => ({ outcome: "failed", failure: "serverDeclined" });

test("actions without a task do not wait for each other", async () => {
  const { queue, server, send } = openQueue();
  await add(queue, "remark", "first", null);
  await add(queue, "remark", "second", null);
  server.answer = declined;

  expect(idsOf(await send())).toEqual(["first", "second"]);
});

test("a kind that goes last holds up no later work, also after an outage", async () => {
  const { queue, complete, server, send, sendLast } = openQueue();
  await add(queue, "upload", "upload", null);
  const { id } = await complete(taskOf("t"));
  server.answer = () => ({ outcome: "failed", failure: "timeout" });
  expect(idsOf(await send())).toEqual([id]);

  server.answer = declined;
  expect(idsOf(await send({ urge: true }))).toEqual([id]);
  expect(idsOf(await sendLast())).toEqual(["upload"]);
});

test("a row that says no more changes no task, ends no refusal and is never late", async () => {
  const { queue, complete } = openQueue();
  const refused = await complete(taskOf("t"));
  await queue.update(refused.id, { refusal: { kind: "missed" }, wasAnnounced: true });
  const remark = await add(queue, "remark", "remark", "t");
  const shownWith = (actions) => layOverDays([dayOf([taskOf("t")])], actions, NOW, "UTC");

  expect(idsOf(queue.list())).toEqual([refused.id, "remark"]);
  expect(shownWith(queue.list())).toEqual(shownWith([]));
  expect(lastDateToSend(remark, Date.parse("2027-01-11T12:00:00Z"))).toBeUndefined();
});
