import {
  addDays,
  dateAt,
  daysBetween,
  LATE_ARRIVAL_DAYS,
  type LocalDate,
  MINUTE_MS,
} from "@shiftpoints/rules";

import { isWaiting } from "./action";
import { kindOf, type PendingAction } from "./kinds/table";

const RETRY_MINUTES = [1, 5];
const LATER_RETRY_MINUTES = 30;

/** 1, 5 and 30 minutes, then every 30, without end. */
export const retryDelayMs = (failedTries: number): number =>
  (RETRY_MINUTES[failedTries - 1] ?? LATER_RETRY_MINUTES) * MINUTE_MS;

/** A next try further off than any back-off was planned by a clock that has been put right since. */
export const isDue = ({ nextTryAt, tries }: PendingAction, now: number): boolean =>
  nextTryAt === null || nextTryAt <= now || nextTryAt - now > retryDelayMs(tries) + MINUTE_MS;

/** A weekend without signal is no cause for alarm. */
const WARN_AFTER_DAYS = 3;

/** For work that has waited for days: the last date on which the server will still take it. */
export function lastDateToSend(action: PendingAction, now: number): LocalDate | undefined {
  const from = kindOf(action).lateFrom?.(action);
  if (!from) return undefined;
  const daysWaited = daysBetween(from, dateAt(now, action.timeZone));
  const isOld = isWaiting(action) && daysWaited >= WARN_AFTER_DAYS;
  return isOld ? addDays(from, LATE_ARRIVAL_DAYS) : undefined;
}
