/** A fraction from 0 to 1, or null when no task counts. */
export type Rate = number | null;

/** The one completion rate, for a day, a member, a type or a period. */
export const completionRate = (completed: number, counted: number): Rate =>
  counted === 0 ? null : completed / counted;

// 0.285 × 100 is 28.499999… in floating point.
const ROUNDING_SLACK = 1e-9;

/** The size of a fraction in whole percents: halves go up, but 0 and 100 only when exact. */
export function wholePercent(fraction: number): number {
  const size = Math.abs(fraction);
  const rounded = Math.round(size * 100 + ROUNDING_SLACK);
  return size > 0 && size < 1 ? Math.min(99, Math.max(1, rounded)) : rounded;
}

/** The difference of two rates as they are shown, so that 91.4% to 90.6% is no change. */
export const shownRateChange = (from: Rate, to: Rate): number | null =>
  from === null || to === null ? null : (wholePercent(to) - wholePercent(from)) / 100;
