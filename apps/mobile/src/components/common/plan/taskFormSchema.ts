import { assignTaskRequest, LIMITS, type Task, typedNumber } from "@shiftpoints/contract";
import * as z from "zod";

import { t } from "../../../strings/i18n";
import { titleLines } from "./typedTitles";

const { shape } = assignTaskRequest;
const typedAsText = z.string().transform(typedNumber);

/** The server's rules, on fields that hold what was typed. */
export const taskFormSchema = assignTaskRequest.omit({ id: true }).extend({
  assigneeId: z.string().pipe(shape.assigneeId),
  typeId: z.string().pipe(shape.typeId),
  description: shape.description.unwrap().unwrap(),
  date: z.string().min(1, t("team.form.chooseDate")).pipe(shape.date),
  start: z.string().min(1, t("team.form.chooseTime")).pipe(shape.start),
  overnight: shape.overnight.unwrap(),
  durationMin: typedAsText.pipe(shape.durationMin),
  points: typedAsText.pipe(shape.points),
});
export type TypedTask = z.input<typeof taskFormSchema>;

/** With "Many tasks", `title` holds one title a line. */
export const manyTasksSchema = taskFormSchema.extend({ title: titleLines(LIMITS.tasksPerRequest) });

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
