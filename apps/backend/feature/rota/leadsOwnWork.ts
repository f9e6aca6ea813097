// A lead may change her people's rota, unless that would pass a routine's task to or from her.
import { LIMITS, type UserId } from "@shiftpoints/contract";
import {
  addMonths,
  earliestOpenDate,
  isAvailable,
  isRoutineDate,
  type LocalDate,
  type Present,
  presentAt,
  rotaOn,
  weekdayOf,
} from "@shiftpoints/rules";
import { groupBy, uniq, uniqBy, xor } from "es-toolkit/array";

import { ApiError, ownWork } from "../../lib/apiError";
import { type DateTest, datesIn, lastDateAhead, type Planning } from "../../planning/alignRoutines";
import { keyOf, tasksPerDay } from "../../planning/alignSteps";
import { type DayMatch, matchDays } from "../../planning/matchDay";
import { readExceptions, readRoutinesOf, readRoutineTasks } from "../../planning/routineRepository";
import { peopleOf, type StoredRoutine, termsOn, versionOn } from "../../planning/routineVersions";
import { isThere, readStaff, type Staff } from "../../planning/staff";
import type { RotaHolder } from "./rotaRepository";

/** Within this time a day of the month falls on every weekday. */
const MONTHS_TO_REPEAT = 20;

/** In people weighed for a task. The check holds the company's lock, so it must stay short. */
const MOST_EFFORT = 30_000;
const EFFORT_OF_TASK = 6;
const EFFORT_OF_ROUTINE = 300;

/** Everyone's rota without the change and with it. */
type Rotas = { before: Staff; after: Staff };

/** Where each has her own list, a colleague's rota matters to her only through a cover. */
const canPassWork = ({ versions, covers }: StoredRoutine) =>
  covers.length > 0 || versions.some(({ terms }) => terms.mode === "first");

const isCovered = ({ covers }: StoredRoutine, date: LocalDate) =>
  covers.some((cover) => cover.date === date);

function canPassWorkOn(date: LocalDate, routine: StoredRoutine, herDates: Set<LocalDate>) {
  const { terms } = versionOn(routine.versions, date);
  if (terms.paused || !isRoutineDate(terms, date)) return false;
  return isCovered(routine, date) || (terms.mode === "first" && herDates.has(date));
}

/** Of the later dates with the same weekday, terms and weekly shifts, one stands for all. */
function withoutRepeats(
  dates: LocalDate[],
  routine: StoredRoutine,
  rotas: Rotas,
  present: Present,
) {
  const theirs = peopleOf(routine).flatMap((userId) =>
    [rotas.before, rotas.after].flatMap((staff) => staff.get(userId)?.rota ?? []),
  );
  const singles = [...routine.covers, ...theirs.flatMap(({ overrides }) => overrides)];
  const singleDates = new Set(singles.map(({ date }) => date));
  const beginnings = [
    ...new Set([
      ...routine.versions.map(({ holdsFrom }) => holdsFrom),
      ...theirs.flatMap(({ patterns }) => patterns.map(({ from }) => from)),
      ...theirs.flatMap(({ firstShiftOn }) => firstShiftOn ?? []),
    ]),
  ].sort();

  const lastMade = lastDateAhead(present);
  return uniqBy(dates, (date) =>
    date <= lastMade || singleDates.has(date)
      ? date
      : `${weekdayOf(date)} since ${beginnings.findLast((from) => from <= date)}`,
  );
}

/** Beside the named people: of those with the same hours, only the first on the list can get a task. */
const oneOfEachDuty = (list: UserId[], date: LocalDate, staff: Staff, named: Set<UserId>) =>
  uniqBy(list, (userId) => {
    const member = staff.get(userId);
    if (!member || named.has(userId)) return userId;
    return JSON.stringify([isAvailable(date, member), rotaOn(date, member.rota).shifts]);
  });

/** Names each task that aligning would put on her day or take off it. */
function movesOf(userId: UserId, days: DayMatch[]): string[] {
  return days.flatMap(({ date, wanted, withdrawn }) => {
    const isHers = (task?: DayMatch["withdrawn"][number]) =>
      task?.assigneeId === userId && !task.unassigned;
    const moving = wanted.filter(
      ({ task, assigneeId, waits }) => isHers(task) !== (assigneeId === userId && !waits),
    );
    return [...moving, ...withdrawn.filter(isHers)].map(
      ({ routineItemId, listOwnerId }) => `${date} ${routineItemId} ${listOwnerId}`,
    );
  });
}

/**
 * For a transaction in which a lead has changed these members' rota. `changed` has it as it was.
 * It also judges the dates whose tasks are not made yet, as far as any plan can reach.
 */
export async function checkPassesNoOwnWork(
  { tx, clock, author }: Planning,
  changed: RotaHolder[],
  isConcerned: DateTest,
) {
  const { companyId, userId, zone } = author;
  const changedIds = new Set(changed.map((member) => member.userId));
  const routines = (await readRoutinesOf(tx, companyId, [userId])).filter((routine) =>
    peopleOf(routine).some((id) => changedIds.has(id)),
  );
  if (routines.length === 0) return;

  const present = presentAt(clock(), zone);
  const range = {
    from: earliestOpenDate(true, present),
    to: addMonths(present.today, LIMITS.monthsAhead + MONTHS_TO_REPEAT),
  };
  const concerned = datesIn(range).filter(isConcerned);
  const after = await readStaff(tx, { companyId, userIds: routines.flatMap(peopleOf), ...range });
  const before = new Map(after);
  for (const { userId: id, rota } of changed) {
    const member = after.get(id);
    if (member) before.set(id, { ...member, rota });
  }
  const herDates = new Set(concerned.filter((date) => isThere(after, userId, date)));

  const named = new Set([userId, ...changedIds]);

  let effort = 0;
  function spend(more: number) {
    effort += more;
    if (effort > MOST_EFFORT) throw new ApiError(403, "own_work", "refusal.mayBeOwnWork");
  }

  for (const routine of routines.filter(canPassWork)) {
    spend(EFFORT_OF_ROUTINE);
    const doubtful = concerned.filter((date) => canPassWorkOn(date, routine, herDates));
    const dates = withoutRepeats(doubtful, routine, { before, after }, present);
    if (dates.length === 0) continue;
    const days = dates.map((date) => {
      const terms = termsOn(routine, date);
      const isPlain = date > present.today && !isCovered(routine, date);
      const weighed = isPlain
        ? oneOfEachDuty(terms.assigneeIds, date, after, named)
        : uniq(peopleOf(routine));
      spend(
        terms.assigneeIds.length +
          terms.items.length * weighed.length +
          tasksPerDay(terms) * EFFORT_OF_TASK,
      );
      return { date, weighed: new Set(weighed) };
    });

    const key = keyOf({ routines: [routine], dates });
    const tasksByDate = groupBy(await readRoutineTasks(tx, key), ({ date }) => date);
    const exceptions = await readExceptions(tx, key);
    for (const { date, weighed } of days) {
      const movesWith = (everyone: Staff) => {
        const staff = new Map([...everyone].filter(([id]) => weighed.has(id)));
        const stored = { staff, tasks: tasksByDate[date] ?? [], exceptions };
        return movesOf(userId, matchDays({ routines: [routine], dates: [date] }, stored, present));
      };
      if (xor(movesWith(before), movesWith(after)).length > 0) throw ownWork();
    }
  }
}
