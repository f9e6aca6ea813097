import type { Task, Week } from "@shiftpoints/contract";
import { addDays, type Present, weekStartOf } from "@shiftpoints/rules";

import { isRefusal } from "../http/apiError";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import type { KnownWeeks, WeeksStore } from "./knownWeeks";
import { markedBy } from "./marks";
import type { Resource } from "./resource";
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
  isMarked: (taskIdOrDate: string) => boolean;
  present: () => Present;
  send: Send;
  pull: (resource: Resource<Week>) => Promise<unknown>;
};

/** Pulls a week, and the weeks around it if they turn out to be behind, and names what changed. */
export function createWeekPull({ weeks, isMarked, present, send, pull }: PullParts) {
  /** Each of the user's own weeks as it was at her last pull, or when it came into memory. */
  let lastReported: KnownWeeks = {};
  weeks.subscribe((now) => {
    lastReported = { ...now, ...lastReported };
  });

  function changesSince(before: KnownWeeks, memberId: WeekAddress["memberId"]) {
    const now = weeks.getState();
    const keys = Object.keys(before).filter((key) => now[key] && now[key].memberId === memberId);
    const weeksIn = (known: KnownWeeks) => keys.flatMap((key) => known[key] ?? []);
    return changesBetween(weeksIn(before), weeksIn(now), present());
  }

  /** Asks where a task went that is in none of the weeks on the phone. */
  async function trace(was: Task): Promise<Change> {
    try {
      const { data: task } = await send(requestTo("GET /tasks/{id}", { params: { id: was.id } }));
      if (task.assigneeId !== was.assigneeId) return { kind: "removed", task: was };
      return changeBetween(was, task) ?? { kind: "left", task: was };
    } catch (error) {
      return { kind: isRefusal(error, 404) ? "removed" : "left", task: was };
    }
  }

  function traceLeavers(changes: Change[]) {
    const traced = changes.filter(({ kind }) => kind === "left").slice(0, MOST_TASKS_TRACED);
    return Promise.all(
      changes.map((each) =>
        each.kind === "left" && traced.includes(each) ? trace(each.task) : each,
      ),
    );
  }

  /** Of the weeks around today and around the one pulled, those held at another revision. */
  function weeksBehind({ start, memberId }: WeekAddress, revision: number | undefined) {
    const starts = [start, weekStartOf(present().today)].flatMap((monday) =>
      [-7, 0, 7].map((days) => addDays(monday, days)),
    );
    return [...new Set(starts)]
      .map((monday) => weekResource(monday, memberId))
      .filter(({ key }) => {
        const week = weeks.getState()[key];
        return week && revisionOfWeek(week) !== revision;
      });
  }

  return async function pullWeek(address: WeekAddress): Promise<Findings> {
    const { start, memberId } = address;
    const resource = weekResource(start, memberId);
    const revisionIn = ({ [resource.key]: week }: KnownWeeks) => week && revisionOfWeek(week);
    const [atStart, reported] = [weeks.getState(), lastReported];

    await pull(resource);
    const revision = revisionIn(weeks.getState());
    const others = await Promise.allSettled(weeksBehind(address, revision).map(pull));

    // What came in by itself since her last pull is still news while she has not opened it.
    const unopened = memberId
      ? []
      : changesSince(reported, undefined).filter((each) => isMarked(markedBy(each)));
    const found = [...changesSince(atStart, memberId), ...unopened];
    if (!memberId) lastReported = weeks.getState();

    return {
      hasChanged: (revisionIn(atStart) ?? revision) !== revision,
      changes: await traceLeavers([
        ...new Map(found.map((each) => [subjectOf(each), each])).values(),
      ]),
      isComplete: others.every(({ status }) => status === "fulfilled"),
    };
  };
}
