import { LIMITS, type Problem, type TaskType } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { offeredTypes } from "../../../data/writes/taskTypes";
import { compareWithRange, describeReading } from "../../../strings/describeReading";
import { dotted, shownStart } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { shownName } from "../../../strings/serverWords";
import { USUAL_SIZE } from "./taskFormSchema";

/** By code points, as the limits count, so that no emoji is cut in half. */
function shortened(text: string, { max }: { max: number }): string {
  const characters = [...text];
  return characters.length > max ? `${characters.slice(0, max - 1).join("")}…` : text;
}

/** A problem in one line: "The sink leaks · Room 204". Empty for a photo alone. */
export function nameProblem({ readings, text, taskTitle }: Problem): string {
  // A bad reading's words say what she did about it, and not what is wrong.
  const what = readings.map(describeReading).join(", ") || text.replace(/\s+/g, " ");
  const room = taskTitle ? { max: LIMITS.title.max / 2 } : LIMITS.title;
  return dotted(shortened(what, room), taskTitle);
}

function typeOfRepairs(types: readonly TaskType[]): TaskType | undefined {
  const offered = offeredTypes(types);
  const words = t("repairs.typeWords").split(" ");
  const fits = ({ name }: TaskType) => words.some((word) => name.toLowerCase().includes(word));
  return offered.find(fits) ?? offered[0];
}

/** The task that a problem becomes. Its description repeats the report, which can then be read offline. */
export function proposeRepair(problem: Problem, types: readonly TaskType[]) {
  const what = nameProblem(problem);
  const lines = [
    ...problem.readings.map((each) => dotted(describeReading(each), compareWithRange(each))),
    problem.text,
    problem.taskTitle && t("problem.foundAt", { title: problem.taskTitle }),
  ];
  return {
    title: shortened(what ? t("repairs.title", { what }) : t("repairs.untitled"), LIMITS.title),
    description: shortened(lines.filter(Boolean).join("\n"), LIMITS.description),
    type: typeOfRepairs(types),
    ...USUAL_SIZE,
  };
}

/** What has been done about a problem so far, if anything. */
export function describeRepair({ closedAt, repair }: Problem, today: LocalDate) {
  if (closedAt || repair?.status === "completed") return t("repairs.isClosed");
  if (!repair) return undefined;
  if (repair.status === "deleted") return t("repairs.stands.deleted");
  const facts = { name: shownName(repair.assigneeName), when: shownStart(repair, today) };
  if (repair.status === "assigned") return t("repairs.given", facts);
  return t(`repairs.stands.${repair.status}`, facts);
}
