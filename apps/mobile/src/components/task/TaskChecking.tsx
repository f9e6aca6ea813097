import { type Member, ownFlagOf, type Task, workOfTask } from "@shiftpoints/contract";
import { checkerIdsOf, mayCheck } from "@shiftpoints/rules";

import { useAtWork } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { useSettling } from "../common/flag/useSettling";
import { CheckButtons } from "../common/proof/CheckButtons";
import { Text } from "../common/text/Text";

/** On Task Detail: a manager's Pass and Send back, for completed work that needs a check. */
export function TaskChecking({ task, members }: { task: Task; members: readonly Member[] }) {
  const t = useT();
  const { user, membership } = useAtWork();
  const { settle, error } = useSettling();
  const assignee = members.find(({ userId }) => userId === task.assigneeId);
  const checkerIds = checkerIdsOf(workOfTask(task, assignee?.groupIds), [
    membership,
    ...members.filter(({ active, userId }) => active && userId !== user.id),
  ]);

  if (!mayCheck(user.id, task, checkerIds)) {
    return task.check ? null : <Text tone="muted">{t("checks.ownWork")}</Text>;
  }
  return (
    <>
      <Banner message={error} />
      <CheckButtons
        canPass={!task.check && ownFlagOf(task)?.reason !== "mistake"}
        onCheck={(verdict) => settle(verdict, [task])}
      />
    </>
  );
}
