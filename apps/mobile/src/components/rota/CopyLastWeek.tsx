import Copy from "@lucide/icons/icons/copy";
import type { RotaWeek } from "@shiftpoints/contract";
import { addDays } from "@shiftpoints/rules";

import { changeRota, changesToCopyLastWeek } from "../../data/writes/rota";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { weekRange } from "../../strings/format";
import { t } from "../../strings/i18n";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";

export function CopyLastWeek({ week }: { week: RotaWeek }) {
  const workspace = useWorkspace();
  const today = useToday();
  const { run, isBusy, error } = useWrite();

  async function copy() {
    const changes = await changesToCopyLastWeek(workspace, week, today);
    if (changes.length === 0) return showToast(t("rota.copy.same"));
    const isConfirmed = await confirm({
      title: t("rota.copy.question", {
        from: weekRange(addDays(week.start, -7), today),
        to: weekRange(week.start, today),
      }),
      message: t("rota.copy.warning", { count: changes.length }),
    });
    if (!isConfirmed) return;
    await changeRota(workspace, changes, week.start);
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
