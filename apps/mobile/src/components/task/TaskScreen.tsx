import { LIMITS } from "@shiftpoints/contract";
import type { ShownDay, ShownTask } from "@shiftpoints/pending-actions";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect } from "react";

import type { WeekAddress } from "../../data/answers/week";
import { isRefusal } from "../../data/http/apiError";
import { useAtWork, useToday } from "../../hooks/SessionContext";
import { useWeek } from "../../hooks/useDays";
import { useTaskHome } from "../../hooks/useTaskHome";
import { shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { ManagerActions } from "../assign/ManagerActions";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import type { RouteProps } from "../common/routes";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { NotLoaded } from "../refresh/NotLoaded";
import { TaskOutcome } from "./TaskOutcome";
import { TaskSummary } from "./TaskSummary";
import { useCompletion } from "./useCompletion";
import { type NoteDraft, useNoteDraft } from "./useNoteDraft";

/** A note that she can no longer send is still hers to read and copy. */
function StrandedNote({ draft }: { draft: NoteDraft }) {
  if (!draft.text.trim()) return null;
  return (
    <Card className="gap-1">
      <Text variant="label">{t("task.yourDraft")}</Text>
      <Text selectable>{draft.text}</Text>
    </Card>
  );
}

function TaskDetail({ task, day, draft }: { task: ShownTask; day: ShownDay; draft: NoteDraft }) {
  const { user, membership, workspace } = useAtWork();
  const today = useToday();
  const { complete, error, noteError } = useCompletion(task, day, draft);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a change made while it is open is seen too
  useEffect(() => workspace.markOpened(task.id), [workspace, task.id, task.updatedAt]);

  const isHersToDo = task.assigneeId === user.id && task.status === "assigned";
  const isDue = task.date <= today;
  const footer = isHersToDo && (
    <>
      <Banner message={error} />
      <Button
        label={
          isDue ? t("task.complete") : t("task.availableOn", { date: shortDate(task.date, today) })
        }
        isDisabled={!isDue}
        onPress={complete}
      />
    </>
  );

  return (
    <Screen title={t("task.title")} footer={footer}>
      <TaskSummary task={task} />
      <TaskOutcome task={task} />
      {isHersToDo && isDue ? (
        <TextField
          label={t("task.note")}
          hint={t("task.noteHint")}
          multiline
          limit={LIMITS.note.max}
          value={draft.text}
          onChangeText={draft.change}
          error={noteError}
        />
      ) : (
        !task.unsent && <StrandedNote draft={draft} />
      )}
      {membership.role === "manager" && <ManagerActions task={task} />}
    </Screen>
  );
}

function TaskInWeek({ id, home, draft }: { id: string; home: WeekAddress; draft: NoteDraft }) {
  const { days } = useWeek(home.start, home.memberId);
  const day = days.find(({ tasks }) => tasks.some((task) => task.id === id));
  const task = day?.tasks.find((each) => each.id === id);
  return day && task ? <TaskDetail task={task} day={day} draft={draft} /> : null;
}

function TaskById({ id }: { id: string }) {
  const { home, error, searchAgain } = useTaskHome(id);
  const draft = useNoteDraft(id);
  if (home) return <TaskInWeek id={id} home={home} draft={draft} />;
  return (
    <Screen title={t("task.title")}>
      {isRefusal(error, 404) ? (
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
