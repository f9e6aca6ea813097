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

import type { Queryable } from "../../infra/database/database";
import { lockAllMembers } from "../../ledger/memberRepository";
import { notFound } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import { raiseRevisions } from "../../lib/revision";
import type { Services } from "../../lib/services";
import { alignRoutinesOf, datesIn, lastDateAhead } from "../../planning/alignRoutines";
import { lockCompany } from "../company/companyRepository";
import { toShifts } from "../team/memberView";
import { decideDays, decidePattern } from "./decideRota";
import { previewMoves } from "./previewMoves";
import { foldInLaterPushes, type MemberNews, queueRotaPushes } from "./rotaPushes";
import { deletePatternsAfter, readRotas, saveOverrides, savePattern } from "./rotaRepository";

/** The dates on which a change may alter who is available. */
function datesAffected({ member, news }: MemberNews, present: Present): LocalDate[] {
  const datesFrom = (from: LocalDate) => datesIn({ from, to: lastDateAhead(present) });
  if ("from" in news) return datesFrom(news.from);
  // A first shift, given or taken back, decides whether her other days are off from then on.
  const { firstShiftOn } = member.rota;
  const earliest = news.dates.reduce(earlierOf);
  return firstShiftOn && firstShiftOn < earliest ? news.dates : datesFrom(earliest);
}

export function createRotaUsecase({ database, clock }: Services) {
  /** Reads from two days back: last night can be changed, and the night before can run into it. */
  async function lockAndRead(tx: Queryable, { companyId, zone }: ActiveMember, userIds: UserId[]) {
    await lockCompany(tx, companyId);
    // All of them, since one member's absence passes tasks on to colleagues.
    await lockAllMembers(tx, companyId);
    const present = presentAt(clock(), zone);
    const from = addDays(present.today, -2);
    const members = await readRotas(tx, companyId, userIds, from);

    async function saveOrPreview(isPreview: boolean | undefined, save: () => Promise<void>) {
      const memberIds = [...members.values()].map((member) => member.id);
      if (isPreview) return previewMoves(tx, { memberIds, from }, save);
      await save();
      return undefined;
    }
    return { present, members, saveOrPreview };
  }

  async function announce(tx: Queryable, caller: ActiveMember, told: MemberNews[]) {
    const now = toInstant(clock());
    const membershipIds = told.map((each) => each.member.id);
    await raiseRevisions(tx, membershipIds, now);
    const pushes = await queueRotaPushes(tx, told, now);
    const userIds = told.map((each) => each.member.userId);
    const present = presentAt(clock(), caller.zone);
    const dates = told.flatMap((each) => datesAffected(each, present));
    await alignRoutinesOf({ tx, clock, author: caller }, userIds, dates);
    await foldInLaterPushes(tx, pushes);
  }

  return {
    setPattern: (caller: ActiveMember, request: ShiftsRequest) =>
      database.transaction(async (tx) => {
        const { userId } = request;
        const { present, members, saveOrPreview } = await lockAndRead(tx, caller, [userId]);
        const member = members.get(userId);
        if (!member) throw notFound("Member", "userId");

        const from = request.from ?? present.today;
        const isAhead = from > present.today;
        const { isChange } = decidePattern(member, { ...request, from }, present.today);
        const shifts = request.shifts.toSorted(
          (a, b) => a.weekday - b.weekday || compareText(a.start, b.start),
        );
        const moves = await saveOrPreview(request.preview, async () => {
          // Unchanged shifts on a later date are kept too: they end whatever is put before them.
          if (isChange || isAhead) await savePattern(tx, member.id, { from, shifts });
          if (request.replaceLater) await deletePatternsAfter(tx, member.id, from);
          if (isChange) await announce(tx, caller, [{ member, news: { from, isAhead } }]);
        });
        return {
          shifts: toShifts(member.id, { companyId: caller.companyId, userId }, shifts),
          moves,
        };
      }),

    setDays: (caller: ActiveMember, { days, preview }: RotaRequest) =>
      database.transaction(async (tx) => {
        const userIds = [...new Set(days.map((day) => day.userId))];
        const { present, members, saveOrPreview } = await lockAndRead(tx, caller, userIds);
        const decided = decideDays(members, days, present);

        const changed = decided.filter((day) => day.isChange);
        const told = [...members.values()].flatMap((member) => {
          const dates = changed.filter((day) => day.member === member).map((day) => day.date);
          return dates.length > 0 ? { member, news: { dates: dates.sort() } } : [];
        });
        const moves = await saveOrPreview(preview, async () => {
          await saveOverrides(tx, decided);
          if (told.length > 0) await announce(tx, caller, told);
        });
        return { changed: changed.length, moves };
      }),
  };
}
