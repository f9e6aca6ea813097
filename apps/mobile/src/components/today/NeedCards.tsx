import { useNavigation } from "@react-navigation/native";
import {
  type BoardMember,
  isolated,
  proofOfFlag,
  type RoutineProblem,
  type Task,
} from "@shiftpoints/contract";
import { compareTasks } from "@shiftpoints/rules";

import { routinesResource } from "../../data/writes/routines";
import { useOversight, useToday } from "../../hooks/SessionContext";
import { useBrowsed } from "../../hooks/useResource";
import { dotted, shortDate, shownStart } from "../../strings/format";
import { personName } from "../../strings/personName";
import { shownName } from "../../strings/serverWords";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { FlagNote } from "../common/flag/FlagNote";
import { Card } from "../common/layout/Card";
import { describeDoubts } from "../common/proof/describeDoubts";
import { Text } from "../common/text/Text";
import { type TaskAction, TaskActions } from "./TaskActions";
import { TaskHeader } from "./TaskHeader";

type TaskProps = {
  task: Task;
  member: BoardMember | undefined;
  assigneeName: string;
  /** In place of `member`, if the assignee is not among the board's people. */
  stranger: string | undefined;
  isSelected: boolean;
  onToggle: () => void;
  onAct: (action: TaskAction, tasks: Task[]) => void;
};

/** A task that needs the manager, with the ways to settle it. */
export function TaskNeed(props: TaskProps) {
  const t = useT();
  const { task, member, assigneeName, stranger, isSelected, onToggle, onAct } = props;
  const maySettle = useOversight().mayChange(task);
  const when = shownStart(task, useToday());
  // The buttons are about the flag, and so about whoever raised it.
  const claimant = task.flag?.handOver && shownName(task.flag.handOver.userName);
  const name = claimant ?? assigneeName;
  const subject = [task.title, name].filter(Boolean).join(", ");
  const fact = dotted(
    task.unassigned ? t("board.unassigned") : stranger,
    when,
    task.completedAt && t("board.completed"),
    task.excuse && t("flags.excused"),
    task.handedOnAs && t("flags.handedOn"),
  );

  return (
    <Card isBare>
      <TaskHeader
        task={task}
        member={task.unassigned ? undefined : member}
        fact={fact}
        choice={maySettle ? { subject, isSelected, onToggle } : undefined}
      />
      {task.flag && (
        <View className="px-3">
          <FlagNote task={task} flag={task.flag} />
        </View>
      )}
      {maySettle ? (
        <View className="px-1">
          <TaskActions tasks={[task]} subject={subject} onAct={onAct} />
        </View>
      ) : (
        <Text variant="small" tone="muted" className="px-3 py-2">
          {t("groups.ownTask")}
        </Text>
      )}
      {task.moreFlags?.map((flag) => (
        <View key={`${flag.userId} ${flag.at}`} className="px-3 pb-3">
          <FlagNote task={task} flag={flag} />
        </View>
      ))}
    </Card>
  );
}

type CreditProps = Pick<TaskProps, "onAct"> & { name: string; tasks: Task[] };

/** Credits all that one person says she did. It names the tasks, since their cards may be folded. */
export function CreditAll({ name, tasks, onAct }: CreditProps) {
  const t = useT();
  const count = tasks.length;
  const action = t("board.creditAll", { count });
  const titles = [...tasks].sort(compareTasks).map(({ title }) => isolated(title));
  const proofs = tasks.flatMap((task) => (task.flag ? proofOfFlag(task, task.flag) : []));
  return (
    <Card className="gap-2">
      <View>
        <Text variant="strong">{t("board.saysDone", { name, count })}</Text>
        <Text variant="small" tone="muted">
          {titles.join(", ")}
        </Text>
        {describeDoubts(proofs).map((doubt) => (
          <Text key={doubt} variant="label" tone="accent">
            {doubt}
          </Text>
        ))}
      </View>
      <Button
        label={action}
        name={t("board.named", { action, subject: name })}
        onPress={() => onAct("credit", tasks)}
      />
    </Card>
  );
}

type RoutineProps = {
  problem: RoutineProblem & { tasks?: Pick<Task, "title">[] };
  member: BoardMember | undefined;
  onCover: () => void;
  onHandOn: () => void;
};

/** A date on which a routine's work is with nobody. `member` is the one whose day had no room. */
export function RoutineNeed({ problem, member, onCover, onHandOn }: RoutineProps) {
  const t = useT();
  const navigation = useNavigation();
  const date = shortDate(problem.date, useToday());
  const { isManager, mayChangeRoutine } = useOversight();
  const routines = useBrowsed(routinesResource, { enabled: !isManager }).data?.routines;
  const routine = routines?.find(({ id }) => id === problem.routineId);
  // A lead can still give away the waiting tasks of a routine that she may not change.
  const mayEdit = isManager || !routines || (routine !== undefined && mayChangeRoutine(routine));
  const isOutgrown = problem.kind === "outgrown";
  const why = member
    ? t("board.routine.overfull", { name: personName(member) })
    : t(isOutgrown ? "board.routine.outgrown" : "board.routine.uncovered");
  const titles = new Set(problem.tasks?.map(({ title }) => isolated(title)));
  const subject = `${problem.name}, ${date}`;
  const named = (action: string) =>
    ({ kind: "quiet", label: action, name: t("board.named", { action, subject }) }) as const;
  return (
    <Card isBare className="flex-row flex-wrap items-center py-1.5 pl-3 pr-2">
      <View className="min-w-32 flex-1">
        <Text variant="strong">{problem.name}</Text>
        <Text variant="small" tone="muted">
          {dotted(date, why)}
        </Text>
        {titles.size > 0 && (
          <Text variant="small" numberOfLines={3}>
            {t("board.routine.waiting", { titles: [...titles].join(", ") })}
          </Text>
        )}
        {!mayEdit && titles.size === 0 && (
          <Text variant="small" tone="muted">
            {t("groups.outOfReach.hint")}
          </Text>
        )}
      </View>
      {!isOutgrown && mayEdit && <Button {...named(t("board.actions.cover"))} onPress={onCover} />}
      {!mayEdit && titles.size > 0 && <Button {...named(t("flags.handOn"))} onPress={onHandOn} />}
      {mayEdit && (
        <Button
          {...named(t("routines.actions.edit"))}
          onPress={() => navigation.navigate("EditRoutine", { id: problem.routineId })}
        />
      )}
    </Card>
  );
}
