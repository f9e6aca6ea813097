import type { DoneSharedTask, RoutineId, Task } from "@shiftpoints/contract";
import type { RunningList } from "@shiftpoints/pending-actions";
import { useState } from "react";

import { listsResource } from "../../data/own/resources";
import { useWorkspace } from "../../hooks/SessionContext";
import { useRunningLists } from "../../hooks/useLists";
import { useScreenStore } from "../../hooks/useScreenStore";

export type ListName = { list: RunningList; isFolded: boolean; onToggle: () => void };

/** A row of "For anyone" that is no open task. */
export type ListRow = { id: string } & (
  | { kind: "title"; error: unknown }
  | ({ kind: "name" } & ListName)
  | { kind: "done"; task: DoneSharedTask }
);

/** "For anyone" as rows of Week's one list, so that only those in view are mounted. */
export function useListRows(weekError: unknown): (ListRow | Task)[] {
  const lists = useRunningLists();
  const failure = useScreenStore(
    useWorkspace().own.state,
    ({ errors }) => errors[listsResource.key],
  );
  const [folded, setFolded] = useState<Record<RoutineId, boolean>>({});
  // Week's own failure speaks for the lists that it shows. Those on the phone may have run out.
  const error = weekError && lists.length > 0 ? undefined : failure;
  if (lists.length === 0 && !error) return [];

  function rowsOf(list: RunningList): (ListRow | Task)[] {
    const id = list.routineId;
    const isFolded = folded[id] ?? false;
    const onToggle = () => setFolded({ ...folded, [id]: !isFolded });
    const name: ListRow = { kind: "name", id, list, isFolded, onToggle };
    const done = list.done.map((task): ListRow => ({ kind: "done", id: `done.${task.id}`, task }));
    return isFolded ? [name] : [name, ...list.open, ...done];
  }
  return [{ kind: "title", id: "title", error }, ...lists.flatMap(rowsOf)];
}
