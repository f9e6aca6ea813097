import CalendarDays from "@lucide/icons/icons/calendar-days";
import CircleCheck from "@lucide/icons/icons/circle-check";
import Coffee from "@lucide/icons/icons/coffee";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { addDays, type LocalDate } from "@shiftpoints/rules";
import { useCallback } from "react";

import { useAtWork } from "../../hooks/SessionContext";
import { useShownFirst } from "../../hooks/useShownFirst";
import { useT } from "../../strings/useT";
import type { RouteProps, TabRoutes } from "../common/base/routes";
import { View } from "../common/base/View";
import { WeekStepper } from "../common/control/DateStepper";
import { EmptyState } from "../common/control/EmptyState";
import { MemberName } from "../common/member/MemberName";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { StorageNote } from "../common/refresh/StorageNote";
import { TaskLine } from "../common/task/TaskLine";
import { Heading, Text } from "../common/text/Text";
import { ListLine } from "./ListLine";
import { ProblemLinks, ProblemNews } from "./ProblemLinks";
import { TodayLink } from "./TodayLink";
import type { StillToDo } from "./useStillToDo";
import { useWeekScreen, type WeekChoice } from "./useWeekScreen";
import { WeekStrip } from "./WeekStrip";
import { WeekTotals } from "./WeekTotals";

/** Above shared lists, one line says that nothing of her own is open, and leaves them the room. */
function ToDoHeading({ tasks, span, nothingOpen, progress, hasLists }: StillToDo) {
  const t = useT();
  if (tasks.length > 0 || hasLists) {
    return (
      <View className="-mb-1">
        <Heading variant="strong">
          {tasks.length > 0 ? t(`week.${span}.open`) : nothingOpen.title}
        </Heading>
        {progress ? (
          <Text variant="small" tone="muted">
            {progress}
          </Text>
        ) : null}
      </View>
    );
  }
  const { isAllDone, title } = nothingOpen;
  return <EmptyState glyph={isAllDone ? CircleCheck : Coffee} title={title} hint={progress} />;
}

function WeekView({ memberId, ...address }: WeekChoice) {
  const t = useT();
  const [chosen, onChoose] = useShownFirst(address.start, address.onChoose);
  const navigation = useNavigation();
  const { isManager, isInCharge } = useAtWork().oversight;
  const { start, isThisWeek, live, days, missingDates, toDo, rows, step } = useWeekScreen({
    memberId,
    start: chosen,
    onChoose,
  });

  const openDay = useCallback(
    (date: LocalDate) => navigation.navigate("Day", { date, memberId }),
    [navigation, memberId],
  );

  const hasTasks = days.some((day) => day.tasks.length > 0);
  // On Monday, Sunday's night or a reopened task can stand under a week that has none of its own.
  const showsToDo = isThisWeek && (hasTasks || toDo.hadTasks || rows.length > 0);
  const isWhole = missingDates.length === 0;

  return (
    <RefreshScreen
      title={t("week.title")}
      live={live}
      notDownloaded={t("week.notDownloaded")}
      list={{
        rows,
        keyOf: ({ id }) => id,
        draw: (row) =>
          "kind" in row ? (
            <ListLine row={row} />
          ) : (
            <TaskLine task={row} aside={toDo.asideOf(row)} hidesStatus />
          ),
      }}
      bottom={!memberId && <ProblemLinks />}
      top={
        <>
          {memberId ? <MemberName memberId={memberId} /> : null}
          {isInCharge && !memberId && <TodayLink />}
          {!memberId && <ProblemNews />}
          <WeekStepper start={start} onChange={onChoose} />
          <WeekStrip start={start} days={days} isOwn={!memberId} onStep={step} onOpen={openDay} />
        </>
      }
    >
      {!memberId && (
        // This week speaks for the next too, which the employee expects to have offline.
        <StorageNote from={start} to={addDays(start, isThisWeek ? 13 : 6)} missing={missingDates} />
      )}
      {isWhole && hasTasks && <WeekTotals days={days} />}
      {isWhole && !hasTasks && !showsToDo && (
        <EmptyState
          glyph={CalendarDays}
          title={t("week.empty")}
          hint={t(isManager ? "week.emptyHintManager" : "week.emptyHint")}
        />
      )}
      {showsToDo && <ToDoHeading {...toDo} />}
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
