import { TASK_STATUSES } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { count, instant, localDate, onTrack, optionalDate } from "./fields";
import { groupLineFields, narrowing } from "./group";
import { groupIdSchema, routineIdSchema, taskIdSchema, userIdSchema } from "./ids";
import { problemSchema } from "./problem";
import { routineProblemSchema } from "./routine";
import { dayHoursFields } from "./shifts";
import { taskSchema } from "./task";
import { identityFields } from "./team";

export const boardQuery = z.object({ date: optionalDate, ...narrowing });

const boardMemberSchema = z
  .object({
    userId: userIdSchema,
    displayName: z.string(),
    ...identityFields,
    date: localDate.check(
      z.describe(
        "The date of the shift and figures: the board's, or yesterday while that night's shift runs.",
      ),
    ),
    ...dayHoursFields,
    away: z.boolean(),
    tasks: count.check(z.describe("As `counted`, with the planned ones.")),
    completed: count,
    counted: count,
    onTrack,
    late: count.check(z.describe("The date's open tasks whose start plus duration has passed.")),
    openFromBefore: count.check(z.describe("On today's board: open tasks of earlier dates.")),
    mostTicksInAMinute: z
      ._default(count, 0)
      .check(z.describe("The most of the date's tasks that were completed within one minute.")),
    lastSeenAt: z
      .nullable(instant)
      .check(z.describe("The member's last request, to a minute. Null if signed in nowhere.")),
  })
  .register(z.globalRegistry, { id: "BoardMember" });
export type BoardMember = z.infer<typeof boardMemberSchema>;

const tasks = z.array(taskSchema);
const routineDates = z.array(routineProblemSchema);

const departureSchema = z
  .object({
    userId: userIdSchema,
    displayName: z.string(),
    hasLeft: z.boolean().check(z.describe("By her own act, and not by a removal.")),
    at: instant,
    tasks: tasks.check(z.describe("By date, and no more than one request can settle.")),
  })
  .register(z.globalRegistry, { id: "Departure" });
export type Departure = z.infer<typeof departureSchema>;

const uncoveredSchema = z.extend(routineProblemSchema, {
  tasks: z
    // Release 1.1.0 cached boards without it.
    ._default(z.array(z.extend(taskSchema, { assigneeId: z.null() })), [])
    .check(z.describe("The tasks that wait. One board lists the earliest 1,000 in all.")),
});

const listedTaskSchema = z.extend(
  z.pick(taskSchema, {
    id: true,
    title: true,
    date: true,
    start: true,
    overnight: true,
    durationMin: true,
    dueThrough: true,
    keptDeadline: true,
    completedAt: true,
    updatedAt: true,
  }),
  {
    status: z.enum(TASK_STATUSES),
    late: z.boolean(),
    leftUndone: z.boolean().check(z.describe("Missed, and not handed on, dismissed or flagged.")),
    handedOn: z.boolean(),
    userId: z.nullable(userIdSchema).check(z.describe("Who completed it.")),
    userName: z.nullable(z.string()),
  },
);
export type ListedTask = z.infer<typeof listedTaskSchema>;

const boardListSchema = z
  .object({
    routineId: routineIdSchema,
    name: z.nullable(z.string()).check(z.describe("Null once the routine has been ended.")),
    groupId: z.nullable(groupIdSchema),
    date: localDate,
    state: z
      .enum(["planned", "running", "over"])
      .check(z.describe("A night's list runs from noon to noon, however much of it is done.")),
    total: count.check(z.describe("Its tasks, without the excused ones.")),
    completed: count,
    late: count,
    leftUndone: count,
    tasks: z
      .array(listedTaskSchema)
      .check(z.describe("By start. Empty once a board has listed 2,000.")),
    excused: z.array(
      z.pick(listedTaskSchema, { id: true, title: true, start: true, overnight: true }),
    ),
  })
  .register(z.globalRegistry, { id: "BoardList" });
export type BoardList = z.infer<typeof boardListSchema>;

