// Asked of Intl directly: a date library would add 22 KB to the app's script for this alone.

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      second: "2-digit",
      hour12: false,
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** How many milliseconds the zone's clocks are ahead of UTC at an instant. */
export function zoneOffset(ms: number, zone: string): number {
  const wall = new Date(ms);
  const parts = clockOf(zone).formatToParts(wall);
  const read = (name: string) => Number(parts.find(({ type }) => type === name)?.value);
  wall.setUTCFullYear(read("year"), read("month") - 1, read("day"));
  // Some engines call the day's first hour 24.
  wall.setUTCHours(read("hour") % 24, read("minute"), read("second"));
  return wall.getTime() - ms;
}

export function isKnownZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone }).format();
    return true;
  } catch {
    return false;
  }
}
