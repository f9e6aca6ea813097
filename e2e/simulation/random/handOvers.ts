import { isDeepStrictEqual } from "node:util";

import { toInstant } from "@shiftpoints/rules";

import { flagsOn, isOnSameDay, isUndone } from "./days";

/** What a manager does to answer a flag. Planning around its task is no answer. */
const ANSWERS = ["credit", "dismiss", "delete"];

/** By the server's state at the tap, and at a time that the phone reported believably. */
function wasHersAndDue({ onServer: task, seen, at, wasMember }, completedAt: string) {
  if (!wasMember || !task || !isUndone(task) || !isOnSameDay(task, seen)) return false;
  // Her screen did not know that it had to wait for its start.
  if (task.notBefore && !seen.notBefore) return false;
  const moments = [task.givenAt, task.reopenedAt ?? ""];
  return (
    moments.every((moment) => moment < completedAt) &&
    completedAt <= toInstant(at) &&
    toInstant(at) < task.dueAt
  );
}

/** Work done before a hand-over comes before a manager, stays there, and is hers once credited. */
export function createHandOverCheck({ world, record }) {
  /** Taps that were refused for a hand-over, and that nobody has answered. */
  let claims = [];

  function wasHandedOver({ onServer: task, person }, { tasks }) {
    const isSameWork = ({ work }) => work === task.work;
    const now = tasks.find(({ id }) => id === task.id) ?? tasks.find(isSameWork);
    if (record.deletedIds.has(task.id)) return false;
    if (now && !isOnSameDay(now, task)) return true;
    if (!record.removedIds.has(person.userId)) return false;
    return now ? now.status !== "completed" : record.takenByRemoval.some(isSameWork);
  }

  function noteArrival({ before, deed }) {
    const { body, answer } = deed.exchange;
    const tap = record.taps.find(({ actionId }) => actionId === body.actionId);
    if (!tap || tap.hasArrived || answer.status === 401) return;
    tap.hasArrived = true;
    if (answer.status === 200 || record.mayMistakeTime || record.wasUndone(tap)) return;
    if (!wasHersAndDue(tap, body.completedAt) || !wasHandedOver(tap, before)) return;
    // A task has one flag in her name, so her later tap on it takes the place of her earlier one.
    claims = claims.filter(
      ({ id, assigneeId }) => id !== tap.seen.id || assigneeId !== tap.person.userId,
    );
    const { onServer, note, results } = tap;
    claims.push({ ...onServer, note, results, completedAt: body.completedAt });
    record.counts.handOvers++;
  }

  function checkCredit(claim, { tasks }) {
    const ofHerDay = tasks.filter((task) => task.work === claim.work && isOnSameDay(task, claim));
    const isAsSheDidIt = ({ completedAt, note, results = [] }) =>
      completedAt === claim.completedAt &&
      note === claim.note &&
      isDeepStrictEqual(results, claim.results);
    if (!ofHerDay.some(isAsSheDidIt) || ofHerDay.some(isUndone)) {
      record.faults.push(`Credit: ${claim.title} is not on ${claim.date} as she did it`);
    }
  }

  function isAnswered(claim, { before, after, deed }) {
    const task = before.tasks.find(({ id, work }) => deed.ids.includes(id) && work === claim.work);
    if (!task && !deed.ids.includes(claim.id)) return false;
    if (deed.kind === "complete") {
      return deed.userId === claim.assigneeId && deed.exchange.answer.status === 200;
    }
    if (deed.kind === "flag") {
      return deed.userId === claim.assigneeId && deed.exchange.body?.reason === "mistake";
    }
    if (deed.kind === "credit") {
      if (deed.userId !== claim.assigneeId) return false;
      // A task is paid once, so a colleague's completion must be reopened first.
      if (task?.status === "completed") return false;
      checkCredit(claim, after);
    }
    return ANSWERS.includes(deed.kind);
  }

  return async function checkHandOvers(change) {
    claims = claims.filter((claim) => !isAnswered(claim, change));
    if (change.deed.kind === "complete") noteArrival(change);
    if (claims.length === 0) return;

    const { flagged } = await world.ok(world.maria, "GET /board");
    for (const { title, assigneeId, note, results, completedAt } of claims) {
      const isHers = (flag) =>
        flag.reason === "did_it" &&
        flag.userId === assigneeId &&
        flag.completedAt === completedAt &&
        flag.note === note &&
        isDeepStrictEqual(flag.results ?? [], results);
      if (flagged.flatMap(flagsOn).some(isHers)) continue;
      record.faults.push(`Dropped: after "${change.deed.kind}", no manager sees who did ${title}`);
    }
  };
}
