import {
  daySchema,
  localDate,
  memberQuery,
  profileSchema,
  statsQuery,
  statsSchema,
  teamQuery,
  teamSchema,
  weekQuery,
  weekSchema,
} from "@shiftpoints/contract";
import { presentAt } from "@shiftpoints/rules";
import * as z from "zod";

import type { Feature } from "../lib/route";
import { type ActiveMember, viewedMember } from "../middleware/guards";
import { readProfile } from "./profileQuery";
import { readStats } from "./statsQuery";
import { readTeam } from "./teamQuery";
import { readDay, readWeek } from "./weekQuery";

const OF_ANOTHER_MEMBER = {
  403: "no_membership, membership_inactive, or manager_only with another's userId",
  404: "No such member",
};

export const queryRoutes: Feature = (route, guards, { database: { db }, clock }) => {
  const presentOf = (caller: ActiveMember) => presentAt(clock(), caller.zone);

  route(
    {
      method: "get",
      path: "/week",
      summary: "The week that holds a date, or this week",
      guard: guards.member,
      query: weekQuery,
      answer: weekSchema,
      refusals: OF_ANOTHER_MEMBER,
    },
    ({ caller, query }) => {
      const present = presentOf(caller);
      return readWeek(
        db,
        viewedMember(caller, query.userId),
        query.start ?? present.today,
        present,
      );
    },
  );

  route(
    {
      method: "get",
      path: "/days/{date}",
      summary: "One day",
      guard: guards.member,
      params: z.object({ date: localDate }),
      query: memberQuery,
      answer: daySchema,
      refusals: OF_ANOTHER_MEMBER,
    },
    ({ caller, params, query }) =>
      readDay(db, viewedMember(caller, query.userId), params.date, presentOf(caller)),
  );

  route(
    {
      method: "get",
      path: "/stats",
      summary: "A period's figures, with the tallies that they were computed from",
      guard: guards.member,
      query: statsQuery,
      answer: statsSchema,
      refusals: OF_ANOTHER_MEMBER,
    },
    ({ caller, query }) => {
      const member = viewedMember(caller, query.userId);
      return readStats(db, member, query.period, { now: clock(), zone: caller.zone });
    },
  );

  route(
    {
      method: "get",
      path: "/team",
      summary: "Every member, with their shifts and one week's completion rate",
      guard: guards.manager,
      query: teamQuery,
      answer: teamSchema,
    },
    ({ caller, query }) => {
      const { today } = presentOf(caller);
      return readTeam(db, caller.companyId, query.start ?? today, today);
    },
  );

  route(
    {
      method: "get",
      path: "/me/profile",
      summary: "The caller's points, level, badges and latest completions",
      guard: guards.member,
      answer: profileSchema,
    },
    ({ caller }) => readProfile(db, caller, presentOf(caller)),
  );
};
