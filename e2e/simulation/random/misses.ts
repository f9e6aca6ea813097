import { dueAtOf, toInstant } from "@shiftpoints/rules";

import { isOnSameDay, isUndone } from "./days";

/** Only Reopen, Send back, Excuse, Delete, Credit and her own work change a past day, each for its own task. */
export function checkMisses({ world, record }, { before, after, deed }) {
  const now = toInstant(world.time.now());
  const isPast = ({ date, overnight }) =>
    dueAtOf({ dueThrough: date, overnight }, world.zone) <= now;
  const isMiss = (task) => isUndone(task) && task.dueAt <= now;
  const findIn = ({ tasks }, task) => {
    const ofDay = tasks.filter((other) => isOnSameDay(other, task));
    return ofDay.find(({ id }) => id === task.id) ?? ofDay.find(({ work }) => work === task.work);
  };

  function mayChange(task) {
    const isNamed = deed.ids.includes(task.id);
    const isHers = deed.userId === task.assigneeId;
    switch (deed.kind) {
      case "reopen":
      case "sendBack":
      case "excuse":
      case "delete":
        return isNamed;
      case "complete":
        return isNamed && isHers;
      case "credit":
        // The credited task may have been on nobody's day, as after a pause or a removal.
        return deed.ids.some((id) => record.workById.get(id) === task.work);
      case "removeMember":
        // It excuses what is open, and so a reopened task too.
        return isHers && isUndone(task) && !isMiss(task);
      default:
        return false;
    }
  }
  const guardedIn = ({ tasks }) =>
    tasks.filter((task) => task.status !== "excused" && isPast(task) && !mayChange(task));

  for (const task of guardedIn(before)) {
    const left = findIn(after, task);
    const hasStayed = left && (isUndone(task) ? isUndone(left) : left.status === task.status);
    if (!hasStayed || (isMiss(task) && !isMiss(left))) {
      record.faults.push(`Past: "${deed.kind}" took ${task.title} off the record of ${task.date}`);
    } else if (left.id !== task.id) {
      record.counts.missesLeftBehind++;
    }
  }
  for (const task of guardedIn(after).filter((each) => !findIn(before, each))) {
    record.faults.push(`Past: "${deed.kind}" put ${task.title} on ${task.date}, which is over`);
  }
}
