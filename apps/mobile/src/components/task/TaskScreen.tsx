import SearchX from "@lucide/icons/icons/search-x";
import type { DoneSharedTask, Task, TaskId } from "@shiftpoints/contract";
import type { ShownTask } from "@shiftpoints/pending-actions";
import { startDateOf } from "@shiftpoints/rules";

import type { WeekAddress } from "../../data/weeks/week";
import { useToday } from "../../hooks/SessionContext";
import { useWeek } from "../../hooks/useDays";
import { type ExcusedHome, useExcusedHome } from "../../hooks/useExcusedHome";
import type { NoteDraft } from "../../hooks/useNoteDraft";
import type { Live } from "../../hooks/useResource";
import { clockTime, shortDate, shownStart } from "../../strings/format";
import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { ExcusedTasks } from "../common/flag/ExcusedTasks";
import { NoteField } from "../common/form/NoteField";
import { Card } from "../common/layout/Card";
import { Screen } from "../common/layout/Screen";
import { ReportProblemButton } from "../common/proof/ReportProblemButton";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { TaskSummary } from "../common/task/TaskSummary";
import { Text } from "../common/text/Text";
import { DoneByColleague, EnteredSecond, TaskSteps } from "./laterParts";
import { ManagerActions } from "./ManagerActions";
import { NextTaskButton } from "./NextTaskButton";
import { RefusedWork } from "./RefusedWork";
import { ReportedProblem } from "./ReportedProblem";
import { RaiseFlag, TaskFlags } from "./TaskFlag";
import { TaskGroup } from "./TaskGroup";
import { TaskHistory } from "./TaskHistory";
import { TaskOutcome } from "./TaskOutcome";
import { useShownTask, useTaskDetail, useTaskScreen } from "./useTaskScreen";

/** A note that can no longer be sent can still be read and copied. */
function StrandedNote({ draft }: { draft: NoteDraft }) {
  const t = useT();
  if (!draft.text.trim()) return null;
  return (
    <Card className="gap-1">
      <Text variant="label">{t("task.yourDraft")}</Text>
      <Text selectable>{draft.text}</Text>
    </Card>
  );
}

/** Stands where "Mark complete" will be, and says from when. */
function NotYetButton({ task }: { task: Task }) {
  const t = useT();
  const today = useToday();
  const when = startDateOf(task) === today ? clockTime(task.start) : shownStart(task, today);
  const label = task.notBefore
    ? t("task.availableFrom", { when })
    : t("task.availableOn", { date: shortDate(task.date, today) });
  return <Button label={label} isDisabled />;
}

/** What she has typed, and the colleague who was first at a shared task. */
type Unsent = { draft: NoteDraft; byColleague?: DoneSharedTask };
type DetailProps = Unsent & { task: ShownTask; live: Live<unknown> };

function TaskDetail({ task, live, draft, byColleague }: DetailProps) {
  const t = useT();
  const {
    account,
    wasJustCompleted,
    state,
    waitsForStart,
    canComplete,
    canCompleteLater,
    mayChange,
    steps,
    completion,
  } = useTaskDetail(task);
  const hasSteps = Boolean(task.steps?.length);

  const footer = (canComplete || canCompleteLater) && (
    <>
      <Banner message={completion.error} />
      {canComplete ? (
        <Button label={t("task.complete")} onPress={completion.complete} />
      ) : (
        <NotYetButton task={task} />
      )}
    </>
  );

  return (
    <RefreshScreen title={t("task.title")} footer={footer} live={live} subject={task.id}>
      <TaskSummary task={task} />
      {task.groupId && <TaskGroup task={task} />}
      {task.problemId && <ReportedProblem id={task.problemId} />}
      {task.flag && <TaskFlags task={task} />}
      <TaskOutcome task={task} state={state} />
      {waitsForStart && (
        <Text tone="muted">{t("outbox.tooEarly", { time: clockTime(task.start) })}</Text>
      )}
      {wasJustCompleted && <NextTaskButton />}
      <RefusedWork taskId={task.id} canComplete={canComplete} />
      {hasSteps && state !== "completed" && (
        <TaskSteps ref={steps} task={task} canAnswer={canComplete} />
      )}
      {canComplete && !hasSteps && <NoteField account={account} task={task} />}
      {byColleague && <EnteredSecond done={byColleague} />}
      {!canComplete && !byColleague && draft.text !== task.note && <StrandedNote draft={draft} />}
      <RaiseFlag key={task.id} task={task} />
      {mayChange && <ManagerActions task={task} />}
      <ReportProblemButton task={task} />
      <TaskHistory task={task} />
    </RefreshScreen>
  );
}

type InWeekProps = Unsent & { id: TaskId; home: WeekAddress; listed?: ShownTask };

function TaskInWeek({ id, home, listed, ...unsent }: InWeekProps) {
  const { task: onItsDay, live } = useShownTask(id, home);
  const task = listed ?? onItsDay;
  return task && <TaskDetail task={task} live={live} {...unsent} />;
}

function ExcusedDetail({ task, date, memberId, draft }: ExcusedHome & { draft: NoteDraft }) {
  const t = useT();
  const { live } = useWeek(date, memberId);
  return (
    <RefreshScreen title={t("task.title")} live={live} subject={task.id}>
      <ExcusedTasks tasks={[task]} date={date} memberId={memberId} />
      <Text tone="muted">{t("flags.excusedHint")}</Text>
      <StrandedNote draft={draft} />
      <TaskHistory task={task} />
    </RefreshScreen>
  );
}

function TaskById({ id }: { id: TaskId }) {
  const t = useT();
  const { home, listed, loose, error, isGone, searchAgain, ...unsent } = useTaskScreen(id);
  const { draft, byColleague } = unsent;
  const excused = useExcusedHome(id);
  if (home) return <TaskInWeek id={id} home={home} listed={listed} {...unsent} />;
  if (loose) return <TaskDetail task={loose.data} live={loose} {...unsent} />;
  if (byColleague) {
    return (
      <Screen title={t("task.title")}>
        <DoneByColleague done={byColleague} />
      </Screen>
    );
  }
  if (excused) return <ExcusedDetail {...excused} draft={draft} />;
  return (
    <Screen title={t("task.title")}>
      {isGone ? (
        <EmptyState glyph={SearchX} title={t("task.gone")} hint={t("task.goneHint")} />
      ) : (
        <NotLoaded error={error} notDownloaded={t("task.notDownloaded")} onRetry={searchAgain} />
      )}
      <StrandedNote draft={draft} />
    </Screen>
  );
}

export function TaskScreen({ route }: RouteProps<"Task">) {
  return <TaskById key={route.params.id} id={route.params.id} />;
}
