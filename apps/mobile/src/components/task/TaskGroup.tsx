import type { Task } from "@shiftpoints/contract";

import { groupsResource } from "../../data/browse/resources";
import { useOversight } from "../../hooks/SessionContext";
import { useBrowsed } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import { Text } from "../common/text/Text";

/** Names a task's group, for those in charge. */
export function TaskGroup({ task }: { task: Task }) {
  const t = useT();
  const { isManager, findGroup, readsInCharge } = useOversight();
  const group = findGroup(task.groupId);
  const { data } = useBrowsed(groupsResource, { enabled: isManager && !group });
  if (!readsInCharge(task)) return null;
  if (!group && !isManager) return <Text tone="muted">{t("groups.another")}</Text>;

  const deleted = data?.deleted?.find(({ id }) => id === task.groupId);
  const name = group?.name ?? (deleted && t("groups.deleted", { name: deleted.name }));
  return name ? <Text tone="muted">{t("groups.named", { name })}</Text> : null;
}
