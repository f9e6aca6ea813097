import { isolated, type Push, pushSchema } from "@shiftpoints/contract";
import { sumBy } from "@shiftpoints/rules";
import { upperFirst } from "es-toolkit/string";

import { CONFIRMATION_ID, type Notice, type Target } from "../device/trayNotice";
import { dayAndMonth, dotted } from "../strings/format";
import { t } from "../strings/i18n";

const LINES_SHOWN = 3;

/** News of others' work, which a manager settles on Today. */
const isForToday = ({ about }: Push) => ["flagged", "problem", "toCheck"].includes(about);

function targetOf(pushes: Push[], newest: Push): Target {
  if (isForToday(newest)) return { screen: "Today" };
  if (newest.about === "problemClosed") return { screen: "MyProblems" };
  if (newest.week) return { screen: "Performance", week: newest.week };
  const [task, ...others] = pushes.flatMap((push) => push.tasks);
  if (!task || pushes.some((push) => push.tasks.length === 0)) return { screen: "Week" };
  if (others.every(({ id }) => id === task.id)) return { screen: "Task", id: task.id };
  const isOneDay = others.every(({ date }) => date === task.date);
  return isOneDay ? { screen: "Day", date: task.date } : { screen: "Week" };
}

/** "2 new tasks, 1 task reopened" */
const countsOf = (pushes: Push[]) =>
  pushSchema.shape.about.options
    .flatMap((about) => {
      const ofSubject = pushes.filter((push) => push.about === about);
      const count = sumBy(ofSubject, (push) => push.tasks.length || push.problemIds?.length || 1);
      return count > 0 ? t(`notifications.count.${about}`, { count }) : [];
    })
    .join(", ");

/** The newest few, and how many are left out. */
function newestOf(lines: string[]) {
  const more = lines.length - LINES_SHOWN;
  const shown = lines.slice(-LINES_SHOWN).reverse();
  return more > 0 ? [...shown, t("notifications.more", { more })] : shown;
}

/** A push about only some of its tasks. The server's words were about them all. */
export function narrowedTo(tasks: Push["tasks"], push: Push): Push {
  const narrowed = { ...push, tasks };
  const titles = newestOf(tasks.map(({ title }) => title));
  return { ...narrowed, title: countsOf([narrowed]), body: titles.map(isolated).join(", ") };
}

/** The toast has told the points, so the confirmation tells how far the day has come. */
function confirmationOf(pushes: Push[], { progress, tasks: [task] }: Push) {
  const titles = newestOf(pushes.flatMap((push) => push.tasks.map(({ title }) => title)));
  return dotted(
    titles.map(isolated).join(", "),
    progress && task && t("notifications.progress", { ...progress, day: dayAndMonth(task.date) }),
  );
}

function noticeOf(pushes: Push[], newest: Push): Notice {
  const { kind } = newest;
  const title = pushes.length === 1 ? newest.title : upperFirst(countsOf(pushes));
  const target = targetOf(pushes, newest);
  if (kind === "completion") {
    return { id: CONFIRMATION_ID, kind, title, body: confirmationOf(pushes, newest), target };
  }
  const body = newestOf(pushes.map((push) => push.body)).join("\n");
  return { id: `push.${newest.id}`, kind, title, body, target };
}

/** What opens a screen of its own stands apart from the toggle that it shares. */
function groupOf(push: Push) {
  if (isForToday(push)) return "today";
  return push.about === "problemClosed" ? push.about : push.kind;
}

/** Pushes that arrive together, oldest first, become one notice for each group among them. */
export const noticesOfPushes = (pushes: readonly Push[]): Notice[] =>
  [...pushSchema.shape.kind.options, "today", "problemClosed"].flatMap((group) => {
    const ofGroup = pushes.filter((push) => groupOf(push) === group);
    const newest = ofGroup.at(-1);
    return newest ? noticeOf(ofGroup, newest) : [];
  });
