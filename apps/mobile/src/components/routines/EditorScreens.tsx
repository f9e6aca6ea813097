import SearchX from "@lucide/icons/icons/search-x";
import type { Routine, RoutineId, RoutineItem, Task, UserId } from "@shiftpoints/contract";
import { addDays, type LocalDate, laterOf, soleGroupOf } from "@shiftpoints/rules";
import { useState } from "react";

import { routinesResource } from "../../data/writes/routines";
import { detailsOf } from "../../data/writes/taskDetails";
import { newId } from "../../device/newId";
import { useOversight, useToday } from "../../hooks/SessionContext";
import { useManagedDay } from "../../hooks/useManagedDay";
import { type Live, useResource } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import { dateOrElse, type RouteProps } from "../common/base/routes";
import { EmptyState } from "../common/control/EmptyState";
import { Screen } from "../common/layout/Screen";
import { OutOfReach } from "../common/member/OutOfReach";
import { asRoutineName } from "../common/plan/shares";
import { TaskChoices } from "../common/plan/TaskChoices";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { RoutineEditor } from "./RoutineEditor";
import type { RoutineDraft } from "./routineForm";

type Start = { draft: RoutineDraft; stored?: Routine };

/** Opens the editor once `start` is known. The form must outlast whatever changes after that. */
function EditorFrom(props: { title: string; start?: Start; source?: Live<unknown> }) {
  const t = useT();
  const { title, source } = props;
  const [start, setStart] = useState(props.start);
  if (!start && props.start) setStart(props.start);

  if (start) {
    return (
      <TaskChoices title={title}>
        {(choices) => <RoutineEditor title={title} {...start} {...choices} />}
      </TaskChoices>
    );
  }
  return (
    <Screen title={title}>
      {source?.data ? (
        <EmptyState glyph={SearchX} title={t("routines.gone")} />
      ) : (
        <NotLoaded error={source?.error} onRetry={() => source?.pull().catch(() => undefined)} />
      )}
    </Screen>
  );
}

function useRoutine(id: RoutineId) {
  const source = useResource(routinesResource, "always");
  return { source, routine: source.data?.routines.find((each) => each.id === id) };
}

export function EditRoutineScreen({ route }: RouteProps<"EditRoutine">) {
  const t = useT();
  const { source, routine } = useRoutine(route.params.id);
  const start = routine && { draft: routine, stored: routine };
  const { mayChangeRoutine } = useOversight();
  if (routine && !mayChangeRoutine(routine))
    return <OutOfReach title={t("routines.editTitle")} why="routine" />;
  return (
    <EditorFrom
      key={route.params.id}
      title={t("routines.editTitle")}
      start={start}
      source={source}
    />
  );
}

const newItemLike = (source: Task | RoutineItem) => ({ ...detailsOf(source), id: newId() });

function CopyOfRoutine({ id }: { id: RoutineId }) {
  const t = useT();
  const { source, routine } = useRoutine(id);
  const draft = routine && {
    ...routine,
    name: asRoutineName(t("routines.copyName", { name: routine.name })),
    items: routine.items.map(newItemLike),
  };
  return <EditorFrom title={t("routines.create")} start={draft && { draft }} source={source} />;
}

/** It begins after that day and leaves out what routines made, so that nothing is doubled. */
function RoutineFromDay({ date, memberId }: { date: LocalDate; memberId: UserId }) {
  const t = useT();
  const today = useToday();
  const { live, day } = useManagedDay(date, memberId);
  const { mayChange, mayPlanFor } = useOversight();
  if (!mayPlanFor(memberId)) return <OutOfReach title={t("routines.create")} why="work" />;
  const tasks = day?.tasks.filter((task) => !task.routineId && mayChange(task));
  const draft = tasks && {
    assigneeIds: [memberId],
    groupId: soleGroupOf([...new Set(tasks.map((task) => task.groupId ?? null))]),
    from: laterOf(addDays(date, 1), today),
    overnight: tasks.some((task) => task.overnight),
    items: tasks.map(newItemLike),
  };
  return <EditorFrom title={t("routines.create")} start={draft && { draft }} source={live} />;
}

export function NewRoutineScreen({ route }: RouteProps<"NewRoutine">) {
  const t = useT();
  const today = useToday();
  const { copyOf, memberId, date } = route.params ?? {};
  if (copyOf) return <CopyOfRoutine id={copyOf} />;
  if (memberId) return <RoutineFromDay date={dateOrElse(date, today)} memberId={memberId} />;
  return <EditorFrom title={t("routines.create")} start={{ draft: {} }} />;
}
