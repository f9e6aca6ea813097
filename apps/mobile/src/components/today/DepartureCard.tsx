import type { Departure } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";

import { settleTasks } from "../../data/writes/settleTasks";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { usePeople } from "../../hooks/usePeople";
import { useWrite } from "../../hooks/useWrite";
import { shortDate } from "../../strings/format";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { DepartingTasks } from "../common/account/DepartingTasks";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Card } from "../common/layout/Card";
import { showToast } from "../common/sheet/Toast";
import { Text } from "../common/text/Text";
import type { TodayState } from "./useTodayScreen";

type Props = { departure: Departure; state: TodayState };

/** Someone who has gone, with the work that was excused for it. */
export function DepartureCard({ departure, state }: Props) {
  const t = useT();
  const { tasks, hasLeft, at } = departure;
  const workspace = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const personOf = usePeople();
  const name = personName(personOf(departure));
  const date = shortDate(dateAt(Date.parse(at), workspace.zone), useToday());
  const named = (action: string) =>
    ({ kind: "quiet", label: action, name: t("board.named", { action, subject: name }) }) as const;

  async function dismiss() {
    const { settled, skipped } = await settleTasks(workspace, "dismiss", tasks);
    const left = skipped.length > 0 ? t("flags.skipped", { count: skipped.length }) : undefined;
    if (left && settled.length === 0) showToast(left);
    else showToast(t("people.departure.dismissed", { count: settled.length }), left);
    state.markSettled(tasks);
  }

  return (
    <Card className="gap-1">
      <DepartingTasks
        heading={t(hasLeft ? "people.departure.left" : "people.departure.removed", { name, date })}
        tasks={tasks}
      />
      <Text variant="small" tone="muted">
        {t("people.departure.wereExcused", { count: tasks.length })}
      </Text>
      <Banner message={error} />
      <View className="-mx-2 -mb-2 flex-row flex-wrap">
        <Button {...named(t("flags.handOn"))} onPress={() => state.act("reassign", tasks)} />
        <Button
          {...named(t("people.departure.dismiss"))}
          isBusy={isBusy}
          onPress={() => run(dismiss)}
        />
      </View>
    </Card>
  );
}
