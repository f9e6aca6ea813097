import {
  isolated,
  type RotaDayChange,
  type ShiftsRequest,
  type UserId,
} from "@shiftpoints/contract";
import {
  addDays,
  type Duty,
  datesOfWeek,
  isSameDuty,
  isSameShift,
  type LocalDate,
  overlapAround,
  overrideOn,
  patternOn,
  type Rota,
  rotaOn,
  shiftOn,
  usualShiftOn,
  type WeekdayShift,
  weekdayOf,
} from "@shiftpoints/rules";

import { ApiError, checkNotTooFar, invalidField, notFound } from "../../lib/apiError";
import type { RotaHolder } from "./rotaRepository";

// Pure decisions about the rota. Each refuses by throwing, and then nothing is stored.

const dayFormat = new Intl.DateTimeFormat("en-GB", {
  weekday: "long",
  day: "numeric",
  month: "long",
  timeZone: "UTC",
});
const dayText = (date: LocalDate) => dayFormat.format(new Date(date));

const changedMeanwhile = ({ displayName }: RotaHolder) =>
  new ApiError(
    409,
    "rota_changed",
    `Someone else has changed ${isolated(displayName)}'s shifts meanwhile`,
  );

function checkDate(date: LocalDate, today: LocalDate, field: string) {
  if (date < today) throw invalidField(field, "A past day cannot be changed");
  checkNotTooFar(field, date, today);
}

function checkOverlap({ displayName }: RotaHolder, rota: Rota, date: LocalDate, field: string) {
  const night = overlapAround(date, rota);
  if (!night) return;
  const ends = rotaOn(night, rota).shift?.end;
  const begins = rotaOn(addDays(night, 1), rota).shift?.start;
  throw invalidField(
    field,
    `${isolated(displayName)}'s shift on ${dayText(night)} ends at ${ends} the next day, ` +
      `after the next one begins at ${begins}`,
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
  checkDate(from, today, "from");

  const firstWeek = datesOfWeek(from);
  const areSame = (a: WeekdayShift[], b: WeekdayShift[]) =>
    firstWeek.every((date) => isSameShift(shiftOn(date, a), shiftOn(date, b)));
  const held = patternOn(from, patterns);
  const later = patterns.filter((pattern) => pattern.from > from);
  const replaced = [held, ...(replaceLater ? later.map((pattern) => pattern.shifts) : [])];
  if (replaced.every((old) => areSame(old, shifts))) return { isChange: false };
  if (seenShifts && !areSame(seenShifts, held)) throw changedMeanwhile(member);

  const fieldOf = (date: LocalDate) => {
    const place = shifts.findIndex((shift) => shift.weekday === weekdayOf(date));
    return `shifts.${place}.start`;
  };
  const alone = { patterns: [{ from, shifts }], overrides: [] };
  for (const date of firstWeek) checkOverlap(member, alone, date, fieldOf(date));

  // Beyond itself, a pattern meets other shifts only at its two ends and beside an override.
  const kept = replaceLater ? [] : later;
  const earlier = patterns.filter((pattern) => pattern.from < from);
  const after = { patterns: [...earlier, { from, shifts }, ...kept], overrides };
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
  override: Duty | null;
  /** Whether the member will see a difference. */
  isChange: boolean;
};

function overrideFor({ date, shift, away, usual }: RotaDayChange, rota: Rota): Duty | null {
  if (usual) return null;
  if (away) return { shift: null, away: true };
  if (shift !== undefined) return { shift, away: false };
  // Only "not away" was said, which leaves other hours and a day off as they are.
  const held = overrideOn(date, rota);
  return held && !held.away ? { shift: held.shift, away: false } : null;
}

/** Changes single days. Each member's rota must cover those dates and the days beside them. */
export function decideDays(
  members: ReadonlyMap<UserId, RotaHolder>,
  changes: readonly RotaDayChange[],
  today: LocalDate,
): DecidedDay[] {
  const listed = new Set<string>();
  const rotasAfter = new Map<RotaHolder, Rota>();

  const decided = changes.map((change, place) => {
    const { userId, date, seen } = change;
    const member = members.get(userId);
    if (!member) throw notFound("Member", `days.${place}.userId`);
    checkDate(date, today, `days.${place}.date`);
    if (listed.has(userId + date)) {
      throw invalidField(`days.${place}.date`, "This member's day is listed twice");
    }
    listed.add(userId + date);

    const before = rotaOn(date, member.rota);
    const override = overrideFor(change, member.rota);
    const duty = override ?? { shift: usualShiftOn(date, member.rota), away: false };
    const isChange = !isSameDuty(before, duty);
    if (isChange && seen && !isSameDuty(seen, before)) throw changedMeanwhile(member);

    const { patterns, overrides } = rotasAfter.get(member) ?? member.rota;
    const others = overrides.filter((other) => other.date !== date);
    rotasAfter.set(member, { patterns, overrides: [...others, { date, ...duty }] });
    return { member, date, override, isChange };
  });

  // Only now, since a later day of the request may make room for an earlier one.
  for (const [place, { member, date, isChange }] of decided.entries()) {
    const rota = rotasAfter.get(member);
    if (isChange && rota) checkOverlap(member, rota, date, `days.${place}.shift`);
  }
  return decided;
}
