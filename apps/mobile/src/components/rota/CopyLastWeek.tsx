import Copy from "@lucide/icons/icons/copy";
import type { RotaDayChange, RotaWeek } from "@shiftpoints/contract";
import { addDays } from "@shiftpoints/rules";

import { membersOn } from "../../data/browse/resources";
import { changeRota, changesToCopyLastWeek } from "../../data/writes/rota";
import { useAtWork, useToday } from "../../hooks/SessionContext";
import { useChosenGroup } from "../../hooks/useChosenGroup";
import { usePeople } from "../../hooks/usePeople";
import { useWrite } from "../../hooks/useWrite";
import { shortDate, weekRange } from "../../strings/format";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";
import { dutyText } from "../common/shift/describeRotaDay";

export function CopyLastWeek({ week }: { week: RotaWeek }) {
  const t = useT();
  const atWork = useAtWork();
  const { choice, name } = useChosenGroup();
  const today = useToday();
  const { run, isBusy, error } = useWrite();
  const personOf = usePeople();

  /** Names the days among some changes that a manager had set singly, with what they hold now. */
  function overwrittenText(changes: RotaDayChange[]) {
    const lines = changes
      .flatMap(({ userId, date }) =>
        membersOn(date, week).filter((day) => day.userId === userId && day.overridden),
      )
      .map((day) =>
        t("rota.cell", {
          name: personName(personOf(day)),
          date: shortDate(day.date, today),
          duty: dutyText(day),
        }),
      );
    return (
      lines.length > 0 && [t("rota.copy.overwrites", { count: lines.length }), ...lines].join("\n")
    );
  }

  async function copy() {
    const changes = await changesToCopyLastWeek(atWork, week, today, choice);
    if (changes.length === 0) return showToast(t("rota.copy.same"));
    const isConfirmed = await confirm({
      title: t("rota.copy.question", {
        from: weekRange(addDays(week.start, -7), today),
        to: weekRange(week.start, today),
      }),
      message: [
        name && t("groups.named", { name }),
        t("rota.copy.warning", { count: changes.length }),
        overwrittenText(changes),
      ]
        .filter(Boolean)
        .join("\n\n"),
    });
    if (!isConfirmed) return;
    await changeRota(atWork.workspace, changes, { date: week.start, choice });
    showToast(t("rota.copy.done"));
  }

  return (
    <View className="shrink gap-2">
      <Button
        kind="secondary"
        glyph={Copy}
        label={t("rota.copy.action")}
        isBusy={isBusy}
        onPress={() => run(copy)}
        className="self-start"
      />
      <Banner message={error} />
    </View>
  );
}
