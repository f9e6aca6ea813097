import { type Language, LOCALES } from "./languages";

export const CLOCKS = ["h12", "h23"] as const;
/** Intl's names for "2:00 PM" and "14:00". */
export type Clock = (typeof CLOCKS)[number];

export type Reader = {
  language: Language;
  /** Such as "MX". Without one, the language's own `region` holds. */
  region?: string | null;
  clock?: Clock;
};

/** What a phone is set to, apart from its language. */
export type Habits = Omit<Reader, "language">;

/** A language tag that also tells the region and the clock: "es-MX-u-hc-h12". */
export const tagOf = ({ language, region, clock }: Reader): string =>
  [language, region, clock && `u-hc-${clock}`].filter(Boolean).join("-");

export function habitsOf(tag: string): Habits {
  const region = tag.match(/^[a-z]{2,3}-([a-z]{2}|\d{3})(-|$)/i)?.[1]?.toUpperCase();
  return { region, clock: CLOCKS.find((clock) => tag.toLowerCase().includes(`-hc-${clock}`)) };
}

const DAY_MS = 86_400_000;

/** Intl is slow, on phones above all, and a list asks for the same few values in every row. */
function remembered<Value>(format: (value: Value) => string) {
  const known = new Map<Value, string>();
  return (value: Value): string => {
    const text = known.get(value) ?? format(value);
    // A server runs for months.
    if (known.size >= 2000) known.clear();
    known.set(value, text);
    return text;
  };
}

/** Values are the company's wall dates and times already, so they pass through UTC unchanged. */
function wallFormat(locale: string | undefined, options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (date: string, time: string) => {
    format ??= new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: "UTC",
      calendar: "gregory",
    });
    const ms = Date.parse(`${date}T${time}:00Z`);
    // A form may hold a half-typed value, at which Intl would throw.
    return Number.isNaN(ms) ? "" : format.format(ms);
  };
}

/** Engines carry different editions of the locale data. This evens out where those differ. */
function dateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  const format = wallFormat(locale, options);
  return remembered((date: string) =>
    format(date, "12:00")
      .replace(/\s/g, " ")
      .replace(/\b(sep)t\b/i, "$1")
      // "Wed, 6 Jan" loses its comma, and "Wed, Jan 6" keeps it.
      .replace(/^(\S+), (?=\d)/, "$1 "),
  );
}

/** Its space is always the plain no-break one, so that "PM" stays on the line of its time. */
function twelveHourFormat(locale: string, minute?: "2-digit") {
  const format = wallFormat(locale, { hour: "numeric", minute, hourCycle: "h12" });
  return remembered((time: string) =>
    format("2001-01-01", time).replace(/\.\sm/, ".m").replace(/\s/g, "\u00a0"),
  );
}

function numberFormat(locale: string, options?: Intl.NumberFormatOptions) {
  let format: Intl.NumberFormat | undefined;
  return remembered((value: number) => {
    format ??= new Intl.NumberFormat(locale, options);
    return format.format(value).replace(/\s/g, "\u00a0");
  });
}

function createFormats(language: Language, region: string, clock: Clock) {
  const locale = `${language}-${region}`;
  const dates = (options: Intl.DateTimeFormatOptions) => dateFormat(locale, options);
  const day = { day: "numeric", month: "short" } as const;
  const spoken = { weekday: "long", day: "numeric", month: "long" } as const;

  const dayAndMonth = dates(day);
  const dayAndYear = dates({ ...day, year: "numeric" });
  const weekdayAndDay = dates({ ...day, weekday: "short" });
  const weekdayAndYear = dates({ ...day, weekday: "short", year: "numeric" });
  const longWeekday = dates({ weekday: "long" });
  const shortWeekday = dates({ weekday: "short" });
  const isSameYear = (a: string, b: string) => a.slice(0, 4) === b.slice(0, 4);
  const asGiven = (time: string) => time;

  return {
    clock,
    /** "14:00" or "2:00 PM" */
    time: clock === "h12" ? twelveHourFormat(locale, "2-digit") : asGiven,
    /** A whole hour on an axis: "14:00" or "2 PM". */
    hour: clock === "h12" ? twelveHourFormat(locale) : asGiven,
    /** "9,105" */
    number: numberFormat(locale),
    /** `number` rounds to three decimals, which could put a reading on the wrong side of its limit. */
    exactNumber: numberFormat(locale, { maximumSignificantDigits: 15 }),

    /** Monday is 1, as it was in January 2001. */
    weekdayName: (weekday: number) => longWeekday(`2001-01-0${weekday}`),
    shortWeekday: (weekday: number) => shortWeekday(`2001-01-0${weekday}`),
    monthName: dates({ month: "long" }),
    shortMonth: dates({ month: "short" }),
    /** "Dec 2026" */
    monthAndYear: dates({ month: "short", year: "numeric" }),
    /** "8 Jan" or "Jan 8" */
    dayAndMonth,
    /** "Friday 8 January" */
    spokenDate: dates(spoken),
    /** "Friday 8 January 2027" */
    fullDate: dates({ ...spoken, year: "numeric" }),
    /** "Fri 8 Jan", with the year when it is not today's. */
    shortDate: (date: string, today = date) =>
      isSameYear(date, today) ? weekdayAndDay(date) : weekdayAndYear(date),

    /** "4–10 Jan" or "Dec 28 – Jan 3", with the year when it ends in another than today's. */
    dateRange({ from, to }: { from: string; to: string }, today = to): string {
      const end = isSameYear(to, today) ? dayAndMonth(to) : dayAndYear(to);
      if (from === to) return end;
      if (from.slice(0, 7) === to.slice(0, 7)) {
        return end.replace(/\b\d\d?\b/, `${Number(from.slice(8))}–${Number(to.slice(8))}`);
      }
      // Over half a year, the first date's year no longer goes without saying.
      const isLong = !isSameYear(from, to) && Date.parse(to) - Date.parse(from) > 182 * DAY_MS;
      return isLong ? `${dayAndYear(from)} – ${dayAndYear(to)}` : `${dayAndMonth(from)} – ${end}`;
    },

    /** "Ana, Ben and Cleo". Hermes has no Intl.ListFormat. */
    list(words: readonly string[]): string {
      const last = words.at(-1) ?? "";
      return words.length < 2 ? last : LOCALES[language].and(words.slice(0, -1).join(", "), last);
    },
  };
}

/** Dates go in as "YYYY-MM-DD", and times as "HH:mm". */
export type Formats = ReturnType<typeof createFormats>;

const made = new Map<string, Formats>();

export function formatsFor({ language, region, clock = "h23" }: Reader): Formats {
  const id = `${language} ${region} ${clock}`;
  const formats =
    made.get(id) ?? createFormats(language, region || LOCALES[language].region, clock);
  // On the server, callers name the regions.
  if (made.size >= 100) made.clear();
  made.set(id, formats);
  return formats;
}

/** The clock that is usual for a tag such as "fr-CA", for a device that tells of no setting. */
export function usualClockOf(tag: string | undefined): Clock {
  const afternoon = (hourCycle?: Clock) =>
    wallFormat(tag, { hour: "numeric", minute: "2-digit", hourCycle })("2001-01-01", "13:00");
  return afternoon() === afternoon("h12") ? "h12" : "h23";
}
