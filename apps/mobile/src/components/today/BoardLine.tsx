import { useNavigation } from "@react-navigation/native";
import type { LocalDate } from "@shiftpoints/rules";

import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { Heading, Text } from "../common/text/Text";
import type { BoardRow } from "./boardRows";
import { CheckCard } from "./CheckCard";
import { DepartureCard } from "./DepartureCard";
import { GroupLine } from "./GroupLine";
import { ListLine } from "./lists/ListLine";
import { CreditAll, RoutineNeed, TaskNeed } from "./NeedCards";
import { NoteCard } from "./NoteCard";
import { PersonCard } from "./PersonCard";
import { ProblemCard } from "./problems/ProblemCard";
import type { TodayState } from "./useTodayScreen";

export function AllProblemsLink() {
  const t = useT();
  const { navigate } = useNavigation();
  return (
    <Button kind="quiet" label={t("repairs.all.title")} onPress={() => navigate("AllProblems")} />
  );
}

type HeadingProps = { row: BoardRow & { kind: "heading" }; state: TodayState };

function GroupHeading({ row: { group, count, selectable = [] }, state }: HeadingProps) {
  const t = useT();
  const title = t(`board.groups.${group}`);
  const areAllSelected = selectable.every(state.isSelected);
  const action = t(areAllSelected ? "board.selectNone" : "board.selectAll");
  return (
    <View className="flex-row flex-wrap items-center justify-between pt-2">
      <Heading variant="strong" className="max-w-full">
        {t("board.heading", { title, count })}
      </Heading>
      {group === "problems" && <AllProblemsLink />}
      {selectable.length > 1 && (
        <Button
          kind="quiet"
          label={action}
          name={t("board.named", { action, subject: title })}
          onPress={() => state.select(selectable, !areAllSelected)}
        />
      )}
    </View>
  );
}

type Props = { row: BoardRow; date: LocalDate; state: TodayState };

/** Draws one row of the board's list. */
export function BoardLine({ row, date, state }: Props) {
  const t = useT();
  const { asOf, memberOf } = state;
  switch (row.kind) {
    case "groupLine":
      return <GroupLine line={row.line} isToday={date === asOf.today} />;
    case "heading":
      return <GroupHeading row={row} state={state} />;
    case "more": {
      const action = row.isExpanded
        ? t("board.showFewer")
        : t("board.showAll", { count: row.count });
      return (
        <Button
          kind="quiet"
          label={action}
          name={t("board.named", { action, subject: t(`board.groups.${row.group}`) })}
          onPress={() => state.toggleExpanded(row.group)}
        />
      );
    }
    case "problem":
      return (
        <ProblemCard
          problem={row.problem}
          reporter={memberOf(row.problem.reporterId)}
          actions={state.problemActions}
        />
      );
    case "check":
      return <CheckCard task={row.task} state={state} />;
    case "creditAll":
      return <CreditAll name={row.name} tasks={row.tasks} onAct={state.act} />;
    case "task":
      return (
        <TaskNeed
          task={row.task}
          member={memberOf(row.task.assigneeId)}
          assigneeName={state.nameOf(row.task.assigneeId)}
          stranger={state.strangerOf(row.task.assigneeId)}
          isSelected={state.isSelected(row.task)}
          onToggle={() => state.select([row.task], !state.isSelected(row.task))}
          onAct={state.act}
        />
      );
    case "departure":
      return <DepartureCard departure={row.departure} state={state} />;
    case "routine":
      return (
        <RoutineNeed
          problem={row.problem}
          member={memberOf(row.problem.userId)}
          onCover={() => state.cover(row.problem)}
          onHandOn={() => state.handOnWaiting(row.problem)}
        />
      );
    case "list":
    case "listed":
    case "listedExcused":
      return <ListLine row={row} state={state} />;
    case "people":
      return (
        <View className="-mx-1 flex-row">
          {row.people.map((member) => (
            <View key={member.userId} className="px-1" style={{ width: `${100 / row.columns}%` }}>
              <PersonCard member={member} phase={row.phase} boardDate={date} asOf={asOf} />
            </View>
          ))}
        </View>
      );
    case "note":
      return (
        <NoteCard
          task={row.task}
          stranger={state.strangerOf(row.task.assigneeId)}
          member={memberOf(row.task.assigneeId)}
        />
      );
    case "noNotes":
      return <Text tone="muted">{t("board.noNotes")}</Text>;
  }
}
