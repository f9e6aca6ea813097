import { localDate } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { useMemo } from "react";

import type { GroupChoice } from "../data/browse/oversight";
import { type MemberOnDay, membersOn, rotaResource } from "../data/browse/resources";
import { useToday } from "./SessionContext";
import { useResource } from "./useResource";

/** The week that holds a date. Another manager may change it, so it is asked for on every visit. */
export const useRota = (date: LocalDate, choice?: GroupChoice) =>
  useResource(rotaResource(date, choice), "always");

/** Each active member's shift and load on a date. Empty until loaded, and for a half-typed date. */
export function useRotaDay(date: string | undefined): MemberOnDay[] {
  const today = useToday();
  const valid = localDate.safeParse(date).data;
  const week = useRota(valid ?? today).data;
  return useMemo(() => (valid ? membersOn(valid, week) : []), [valid, week]);
}
