import ListChecks from "@lucide/icons/icons/list-checks";
import type { Task, TaskId } from "@shiftpoints/contract";
import { useState } from "react";

import { deleteTasks } from "../../data/writes/taskBatches";
import { useOversight, useToday, useWorkspace } from "../../hooks/SessionContext";
import { useManagedDay } from "../../hooks/useManagedDay";
import { useWrite } from "../../hooks/useWrite";
import { clockTime, dotted, shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { dateOrElse, type RouteProps } from "../common/base/routes";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { toggled } from "../common/form/CheckChips";
import { CheckRow } from "../common/form/CheckRow";
import { MemberName } from "../common/member/MemberName";
import { MoveSheet, ReassignSheet } from "../common/plan/SelectionSheets";
import { tellOutcome } from "../common/plan/tellOutcome";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { confirm } from "../common/sheet/ConfirmSheet";
import { Text } from "../common/text/Text";

const SHEETS = { reassign: ReassignSheet, move: MoveSheet };

export function SelectTasksScreen({ route, navigation }: RouteProps<"SelectTasks">) {
  const t = useT();
  const workspace = useWorkspace();
  const today = useToday();
  const { memberId } = route.params;
  const date = dateOrElse(route.params.date, today);
  const { live, day } = useManagedDay(date, memberId);
  const [ids, setIds] = useState<TaskId[]>([]);
  const [asked, setAsked] = useState<{ kind: keyof typeof SHEETS; tasks: Task[] }>();
  const deleting = useWrite();

  const { mayChange } = useOversight();
  const tasks =
    day?.tasks.filter((task) => !task.completedAt && !task.handedOnAs && mayChange(task)) ?? [];
  const selected = tasks.filter(({ id }) => ids.includes(id));
  const count = selected.length;
  const hasAll = count === tasks.length;

  function finish() {
    setAsked(undefined);
    // The manager may have gone back while the request was under way.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function remove() {
    const title = t("plan.select.deleteQuestion", { count });
    if (!(await confirm({ title, message: t("plan.select.deleteWarning") }))) return;
    await deleting.run(async () => {
      tellOutcome("deleted", await deleteTasks(workspace, selected));
      finish();
    });
  }

  const button = { isDisabled: count === 0, kind: "secondary", className: "grow" } as const;
  const footer = (
    <>
      <Banner message={deleting.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...button}
          label={t("plan.select.reassign")}
          onPress={() => setAsked({ kind: "reassign", tasks: selected })}
        />
        <Button
          {...button}
          label={t("plan.select.move")}
          onPress={() => setAsked({ kind: "move", tasks: selected })}
        />
        <Button
          {...button}
          kind="danger"
          label={t("plan.select.delete")}
          isBusy={deleting.isBusy}
          onPress={remove}
        />
      </View>
    </>
  );

  const draw = (task: Task) => (
    <CheckRow
      label={task.title}
      detail={dotted(
        clockTime(task.start),
        t("common.minutes", { count: task.durationMin }),
        t(`task.status.${task.status}`),
      )}
      isChecked={ids.includes(task.id)}
      onToggle={() => setIds((held) => toggled(held, task.id))}
    />
  );

  const Asking = asked && SHEETS[asked.kind];
  return (
    <>
      <RefreshScreen
        title={t("plan.select.open")}
        live={live}
        footer={tasks.length > 0 && footer}
        notDownloaded={t("day.notDownloaded")}
        top={<MemberName memberId={memberId} />}
        list={{ rows: tasks, keyOf: (task: Task) => task.id, draw }}
      >
        {tasks.length === 0 ? (
          <EmptyState
            glyph={ListChecks}
            title={t("plan.select.empty")}
            hint={t("plan.select.emptyHint")}
          />
        ) : (
          <View className="flex-row flex-wrap items-center justify-between">
            <Text aria-live="polite">
              {dotted(shortDate(date, today), t("plan.select.count", { count }))}
            </Text>
            <Button
              kind="quiet"
              label={t(hasAll ? "plan.select.none" : "plan.select.all")}
              onPress={() => setIds(hasAll ? [] : tasks.map(({ id }) => id))}
            />
          </View>
        )}
      </RefreshScreen>
      {Asking && <Asking tasks={asked.tasks} onDone={finish} onClose={() => setAsked(undefined)} />}
    </>
  );
}
