import { useNavigation } from "@react-navigation/native";
import type { Task, UserId } from "@shiftpoints/contract";
import { type LocalDate, withoutShared } from "@shiftpoints/rules";

import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";

type Props = { date: LocalDate; memberId: UserId; tasks: readonly Task[] };

/** What a manager can do with a whole day. What someone did from a shared list was not her plan. */
export function DayTools({ date, memberId, tasks: onDay }: Props) {
  const t = useT();
  const navigation = useNavigation();
  const tasks = withoutShared(onDay);
  if (tasks.length === 0) return null;
  return (
    <View className="-mx-2 flex-row flex-wrap justify-between">
      {tasks.some((task) => !task.completedAt) && (
        <Button
          kind="quiet"
          label={t("plan.select.open")}
          onPress={() => navigation.navigate("SelectTasks", { date, memberId })}
        />
      )}
      <Button
        kind="quiet"
        label={t("plan.copy.open")}
        onPress={() => navigation.navigate("CopyDay", { date, memberId })}
      />
      {tasks.some((task) => !task.routineId) && (
        <Button
          kind="quiet"
          label={t("routines.fromDay")}
          onPress={() => navigation.navigate("NewRoutine", { date, memberId })}
        />
      )}
    </View>
  );
}
