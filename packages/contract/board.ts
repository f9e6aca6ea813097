import * as z from "zod";

import { count, instant, localDate, localTime, onTrack, optionalDate } from "./fields";
import { userIdSchema } from "./ids";
import { routineProblemSchema } from "./routine";
import { taskSchema } from "./task";
import { identityFields } from "./team";

export const boardQuery = z.object({ date: optionalDate });

const boardMemberSchema = z
  .object({
    userId: userIdSchema,
    displayName: z.string(),
    ...identityFields,
    date: localDate.describe(
      "The date of the shift and figures: the board's, or yesterday while that night's shift runs.",
    ),
    shift: z.object({ start: localTime, end: localTime }).nullable(),
    away: z.boolean(),
    tasks: count.describe("As `counted`, with the planned ones."),
    completed: count,
    counted: count,
    onTrack,
    late: count.describe("The date's open tasks whose start plus duration has passed."),
    openFromBefore: count.describe("On today's board: open tasks of earlier dates."),
    lastSeenAt: instant
      .nullable()
      .describe("The member's last request, to a minute. Null if signed in nowhere."),
  })
  .meta({ id: "BoardMember" });
export type BoardMember = z.infer<typeof boardMemberSchema>;

const tasks = z.array(taskSchema);
const routineDates = z.array(routineProblemSchema);

export const boardSchema = z.object({
  date: localDate,
  members: z.array(boardMemberSchema).describe("The active ones, by name."),
  flagged: tasks.describe(
    "Newest first, excused tasks and former members' too. Today's board has those of every date.",
  ),
  formerMembers: z
    .array(boardMemberSchema.pick({ userId: true, displayName: true }))
    // Release 1.1.0 cached boards without it.
    .optional()
    .describe("The assignees of `flagged` who are no longer among `members`. Always sent."),
  notes: tasks.describe("Completed tasks with a note, newest first."),
  uncovered: routineDates.describe("Today's board looks 14 days ahead."),
  overfull: routineDates.describe("As `uncovered`, where a member's day had no room."),
  leftWithAway: tasks.describe(
    "Due while the assignee is away. Today's board looks 14 days ahead.",
  ),
  missed: tasks.describe("Those of a past date, and on today's board yesterday's."),
});
export type Board = z.infer<typeof boardSchema>;
