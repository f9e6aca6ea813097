import { isOnSameDay, isUndone } from "./days";

const NEVER = Number.POSITIVE_INFINITY;

/** There was a moment at which something was done, and nothing that had been given was left to do. */
const wasEverAllDone = (jobs) =>
  jobs.some(
    ({ endedAt: moment }) =>
      moment < NEVER &&
      jobs.some(({ isDone, endedAt }) => isDone && endedAt <= moment) &&
      jobs.every(({ givenAt, endedAt }) => givenAt > moment || endedAt <= moment),
  );

const placeOf = ({ work, assigneeId, date }) => `${work} ${assigneeId} ${date}`;

/** A day pays as if the work that is on it had never been away, and a departure brings no bonus. */
export function createBonusCheck({ world, record }) {
  /** Each piece of work on each day that it was ever on, from its first coming until it was done or last went. */
  const jobs = new Map();

  function follow({ after, deed }) {
    const now = world.time.now();
    const counted = after.tasks.filter(({ status }) => status !== "excused");
    const places = counted.map(placeOf);
    for (const [place, job] of jobs) {
      if (job.hasGone || places.includes(place)) continue;
      job.hasGone = true;
      if (deed.kind === "removeMember") record.takenByRemoval.push(job);
      if (!record.takenByRemoval.map(placeOf).includes(place)) job.endedAt = now;
    }
    for (const task of counted) {
      const givenAt = jobs.get(placeOf(task))?.givenAt ?? now;
      const isDone = !isUndone(task);
      const endedAt = isDone ? Math.max(givenAt, Date.parse(task.completedAt)) : NEVER;
      jobs.set(placeOf(task), { ...task, givenAt, endedAt, isDone });
    }
  }

  function checkDay(day, { before, deed }) {
    const fault = (text: string) =>
      record.faults.push(`Bonus: after "${deed.kind}", ${day.date} ${text}`);
    const pays = day.bonusPoints > 0;
    const paid = before.days.some((old) => isOnSameDay(old, day) && old.bonusPoints > 0);
    const everOnIt = [...jobs.values()].filter((job) => isOnSameDay(job, day));
    const stillOnIt = everOnIt.filter((job) => !job.hasGone);

    if (pays && !wasEverAllDone(stillOnIt)) fault("pays with work undone");
    if (pays && !paid && ["removeMember", "restoreMember"].includes(deed.kind)) {
      fault("pays for a departure");
    }
    if (!pays && wasEverAllDone(everOnIt)) fault("does not pay what was earned");
    if (paid && !pays && deed.kind !== "reopen") record.counts.bonusesTakenBack++;
  }

  return function checkBonuses(change) {
    follow(change);
    for (const day of change.after.days) checkDay(day, change);
  };
}
