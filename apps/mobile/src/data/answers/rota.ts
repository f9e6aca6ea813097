import type { RotaDay, RotaMember, RotaWeek } from "@shiftpoints/contract";
import { type LocalDate, weekStartOf } from "@shiftpoints/rules";

import { requestTo } from "../http/request";
import type { Resource } from "./resource";

/** The rota of the week that holds a date. For managers only. */
export function rotaResource(date: LocalDate): Resource<RotaWeek> {
  const start = weekStartOf(date);
  return { key: `rota.${start}`, ...requestTo("GET /rota", { query: { start } }) };
}

export type MemberOnDay = Omit<RotaMember, "days"> & RotaDay;

export const membersOn = (date: LocalDate, week: RotaWeek | undefined): MemberOnDay[] =>
  (week?.members ?? []).flatMap(({ days, ...member }) =>
    days.filter((day) => day.date === date).map((day) => ({ ...member, ...day })),
  );
