import * as z from "zod/mini";

import { boardQuery, boardSchema } from "../board";
import { fault } from "../fault";
import { localDate } from "../fields";
import { LIMITS } from "../limits";
import { profileSchema } from "../profile";
import { sharedTasksSchema } from "../sharedTasks";
import { statsQuery, statsSchema } from "../stats";
import { syncQuery, syncSchema } from "../sync";
import { teamQuery, teamSchema } from "../team";
import { daySchema, memberQuery, weekQuery, weekSchema } from "../week";
import { forGroups, type RouteTable } from "./route";

const OF_ANOTHER_MEMBER = {
  403: "no_membership, membership_inactive, or manager_only with another's userId",
  404: "No such member, or not one of a lead's people",
};

const WAIT_ERROR = fault("validation.wait", { most: LIMITS.waitSeconds });

const wait = z
  .optional(
    z
      .string()
      .check(
        z.refine((text) => /^\d*$/.test(text) && Number(text) <= LIMITS.waitSeconds, WAIT_ERROR),
      ),
  )
  .check(
    z.describe(
      `Seconds, up to ${LIMITS.waitSeconds}. With If-None-Match: 200 as soon as the answer differs, else 304 after this long.`,
    ),
  );

export const queryRoutes = {
  "GET /sync": {
    summary: "Whether anything has changed: the caller's account, revision, preferences and pushes",
    who: "member",
    query: z.extend(syncQuery, { wait }),
    answer: syncSchema,
  },
  "GET /week": {
    summary: "The week that holds a date, or this week",
    who: "member",
    query: z.extend(weekQuery, { wait }),
    answer: weekSchema,
    refusals: OF_ANOTHER_MEMBER,
  },
  "GET /days/{date}": {
    summary: "One day",
    who: "member",
    params: z.object({ date: localDate }),
    query: memberQuery,
    answer: daySchema,
    refusals: OF_ANOTHER_MEMBER,
  },
  "GET /shared-tasks": {
    summary: "The tasks of the caller's shared lists, and who has done which",
    who: "member",
    answer: sharedTasksSchema,
  },
  "GET /stats": {
    summary: "A period's figures, with the tallies that they were computed from",
    who: "member",
    query: statsQuery,
    answer: statsSchema,
    refusals: OF_ANOTHER_MEMBER,
  },
  "GET /team": {
    summary: "Every member, with their shifts and one week's completion rate",
    ...forGroups,
    query: teamQuery,
    answer: teamSchema,
  },
  "GET /board": {
    summary: "One date of the whole team: what needs a manager, who is behind, and the notes",
    ...forGroups,
    query: z.extend(boardQuery, { wait }),
    answer: boardSchema,
  },
  "GET /me/profile": {
    summary: "The caller's points, level, badges and latest completions",
    who: "member",
    answer: profileSchema,
  },
} satisfies RouteTable;
