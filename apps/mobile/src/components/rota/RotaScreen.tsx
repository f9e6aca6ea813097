import type { RotaDay, RotaMember, UserId } from "@shiftpoints/contract";
import { addDays, type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { useState } from "react";

import { membersOn } from "../../data/answers/rota";
import { useToday } from "../../hooks/SessionContext";
import { usePeople } from "../../hooks/usePeople";
import { useRota } from "../../hooks/useRota";
import { dateRange } from "../../strings/format";
import { t } from "../../strings/i18n";
import { personName } from "../../strings/personName";
import { DateStepper } from "../common/DateStepper";
import { dateOrElse, type RouteProps } from "../common/routes";
import { Text } from "../common/Text";
import { useLargeText } from "../common/useLargeText";
import { useIsWide } from "../common/width";
import { RefreshScreen } from "../refresh/RefreshScreen";
import { CopyLastWeek } from "./CopyLastWeek";
import { DaySheet } from "./DaySheet";
import type { Layout } from "./RotaCell";
import { RotaHeader, RotaRow } from "./RotaRow";

function useLayout(): Layout {
  const isWide = useIsWide();
  if (useLargeText()) return "lines";
  return isWide ? "table" : "columns";
}

const keyOf = (member: RotaMember) => member.userId;

/** A week's grid of people and days. */
export function RotaScreen({ route, navigation }: RouteProps<"Rota">) {
  const today = useToday();
  const start = weekStartOf(dateOrElse(route.params?.start, today));
  const end = addDays(start, 6);
  const live = useRota(start);
  const week = live.data;
  const members = week?.members ?? [];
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
    if (date < today) showTasks(userId, date);
    else setOpened({ userId, date });
  }

  const drawRow = (member: RotaMember) => (
    <RotaRow
      member={member}
      person={personOf(member)}
      row={members.indexOf(member)}
      today={today}
      layout={layout}
      onOpen={(day) => open(member, day)}
    />
  );

  return (
    <>
      <RefreshScreen
        title={t("rota.title")}
        usesWidth
        live={live}
        notDownloaded={t("rota.notDownloaded")}
        list={{ rows: members, keyOf, draw: drawRow }}
        top={
          <DateStepper
            title={dateRange({ from: start, to: end }, today)}
            isCurrent={start === weekStartOf(today)}
            names={{
              previous: t("week.previous"),
              next: t("week.next"),
              current: t("week.thisWeek"),
            }}
            onStep={(step) => navigation.setParams({ start: addDays(start, 7 * step) })}
            onReturn={() => navigation.setParams({ start: undefined })}
          />
        }
      >
        {week && end >= today && <CopyLastWeek key={start} week={week} />}
        <Text variant="small" tone="muted">
          {t(end < today ? "rota.pastWeek" : "rota.legend")}
        </Text>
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