const boardGroupSchema = z
  .object({
    ...groupLineFields,
    tasks: count.check(z.describe("Its tasks on people's days, each for the date of her line.")),
    completed: count,
    counted: count,
    onTrack,
    late: count.check(z.describe("On today's board also those of earlier dates.")),
    shared: z
      .object({ total: count, completed: count, late: count, leftUndone: count })
      .check(
        z.describe("Its lists together. On today's board the first three are of the running ones."),
      ),
    flagged: count,
    problems: count.check(z.describe("The open ones.")),
    toCheck: count,
    uncovered: count.check(z.describe("Its entries in `uncovered`, `overfull` and `outgrown`.")),
    toHandOn: count.check(z.describe("Its tasks in `leftWithAway` and `departures`.")),
    missed: count.check(z.describe("Its tasks in `missed`.")),
  })
  .register(z.globalRegistry, { id: "BoardGroup" });
export type BoardGroup = z.infer<typeof boardGroupSchema>;

const outsiderSchema = z.pick(boardMemberSchema, {
  userId: true,
  displayName: true,
  tasks: true,
  completed: true,
  late: true,
});

export const boardSchema = z.object({
  date: localDate,
  members: z
    .array(boardMemberSchema)
    .check(
      z.describe(
        "The active ones, by name. Each line counts only the tasks that the board is about.",
      ),
    ),
  outsiders: z
    ._default(z.array(outsiderSchema), [])
    .check(z.describe("On a narrowed board: the other active members who have some of its work.")),
  groups: z
    ._default(z.array(boardGroupSchema), [])
    .check(
      z.describe(
        "Without `groupId`: a line for each group, by name, and last for the work of none.",
      ),
    ),
  lists: z
    ._default(z.array(boardListSchema), [])
    .check(
      z.describe(
        "The date's shared lists. Today's board adds earlier ones that still run, or left work undone yesterday.",
      ),
    ),
  // Release 1.1.0 cached boards without these three.
  problems: z
    ._default(z.array(problemSchema), [])
    .check(z.describe("The newest 200 that are open now, whatever the board's date.")),
  openProblems: z._default(count, 0).check(z.describe("How many are open in all.")),
  hasProblems: z._default(z.boolean(), false).check(z.describe("Any at all, open or closed.")),
  flagged: tasks.check(
    z.describe(
      "Newest first, excused tasks and former members' too. Today's board has those of every date.",
    ),
  ),
  formerMembers: z
    .optional(
      // Release 1.1.0 cached boards without it.
      z.array(z.pick(boardMemberSchema, { userId: true, displayName: true })),
    )
    .check(
      z.describe(
        "The assignees of `flagged` and `toCheck` who are no longer among `members`. Always sent.",
      ),
    ),
  formerMembersWork: z
    .optional(z.object({ tasks: count, completed: count }))
    .check(z.describe("The date's tasks of those who are no longer among `members`. Always sent.")),
  toCheck: z
    ._default(tasks, [])
    .check(
      z.describe(
        "Completed tasks that wait for a check: the latest 500, oldest first. Today's board has those of every date.",
      ),
    ),
  leftToOthers: z
    ._default(z.array(taskIdSchema), [])
    .check(
      z.describe(
        "Those of `toCheck` that are the caller's own work, which somebody else must check.",
      ),
    ),
  notes: tasks.check(z.describe("Completed tasks with a note, newest first.")),
  uncovered: z.array(uncoveredSchema).check(z.describe("Today's board looks 14 days ahead.")),
  overfull: routineDates.check(z.describe("As `uncovered`, where a member's day had no room.")),
  outgrown: z
    ._default(z.array(routineProblemSchema), [])
    .check(z.describe("Routines whose group has more people than they have room for, once each.")),
  leftWithAway: tasks.check(
    z.describe("Due while the assignee is away. Today's board looks 14 days ahead."),
  ),
  departures: z
    ._default(z.array(departureSchema), [])
    .check(
      z.describe(
        "On today's board: what a member's going excused, until it is handed on or dismissed. Flagged tasks are in `flagged`.",
      ),
    ),
  recentlyLeft: z
    .optional(z.array(z.pick(departureSchema, { userId: true, displayName: true, at: true })))
    .check(
      z.describe(
        "Who left by her own act on this date or the two before, and is not back. Always sent.",
      ),
    ),
  missed: tasks.check(z.describe("Those of a past date, and on today's board yesterday's.")),
});
export type Board = z.infer<typeof boardSchema>;
