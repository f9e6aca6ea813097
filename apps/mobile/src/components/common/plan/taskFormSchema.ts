import { assignTaskRequest, LIMITS, type Task, typedNumber } from "@shiftpoints/contract";
import * as z from "zod/mini";

import { t } from "../../../strings/i18n";
import { titleLines } from "./typedTitles";

const { shape } = assignTaskRequest;
const typedAsText = z.pipe(z.string(), z.transform(typedNumber));

/** The server's rules, on fields that hold what was typed. */
export const taskFormSchema = z.extend(z.omit(assignTaskRequest, { id: true }), {
  assigneeId: z.pipe(z.string(), shape.assigneeId),
  typeId: z.pipe(z.string(), shape.typeId),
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
});
export type TypedTask = z.input<typeof taskFormSchema>;

/** With "Many tasks", `title` holds one title a line. */
export const manyTasksSchema = z.extend(taskFormSchema, {
  title: titleLines(LIMITS.tasksPerRequest),
});

/** A new task's form. These four are also what "Save and add another" keeps. */
export const blankTask = (
  kept: Pick<TypedTask, "assigneeId" | "date" | "overnight" | "typeId">,
): TypedTask => ({
  assigneeId: kept.assigneeId,
  date: kept.date,
  overnight: kept.overnight,
  typeId: kept.typeId,
  title: "",
  description: "",
  start: "09:00",
  durationMin: "30",
  points: "10",
});

export const typedTask = (task: Task): TypedTask => ({
  ...blankTask(task),
  title: task.title,
  description: task.description,
  start: task.start,
  durationMin: String(task.durationMin),
  points: String(task.points),
});
