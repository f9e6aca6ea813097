import {
  addDays,
  dateAt,
  type Instant,
  instantAt,
  type LocalDate,
  type LocalTime,
  toInstant,
} from "./calendar";

/** A night's tasks are due by this time on the next day, and a start before it is that morning's. */
export const NIGHT_ENDS: LocalTime = "12:00";

/** A moment, in epoch milliseconds, with the date that it is then in the company's zone. */
export type Present = { now: number; zone: string; today: LocalDate };

export const presentAt = (now: number, zone: string): Present => ({
  now,
  zone,
  today: dateAt(now, zone),
});

export type DeadlineFacts = {
  /** Its date, or the day on which a manager last reopened it. */
  dueThrough: LocalDate;
  /** It belongs to the night that begins on its date. */
  overnight: boolean;
  /** From before the company changed its zone. It takes the place of the usual deadline. */
  keptDeadline?: Instant | null;
};

// Asking Intl for an offset and writing an instant are slow, and a week's tasks share a few deadlines.
const knownDeadlines = new Map<string, { ms: number; instant: Instant }>();
const MOST_KNOWN_DEADLINES = 10_000;

function findDeadline({ dueThrough, overnight }: DeadlineFacts, zone: string) {
  const time = overnight ? NIGHT_ENDS : "00:00";
  const key = dueThrough + time + zone;
  let deadline = knownDeadlines.get(key);
  if (deadline === undefined) {
    if (knownDeadlines.size >= MOST_KNOWN_DEADLINES) knownDeadlines.clear();
    const ms = instantAt(addDays(dueThrough, 1), time, zone);
    deadline = { ms, instant: toInstant(ms) };
    knownDeadlines.set(key, deadline);
  }
  return deadline;
}

/** The instant from which a task is missed: the next midnight, or for a night the next noon. */
export const deadlineOf = (task: DeadlineFacts, zone: string): number =>
  task.keptDeadline ? Date.parse(task.keptDeadline) : findDeadline(task, zone).ms;

/** The same, as the API writes it. */
export const dueAtOf = (task: DeadlineFacts, zone: string): Instant =>
  task.keptDeadline ?? findDeadline(task, zone).instant;

export const isPastDeadline = (
  task: DeadlineFacts,
  { now, zone }: Pick<Present, "now" | "zone">,
): boolean => now >= deadlineOf(task, zone);

/** The first date for which a task can still be given: yesterday, for a night that is running. */
export function earliestOpenDate(overnight: boolean, present: Present): LocalDate {
  const yesterday = addDays(present.today, -1);
  return isPastDeadline({ dueThrough: yesterday, overnight }, present) ? present.today : yesterday;
}

/** Until noon, the night that is dated today is still planned. */
export const isBeforeNoon = (present: Present): boolean =>
  earliestOpenDate(true, present) < present.today;

/** The next noon or midnight. Only then does a task change its state with nobody touching it. */
export function nextDeadline(present: Present): number {
  const { today, zone } = present;
  const lastNight = deadlineOf({ dueThrough: addDays(today, -1), overnight: true }, zone);
  return lastNight > present.now
    ? lastNight
    : deadlineOf({ dueThrough: today, overnight: false }, zone);
}
