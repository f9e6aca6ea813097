import CalendarCheck from "@lucide/icons/icons/calendar-check";
import type { Task } from "@shiftpoints/contract";
import {
  earliestOpenDate,
  isOvernight,
  type LocalDate,
  startDateOf,
  startsNextMorning,
} from "@shiftpoints/rules";

import { useAtWork, usePresent } from "../../hooks/SessionContext";
import { useDay } from "../../hooks/useDays";
import { useIsFormerMember } from "../../hooks/useIsFormerMember";
import { useHerLists } from "../../hooks/useLists";
import { useMarkOpened } from "../../hooks/useMarkOpened";
import { useNeighbourWeeks } from "../../hooks/useNeighbourWeeks";
import { dayAndMonth } from "../../strings/format";
import { useT } from "../../strings/useT";
import { dateOrElse, type RouteProps } from "../common/base/routes";
import { Button } from "../common/control/Button";
import { DayStepper } from "../common/control/DateStepper";
import { EmptyState } from "../common/control/EmptyState";
import { ExcusedTasks } from "../common/flag/ExcusedTasks";
import { MemberName } from "../common/member/MemberName";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { StorageNote } from "../common/refresh/StorageNote";
import { taskList } from "../common/task/taskList";
import { DaySummary } from "./DaySummary";
import { DayTools } from "./DayTools";

const dateIfNextMorning = (task: Task) =>
  startsNextMorning(task) ? dayAndMonth(startDateOf(task)) : undefined;

type EmptyProps = { date: LocalDate; isOwn: boolean; awaitsTasks: boolean };

function EmptyDay({ date, isOwn, awaitsTasks }: EmptyProps) {
  const t = useT();
  const hasList = useHerLists().undone.some((task) => task.date === date);
  if (isOwn && hasList) {
    return (
      <EmptyState
        glyph={CalendarCheck}
        title={t("lists.beside.emptyDay")}
        hint={t("lists.onWeek")}
      />
    );
  }
  const hint = awaitsTasks ? t("week.emptyHint") : undefined;
  return <EmptyState glyph={CalendarCheck} title={t("day.empty")} hint={hint} />;
}

export function DayScreen({ route, navigation }: RouteProps<"Day">) {
  const t = useT();
  const { user, oversight } = useAtWork();
  const present = usePresent();
  const { today } = present;
  const date = dateOrElse(route.params.date, today);
  const memberId =
    oversight.isInCharge && route.params.memberId !== user.id ? route.params.memberId : undefined;
  const mayPlan = oversight.mayPlanFor(memberId ?? user.id);
  const { live, day } = useDay(date, memberId);
  useNeighbourWeeks(date, memberId);
  useMarkOpened(memberId ? undefined : date);

  const isNight = day?.shift ? isOvernight(day.shift) : false;
  const isFormerMember = useIsFormerMember(memberId);
  const assignButton = mayPlan && !isFormerMember && date >= earliestOpenDate(isNight, present) && (
    <Button
      kind="secondary"
      label={t("day.assign")}
      onPress={() => navigation.navigate("AssignTask", { assigneeId: memberId ?? user.id, date })}
    />
  );

  return (
    <RefreshScreen
      title={t("day.title")}
      footer={assignButton}
      live={live}
      subject={date}
      notDownloaded={t("day.notDownloaded")}
      list={taskList(day?.tasks ?? [], (task) => ({ aside: dateIfNextMorning(task) }))}
      bottom={
        day?.excused.length ? (
          <ExcusedTasks
            tasks={day.excused}
            date={date}
            memberId={memberId}
            onOpen={(id) => navigation.navigate("Task", { id })}
          />
        ) : null
      }
      top={
        <>
          {memberId ? <MemberName memberId={memberId} /> : null}
          <DayStepper date={date} onChange={(next) => navigation.setParams({ date: next })} />
        </>
      }
    >
      {!memberId && <StorageNote from={date} to={date} />}
      {day && <DaySummary day={day} />}
      {mayPlan && day && (
        <DayTools
          date={date}
          memberId={memberId ?? user.id}
          tasks={day.tasks.filter(oversight.mayChange)}
        />
      )}
      {day?.tasks.length === 0 && day.excused.length === 0 && (
        <EmptyDay date={date} isOwn={!memberId} awaitsTasks={!mayPlan && date >= today} />
      )}
    </RefreshScreen>
  );
}
