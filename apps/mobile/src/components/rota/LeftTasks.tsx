import type { LeftTask } from "../../data/writes/rota";
import { useToday } from "../../hooks/SessionContext";
import { usePeople } from "../../hooks/usePeople";
import { clockTime, dotted, shortDate } from "../../strings/format";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Face } from "../common/member/Face";
import { Sheet } from "../common/sheet/Sheet";
import { Text } from "../common/text/Text";
import type { DayChanging } from "./useDayChange";

type Props = { name: string; left: LeftTask[]; change: DayChanging; onClose: () => void };

/** What is still with someone who is off or away, and who would get each task. */
export function LeftTasks({ name, left, change, onClose }: Props) {
  const t = useT();
  const today = useToday();
  const personOf = usePeople();

  return (
    <Sheet title={t("rota.left.count", { name, count: left.length })} onClose={onClose}>
      <Banner message={change.error} />
      {left.some(({ taker }) => taker) && (
        <Button label={t("rota.left.share")} isBusy={change.isBusy} onPress={change.share} />
      )}
      <Button kind="secondary" label={t("rota.left.keep")} onPress={onClose} />
      {left.map(({ task, taker }) => {
        const person = taker && personOf(taker);
        const fate = person
          ? t("rota.left.goesTo", { name: personName(person) })
          : t("rota.left.stays");
        return (
          <View key={task.id} className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="strong">{task.title}</Text>
              <Text variant="small" tone="muted">
                {dotted(shortDate(task.date, today), clockTime(task.start), fate)}
              </Text>
            </View>
            {person && <Face person={person} size={32} />}
          </View>
        );
      })}
    </Sheet>
  );
}
