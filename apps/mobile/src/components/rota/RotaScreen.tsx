import type { RotaDay, RotaMember, UserId } from "@shiftpoints/contract";
import { earliestOpenDate, type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { useState } from "react";

import { membersOn } from "../../data/browse/resources";
import { useOversight, usePresent } from "../../hooks/SessionContext";
import { useChosenGroup } from "../../hooks/useChosenGroup";
import { usePeople } from "../../hooks/usePeople";
import { useRota } from "../../hooks/useRota";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { dateOrElse, type RouteProps } from "../common/base/routes";
import { View } from "../common/base/View";
import { WeekStepper } from "../common/control/DateStepper";
import { useIsWide } from "../common/layout/width";
import { GroupChooser } from "../common/member/GroupChooser";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { CopyLastWeek } from "./CopyLastWeek";
import { DaySheet } from "./DaySheet";
import type { Layout } from "./RotaCell";
import { RotaHeader, RotaRow } from "./RotaRow";

/** The dates scroll away, so a long table repeats them. */
const ROWS_UNDER_THE_DATES = 12;

function useLayout(): Layout {
  const isWide = useIsWide();
  if (useLargeText()) return "lines";
  return isWide ? "table" : "columns";
}

const keyOf = (member: RotaMember) => member.userId;

/** A week's grid of people and days. */
export function RotaScreen({ route, navigation }: RouteProps<"Rota">) {
  const t = useT();
  const present = usePresent();
  const { today } = present;
  const firstOpenDate = earliestOpenDate(true, present);
  const start = weekStartOf(dateOrElse(route.params?.start, today));
  const isPast = start < weekStartOf(today);
  const { mayPlanFor } = useOversight();
  const live = useRota(start, useChosenGroup().choice);
  const week = live.data;
  const members = week?.members ?? [];
  const hasShifts = members.some(({ days }) => days.some((day) => day.shift));
  const guidance = hasShifts ? "rota.legend" : "rota.noShiftsHint";
  const pastGuidance = start < weekStartOf(firstOpenDate) ? "rota.pastWeek" : "rota.onlyLastNight";
  const personOf = usePeople();
  const layout = useLayout();
  const [opened, setOpened] = useState<{ userId: UserId; date: LocalDate }>();
  const openedDay =
    opened && membersOn(opened.date, week).find(({ userId }) => userId === opened.userId);

  function showTasks(memberId: UserId, date: LocalDate) {
    setOpened(undefined);
    navigation.navigate("Day", { date, memberId });
  }

  function open({ userId }: RotaMember, { date }: RotaDay) {
    if (date < firstOpenDate || !mayPlanFor(userId)) showTasks(userId, date);
    else setOpened({ userId, date });
  }

  function drawRow(member: RotaMember) {
    const row = members.indexOf(member);
    const repeatsDates = layout === "table" && row > 0 && row % ROWS_UNDER_THE_DATES === 0;
    return (
      <>
        {repeatsDates && (
          <View className="pb-3">
            <RotaHeader start={start} today={today} />
          </View>
        )}
        <RotaRow
          member={member}
          person={personOf(member)}
          row={row}
          today={today}
          layout={layout}
          onOpen={(day) => open(member, day)}
        />
      </>
    );
  }

  return (
    <>
      <RefreshScreen
        title={t("rota.title")}
        usesWidth
        live={live}
        notDownloaded={t("rota.notDownloaded")}
        list={{ rows: members, keyOf, draw: drawRow, firstRows: 5 }}
        top={
          <>
            <GroupChooser />
            <WeekStepper start={start} onChange={(next) => navigation.setParams({ start: next })} />
          </>
        }
      >
        <View className={layout === "table" ? "flex-row items-center gap-4" : "flex-col gap-3"}>
          {week && !isPast && <CopyLastWeek key={start} week={week} />}
          <Text variant="small" tone="muted" className="shrink">
            {t(isPast ? pastGuidance : guidance)}
          </Text>
        </View>
        {layout === "table" && <RotaHeader start={start} today={today} />}
      </RefreshScreen>
      {week && openedDay && (
        <DaySheet
          day={openedDay}
          name={personName(personOf(openedDay))}
          week={week}
          onShowTasks={() => showTasks(openedDay.userId, openedDay.date)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
