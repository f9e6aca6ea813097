import Check from "@lucide/icons/icons/check";
import FlagOff from "@lucide/icons/icons/flag-off";
import { canBeCredited, type Flag, flagsOf, type Task } from "@shiftpoints/contract";

import { useAtWork, useToday } from "../../hooks/SessionContext";
import { shownName } from "../../strings/serverWords";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { useSettling } from "../common/flag/useSettling";
import { Text } from "../common/text/Text";

function FlagButtons({ task, flag }: { task: Task; flag: Flag }) {
  const t = useT();
  const { user } = useAtWork();
  const today = useToday();
  const { settle, isBusy, error } = useSettling();
  const name = flag.handOver && shownName(flag.handOver.userName);
  const canWithdraw = !flag.handOver && task.assigneeId === user.id;
  return (
    <>
      <Banner message={error} />
      {canBeCredited(task, flag, today) && !canWithdraw && (
        <Button
          glyph={Check}
          label={name ? t("flags.creditTo", { name }) : t("flags.credit")}
          isDisabled={isBusy}
          onPress={() => settle("credit", [{ ...task, flag }])}
        />
      )}
      {flag.handOver && task.completedAt && <Text tone="muted">{t("flags.reopenToCredit")}</Text>}
      {!canWithdraw && (
        <Button
          kind="secondary"
          glyph={FlagOff}
          label={name ? t("flags.dismissFlagOf", { name }) : t("flags.dismissFlag")}
          isDisabled={isBusy}
          onPress={() => settle("dismiss", [{ ...task, flag }])}
        />
      )}
    </>
  );
}

/** On Task Detail: a manager's ways to credit or dismiss each of a task's flags. */
export const FlagSettling = ({ task }: { task: Task }) =>
  flagsOf(task).map((flag) => (
    <FlagButtons key={`${flag.userId} ${flag.at}`} task={task} flag={flag} />
  ));
