import {
  assignTaskRequest,
  type GroupId,
  LIMITS,
  type Task,
  typedNumber,
} from "@shiftpoints/contract";
import * as z from "zod/mini";

import { type AskedProof, type Details, detailsOf } from "../../../data/writes/taskDetails";
import { t } from "../../../strings/i18n";
import { typedSteps, typedStepsSchema } from "./typedSteps";
import { titleLines } from "./typedTitles";

const { shape } = assignTaskRequest;
const typedAsText = z.pipe(z.string(), z.transform(typedNumber));

/** A form's group is empty until one is picked by hand. Null is a pick too: no group. */
export const pickedGroupOf = (typed: GroupId | null | "") => (typed === "" ? undefined : typed);
export const pickedGroupSchema = z.pipe(
  z.custom<GroupId | null | "">(),
  z.transform(pickedGroupOf),
);

/** The server's rules, on fields that hold what was typed. */
export const taskFormSchema = z.extend(z.omit(assignTaskRequest, { id: true }), {
  assigneeId: z.pipe(z.string(), shape.assigneeId),
  typeId: z.pipe(z.string(), shape.typeId),
  groupId: pickedGroupSchema,
  description: shape.description.def.innerType.def.innerType,
  date: z.pipe(
    z.string().check(z.minLength(1, { error: () => t("team.form.chooseDate") })),
    shape.date,
  ),
  start: z.pipe(
    z.string().check(z.minLength(1, { error: () => t("team.form.chooseTime") })),
    shape.start,
  ),
  overnight: shape.overnight.def.innerType,
  durationMin: z.pipe(typedAsText, shape.durationMin),
  points: z.pipe(typedAsText, shape.points),
  steps: typedStepsSchema,
  notBefore: shape.notBefore.def.innerType,
  needsCheck: shape.needsCheck.def.innerType,
});
export type TypedTask = z.input<typeof taskFormSchema>;

/** With "Many tasks", `title` holds one title a line. */
export const manyTasksSchema = z.extend(taskFormSchema, {
  title: titleLines(LIMITS.tasksPerRequest),
});

export const USUAL_SIZE = { durationMin: 30, points: 10 };

type Kept = Pick<TypedTask, "assigneeId" | "date" | "overnight" | "typeId"> & Partial<AskedProof>;

/** A new task's form. `kept` is also what "Save and add another" keeps. */
export const blankTask = (kept: Kept): TypedTask => ({
  assigneeId: kept.assigneeId,
  date: kept.date,
  overnight: kept.overnight,
  typeId: kept.typeId,
  steps: typedSteps(kept.steps ?? []),
  notBefore: kept.notBefore ?? false,
  needsCheck: kept.needsCheck ?? false,
  groupId: "",
  title: "",
  description: "",
  start: "09:00",
  durationMin: String(USUAL_SIZE.durationMin),
  points: String(USUAL_SIZE.points),
});

export const typedDetails = (details: Details) => ({
  ...details,
  durationMin: String(details.durationMin),
  points: String(details.points),
  steps: typedSteps(details.steps),
});

export const typedTask = (task: Task): TypedTask => ({
  ...blankTask(task),
  ...typedDetails(detailsOf(task)),
});
