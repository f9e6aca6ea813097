import CircleSlash from "@lucide/icons/icons/circle-slash";
import Pencil from "@lucide/icons/icons/pencil";
import RotateCcw from "@lucide/icons/icons/rotate-ccw";
import Trash2 from "@lucide/icons/icons/trash";
import { isForAnyone, type ShownTask } from "@shiftpoints/pending-actions";

import { teamResource } from "../../data/writes/team";
import { useAtWork } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { GiveButton } from "../common/flag/laterParts";
import { useSettling } from "../common/flag/useSettling";
import { memberName } from "../common/member/describeMember";
import { Heading, Text } from "../common/text/Text";
import { FlagSettling } from "./FlagSettling";
import { TaskChecking } from "./TaskChecking";
import { useManagerActions } from "./useManagerActions";

/** What a manager can do to a task in its present state. */
export function ManagerActions({ task }: { task: ShownTask }) {
  const t = useT();
  const { user } = useAtWork();
  const members = useResource(teamResource).data?.members;
  const assignee = members?.find(({ userId }) => userId === task.assigneeId);
  const { reopening, deleting, refusal, edit, reopen, remove } = useManagerActions(task);
  const settling = useSettling();
  // Someone who was removed gets no open work back, but a wrong tick can always be undone.
  const isReopenable =
    task.status === "missed" ? assignee?.active !== false : task.status === "completed";
  const isListed = isForAnyone(task);
  const canReopen =
    (isReopenable || (isListed && Boolean(task.excuse))) && !task.unsent && !task.handedOnAs;

  return (
    <View className="gap-2">
      <View>
        <Heading>{t("team.task.heading")}</Heading>
        {task.unassigned && (
          <Text tone="muted">{t(isListed ? "sharedLists.onList" : "board.unassigned")}</Text>
        )}
        {assignee && !task.unassigned && (
          <Text tone="muted">
            {t(task.shared ? "sharedLists.doneBy" : "team.task.assignedTo", {
              name: memberName(assignee, user.id),
            })}
          </Text>
        )}
      </View>
      <Banner message={refusal} />
      {task.unsent && <Text tone="muted">{t("team.task.unsent")}</Text>}
      {members && task.needsCheck && task.completedAt && !task.unsent && (
        <TaskChecking task={task} members={members} />
      )}
      <FlagSettling task={task} />
      {canReopen && (
        <>
          <Banner message={reopening.error} />
          <Button
            kind="secondary"
            glyph={RotateCcw}
            label={t("team.task.reopen")}
            isBusy={reopening.isBusy}
            onPress={reopen}
          />
        </>
      )}
      {isListed && !task.handedOnAs && <GiveButton task={task} />}
      <Banner message={settling.error} />
      {task.status !== "completed" && !task.excuse && (
        <Button
          kind="secondary"
          glyph={CircleSlash}
          label={t("flags.excuseTask")}
          isDisabled={settling.isBusy}
          onPress={() => settling.settle("excuse", [task])}
        />
      )}
      {task.status !== "completed" && !task.handedOnAs && !task.unassigned && (
        <Button kind="secondary" glyph={Pencil} label={t("team.task.edit")} onPress={edit} />
      )}
      <Banner message={deleting.error} />
      {task.status !== "completed" && (
        <Button
          kind="danger"
          glyph={Trash2}
          label={t("team.task.delete")}
          isBusy={deleting.isBusy}
          onPress={remove}
        />
      )}
    </View>
  );
}
