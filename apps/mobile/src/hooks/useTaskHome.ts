import type { TaskId } from "@shiftpoints/contract";
import { isForAnyone } from "@shiftpoints/pending-actions";
import { compareText } from "@shiftpoints/rules";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import { isRefusal } from "../data/http/apiError";
import { copyOf, isSame } from "../data/http/copy";
import { requestTo } from "../data/http/request";
import type { Workspace } from "../data/session/workspace";
import type { KnownWeek } from "../data/weeks/knownWeeks";
import { daysOf, weekAddressOf } from "../data/weeks/week";
import { useWorkspace } from "./SessionContext";

/** The week that holds the task. One that was moved or reopened may be in two; the later state counts. */
function findHome(weeks: Record<string, KnownWeek>, taskId: TaskId): KnownWeek | undefined {
  const holders = Object.values(weeks).flatMap((week) =>
    daysOf(week).flatMap(({ tasks, revision }) =>
      tasks.filter((task) => task.id === taskId).map((task) => ({ week, revision, task })),
    ),
  );
  return holders.sort(
    (a, b) => compareText(b.task.updatedAt, a.task.updatedAt) || b.revision - a.revision,
  )[0]?.week;
}

/**
 * Brings the task's week into memory: from storage if it is there, else from the server. It gives
 * the task alone if that is on a shared list, or lies with someone whose weeks she may not read.
 */
async function searchFor(taskId: TaskId, { account, weekAt, cache, send, weeks }: Workspace) {
  const stored = (await cache.keys()).flatMap((key) => weekAddressOf(key) ?? []);
  await Promise.all(stored.map((week) => weekAt(week.start, week.memberId).restore()));
  if (findHome(weeks.getState(), taskId)) return null;

  const answer = await send(requestTo("GET /tasks/{id}", { params: { id: taskId } }));
  const { data: task } = answer;
  if (isForAnyone(task)) return copyOf(answer);
  const memberId = task.assigneeId === account.userId ? undefined : task.assigneeId;
  try {
    await weekAt(task.date, memberId).pull();
    return null;
  } catch (error) {
    if (isRefusal(error, 404)) return copyOf(answer);
    throw error;
  }
}

/** Where a task lives. Opened from a list it is known at once; from a link it is searched for. */
export function useTaskHome(taskId: TaskId, maySearch = true) {
  const workspace = useWorkspace();
  const weeks = useStore(workspace.weeks);
  const home = useMemo(() => findHome(weeks, taskId), [weeks, taskId]);
  const search = useQuery(
    {
      queryKey: ["search", taskId],
      queryFn: () => searchFor(taskId, workspace),
      enabled: maySearch && !home,
      staleTime: 0,
      gcTime: 0,
    },
    workspace.browsed.client,
  );
  const { data: copy, error } = search;

  async function pull() {
    const { data: fresh } = await search.refetch({ throwOnError: true });
    return { hasChanged: !isSame(copy?.data, fresh?.data), changes: [], isComplete: true };
  }

  const isLoose = copy && maySearch && !home && !isRefusal(error, 404);
  const loose = isLoose ? { ...copy, key: taskId, error, pull } : undefined;
  return { home, loose, error, searchAgain: () => search.refetch() };
}
