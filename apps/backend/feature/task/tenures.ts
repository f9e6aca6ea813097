import type { UserId } from "@shiftpoints/contract";
import type { Tenure, taskEvents } from "@shiftpoints/infra/schema";
import {
  dateAt,
  type Instant,
  isBeforeItsStart,
  isPastDeadline,
  type ListPlace,
  type LocalTime,
  laterOf,
  wasOnListAt,
} from "@shiftpoints/rules";

export type PastEvent = Pick<typeof taskEvents.$inferSelect, "at" | "kind" | "details">;

type Held = Omit<Tenure, "shared"> & { assigneeId: UserId };

/** A time in which a task had one assignee and one deadline. Both of its ends belong to it. */
type Stretch = Held & {
  from: Instant;
  to?: Instant;
  isExcused?: boolean;
  isUnassigned: boolean;
  isOnList?: boolean;
  isHandedOver?: boolean;
};

const GIVING_KINDS: PastEvent["kind"][] = ["assigned", "completed", "credited"];

function asFirstGiven(task: Held, events: PastEvent[]): Stretch {
  const edits = events.flatMap(({ details }) => details.edits ?? []);
  const date = edits.find((edit) => edit.date)?.date?.from ?? task.date;
  const givenAt = events[0]?.at ?? task.givenAt;
  return {
    assigneeId: edits.find((edit) => edit.assigneeId)?.assigneeId?.from ?? task.assigneeId,
    overnight: edits.find((edit) => edit.overnight)?.overnight?.from ?? task.overnight,
    date,
    dueThrough: date,
    givenAt,
    from: givenAt,
    isUnassigned: events[0]?.kind === "unassigned",
  };
}

function stretchesOf(task: Held, events: PastEvent[], zone: string): Stretch[] {
  let ended: Stretch[] = [];
  let current = asFirstGiven(task, events);
  function begin(at: Instant, changes: Partial<Stretch>) {
    ended.push({ ...current, to: at });
    current = { ...current, isExcused: false, ...changes, from: at };
  }

  for (const { at, kind, details } of events) {
    const { assigneeId, date, overnight } = details.edits ?? {};
    const isUnassigned = kind === "unassigned" || details.waitsAgain === true;
    const hasReturned = details.departure === "returned";
    const isBack = current.isUnassigned && (hasReturned || GIVING_KINDS.includes(kind));
    if (assigneeId || date || isUnassigned || isBack) {
      const newDate = date && { date: date.to, dueThrough: date.to };
      begin(at, {
        assigneeId: assigneeId?.to ?? current.assigneeId,
        givenAt: at,
        isUnassigned,
        isOnList: isUnassigned && details.shared,
        ...newDate,
      });
      for (const stretch of ended) stretch.isHandedOver = true;
    }
    if (overnight) current.overnight = overnight.to;
    if (hasReturned) begin(at, {});
    if (kind === "excused") begin(at, { isExcused: true });
    if (details.was) begin(at, { dueThrough: laterOf(current.date, dateAt(Date.parse(at), zone)) });
    // Undoing her completion asks for the work again, whatever she had ticked before.
    if (details.was === "completed") {
      ended = ended.filter(
        ({ assigneeId, isOnList }) => !isOnList && assigneeId !== current.assigneeId,
      );
    }
  }
  return [...ended, current];
}

/** Oldest first, so the first that names a field says what that field was at the moment. */
export const editsAfter = (events: PastEvent[], moment: Instant) =>
  events.flatMap(({ at, details }) => (at > moment && details.edits) || []);

type Start = { start: LocalTime; notBefore: boolean };

function startAt(task: Start, events: PastEvent[], moment: Instant): Start {
  const edits = editsAfter(events, moment);
  return {
    start: edits.find((edit) => edit.start)?.start?.from ?? task.start,
    notBefore: edits.find((edit) => edit.notBefore)?.notBefore?.from ?? task.notBefore,
  };
}

/**
 * How a task stood at someone's tap, if it was then hers and due, and has left her since: for
 * another person or date, for nobody, or with her own going. `events` is its history, oldest
 * first. A shared task was hers during the `places` that are given.
 */
export function lostTenureAt(
  task: Held & Start,
  events: PastEvent[],
  tap: { userId: UserId; isMember: boolean; at: Instant; places: ListPlace[] },
  zone: string,
): Tenure | null {
  const then = { now: Date.parse(tap.at), zone };
  const wasThen = ({ from, to = tap.at }: Stretch) => from <= tap.at && tap.at <= to;
  const start = startAt(task, events, tap.at);
  const wasDue = (held: Stretch) =>
    held.date <= dateAt(then.now, zone) &&
    !isBeforeItsStart({ ...held, ...start }, then.now, zone) &&
    !isPastDeadline(held, then);
  // A departure excuses what it does not hand over, so a tap on such a task came after it.
  const isLost = (held: Stretch) => (tap.isMember ? held.isHandedOver : !held.isExcused);
  const wasHers = (held: Stretch) =>
    held.isOnList
      ? wasOnListAt(tap.places, tap.at)
      : !held.isUnassigned && held.assigneeId === tap.userId && isLost(held);

  const found = stretchesOf(task, events, zone).find(
    (held) => wasThen(held) && wasHers(held) && wasDue(held),
  );
  if (!found) return null;
  const { date, dueThrough, overnight, givenAt, isOnList } = found;
  return { date, dueThrough, overnight, givenAt, ...(isOnList && { shared: true }) };
}
