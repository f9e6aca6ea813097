import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import {
  LIMITS,
  type RoutineChangeRequest,
  type RoutineId,
  type RoutineItem,
  type RoutineItemRequest,
  type RoutinePreview,
  type RoutinePreviewRequest,
  type RoutineRequest,
  type SeenRoutine,
  type UserId,
} from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { addDays, earliestOpenDate, laterOf, type Present, toInstant } from "@shiftpoints/rules";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { readCatalog } from "../../ledger/taskRepository";
import { checkNotTooFar, idTaken, invalidField } from "../../lib/apiError";
import { areaSql, readArea } from "../../lib/area";
import type { ActiveMember } from "../../lib/caller";
import { nextUpdatedAt } from "../../lib/nextUpdatedAt";
import type { Services } from "../../lib/services";
import { alignFrom } from "../../planning/alignRoutines";
import { writersAfterSave } from "../../planning/itemWriters";
import {
  countRoutines,
  deleteRoutine,
  deleteRoutineIfAligned,
  findRoutine,
  insertRoutine,
  readRoutines,
  updateRoutines,
} from "../../planning/routineRepository";
import {
  changeVersions,
  firstOpenDate,
  keepingProof,
  keepPeopleBefore,
  owedAfterChange,
  peopleOf,
  type StoredRoutine,
  storedItem,
  versionOn,
} from "../../planning/routineVersions";
import { readStaff } from "../../planning/staff";
import { finishAligning } from "./finishAligning";
import { checkInHerGroup, checkNamesHerPeople, checkNotOwnRoutine } from "./leadChecks";
import {
  checkDates,
  checkGroupFits,
  checkHasPeople,
  checkItemsExist,
  checkRoom,
  checkSeenRoutine,
  checkSizeOfRoutines,
  checkVersions,
  hasGrown,
  nobodyNamed,
} from "./routineChecks";
import { defaultGroupOf, readRoutineGroup } from "./routineGroup";
import { createRoutineSaving, existingRoutine, findOverseenRoutine } from "./routineSaving";
import { readNextDates } from "./routineView";

const toItem = (request: RoutineItemRequest): RoutineItem =>
  storedItem({ ...request, id: request.id ?? randomUUID() });

const readStaffToday = (
  db: Queryable,
  { companyId }: ActiveMember,
  userIds: UserId[],
  { today }: Present,
) => readStaff(db, { companyId, userIds, from: today, to: today });

/** Checks a routine that is about to be stored, and gives its people. */
async function checkRoutine(
  tx: Queryable,
  author: ActiveMember,
  present: Present,
  routine: StoredRoutine,
  before?: StoredRoutine,
) {
  const { scope } = author;
  const staff = await readStaffToday(tx, author, peopleOf(routine), present);
  const catalog = await readCatalog(tx, { ...author, scope: null });
  checkNotOwnRoutine(scope, routine, present);
  for (const { terms } of routine.versions)
    checkNamesHerPeople(scope, terms.assigneeIds, staff, before);
  checkHasPeople(routine, before);
  checkInHerGroup(scope, routine);
  checkGroupFits(routine, before);
  checkVersions(routine, { present, staff, catalog, listedBefore: before ? peopleOf(before) : [] });
  return staff;
}

