import { useNavigation } from "@react-navigation/native";
import type { Member, Routine } from "@shiftpoints/contract";

import { changeRoutine, endRoutine } from "../../data/writes/routines";
import { useOversight, useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Card } from "../common/layout/Card";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";
import { Text } from "../common/text/Text";
import { RoutineAbsence } from "./RoutineAbsence";
import { RoutineCovers } from "./RoutineCovers";
import { RoutineSummary } from "./RoutineSummary";

type RoutineAction = {
  action: "edit" | "duplicate" | "pause" | "resume" | "end";
  onPress: () => void;
};

/** Each action is about the routine as it was shown at the tap. */
function useRoutineActions(routine: Routine) {
  const t = useT();
  const { id, name, paused, updatedAt } = routine;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { run, error } = useWrite();

  const write = (send: () => Promise<unknown>, done: string) =>
    run(() => send().then(() => showToast(done)));

  async function pause() {
    const title = t("routines.pauseQuestion", { name });
    if (!(await confirm({ title, message: t("routines.stopWarning") }))) return;
    await write(() => changeRoutine(workspace, routine, { paused: true }), t("routines.didPause"));
  }
  async function resume() {
    await write(
      () => changeRoutine(workspace, routine, { paused: false }),
      t("routines.didResume"),
    );
  }
  async function end() {
    const message = `${t("routines.stopWarning")} ${t("routines.endWarning")}`;
    if (!(await confirm({ title: t("routines.endQuestion", { name }), message }))) return;
    await write(() => endRoutine(workspace, id, updatedAt), t("routines.didEnd"));
  }

  const actions: RoutineAction[] = [
    { action: "edit", onPress: () => navigation.navigate("EditRoutine", { id }) },
    {
      action: "duplicate",
      onPress: () => navigation.navigate("NewRoutine", { copyOf: id }),
    },
    paused ? { action: "resume", onPress: resume } : { action: "pause", onPress: pause },
    { action: "end", onPress: end },
  ];
  return { actions, error };
}

export function RoutineCard({
  routine,
  members,
}: {
  routine: Routine;
  members: readonly Member[];
}) {
  const t = useT();
  const { actions, error } = useRoutineActions(routine);
  const { mayChangeRoutine } = useOversight();
  if (!mayChangeRoutine(routine)) {
    return (
      <Card className="grow justify-between gap-1">
        <RoutineSummary routine={routine} members={members} />
        <Text variant="small" tone="muted">
          {t("groups.outOfReach.routine")}
        </Text>
      </Card>
    );
  }
  return (
    <Card className="grow justify-between pb-1">
      <RoutineSummary routine={routine} members={members} />
      {routine.absences.map((absence) => (
        <RoutineAbsence
          key={absence.userId}
          routine={routine}
          absence={absence}
          members={members}
        />
      ))}
      {routine.covers.length > 0 && <RoutineCovers routine={routine} members={members} />}
      <Banner message={error} />
      <View className="-mx-2 flex-row flex-wrap">
        {actions.map(({ action, onPress }) => (
          <Button
            key={action}
            kind="quiet"
            label={t(`routines.actions.${action}`)}
            name={t(`routines.named.${action}`, { name: routine.name })}
            onPress={onPress}
            className="min-w-12 grow"
          />
        ))}
      </View>
    </Card>
  );
}
