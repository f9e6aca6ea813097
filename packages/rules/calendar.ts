import { isKnownZone, zoneOffset } from "./zoneOffset";

/** `YYYY-MM-DD` in the company's zone. Sorts as text. */
export type LocalDate = string;
/** `HH:mm` in the company's zone. Sorts as text. */
export type LocalTime = string;
/** ISO 8601 in UTC with milliseconds, as `toInstant` writes it. Sorts as text. */
export type Instant = string;
export type DateRange = { from: LocalDate; to: LocalDate };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

export const toInstant = (ms: number): Instant => new Date(ms).toISOString();

// Dates are counted as UTC midnights, where every day has 24 hours.
const utcDate = (ms: number): LocalDate => toInstant(ms).slice(0, 10);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  utcDate(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export const weekStartOf = (date: LocalDate): LocalDate => addDays(date, 1 - weekdayOf(date));

export const datesOfWeek = (start: LocalDate): LocalDate[] =>
  Array.from({ length: 7 }, (_, day) => addDays(start, day));

export const monthStartOf = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;

export const monthEndOf = (date: LocalDate): LocalDate =>
  addDays(monthStartOf(addDays(monthStartOf(date), 31)), -1);

/** The same day of another month, or that month's last day if it is shorter. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  const first = new Date(monthStartOf(date));
  const month = utcDate(first.setUTCMonth(first.getUTCMonth() + months));
  return earlierOf(month.slice(0, 8) + date.slice(8), monthEndOf(month));
}

export const earlierOf = (a: string, b: string): string => (a < b ? a : b);
export const laterOf = (a: string, b: string): string => (a > b ? a : b);

/** Orders dates, times, instants and ids the same way in every locale. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const minutesOf = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A named IANA zone. Some engines also take a bare offset, which phones would not. */
export const isTimeZone = (name: string): boolean => /^[A-Za-z]/.test(name) && isKnownZone(name);

// An old phone knows these zones only by an older name, under which they keep the same time.
const OLDER_NAMES: Record<string, string> = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "America/Nuuk": "America/Godthab",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

// Asking Intl for an offset is slow, and the same minutes recur: the present, midnights, shifts.
const offsetsByZone = new Map<string, Map<number, number>>();
const MOST_OFFSETS_KEPT = 1000;

function offsetAt(ms: number, zone: string): number {
  const minute = Math.floor(ms / MINUTE_MS);
  const offsets = offsetsByZone.get(zone) ?? new Map<number, number>();
  const known = offsets.get(minute);
  if (known !== undefined) return known;
  const offsetMs = zoneOffset(minute * MINUTE_MS, OLDER_NAMES[zone] ?? zone);
  if (offsets.size >= MOST_OFFSETS_KEPT) offsets.clear();
  offsetsByZone.set(zone, offsets.set(minute, offsetMs));
  return offsetMs;
}

export const dateAt = (ms: number, zone: string): LocalDate => utcDate(ms + offsetAt(ms, zone));

export const timeAt = (ms: number, zone: string): LocalTime =>
  toInstant(ms + offsetAt(ms, zone)).slice(11, 16);

/** A repeated wall time means its first occurrence; a skipped one moves forward. */
export function instantAt(date: LocalDate, time: LocalTime, zone: string): number {
  const wall = Date.parse(date) + minutesOf(time) * MINUTE_MS;
  const byOldOffset = wall - offsetAt(wall - DAY_MS, zone);
  const byNewOffset = wall - offsetAt(wall + DAY_MS, zone);
  const showsWall = (ms: number) => ms + offsetAt(ms, zone) === wall;
  return !showsWall(byOldOffset) && showsWall(byNewOffset) ? byNewOffset : byOldOffset;
}

/** When "today" next moves. */
export const nextMidnight = (ms: number, zone: string): number =>
  instantAt(addDays(dateAt(ms, zone), 1), "00:00", zone);
