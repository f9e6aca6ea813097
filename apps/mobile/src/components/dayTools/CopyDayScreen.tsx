import { LIMITS, type Task, type UserId } from "@shiftpoints/contract";
import {
  addDays,
  datesOfWeek,
  type LocalDate,
  laterOf,
  weekStartOf,
  withoutShared,
} from "@shiftpoints/rules";
import { useState } from "react";

import type { Oversight } from "../../data/browse/oversight";
import { createBatchAssigner } from "../../data/writes/taskBatches";
import { detailsOf } from "../../data/writes/taskDetails";
import { useAtWork, useOversight, useToday, useWorkspace } from "../../hooks/SessionContext";
import { useManagedDay } from "../../hooks/useManagedDay";
import { useWrite } from "../../hooks/useWrite";
import { shortDate, spokenDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { dateOrElse, type RouteProps } from "../common/base/routes";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { WeekStepper } from "../common/control/DateStepper";
import { CheckChips } from "../common/form/CheckChips";
import { SwitchRow } from "../common/form/SwitchRow";
import { Screen } from "../common/layout/Screen";
import { MemberName } from "../common/member/MemberName";
import { OutOfReach } from "../common/member/OutOfReach";
import { firstFew, tellWithUndo } from "../common/plan/tellOutcome";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { Heading } from "../common/text/Text";

/** A deleted group takes no new work, so such a copy gets its person's. */
function copyOf(task: Task, date: LocalDate, { findGroup }: Oversight) {
  const { assigneeId, overnight } = task;
  const groupId = task.groupId ? findGroup(task.groupId)?.id : null;
  return { ...detailsOf(task), assigneeId, overnight, groupId, date };
}

function describeExisting(tasks: Task[], today: LocalDate) {
  const each = (word: (task: Task) => string) => firstFew([...new Set(tasks.map(word))]);
  return t("plan.copy.existing", {
    count: tasks.length,
    dates: each((task) => shortDate(task.date, today)),
    titles: each((task) => task.title),
  });
}

type Props = { date: LocalDate; memberId: UserId; tasks: readonly Task[]; onDone: () => void };

function CopyForm({ date, memberId, tasks, onDone }: Props) {
  const t = useT();
  const { workspace, oversight } = useAtWork();
  const today = useToday();
  const thisWeek = weekStartOf(today);
  const [week, setWeek] = useState(weekStartOf(laterOf(addDays(date, 1), today)));
  const [dates, setDates] = useState<LocalDate[]>([]);
  const singleTasks = tasks.filter((task) => !task.routineId);
  const [withRoutines, setWithRoutines] = useState(singleTasks.length === 0);
  const [assignBatch] = useState(() => createBatchAssigner(workspace, { skipExisting: true }));
  const [nothingNew, setNothingNew] = useState<string>();
  const { run, isBusy, error } = useWrite();

  const copied = withRoutines ? tasks : singleTasks;
  const count = copied.length * dates.length;
  const most = LIMITS.tasksPerRequest;
  const chosen = dates.map((each) => shortDate(each, today)).join(", ");

  async function copy() {
    setNothingNew(undefined);
    const outcome = await assignBatch(
      dates.flatMap((to) => copied.map((task) => copyOf(task, to, oversight))),
    );
    const { existing } = outcome;
    const notes = existing.length > 0 ? [describeExisting(existing, today)] : [];
    if (outcome.count === 0) return setNothingNew(notes[0]);

    const gotSome = (to: LocalDate) =>
      existing.filter((task) => task.date === to).length < copied.length;
    tellWithUndo(t("plan.copy.done", { count: dates.filter(gotSome).length }), outcome, notes);
    onDone();
  }

  return (
    <Screen title={t("plan.copy.open")}>
      <MemberName memberId={memberId} />
      <Heading>
        {t("plan.copy.question", { count: copied.length, date: shortDate(date, today) })}
      </Heading>
      <WeekStepper start={week} onChange={(next = thisWeek) => setWeek(laterOf(next, thisWeek))} />
      <CheckChips
        label={t("plan.copy.dates")}
        hint={chosen ? t("plan.copy.chosen", { dates: chosen }) : t("plan.copy.noDates")}
        error={count > most ? t("plan.copy.tooMany", { most }) : undefined}
        choices={datesOfWeek(week)
          .filter((each) => each >= today && each !== date)
          .map((value) => ({ value, label: shortDate(value, today), name: spokenDate(value) }))}
        value={dates}
        onChange={(next) => setDates(next.sort())}
      />
      {singleTasks.length < tasks.length && (
        <SwitchRow
          label={t("plan.copy.withRoutines")}
          hint={t("plan.copy.withRoutinesHint")}
          value={withRoutines}
          onChange={setWithRoutines}
        />
      )}
      <Banner tone="accent" message={nothingNew} />
      <Banner message={error} />
      <Button
        label={t("plan.copy.save")}
        isBusy={isBusy}
        isDisabled={count === 0 || count > most}
        onPress={() => run(copy)}
      />
    </Screen>
  );
}

export function CopyDayScreen({ route, navigation }: RouteProps<"CopyDay">) {
  const t = useT();
  const { refetchAll } = useWorkspace();
  const { memberId } = route.params;
  const date = dateOrElse(route.params.date, useToday());
  const { live, day } = useManagedDay(date, memberId);
  const leave = () => navigation.isFocused() && navigation.goBack();
  const { mayPlanFor, mayChange } = useOversight();
  if (!mayPlanFor(memberId)) return <OutOfReach title={t("plan.copy.open")} why="work" />;
  if (day)
    return (
      <CopyForm
        date={date}
        memberId={memberId}
        tasks={withoutShared(day.tasks).filter(mayChange)}
        onDone={leave}
      />
    );
  return (
    <Screen title={t("plan.copy.open")}>
      <NotLoaded error={live.error} notDownloaded={t("day.notDownloaded")} onRetry={refetchAll} />
    </Screen>
  );
}
