import type { RotaDayChange, Shift, ShiftsRequest, UserId } from "@shiftpoints/contract";
import { addDays, dateAt, toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { lockAllMembers } from "../../ledger/memberRepository";
import { notFound } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import { raiseRevisions } from "../../lib/revision";
import type { Services } from "../../lib/services";
import { alignRoutinesOf } from "../../planning/alignRoutines";
import { lockCompany } from "../company/companyRepository";
import { toShifts } from "../team/memberView";
import { decideDays, decidePattern } from "./decideRota";
import { foldInLaterPushes, type MemberNews, queueRotaPushes } from "./rotaPushes";
import { deletePatternsAfter, readRotas, saveOverrides, savePattern } from "./rotaRepository";

export function createRotaUsecase({ database, clock }: Services) {
  /** Reads from yesterday on, since last night's shift can run into today's. */
  async function lockAndRead(tx: Queryable, { companyId, zone }: ActiveMember, userIds: UserId[]) {
    await lockCompany(tx, companyId);
    // All of them, since one member's absence passes tasks on to colleagues.
    await lockAllMembers(tx, companyId);
    const today = dateAt(clock(), zone);
    return { today, members: await readRotas(tx, companyId, userIds, addDays(today, -1)) };
  }

  async function announce(tx: Queryable, caller: ActiveMember, told: MemberNews[]) {
    const now = toInstant(clock());
    const membershipIds = told.map((each) => each.member.id);
    await raiseRevisions(tx, membershipIds, now);
    const pushes = await queueRotaPushes(tx, told, now);
    const userIds = told.map((each) => each.member.userId);
    await alignRoutinesOf({ tx, clock, author: caller }, userIds);
    await foldInLaterPushes(tx, pushes);
  }

  return {
    setPattern: (caller: ActiveMember, request: ShiftsRequest): Promise<Shift[]> =>
      database.transaction(async (tx) => {
        const { userId } = request;
        const { today, members } = await lockAndRead(tx, caller, [userId]);
        const member = members.get(userId);
        if (!member) throw notFound("Member", "userId");

        const from = request.from ?? today;
        const isAhead = from > today;
        const { isChange } = decidePattern(member, { ...request, from }, today);
        const shifts = request.shifts.toSorted((a, b) => a.weekday - b.weekday);
        // Unchanged shifts on a later date are kept too: they end whatever is put before them.
        if (isChange || isAhead) await savePattern(tx, member.id, { from, shifts });
        if (request.replaceLater) await deletePatternsAfter(tx, member.id, from);
        if (isChange) {
          await announce(tx, caller, [{ member, news: { from, isAhead } }]);
        }
        return toShifts(member.id, { companyId: caller.companyId, userId }, shifts);
      }),

    /** Gives the number of days that changed. */
    setDays: (caller: ActiveMember, changes: RotaDayChange[]): Promise<number> =>
      database.transaction(async (tx) => {
        const userIds = [...new Set(changes.map((change) => change.userId))];
        const { today, members } = await lockAndRead(tx, caller, userIds);
        const decided = decideDays(members, changes, today);
        await saveOverrides(tx, decided);

        const changed = decided.filter((day) => day.isChange);
        const told = [...members.values()].flatMap((member) => {
          const dates = changed.filter((day) => day.member === member).map((day) => day.date);
          return dates.length > 0 ? { member, news: { dates: dates.sort() } } : [];
        });
        if (told.length > 0) await announce(tx, caller, told);
        return changed.length;
      }),
  };
}
