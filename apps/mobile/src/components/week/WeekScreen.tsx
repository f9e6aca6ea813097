import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { Task } from "@shiftpoints/contract";
import { addDays } from "@shiftpoints/rules";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Coffee from "lucide-react-native/icons/coffee";

import { tasksOf } from "../../data/answers/week";
import { useAtWork } from "../../hooks/SessionContext";
import { dateRange, dayAndMonth } from "../../strings/format";
import { t } from "../../strings/i18n";
import { DateStepper } from "../common/DateStepper";
import { EmptyState } from "../common/EmptyState";
import { MemberName } from "../common/MemberName";
import type { RouteProps, TabRoutes } from "../common/routes";
import { Heading } from "../common/Text";
import { taskList } from "../common/taskList";
import { describeTaskChanges } from "../refresh/describeTaskChanges";
import { RefreshScreen } from "../refresh/RefreshScreen";
import { useWeekScreen, type WeekChoice } from "./useWeekScreen";
import { WeekStrip } from "./WeekStrip";
import { WeekTotals } from "./WeekTotals";

function TodayHeading({ openCount, hadTasks }: { openCount: number; hadTasks: boolean }) {
  if (openCount > 0) return <Heading className="mt-1">{t("week.openToday")}</Heading>;
  return hadTasks ? (
    <EmptyState glyph={CircleCheck} title={t("week.allDone")} />
  ) : (
    <EmptyState glyph={Coffee} title={t("week.nothingToday")} />
  );
}

function WeekView(choice: WeekChoice) {
  const { memberId, onChoose } = choice;
  const navigation = useNavigation();
  const isManager = useAtWork().membership.role === "manager";
  const { today, start, isThisWeek, live, days, openToday, step } = useWeekScreen(choice);

  const hasTasks = days.some((day) => day.tasks.length > 0);
  const hasTasksToday = days.some((day) => day.date === today && day.tasks.length > 0);
  const asideOf = (task: Task) => {
    if (task.date !== today) return dayAndMonth(task.date);
    return task.id === openToday[0]?.id ? t("week.upNext") : undefined;
  };

  return (
    <RefreshScreen
      title={t("week.title")}
      live={live}
      describeChange={(before, after) => describeTaskChanges(tasksOf(before), tasksOf(after))}
      notDownloaded={t("week.notDownloaded")}
      list={taskList(openToday, asideOf)}
      top={
        <>
          {memberId ? <MemberName memberId={memberId} /> : null}
          <DateStepper
            title={dateRange({ from: start, to: addDays(start, 6) }, today)}
            isCurrent={isThisWeek}
            names={{
              previous: t("week.previous"),
              next: t("week.next"),
              current: t("week.thisWeek"),
            }}
            onStep={step}
            onReturn={() => onChoose(undefined)}
          />
          <WeekStrip
            start={start}
            days={days}
            onStep={step}
            onOpen={(date) => navigation.navigate("Day", { date, memberId })}
          />
        </>
      }
    >
      {hasTasks ? (
        <WeekTotals days={days} today={today} />
      ) : (
        <EmptyState
          glyph={CalendarDays}
          title={t("week.empty")}
          hint={t(isManager ? "week.emptyHintManager" : "week.emptyHint")}
        />
      )}
      {isThisWeek && (hasTasks || openToday.length > 0) && (
        <TodayHeading openCount={openToday.length} hadTasks={hasTasksToday} />
      )}
    </RefreshScreen>
  );
}

export function OwnWeekScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, "Week">) {
  return (
    <WeekView start={route.params?.start} onChoose={(start) => navigation.setParams({ start })} />
  );
}

export function MemberWeekScreen({ route, navigation }: RouteProps<"MemberWeek">) {
  const { memberId, start } = route.params;
  const isOwn = useAtWork().user.id === memberId;
  return (
    <WeekView
      memberId={isOwn ? undefined : memberId}
      start={start}
      onChoose={(chosen) => navigation.setParams({ start: chosen })}
    />
  );
}
