import type { Instant } from "./calendar";
import {
  type DeadlineFacts,
  dueAtOf,
  isPastDeadline,
  nextDeadline,
  type Present,
  presentAt,
} from "./deadline";
import type { TaskFacts } from "./task";

export type ZoneHistory = {
  timeZone: string;
  /** Oldest first. */
  earlierZones: readonly { timeZone: string; until: Instant }[];
};

/** The zone that a company had at an instant. What happened then is shown in it. */
export const zoneAt = (at: Instant, { timeZone, earlierZones }: ZoneHistory): string =>
  earlierZones.find(({ until }) => at <= until)?.timeZone ?? timeZone;

/**
 * The deadline that an unfinished task keeps as its company leaves `present.zone`, or null where
 * the new zone's holds. An open task gets the later of the two, and a missed one stays missed.
 */
export function deadlineKeptIn(
  newZone: string,
  task: DeadlineFacts,
  present: Present,
): Instant | null {
  const old = dueAtOf(task, present.zone);
  const usual = dueAtOf({ ...task, keptDeadline: null }, newZone);
  const isKept = isPastDeadline(task, present) ? old !== usual : old > usual;
  return isKept ? old : null;
}

/** The next noon or midnight of any zone that a company has had, since a task may have kept it. */
export function nextDeadlineInAnyZone(now: number, company: ZoneHistory): number {
  const zones = new Set([company, ...company.earlierZones].map(({ timeZone }) => timeZone));
  return Math.min(...[...zones].map((zone) => nextDeadline(presentAt(now, zone))));
}

type Timed = DeadlineFacts & Pick<TaskFacts, "givenAt" | "reopenedAt">;

/** Whether a change gives a task a deadline of the present zone, and so ends one that it kept. */
export const getsNewDeadline = (before: Timed, after: Timed, present: Present): boolean =>
  after.dueThrough !== before.dueThrough ||
  after.overnight !== before.overnight ||
  after.reopenedAt !== before.reopenedAt ||
  (after.givenAt !== before.givenAt && isPastDeadline(before, present));
