import type { CompanyId, Routine } from "@shiftpoints/contract";
import type { RoutineCover, RoutineTerms } from "@shiftpoints/infra/schema";
import { type LocalDate, laterOf, nextRoutineDates } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { latestVersion, peopleOf, type StoredRoutine } from "../../planning/routineVersions";
import { readStaff, whoGets } from "../../planning/staff";

const NEXT_DATES = 7;

/** As much of a routine, stored or not, as says when it falls and who does it. */
type Schedule = {
  versions: { holdsFrom: LocalDate; terms: Omit<RoutineTerms, "items" | "overnight"> }[];
  covers: RoutineCover[];
};

function comingDates({ versions }: Schedule, today: LocalDate) {
  const dates = versions.flatMap(({ holdsFrom, terms }, at) => {
    if (terms.paused) return [];
    const next = versions[at + 1];
    return nextRoutineDates(terms, laterOf(holdsFrom, today), NEXT_DATES)
      .filter((date) => !next || date < next.holdsFrom)
      .map((date) => ({ date, terms }));
  });
  return dates.slice(0, NEXT_DATES);
}

/** For each schedule, its next dates with who gets each. */
export async function readNextDates(
  db: Queryable,
  companyId: CompanyId,
  schedules: Schedule[],
  today: LocalDate,
): Promise<Routine["nextDates"][]> {
  const coming = schedules.map((schedule) => ({
    ...schedule,
    dates: comingDates(schedule, today),
  }));
  const userIds = schedules.flatMap(peopleOf);
  const to = coming.flatMap(({ dates }) => dates.at(-1)?.date ?? []).reduce(laterOf, today);
  const staff = await readStaff(db, { companyId, userIds, from: today, to });

  return coming.map(({ dates, covers }) =>
    dates.map(({ date, terms }) => ({
      date,
      assigneeIds: whoGets(date, terms, covers, staff).assigneeIds,
    })),
  );
}

/** A routine shows the terms that were saved last, also while they wait for their date. */
export async function viewRoutines(
  db: Queryable,
  companyId: CompanyId,
  routines: StoredRoutine[],
  today: LocalDate,
): Promise<Routine[]> {
  const nextDates = await readNextDates(db, companyId, routines, today);
  return routines.map(({ id, name, versions, updatedAt }, at) => {
    const { terms, holdsFrom } = latestVersion(versions);
    const appliesFrom = holdsFrom > today ? holdsFrom : null;
    return { id, name, ...terms, appliesFrom, nextDates: nextDates[at] ?? [], updatedAt };
  });
}
