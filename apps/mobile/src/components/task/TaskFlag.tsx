import FlagIcon from "@lucide/icons/icons/flag";
import { flagsOf, ownFlagOf } from "@shiftpoints/contract";
import type { ShownTask } from "@shiftpoints/pending-actions";

import { useAtWork } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FlagNote } from "../common/flag/FlagNote";
import { Card } from "../common/layout/Card";
import { Text } from "../common/text/Text";
import { useFlagging } from "./useFlagging";

/** On Task Detail: the task's flags, and for its assignee the way to withdraw her own. */
export function TaskFlags({ task }: { task: ShownTask }) {
  const t = useT();
  const { user } = useAtWork();
  const isAssignee = user.id === task.assigneeId;
  const { error, withdraw } = useFlagging(task);
  return (
    <>
      <Banner message={error} />
      {flagsOf(task).map((flag) => (
        <Card key={flag.handOver ? flag.userId : "own"} className="gap-2">
          <FlagNote task={task} flag={flag} />
          {isAssignee && !flag.handOver && (
            <Button kind="secondary" label={t("flags.withdraw")} onPress={withdraw} />
          )}
          {isAssignee && flag.handOver && flag.userId !== user.id && task.status === "assigned" && (
            <Text variant="small">{t("flags.checkFirst")}</Text>
          )}
        </Card>
      ))}
    </>
  );
}

/** For the assignee: "Can't do it", or once the task is completed "Ticked by mistake". */
export function RaiseFlag({ task }: { task: ShownTask }) {
  const t = useT();
  const isAssignee = useAtWork().user.id === task.assigneeId && !task.unassigned;
  const { error, raise, reportMistake } = useFlagging(task);
  if (!isAssignee || ownFlagOf(task) || task.handedOnAs) return null;
  return (
    <>
      <Banner message={error} />
      <Button
        kind="secondary"
        glyph={FlagIcon}
        label={t(task.completedAt ? "flags.reason.mistake" : "flags.raise")}
        onPress={task.completedAt ? reportMistake : raise}
      />
    </>
  );
}
