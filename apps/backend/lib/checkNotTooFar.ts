import { LIMITS } from "@shiftpoints/contract";
import { addMonths, type LocalDate } from "@shiftpoints/rules";

import { invalidField } from "./apiError";

/** Tasks, routines and the rota all reach equally far ahead. */
export function checkNotTooFar(field: string, date: LocalDate, today: LocalDate) {
  if (date > addMonths(today, LIMITS.monthsAhead)) {
    throw invalidField(field, `Choose a date at most ${LIMITS.monthsAhead / 12} years ahead`);
  }
}
