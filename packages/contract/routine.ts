import { ROUTINE_MODES } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { fault } from "./fault";
import {
  body,
  count,
  hasNoRepeats,
  id,
  instant,
  localDate,
  localTime,
  sentGroupId,
  sentInstant,
  sentUserId,
  text,
  trueOrFalse,
  wholeNumber,
} from "./fields";
import { groupIdSchema, routineIdSchema, taskTypeIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { askedProofFields } from "./proof";
import { assignTaskRequest, taskSchema } from "./task";

// One object and not a union, so that an error names the field that is wrong.
const repeatRequest = z.pipe(
  z
    .partial(
      z.object(
        {
          weekdays: z
            .array(wholeNumber("weekday", { min: 1, max: 7 }), fault("validation.weekdayList"))
            .check(z.minLength(1, fault("validation.noWeekday"))),
          everyWeeks: wholeNumber("everyWeeks", LIMITS.routineEveryWeeks),
          monthDay: wholeNumber("monthDay", { min: 1, max: 31 }),
        },
        fault("validation.repeat"),
      ),
    )
    .check(
      z.refine(
        ({ weekdays, everyWeeks = 1, monthDay }) =>
          monthDay === undefined ? weekdays : !weekdays && everyWeeks === 1,
        fault("validation.weekdaysOrMonthDay"),
      ),
    ),
  z.transform(({ weekdays = [], everyWeeks = 1, monthDay }) =>
    monthDay === undefined ? { weekdays: [...new Set(weekdays)].sort(), everyWeeks } : { monthDay },
  ),
);

const { title, description, typeId, start, durationMin, points } = assignTaskRequest.shape;

export const routineItemRequest = z.object(
  {
    id: z
      .optional(id(fault("validation.uuid")))
      .check(
        z.describe(
          "An item without one is new. One with it keeps any steps, notBefore or needsCheck that is not sent.",
        ),
      ),
    title,
    description,
    typeId,
    start,
    durationMin,
    points,
    ...askedProofFields,
  },
  fault("validation.item"),
);
export type RoutineItemRequest = z.infer<typeof routineItemRequest>;

const itemChange = z.extend(z.partial(routineItemRequest), { id: id(fault("validation.uuid")) });
export type RoutineItemChange = z.infer<typeof itemChange>;

const TOO_MANY_ITEMS = fault("validation.tooManyItems", { most: LIMITS.itemsPerRoutine });

const people = z
  .array(sentUserId, fault("validation.noAssignee"))
  .check(
    z.maxLength(
      LIMITS.peoplePerRoutine,
      fault("validation.tooManyAssignees", { most: LIMITS.peoplePerRoutine }),
    ),
    z.refine(hasNoRepeats, fault("validation.assigneeTwice")),
  );

/** The `assigneeIds` of a routine that does not take its people from a group. */
export const namedPeople = people.check(z.minLength(1, fault("validation.noAssignee")));

const routineFields = body({
  name: text("name", LIMITS.routineName),
  groupId: z
    .nullish(sentGroupId)
    .check(z.describe("Left out of a new routine: its people's, if they have just that one.")),
  assigneeIds: z.optional(people).check(z.describe("With none, its people are its group's.")),
  mode: z.enum(ROUTINE_MODES, fault("validation.routineMode")),
  repeat: repeatRequest,
  from: localDate,
  until: z.nullish(localDate),
  overnight: z.optional(trueOrFalse("overnight")),
  paused: z.optional(trueOrFalse("paused")),
  items: z.array(routineItemRequest, fault("validation.noItems")).check(
    z.minLength(1, fault("validation.noItems")),
    z.maxLength(LIMITS.itemsPerRoutine, TOO_MANY_ITEMS),
    z.refine(
      (items) => hasNoRepeats(items.flatMap((item) => item.id ?? [])),
      fault("validation.itemIdTwice"),
    ),
  ),
});

const routineId = id(fault("validation.uuid")).brand<"RoutineId", "inout">();

export const routineRequest = z.extend(routineFields, { id: z.optional(routineId) });
export type RoutineRequest = z.infer<typeof routineRequest>;

/** The `updatedAt` that the manager's screen showed. A write is refused if it has moved since. */
export const seenRoutine = z.object({ seenUpdatedAt: z.optional(sentInstant) });
export type SeenRoutine = z.infer<typeof seenRoutine>;

export const routineChangeRequest = z.extend(z.partial(routineFields), {
  applyFrom: z
    .optional(localDate)
    .check(z.describe("Earlier dates stay as they are. Today unless given.")),
  itemChanges: z
    .optional(
      z.array(itemChange, fault("validation.changeList")).check(
        z.maxLength(
          LIMITS.itemsPerRoutine,
          fault("validation.tooManyChanges", { most: LIMITS.itemsPerRoutine }),
        ),
        z.refine(
          (changes) => hasNoRepeats(changes.map((one) => one.id)),
          fault("validation.itemIdTwice"),
        ),
      ),
    )
    .check(z.describe("Sets only these fields of these items, also in each change that waits.")),
  ...seenRoutine.shape,
});
export type RoutineChangeRequest = z.infer<typeof routineChangeRequest>;

export const coverRequest = body({
  date: localDate,
  until: z.nullish(localDate).check(z.describe("The last date, for a cover of several.")),
  assigneeId: sentUserId,
  forUserId: z.nullish(sentUserId).check(z.describe("The person on the list who is missing.")),
});
export type CoverRequest = z.infer<typeof coverRequest>;

export const coverToTakeBack = z.object({
  date: localDate,
  until: z.optional(localDate),
  assigneeId: z.optional(sentUserId).check(z.describe("Only the cover by this member.")),
  forUserId: z.optional(sentUserId).check(z.describe("Only the cover for this member.")),
});
export type CoverToTakeBack = z.infer<typeof coverToTakeBack>;

const routineLeaveSchema = z.object({ userId: userIdSchema, until: localDate });
export type RoutineLeave = z.infer<typeof routineLeaveSchema>;
export const routineLeavesSchema = z.object({ leaves: z.array(routineLeaveSchema) });

const timedItem = z.pick(routineItemRequest, { id: true, start: true, durationMin: true });

export const routinePreviewRequest = z.extend(
  z.pick(routineFields, { assigneeIds: true, mode: true, repeat: true, from: true, until: true }),
  {
    id: z.optional(routineId).check(z.describe("The routine being edited, for its cover.")),
    groupId: routineFields.shape.groupId,
    overnight: routineFields.shape.overnight,
    items: z
      .optional(
        z
          .array(timedItem, fault("validation.itemList"))
          .check(z.maxLength(LIMITS.itemsPerRoutine, TOO_MANY_ITEMS)),
      )
      .check(z.describe("Their times decide who gets a date, and whether today makes any task.")),
    applyFrom: z
      .optional(localDate)
      .check(z.describe("Earlier dates are left out. Today unless given.")),
  },
);
export type RoutinePreviewRequest = z.infer<typeof routinePreviewRequest>;

const nextDates = z
  .array(z.object({ date: localDate, assigneeIds: z.array(userIdSchema) }))
  .check(z.describe("The next seven dates with who gets each. A date with nobody is uncovered."));

export const routinePreviewSchema = z.object({ nextDates });
export type RoutinePreview = z.infer<typeof routinePreviewSchema>;

const routineItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  typeId: taskTypeIdSchema,
  start: localTime,
  durationMin: count,
  points: count,
  ...z.pick(taskSchema, { steps: true, notBefore: true, needsCheck: true }).shape,
});
export type RoutineItem = z.infer<typeof routineItemSchema>;