export function createRoutineUsecase(services: Services) {
  const { db } = services.database;
  const { presentOf, view, routineToChange, store, save } = createRoutineSaving(services);

  return {
    async list(caller: ActiveMember, groupId?: string) {
      const { hasRoutine } = areaSql(await readArea(db, caller.scope, groupId));
      return view(caller, await readRoutines(db, caller.companyId, hasRoutine));
    },

    read: async (caller: ActiveMember, id: RoutineId) =>
      onlyRow(await view(caller, [await existingRoutine(db, caller, id)])),

    async preview(caller: ActiveMember, request: RoutinePreviewRequest): Promise<RoutinePreview> {
      const { companyId } = caller;
      const present = presentOf(caller);
      const { id, groupId, applyFrom: asked, ...fields } = request;
      const { assigneeIds = [], until = null, overnight = false } = fields;
      const applyFrom = laterOf(asked ?? present.today, present.today);
      const items = (request.items ?? []).map((item) => ({ id: randomUUID(), ...item }));
      const terms = { ...fields, assigneeIds, until, overnight, items, paused: false };
      checkDates(terms, present);
      checkNotTooFar("applyFrom", applyFrom, present.today);

      const stored = id && (await findOverseenRoutine(db, caller, id));
      const named = await readStaffToday(db, caller, assigneeIds, present);
      checkNamesHerPeople(caller.scope, assigneeIds, named, stored);
      const owed = stored
        ? owedAfterChange(versionOn(stored.versions, applyFrom), items, applyFrom, present)
        : { savedAt: toInstant(present.now) };
      const versions = [{ holdsFrom: applyFrom, terms, ...owed }];
      const group = await readRoutineGroup(db, caller, groupId ?? null);
      if (!group.groupId && assigneeIds.length === 0) throw nobodyNamed();
      const schedule = { ...group, versions, covers: stored?.covers ?? [] };
      return { nextDates: await readNextDates(db, companyId, schedule, present) };
    },

    create: (caller: ActiveMember, request: RoutineRequest) =>
      save(caller, async (planning, present) => {
        const { tx } = planning;
        const { companyId } = caller;
        const { id = randomUUID() as RoutineId, name, groupId: asked, items, ...fields } = request;
        const sentBefore = await findOverseenRoutine(tx, caller, id);
        if (sentBefore) return sentBefore;
        if ((await countRoutines(tx, companyId)) >= LIMITS.routinesPerCompany) {
          const most = LIMITS.routinesPerCompany;
          throw invalidField("name", phrase("refusal.tooManyRoutines", { most }));
        }

        const now = toInstant(present.now);
        const defaults = { assigneeIds: [], until: null, overnight: false, paused: false };
        const terms = { ...defaults, ...fields, items: items.map(toItem) };
        // It reaches back into the running night only if that is named as its first date.
        const earliest = earliestOpenDate(terms.overnight, present);
        const holdsFrom = terms.from === earliest ? earliest : present.today;
        const groupId =
          asked === undefined ? await defaultGroupOf(tx, caller, terms.assigneeIds) : asked;
        const routine: StoredRoutine = {
          id,
          companyId,
          name,
          ...(await readRoutineGroup(tx, caller, groupId)),
          versions: [{ holdsFrom, savedAt: now, terms }],
          covers: [],
          itemWriters: {},
          savedBy: caller.userId,
          updatedAt: now,
          madeThrough: addDays(holdsFrom, -1),
          extendAt: now,
          unalignedDates: [],
        };
        routine.itemWriters = writersAfterSave(caller.scope, routine);
        const staff = await checkRoutine(tx, caller, present, routine);
        if (!(await insertRoutine(tx, routine))) throw idTaken();
        await checkSizeOfRoutines(tx, companyId, "items");
        checkRoom("items", await alignFrom(planning, [routine], holdsFrom), staff);
        return routine;
      }),

    change: (caller: ActiveMember, id: RoutineId, request: RoutineChangeRequest) =>
      save(caller, async (planning, present) => {
        const before = await routineToChange(planning.tx, caller, id);
        checkSeenRoutine(before, request);
        const { name = before.name, groupId = before.groupId, ...others } = request;
        const { items, applyFrom, seenUpdatedAt: _, ...fields } = others;
        // As day tasks, last night's would be missed at once.
        const earliest =
          fields.overnight === false ? present.today : firstOpenDate(before.versions, present);
        const from = laterOf(applyFrom ?? present.today, earliest);
        checkNotTooFar("applyFrom", from, present.today);

        const sent = items && keepingProof(items, before.versions);
        const terms = sent ? { ...fields, items: sent.map(toItem) } : fields;
        const versions = changeVersions(before.versions, terms, from, present);
        const isRegrouped = groupId !== before.groupId;
        const changed = {
          name,
          groupId,
          versions: isRegrouped ? keepPeopleBefore(from, { ...before, versions }) : versions,
          savedBy: caller.userId,
          updatedAt: nextUpdatedAt(before, present.now),
        };
        const group = await readRoutineGroup(planning.tx, caller, groupId);
        const routine = { ...before, ...changed, ...group };
        checkItemsExist(versionOn(routine.versions, from).terms, request.itemChanges);
        const staff = await checkRoutine(planning.tx, caller, present, routine, before);
        routine.itemWriters = writersAfterSave(caller.scope, routine, before);
        await updateRoutines(planning.tx, [id], { ...changed, itemWriters: routine.itemWriters });
        if (hasGrown(before, routine))
          await checkSizeOfRoutines(planning.tx, caller.companyId, "items");

        const problems = await alignFrom(
          planning,
          [routine],
          isRegrouped ? firstOpenDate(versions, present) : from,
        );
        // A date that had no room before is no reason to refuse a new name.
        const unchanged = changeVersions(before.versions, {}, from, present);
        if (!isDeepStrictEqual(routine.versions, unchanged)) checkRoom("items", problems, staff);
        return routine;
      }),

    /** It is paused first, and goes only once its tasks have, so a crash leaves none behind. */
    async end(caller: ActiveMember, id: RoutineId, seen: SeenRoutine): Promise<void> {
      const { updatedAt } = await store(caller, async (planning, present) => {
        const routine = await routineToChange(planning.tx, caller, id);
        checkSeenRoutine(routine, seen);
        const versions = changeVersions(routine.versions, { paused: true }, present.today, present);
        await updateRoutines(planning.tx, [id], { versions });
        await alignFrom(planning, [{ ...routine, versions }]);
        await deleteRoutineIfAligned(planning.tx, id);
        return routine;
      });
      if (!(await findRoutine(db, caller.companyId, id))) return;

      await finishAligning(services, caller);
      await store(caller, async ({ tx }) => {
        const routine = await existingRoutine(tx, caller, id);
        checkSeenRoutine(routine, { seenUpdatedAt: updatedAt });
        await deleteRoutine(tx, id);
        return routine;
      });
    },
  };
}
