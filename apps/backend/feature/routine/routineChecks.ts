import {
  type CompanyId,
  LIMITS,
  type RoutineItemChange,
  type SeenRoutine,
  type UserId,
} from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import type { RoutineTerms } from "@shiftpoints/infra/schema";
import type { Present } from "@shiftpoints/rules";
import { uniq } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import type { Catalog } from "../../ledger/taskRepository";
import { ApiError, checkNotTooFar, invalidField, notFound } from "../../lib/apiError";
import { taskStepsPerDay, tasksPerDay } from "../../planning/alignSteps";
import type { StoredProblem } from "../../planning/decideRoutineTasks";
import { countLeftOut, followsGroup } from "../../planning/routineList";
import { countRoutineBytes } from "../../planning/routineRepository";
import type { StoredRoutine } from "../../planning/routineVersions";
import type { Staff } from "../../planning/staff";

export function checkSeenRoutine({ updatedAt }: StoredRoutine, { seenUpdatedAt }: SeenRoutine) {
  if (seenUpdatedAt && Date.parse(seenUpdatedAt) !== Date.parse(updatedAt)) {
    throw new ApiError(409, "routine_changed", "refusal.routineChanged");
  }
}

export function checkItemsExist({ items }: RoutineTerms, changes: RoutineItemChange[] = []) {
  if (changes.every(({ id }) => items.some((item) => item.id === id))) return;
  const message = "refusal.notInRoutine";
  throw new ApiError(409, "routine_changed", message);
}

export function checkDates(
  { from, until }: Pick<RoutineTerms, "from" | "until">,
  present: Present,
) {
  checkNotTooFar("from", from, present.today);
  if (until && until < from) throw invalidField("until", "refusal.lastDateFirst");
}

/** A removed member may stay on a list, in case they are restored, but cannot be put on one. */
export function checkMember(field: string, userId: UserId, staff: Staff, wasListed = false) {
  const member = staff.get(userId);
  if (!member) throw notFound("Member", field);
  if (!member.active && !wasListed) {
    throw invalidField(field, "refusal.memberRemoved");
  }
}

type Known = { present: Present; staff: Staff; catalog: Catalog; listedBefore: UserId[] };

export function checkVersions({ versions }: StoredRoutine, known: Known) {
  const { present, staff, catalog, listedBefore } = known;
  const waiting = versions.filter(({ holdsFrom }) => holdsFrom > present.today);
  if (waiting.length > LIMITS.waitingChangesPerRoutine) {
    const most = LIMITS.waitingChangesPerRoutine;
    throw invalidField("applyFrom", phrase("refusal.tooManyWaitingChanges", { most }));
  }

  // The newest first, since it is the one that the manager sees.
  for (const { terms } of versions.toReversed()) {
    checkDates(terms, present);
    for (const [at, userId] of terms.assigneeIds.entries()) {
      checkMember(`assigneeIds.${at}`, userId, staff, listedBefore.includes(userId));
    }
    for (const [at, { typeId }] of terms.items.entries()) {
      if (!catalog.types.some(({ id }) => id === typeId)) {
        throw notFound("Type", `items.${at}.typeId`);
      }
    }
    if (tasksPerDay(terms) > LIMITS.tasksPerRoutineAndDay) {
      const most = LIMITS.tasksPerRoutineAndDay;
      throw invalidField("items", phrase("refusal.tooManyRoutineTasks", { most }));
    }
    if (taskStepsPerDay(terms) > LIMITS.stepsPerRoutineAndDay) {
      const most = LIMITS.stepsPerRoutineAndDay;
      throw invalidField("items", phrase("refusal.tooManyRoutineSteps", { most }));
    }
  }
}

/** A routine that was left with nobody when its empty group was deleted can still be paused. */
export function checkHasPeople(routine: StoredRoutine, before?: StoredRoutine) {
  const hasNobody = ({ groupId, versions }: StoredRoutine) =>
    !groupId && versions.some(({ terms }) => followsGroup(terms));
  if (hasNobody(routine) && !(before && hasNobody(before))) throw nobodyNamed();
}

export const nobodyNamed = () => invalidField("assigneeIds", "validation.noAssignee");

const mostLeftOut = (routine: StoredRoutine) =>
  Math.max(...routine.versions.map(({ terms }) => countLeftOut(routine, terms)));

/** A routine that its group has outgrown can still be changed, if that leaves no more people out. */
export function checkGroupFits(routine: StoredRoutine, before?: StoredRoutine) {
  const leftOut = mostLeftOut(routine);
  if (leftOut <= (before ? mostLeftOut(before) : 0)) return;
  const people = routine.groupPeople.length;
  throw invalidField(
    "groupId",
    phrase("refusal.groupTooLarge", { people, most: people - leftOut }),
  );
}

/** Last night keeps its own. */
const VERSIONS_OF_A_PAUSE = 2;

const lengthOfLists = ({ versions }: StoredRoutine) =>
  uniq(versions.map(({ terms }) => JSON.stringify([terms.items, terms.assigneeIds]))).join().length;

/** A pause or a new name is no growth, so a company that is past the limit can still make those. */
export const hasGrown = (before: StoredRoutine, after: StoredRoutine) =>
  lengthOfLists(after) > lengthOfLists(before) ||
  after.versions.length > Math.max(before.versions.length, VERSIONS_OF_A_PAUSE);

/** Routines are read whole, and all at once. Call it once a routine that may have grown is stored. */
export async function checkSizeOfRoutines(tx: Queryable, companyId: CompanyId, field: string) {
  if ((await countRoutineBytes(tx, companyId)) <= LIMITS.routineBytesPerCompany) return;
  const most = LIMITS.routineBytesPerCompany / 2 ** 20;
  throw invalidField(field, phrase("refusal.routinesTooLarge", { most }));
}

/** A manager who is saving is told at once. Otherwise such a date goes to the board. */
export function checkRoom(field: string, problems: StoredProblem[], staff: Staff) {
  const overfull = problems.find(({ kind }) => kind === "overfull");
  if (!overfull?.userId) return;
  const name = staff.get(overfull.userId)?.displayName ?? "";
  const most = LIMITS.tasksPerMemberAndDay;
  throw invalidField(
    field,
    phrase("refusal.routineOverfills", { name, most, date: overfull.date }),
  );
}
