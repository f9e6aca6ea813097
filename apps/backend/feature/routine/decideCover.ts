import {
  type CoverRequest,
  type CoverToTakeBack,
  LIMITS,
  type RoutineLeave,
} from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import type { RoutineCover, RoutineTerms } from "@shiftpoints/infra/schema";
import { addDays, isRoutineDate, type LocalDate, type Present } from "@shiftpoints/rules";
import { takeWhile } from "es-toolkit/array";

import { checkNotTooFar, invalidField, type Said } from "../../lib/apiError";
import { datesIn } from "../../planning/alignRoutines";
import { firstOpenDate, type StoredRoutine, termsOn } from "../../planning/routineVersions";
import {
  canCover,
  hasGoneHome,
  isAway,
  isThere,
  type Staff,
  wouldBeThere,
} from "../../planning/staff";

type CoverDates = Pick<CoverRequest, "date" | "until">;
type Day = { date: LocalDate; terms: RoutineTerms };

export const lastCoverDate = (date: LocalDate) => addDays(date, LIMITS.daysPerCover - 1);

function checkOpen({ versions }: StoredRoutine, date: LocalDate, present: Present) {
  if (date < firstOpenDate(versions, present)) {
    throw invalidField("date", "refusal.pastDate");
  }
}

export function checkCoverDates(routine: StoredRoutine, dates: CoverDates, present: Present) {
  const { date, until } = dates;
  checkOpen(routine, date, present);
  checkNotTooFar("date", date, present.today);
  if (!until) return;
  if (until < date) throw invalidField("until", "refusal.lastDateFirst");
  if (until > lastCoverDate(date)) {
    throw invalidField("until", phrase("refusal.coverTooLong", { most: LIMITS.daysPerCover }));
  }
  checkNotTooFar("until", until, present.today);
}

/** The days that pass a test. With none, the request is refused. */
function narrow(days: Day[], test: (day: Day) => boolean, field: string, refusal: Said) {
  const left = days.filter(test);
  if (left.length === 0) throw invalidField(field, refusal);
  return left;
}

function daysToCover(
  routine: StoredRoutine,
  request: CoverRequest,
  staff: Staff,
  present: Present,
): Day[] {
  const { assigneeId: userId, forUserId } = request;
  const asked = datesIn({ from: request.date, to: request.until ?? request.date });
  const running = narrow(
    asked.map((date) => ({ date, terms: termsOn(routine, date) })),
    ({ date, terms }) => !terms.paused && isRoutineDate(terms, date),
    "date",
    "refusal.notRoutineDate",
  );
  const personal = narrow(
    running,
    ({ terms }) => terms.mode !== "anyone",
    "date",
    "refusal.noCoverForList",
  );
  const listed = narrow(
    personal,
    ({ terms }) => !forUserId || terms.assigneeIds.includes(forUserId),
    "forUserId",
    "refusal.notOnList",
  );
  const possible = narrow(
    listed,
    ({ date }) => canCover(staff, { userId, date }),
    "assigneeId",
    "refusal.memberAway",
  );

  const ahead = possible.filter(({ date }) => !hasGoneHome(staff, userId, date, present));
  // A long cover takes none of his days off but the date that was named, and makes no work on hers.
  const fitting = ahead.filter(
    ({ date }) =>
      date === request.date ||
      (isThere(staff, userId, date) && (!forUserId || wouldBeThere(staff, forUserId, date))),
  );
  return fitting.length > 0 ? fitting : possible;
}

/** The routine's covers with the requested one, and the dates that it holds on. */
export function addCover(
  routine: StoredRoutine,
  request: CoverRequest,
  staff: Staff,
  present: Present,
) {
  const days = daysToCover(routine, request, staff, present);
  const onLeave = new Set(
    [...staff.keys()].filter((userId) => days.some(({ date }) => isAway(staff, userId, date))),
  );

  function coverOn({ date, terms }: Day): RoutineCover {
    const missing = terms.assigneeIds.filter((id) => onLeave.has(id) || !isThere(staff, id, date));
    const mostMissed = missing.find((id) => onLeave.has(id)) ?? missing[0] ?? null;
    const forUserId = request.forUserId ?? (terms.mode === "each" ? mostMissed : null);
    const yieldsTo = missing.filter((id) => !forUserId || id === forUserId);
    const cover = { date, userId: request.assigneeId, forUserId, yieldsTo };
    return hasGoneHome(staff, cover.userId, date, present) ? { ...cover, isCalledIn: true } : cover;
  }
  const added = new Map(days.map((day) => [day.date, coverOn(day)]));

  function isReplaced({ date, forUserId }: RoutineCover) {
    const next = added.get(date);
    if (!next) return false;
    if (forUserId === undefined || forUserId === next.forUserId) return true;
    const hasOneList = termsOn(routine, date).mode === "first";
    return hasOneList && (forUserId === null || next.forUserId === null);
  }

  const first = firstOpenDate(routine.versions, present);
  const kept = routine.covers.filter((cover) => cover.date >= first && !isReplaced(cover));
  return { covers: [...kept, ...added.values()], dates: [...added.keys()] };
}

/** The routine's covers without some. Taking back what is not there changes nothing. */
export function takeBackCover(routine: StoredRoutine, which: CoverToTakeBack, present: Present) {
  const { date, until = date, assigneeId, forUserId } = which;
  if (until < date) throw invalidField("until", "refusal.lastDateFirst");
  checkOpen(routine, until, present);
  const isMeant = (cover: RoutineCover) =>
    cover.date >= date &&
    cover.date <= until &&
    (!assigneeId || cover.userId === assigneeId) &&
    (!forUserId || cover.forUserId === forUserId);
  return routine.covers.filter((cover) => !isMeant(cover));
}

/** Who on the list is away on a date and has no cover, and until when. A leave spans her days off. */
export function uncoveredLeaves(
  routine: StoredRoutine,
  date: LocalDate,
  staff: Staff,
): RoutineLeave[] {
  const given = routine.covers.filter((cover) => cover.date === date && canCover(staff, cover));
  const dates = datesIn({ from: date, to: lastCoverDate(date) });
  return termsOn(routine, date)
    .assigneeIds.filter((id) => isAway(staff, id, date) && wouldBeThere(staff, id, date))
    .filter((id) => !given.some(({ forUserId }) => forUserId === id))
    .map((userId) => {
      const missed = takeWhile(dates, (day) => !isThere(staff, userId, day));
      return { userId, until: missed.findLast((day) => isAway(staff, userId, day)) ?? date };
    });
}
