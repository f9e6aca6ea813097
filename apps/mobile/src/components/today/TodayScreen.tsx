import ClipboardList from "@lucide/icons/icons/clipboard-list";
import X from "@lucide/icons/icons/x";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { Board } from "@shiftpoints/contract";
import { laterOf, sumBy } from "@shiftpoints/rules";

import { useOversight, useToday } from "../../hooks/SessionContext";
import { dotted } from "../../strings/format";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { dateOrElse, type TabRoutes } from "../common/base/routes";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button, IconButton } from "../common/control/Button";
import { DayStepper } from "../common/control/DateStepper";
import { EmptyState } from "../common/control/EmptyState";
import { GroupChooser } from "../common/member/GroupChooser";
import { useNoneInGroups } from "../common/member/useNoneInGroups";
import { CoverSheet } from "../common/plan/CoverSheet";
import { MoveSheet, ReassignSheet } from "../common/plan/SelectionSheets";
import { firstFew } from "../common/plan/tellOutcome";
import { CheckButtons } from "../common/proof/CheckButtons";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { isIdle, summarizeBoard } from "../common/task/boardSummary";
import { Text } from "../common/text/Text";
import { AllProblemsLink, BoardLine } from "./BoardLine";
import { keyOfRow } from "./boardRows";
import { PeoplePane } from "./PeoplePane";
import { RepairerPicker } from "./problems/RepairerPicker";
import { RecentlyLeft } from "./RecentlyLeft";
import { TaskActions } from "./TaskActions";
import { type TodayState, useTodayScreen } from "./useTodayScreen";

function SelectionBar({ state: { selected, select, canCheck, act } }: { state: TodayState }) {
  const t = useT();
  const subject = t("board.selected", { count: selected.length });
  return (
    <View className="-mx-2 -my-2 flex-row flex-wrap items-center justify-between">
      <View className="flex-row items-center">
        <IconButton
          glyph={X}
          name={t("board.selectNone")}
          onPress={() => select(selected, false)}
        />
        <Text variant="strong" aria-live="polite">
          {subject}
        </Text>
      </View>
      {selected.every(canCheck) ? (
        <View className="max-w-full grow p-2">
          <CheckButtons subject={subject} onCheck={(verdict) => act(verdict, selected)} />
        </View>
      ) : (
        <TaskActions tasks={selected} subject={subject} onAct={act} />
      )}
    </View>
  );
}

/** Those from other groups who have some of this one's work, and so have no card. */
function Outsiders({ board }: { board: Board }) {
  const t = useT();
  const people = board.outsiders.filter(({ tasks }) => tasks > 0);
  if (people.length === 0) return null;
  const late = sumBy(people, (one) => one.late);
  const progress = t("groups.outsiders", {
    names: firstFew(people.map(personName)),
    completed: sumBy(people, (one) => one.completed),
    tasks: sumBy(people, (one) => one.tasks),
  });
  return (
    <Text tone="muted" className="text-center">
      {dotted(progress, late > 0 && t("board.person.late", { count: late }))}
    </Text>
  );
}

function OpenSheet({ state: { sheet, closeSheet, markSettled } }: { state: TodayState }) {
  if (!sheet) return null;
  if (sheet.kind === "cover") return <CoverSheet problem={sheet.problem} onClose={closeSheet} />;
  const ChangeSheet = sheet.kind === "move" ? MoveSheet : ReassignSheet;
  const { tasks } = sheet;
  function finish() {
    markSettled(tasks);
    closeSheet();
  }
  return <ChangeSheet tasks={tasks} onDone={finish} onClose={closeSheet} />;
}

/** The manager's board: what needs settling, who is behind, and the day's notes. */
export function TodayScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, "Today">) {
  const t = useT();
  const { navigate } = useNavigation();
  const today = useToday();
  const oversight = useOversight();
  const date = dateOrElse(route.params?.date, today);
  const none = useNoneInGroups("work") ?? t("board.empty");
  const state = useTodayScreen(date);
  const { live, board, rows, selected, error, problemActions } = state;
  // Without a date it is today's, and moves on at midnight.
  const show = (next: string) => navigation.setParams({ date: next === today ? undefined : next });

  // The row that failed may be far down the list, so the error stays in view.
  const footer = (selected.length > 0 || error || problemActions.error) && (
    <>
      <Banner message={error} />
      <Banner message={problemActions.error} />
      {selected.length > 0 && <SelectionBar state={state} />}
    </>
  );

  return (
    <View className="flex-1 flex-row">
      <RefreshScreen
        title={t("board.title")}
        usesWidth
        live={live}
        notDownloaded={t("board.notDownloaded")}
        footer={footer}
        list={{
          rows,
          keyOf: keyOfRow,
          draw: (row) => <BoardLine row={row} date={date} state={state} />,
        }}
        top={
          <>
            <GroupChooser />
            <DayStepper date={date} onChange={show} />
          </>
        }
        bottom={board?.hasProblems && board.problems.length === 0 && <AllProblemsLink />}
      >
        {board && !isIdle(board) && (
          <Text tone="muted" className="-my-2 text-center">
            {summarizeBoard(board, state.asOf, oversight, state.chosen)}
          </Text>
        )}
        {board?.formerMembersWork?.tasks ? (
          <Text tone="muted" className="text-center">
            {t("board.formerMembersWork", board.formerMembersWork)}
          </Text>
        ) : null}
        {board && <Outsiders board={board} />}
        {board && <RecentlyLeft board={board} />}
        {board && isIdle(board) && (
          <EmptyState glyph={ClipboardList} title={none} hint={t("board.emptyHint")}>
            <Button
              label={t("team.assign")}
              onPress={() => navigate("AssignTask", { date: laterOf(date, today) })}
            />
          </EmptyState>
        )}
      </RefreshScreen>
      <PeoplePane date={date} state={state} />
      <OpenSheet state={state} />
      <RepairerPicker actions={problemActions} />
    </View>
  );
}