export const routineSchema = z
  .object({
    id: routineIdSchema,
    name: z.string(),
    groupId: z._default(z.nullable(groupIdSchema), null),
    assigneeIds: z.array(userIdSchema).check(z.describe("Empty if its people are its group's.")),
    peopleIds: z
      .optional(z.array(userIdSchema))
      .check(z.describe("Who is on its list now, in order, named or not. Always sent.")),
    leftOut: z
      ._default(count, 0)
      .check(z.describe("How many of its group's people the limits keep off the list.")),
    mode: z.enum(ROUTINE_MODES),
    repeat: z.union([
      z.object({ weekdays: z.array(count), everyWeeks: count }),
      z.object({ monthDay: count }),
    ]),
    from: localDate,
    until: z.nullable(localDate),
    overnight: z.boolean(),
    paused: z.boolean(),
    items: z.array(routineItemSchema),
    appliesFrom: z
      .nullable(localDate)
      .check(
        z.describe(
          "Set while the last change waits for its date. Until then the routine is as before.",
        ),
      ),
    nextDates,
    covers: z
      ._default(
        z.array(
          z.object({
            date: localDate,
            assigneeId: userIdSchema,
            forUserId: z.nullable(userIdSchema),
          }),
        ),
        [],
      )
      .check(z.describe("The covers that are in force, by date.")),
    absences: z
      ._default(z.array(z.object({ userId: userIdSchema, dates: z.array(localDate) })), [])
      .check(z.describe("With each: who is away with no cover, on which of the next seven dates.")),
    updatedAt: instant,
  })
  .register(z.globalRegistry, { id: "Routine" });
export type Routine = z.infer<typeof routineSchema>;

export const routinesSchema = z.object({ routines: z.array(routineSchema) });

/** A date for which a routine could not make its tasks. */
export const routineProblemSchema = z.object({
  routineId: routineIdSchema,
  name: z.string(),
  date: localDate,
  kind: z.enum(["uncovered", "overfull", "outgrown"]),
  userId: z
    .nullable(userIdSchema)
    .check(z.describe("With overfull: whose day has no room for the tasks.")),
});
export type RoutineProblem = z.infer<typeof routineProblemSchema>;
