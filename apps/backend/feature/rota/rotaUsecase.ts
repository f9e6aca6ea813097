import type { RotaRequest, ShiftsRequest, UserId } from "@shiftpoints/contract";
import {
  addDays,
  compareText,
  earlierOf,
  type LocalDate,
  type Present,
  presentAt,
  toInstant,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { lockAllMembers } from "../../ledger/memberRepository";
import { notFound, ownWork } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import { raiseRevisions } from "../../lib/revision";
import type { Services } from "../../lib/services";
import { alignRoutinesOf, type Planning } from "../../planning/alignRoutines";
import { lockCompany } from "../company/companyRepository";
import { toShifts } from "../team/memberView";
import { decideDays, decidePattern } from "./decideRota";
import { checkPassesNoOwnWork } from "./leadsOwnWork";
import { previewMoves, readTrial } from "./previewMoves";
import { foldInLaterPushes, type MemberNews, queueRotaPushes } from "./rotaPushes";
import {
  deletePatternsAfter,
  type RotaHolder,
  readRotas,
  saveOverrides,
  savePattern,
} from "./rotaRepository";

/** Whether a change may alter who is available on a date. */
function affects({ member, news }: MemberNews, date: LocalDate): boolean {
  if ("from" in news) return date >= news.from;
  // A first shift, given or taken back, decides whether her other days are off from then on.
  const { firstShiftOn } = member.rota;
  const earliest = news.dates.reduce(earlierOf);
  return firstShiftOn && firstShiftOn < earliest ? news.dates.includes(date) : date >= earliest;
}

const userIdsOf = (told: MemberNews[]) => told.map(({ member }) => member.userId);
const affectedBy = (told: MemberNews[]) => (date: LocalDate) =>
  told.some((each) => affects(each, date));

async function announce(planning: Planning, told: MemberNews[]) {
  const { tx, clock } = planning;
  const now = toInstant(clock());
  const membershipIds = told.map(({ member }) => member.id);
  await raiseRevisions(tx, membershipIds, now);
  const pushes = await queueRotaPushes(tx, told, now);
  await alignRoutinesOf(planning, userIdsOf(told), affectedBy(told));
  await foldInLaterPushes(tx, pushes);
}

/** Stores a change to some members' rota, and says who is to be told what. */
type Change<Answer> = (
  tx: Queryable,
  members: Map<UserId, RotaHolder>,
  present: Present,
) => Promise<{ answer: Answer; told: MemberNews[] }>;

export function createRotaUsecase(services: Services) {
  const { database, clock } = services;

  async function saveOrPreview<Answer>(
    caller: ActiveMember,
    { userIds, preview }: { userIds: UserId[]; preview?: boolean },
    change: Change<Answer>,
  ) {
    const isLead = caller.scope.role !== "manager";
    if (isLead && userIds.includes(caller.userId)) throw ownWork();

    const { answer, trial } = await database.transaction(async (tx) => {
      await lockCompany(tx, caller.companyId);
      // All of them, since one member's absence passes tasks on to colleagues.
      await lockAllMembers(tx, caller.companyId);
      const planning = { tx, clock, author: caller };
      const present = presentAt(clock(), caller.zone);
      // From two days back: last night can be changed, and the night before can run into it.
      const members = await readRotas(tx, caller.scope, userIds, addDays(present.today, -2));

      async function makeChange() {
        const { answer, told } = await change(tx, members, present);
        const changed = told.map(({ member }) => member);
        if (isLead) await checkPassesNoOwnWork(planning, changed, affectedBy(told));
        return { answer, told };
      }

      if (preview) {
        await tx.execute(sql`savepoint preview`);
        const { answer, told } = await makeChange();
        const trial = await readTrial(planning, userIdsOf(told), affectedBy(told));
        await tx.execute(sql`rollback to savepoint preview`);
        return { answer, trial };
      }
      const { answer, told } = await makeChange();
      if (told.length > 0) await announce(planning, told);
      return { answer };
    });
    return { ...answer, moves: trial && (await previewMoves(services, trial, caller.scope)) };
  }

  return {
    setPattern(caller: ActiveMember, request: ShiftsRequest) {
      const { userId, preview } = request;
      return saveOrPreview(caller, { userIds: [userId], preview }, async (tx, members, present) => {
        const member = members.get(userId);
        if (!member) throw notFound("Member", "userId");

        const from = request.from ?? present.today;
        const isAhead = from > present.today;
        const { isChange } = decidePattern(member, { ...request, from }, present.today);
        const shifts = request.shifts.toSorted(
          (a, b) => a.weekday - b.weekday || compareText(a.start, b.start),
        );
        // Unchanged shifts on a later date are kept too: they end whatever is put before them.
        if (isChange || isAhead) await savePattern(tx, member.id, { from, shifts });
        if (request.replaceLater) await deletePatternsAfter(tx, member.id, from);
        return {
          answer: { shifts: toShifts(member.id, { companyId: caller.companyId, userId }, shifts) },
          told: isChange ? [{ member, news: { from, isAhead } }] : [],
        };
      });
    },

    setDays(caller: ActiveMember, { days, preview }: RotaRequest) {
      const userIds = [...new Set(days.map((day) => day.userId))];
      return saveOrPreview(caller, { userIds, preview }, async (tx, members, present) => {
        const decided = decideDays(members, days, present);
        await saveOverrides(tx, decided);

        const changed = decided.filter((day) => day.isChange);
        const told = [...members.values()].flatMap((member) => {
          const dates = changed.filter((day) => day.member === member).map((day) => day.date);
          return dates.length > 0 ? { member, news: { dates: dates.sort() } } : [];
        });
        return { answer: { changed: changed.length }, told };
      });
    },
  };
}
