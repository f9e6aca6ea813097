import { setImmediate } from "node:timers/promises";

import type { CompanyId, Routine, RoutineItem, UserId } from "@shiftpoints/contract";
import type { RoutineCover, RoutineTerms } from "@shiftpoints/infra/schema";
import {
  addDays,
  compareText,
  isRoutineDate,
  type LocalDate,
  laterOf,
  nextRoutineDates,
  type Present,
  shouldHaveEnded,
} from "@shiftpoints/rules";
import { groupBy, intersection, union, uniq, uniqBy } from "es-toolkit/array";
import { omit } from "es-toolkit/object";

import type { Queryable } from "../../infra/database/database";
import type { Scope } from "../../lib/scope";
import { countLeftOut, type GroupPeople, listOf, withList } from "../../planning/routineList";
import { readTakers } from "../../planning/routineRepository";
import {
  firstOpenDate,
  itemOwedSince,
  latestVersion,
  type OwedSince,
  peopleOf,
  type StoredRoutine,
  termsOn,
} from "../../planning/routineVersions";
import { isOverseen, readStaff, type Staff, seatsOf } from "../../planning/staff";
import { uncoveredAbsences } from "./routineAbsences";

const NEXT_DATES = 7;

type TimedItem = Pick<RoutineItem, "id" | "start" | "durationMin">;
type Terms = Omit<RoutineTerms, "items"> & { items: TimedItem[] };

/** As much of a routine, stored or not, as says when it falls and who does it. */
type Schedule = GroupPeople & {
  versions: (OwedSince & { holdsFrom: LocalDate; terms: Terms })[];
  covers: RoutineCover[];
};

type Day = { date: LocalDate; terms: Terms; covers: RoutineCover[] };

/** The next dates, each with the items that it makes. A draft with no items yet has all its dates. */
function comingDays(schedule: Schedule, { today, zone }: Present): Day[] {
  const { versions, covers } = schedule;
  const days = versions.flatMap((version, at) => {
    const terms = withList(schedule, version.terms);
    if (terms.paused) return [];
    const next = versions[at + 1];
    const itemsOn = (date: LocalDate) =>
      terms.items.filter((item) => {
        const task = { ...item, date, overnight: terms.overnight };
        const since = Date.parse(itemOwedSince(version, item.id));
        return date > today || !shouldHaveEnded(task, since, zone);
      });

    return nextRoutineDates(terms, laterOf(version.holdsFrom, today), NEXT_DATES + 1)
      .filter((date) => !next || date < next.holdsFrom)
      .map((date) => ({ date, covers, terms: { ...terms, items: itemsOn(date) } }))
      .filter((day) => day.terms.items.length > 0 || terms.items.length === 0);
  });
  // One to spare, in case today turns out to have no tasks.
  return days.slice(0, NEXT_DATES + 1);
}

/** The seats of all of a day's items. Only an item's start tells them apart. */
function seatsOn(day: Day, staff: Staff) {
  const { items, mode } = day.terms;
  if (mode !== "first" || items.length === 0) return seatsOf(day, undefined, staff);
  return uniqBy(items, ({ start }) => start).flatMap((item) => seatsOf(day, item, staff));
}

const whoGets = (day: Day, staff: Staff): UserId[] =>
  uniq(
    seatsOn(day, staff).flatMap(({ candidates }) =>
      day.terms.mode === "anyone" ? candidates : candidates.slice(0, 1),
    ),
  );

const withAssignees = (days: Day[], staff: Staff): Routine["nextDates"] =>
  days.map((day) => ({ date: day.date, assigneeIds: whoGets(day, staff) }));

/** Today goes by its stored tasks: who has one also depends on the hour, and on single changes. */
function withTodayAsStored(
  dates: Routine["nextDates"],
  takers: (UserId | null)[],
  today: LocalDate,
) {
  const actual = takers.filter((userId) => userId !== null);
  return dates.flatMap(({ date, assigneeIds }) => {
    if (date !== today) return { date, assigneeIds };
    if (takers.length === 0) return [];
    return { date, assigneeIds: union(intersection(assigneeIds, actual), actual) };
  });
}

/** Those that give someone tasks. One that has yielded stays stored, in case she is missing again. */
function coversInForce(routine: StoredRoutine, staff: Staff, present: Present): Routine["covers"] {
  const first = firstOpenDate(routine.versions, present);
  return routine.covers
    .filter((cover) => {
      const { date } = cover;
      const terms = termsOn(routine, date);
      if (date < first || terms.paused || !isRoutineDate(terms, date)) return false;
      return seatsOn({ date, terms, covers: [cover] }, staff).some(({ coverId }) => coverId);
    })
    .map(({ date, userId, forUserId = null }) => ({ date, assigneeId: userId, forUserId }))
    .sort((a, b) => compareText(a.date, b.date));
}

/** The people of some schedules, with their rota from last night through these days and all covers. */
function readPeople(
  db: Queryable,
  companyId: CompanyId,
  { schedules, days }: { schedules: Schedule[]; days: Day[] },
  { today }: Present,
) {
  const dated = [...days, ...schedules.flatMap(({ covers }) => covers)];
  const to = dated.map(({ date }) => date).reduce(laterOf, today);
  const userIds = schedules.flatMap(peopleOf);
  return readStaff(db, { companyId, userIds, from: addDays(today, -1), to });
}

/** A schedule's next dates, with who gets each. */
export async function readNextDates(
  db: Queryable,
  companyId: CompanyId,
  schedule: Schedule,
  present: Present,
): Promise<Routine["nextDates"]> {
  const days = comingDays(schedule, present);
  const staff = await readPeople(db, companyId, { schedules: [schedule], days }, present);
  return withAssignees(days, staff).slice(0, NEXT_DATES);
}

/** A routine shows the terms that were saved last, also while they wait for their date. */
export async function viewRoutines(
  db: Queryable,
  scope: Scope,
  routines: StoredRoutine[],
  present: Present,
): Promise<Routine[]> {
  const coming = routines.map((routine) => comingDays(routine, present));
  const shown = { schedules: routines, days: coming.flat() };
  const staff = await readPeople(db, scope.companyId, shown, present);
  const { today } = present;
  const ofToday = { routineIds: routines.map(({ id }) => id), dates: [today] };
  const takers = groupBy(await readTakers(db, ofToday), ({ routineId }) => routineId);

  const views: Routine[] = [];
  for (const [at, routine] of routines.entries()) {
    // Seating a long list takes a while, so other requests are served in between.
    await setImmediate();
    const { id, name, groupId, versions, updatedAt } = routine;
    const { terms, holdsFrom } = latestVersion(versions);
    const planned = withAssignees(coming[at] ?? [], staff);
    const takerIds = (takers[id] ?? []).map(({ userId }) => userId);
    const isListedToday = termsOn(routine, today).mode === "anyone" && takerIds.length > 0;
    const dates = isListedToday ? planned : withTodayAsStored(planned, takerIds, today);
    views.push({
      id,
      name,
      groupId,
      ...omit(terms, ["standInId"]),
      peopleIds: listOf(routine, terms),
      leftOut: countLeftOut(routine, terms),
      appliesFrom: holdsFrom > today ? holdsFrom : null,
      nextDates: dates.slice(0, NEXT_DATES),
      covers: coversInForce(routine, staff, present),
      absences: uncoveredAbsences(routine, planned.slice(0, NEXT_DATES), staff).filter(
        ({ userId }) => isOverseen(scope, staff, userId),
      ),
      updatedAt,
    });
  }
  return views;
}
