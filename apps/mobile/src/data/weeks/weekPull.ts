import type { Task } from "@shiftpoints/contract";
import { addDays, type Present, weekStartOf } from "@shiftpoints/rules";

import { isRefusal } from "../http/apiError";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import type { KnownWeeks, WeeksStore } from "./knownWeeks";
import { revisionOfWeek, type WeekAddress, weekResource } from "./week";
import { type Change, changeBetween, changesBetween, subjectOf } from "./weekChanges";

/** What a pull found. */
export type Findings = {
  /** True also for a change that has no name in `changes`, such as one in a distant week. */
  hasChanged: boolean;
  changes: Change[];
  /** False if something is known to have changed that could not be fetched. */
  isComplete: boolean;
};

/** Each takes a request. Beyond these, a task is only said to have left its day. */
const MOST_TASKS_TRACED = 20;

type PullParts = {
  weeks: WeeksStore;
  /** What has come in since her last pull, and she has not opened. */
  untoldChanges: () => Change[];
  markTold: () => void;
  present: () => Present;
  send: Send;
  pull: (week: WeekAddress) => Promise<unknown>;
  pullLists: () => Promise<Omit<Findings, "changes">>;
};

/** Pulls a week, and the weeks around it if they turn out to be behind, and names what changed. */
export function createWeekPull(parts: PullParts) {
  const { weeks, untoldChanges, markTold, present, send, pull, pullLists } = parts;
  let pullsStarted = 0;

  function changesSince(before: KnownWeeks, memberId: WeekAddress["memberId"]) {
    const now = weeks.getState();
    const keys = Object.keys(before).filter((key) => now[key] && now[key].memberId === memberId);
    const weeksIn = (known: KnownWeeks) => keys.flatMap((key) => known[key] ?? []);
    return changesBetween(weeksIn(before), weeksIn(now), present());
  }

  /** Asks where a task went that is in none of the weeks on the phone. */
  async function trace(was: Task): Promise<Change | undefined> {
    try {
      const { data: task } = await send(requestTo("GET /tasks/{id}", { params: { id: was.id } }));
      const isHers = task.assigneeId === was.assigneeId && !task.unassigned;
      if (task.excuse || !isHers) return { kind: "removed", task: was };
      // An earlier day also leaves the week when she finishes it on another phone.
      if (task.completedAt) return undefined;
      return changeBetween(was, task) ?? { kind: "left", task: was };
    } catch (error) {
      return { kind: isRefusal(error, 404) ? "removed" : "left", task: was };
    }
  }

  async function traceLeavers(changes: Change[]) {
    const traced = changes.filter(({ kind }) => kind === "left").slice(0, MOST_TASKS_TRACED);
    const found = await Promise.all(
      changes.map((each) =>
        each.kind === "left" && traced.includes(each) ? trace(each.task) : each,
      ),
    );
    return found.filter((each) => each !== undefined);
  }

  /** Of the weeks around today and around the one pulled, those held at another revision. */
  function weeksBehind({ start, memberId }: WeekAddress, revision: number | undefined) {
    const starts = [start, weekStartOf(present().today)].flatMap((monday) =>
      [-7, 0, 7].map((days) => addDays(monday, days)),
    );
    return [...new Set(starts)]
      .map((monday) => ({ start: monday, memberId }))
      .filter((near) => {
        const week = weeks.getState()[weekResource(near.start, memberId).key];
        return week && revisionOfWeek(week) !== revision;
      });
  }

  return async function pullWeek(address: WeekAddress): Promise<Findings> {
    const { start, memberId } = address;
    const resource = weekResource(start, memberId);
    const revisionIn = ({ [resource.key]: week }: KnownWeeks) => week && revisionOfWeek(week);
    const atStart = weeks.getState();
    pullsStarted += 1;
    const thisPull = pullsStarted;

    const pullingLists = memberId ? undefined : pullLists();
    await pull(address);
    const revision = revisionIn(weeks.getState());
    const others = await Promise.allSettled(weeksBehind(address, revision).map(pull));
    const lists = await pullingLists;

    const found = [...changesSince(atStart, memberId), ...(memberId ? [] : untoldChanges())];
    // Of pulls that overlap, only the last is shown.
    if (!memberId && thisPull === pullsStarted) markTold();

    return {
      hasChanged: (revisionIn(atStart) ?? revision) !== revision || lists?.hasChanged === true,
      changes: await traceLeavers([
        ...new Map(found.map((each) => [subjectOf(each), each])).values(),
      ]),
      isComplete:
        others.every(({ status }) => status === "fulfilled") && lists?.isComplete !== false,
    };
  };
}
