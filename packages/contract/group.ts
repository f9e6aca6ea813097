import * as z from "zod/mini";

import { fault } from "./fault";
import { body, instant, sentGroupId, sentInstant, sentUserId, text } from "./fields";
import { groupIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";

export const groupSchema = z
  .object({
    id: groupIdSchema,
    name: z.string(),
    memberIds: z.array(userIdSchema).check(z.describe("Its present people.")),
    leadIds: z.array(userIdSchema).check(z.describe("A lead need not be one of its people.")),
    updatedAt: instant,
  })
  .register(z.globalRegistry, { id: "Group" });
export type Group = z.infer<typeof groupSchema>;

export const groupsQuery = z.object({
  deleted: z.optional(z.string()).check(z.describe("With `true`, a manager gets `deleted` too.")),
});

export const groupsSchema = z.object({
  groups: z.array(groupSchema).check(z.describe("By name.")),
  deleted: z
    .optional(z.array(z.object({ id: groupIdSchema, name: z.string() })))
    .check(z.describe("The deleted groups that have tasks, the last deleted first.")),
});
export type Groups = z.infer<typeof groupsSchema>;

const people = (most: number) =>
  z
    .array(sentUserId, fault("validation.list"))
    .check(z.maxLength(most, fault("validation.tooManyInGroup", { most })));

const groupFields = body({
  name: text("name", LIMITS.groupName),
  memberIds: z.optional(people(LIMITS.peoplePerGroup)),
  leadIds: z.optional(people(LIMITS.leadsPerGroup)),
});

export const groupRequest = z.extend(groupFields, {
  id: z.optional(sentGroupId).check(z.describe("With it, the call is safe to repeat.")),
});
export type GroupRequest = z.infer<typeof groupRequest>;

export const groupChangeRequest = z.extend(z.partial(groupFields), {
  seenUpdatedAt: z
    .optional(sentInstant)
    .check(
      z.describe("What the screen showed. If the group has changed since, nothing is stored."),
    ),
});
export type GroupChangeRequest = z.infer<typeof groupChangeRequest>;

export const newcomersGroup = z
  .nullish(sentGroupId)
  .check(z.describe("The group that newcomers are put in."));

/** In place of a group's id: the people and the work that belong to no group. */
export const NO_GROUP = "none";

/** Heads a group's line on the board or in a report. */
export const groupLineFields = {
  groupId: z.nullable(groupIdSchema).check(z.describe("Null for the work of no group.")),
  name: z.nullable(z.string()),
  deleted: z.boolean(),
};

/** For the query of whatever can be narrowed to a group. */
export const narrowing = {
  groupId: z
    .optional(z.string())
    .check(z.describe("Only this group's, or with `none` what belongs to no group.")),
};
