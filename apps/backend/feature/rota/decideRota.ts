import type { RotaDayChange, ShiftsRequest, UserId } from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import {
  addDays,
  areSameShifts,
  type DayOverride,
  type Duty,
  datesOfWeek,
  earliestFirst,
  earliestOpenDate,
  isAvailable,
  isSameDuty,
  type LocalDate,
  overlapAround,
  overrideOn,
  type Present,
  patternOn,
  type Rota,
  rotaOn,
  shiftsOf,
  shiftsOn,
  type WeekdayShift,
  weekdayOf,
} from "@shiftpoints/rules";

import { ApiError, checkNotTooFar, invalidField, notFound } from "../../lib/apiError";
import type { RotaHolder } from "./rotaRepository";

// Pure decisions about the rota. Each refuses by throwing, and then nothing is stored.

const changedMeanwhile = ({ displayName }: RotaHolder) =>
  new ApiError(409, "rota_changed", phrase("refusal.rotaChanged", { name: displayName }));

function checkDate(date: LocalDate, earliest: LocalDate, today: LocalDate, field: string) {
  if (date < earliest) throw invalidField(field, "refusal.pastDay");
  checkNotTooFar(field, date, today);
}

function checkOverlap({ displayName }: RotaHolder, rota: Rota, date: LocalDate, field: string) {
  const night = overlapAround(date, rota);
  if (!night) return;
  const ends = rotaOn(night, rota).shift?.end ?? "";
  const begins = rotaOn(addDays(night, 1), rota).shift?.start ?? "";
  throw invalidField(
    field,
    phrase("refusal.nightOverlaps", { name: displayName, day: night, ends, begins }),
  );
}

/** Sets a weekly pattern. `member.rota` must reach from the day before `from` to its end. */
export function decidePattern(
  member: RotaHolder,
  request: ShiftsRequest & { from: LocalDate },
  today: LocalDate,
): { isChange: boolean } {
  const { from, shifts, seenShifts, replaceLater } = request;
  const { patterns, overrides } = member.rota;
  checkDate(from, today, today, "from");

  const firstWeek = datesOfWeek(from);
  const areSame = (a: WeekdayShift[], b: WeekdayShift[]) =>
    firstWeek.every((date) => areSameShifts(shiftsOn(date, a), shiftsOn(date, b)));
  const held = patternOn(from, patterns);
  const later = patterns.filter((pattern) => pattern.from > from);
  const replaced = [held, ...(replaceLater ? later.map((pattern) => pattern.shifts) : [])];
  if (replaced.every((old) => areSame(old, shifts))) return { isChange: false };
  if (seenShifts && !areSame(seenShifts, held)) throw changedMeanwhile(member);

  const fieldOf = (date: LocalDate) => {
    const place = shifts.findIndex((shift) => shift.weekday === weekdayOf(date));
    return `shifts.${place}.start`;
  };
  const alone = { ...member.rota, patterns: [{ from, shifts }], overrides: [] };
  for (const date of firstWeek) checkOverlap(member, alone, date, fieldOf(date));

  // Beyond itself, a pattern meets other shifts only at its two ends and beside an override.
  const kept = replaceLater ? [] : later;
  const earlier = patterns.filter((pattern) => pattern.from < from);
  const after = { ...member.rota, patterns: [...earlier, { from, shifts }, ...kept] };
  const lastDate = kept[0] && addDays(kept[0].from, -1);
  const besideOverrides = overrides.flatMap(({ date }) => [addDays(date, -1), addDays(date, 1)]);
  for (const date of [from, lastDate ?? from, ...besideOverrides]) {
    if (date < from || isSameDuty(rotaOn(date, member.rota), rotaOn(date, after))) continue;
    checkOverlap(member, after, date, fieldOf(date));
  }
  return { isChange: true };
}

export type DecidedDay = {
  member: RotaHolder;
  date: LocalDate;
  /** Null leaves the date to the pattern. */
  override: DayOverride | null;
  /** Whether the member will see a difference. */
  isChange: boolean;
};

function overrideFor(change: RotaDayChange, rota: Rota): DayOverride | null {
  const { date, shift, shifts, away, usual } = change;
  if (usual) return null;
  const held = overrideOn(date, rota)?.shifts ?? null;
  if (away) return { shifts: held, away: true };
  if (shifts) return { shifts: earliestFirst(shifts), away: false };
  if (shift !== undefined) return { shifts: shiftsOf({ shift }), away: false };
  // Only "not away" was said, which leaves other hours and a day off as they are.
  return held && { shifts: held, away: false };
}

/** A caller that names no `shifts` has seen only their first start and last end. */
const isAsSeen = (seen: Duty, duty: Duty) =>
  isSameDuty(seen, seen.shifts ? duty : { shift: duty.shift, away: duty.away });

/**
 * Changes single days, also last night's until its deadline. Each member's rota must cover those
 * dates and the days beside them.
 */
export function decideDays(
  members: ReadonlyMap<UserId, RotaHolder>,
  changes: readonly RotaDayChange[],
  present: Present,
): DecidedDay[] {
  const earliest = earliestOpenDate(true, present);
  const listed = new Set<string>();
  const rotasAfter = new Map<RotaHolder, Rota>();

  const decided = changes.map((change, place) => {
    const { userId, date, seen } = change;
    const member = members.get(userId);
    if (!member) throw notFound("Member", `days.${place}.userId`);
    checkDate(date, earliest, present.today, `days.${place}.date`);
    if (listed.has(userId + date)) {
      throw invalidField(`days.${place}.date`, "refusal.dayTwice");
    }
    listed.add(userId + date);

    const before = rotaOn(date, member.rota);
    const override = overrideFor(change, member.rota);
    const rota = rotasAfter.get(member) ?? member.rota;
    const others = rota.overrides.filter((other) => other.date !== date);
    const after = { ...rota, overrides: override ? [...others, { date, ...override }] : others };
    rotasAfter.set(member, after);

    // Before her first shift, a day off differs from any other only in that she is not available.
    const isChange =
      !isSameDuty(before, rotaOn(date, after)) ||
      isAvailable(date, member) !== isAvailable(date, { ...member, rota: after });
    if (isChange && seen && !isAsSeen(seen, before)) throw changedMeanwhile(member);
    return { member, date, override, isChange };
  });

  // Only now, since a later day of the request may make room for an earlier one.
  for (const [place, { member, date, isChange }] of decided.entries()) {
    const rota = rotasAfter.get(member);
    if (isChange && rota) checkOverlap(member, rota, date, `days.${place}.shift`);
  }
  return decided;
}
