import type { Member, Routine } from "@shiftpoints/contract";

import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { firstFew } from "../common/plan/tellOutcome";
import { Text } from "../common/text/Text";

/** Names those of a routine's group for whom its list has no room. */
export function LeftOut({ routine, members }: { routine: Routine; members: readonly Member[] }) {
  const t = useT();
  const { groupId, leftOut, peopleIds = [] } = routine;
  if (!groupId || leftOut === 0) return null;
  const names = members
    .filter(({ active, groupIds }) => active && groupIds.includes(groupId))
    .filter(({ userId }) => !peopleIds.includes(userId))
    .map(personName);
  return (
    <Text variant="small" tone="danger">
      {t("groups.leftOut", { names: firstFew(names) || t("groups.people", { count: leftOut }) })}
    </Text>
  );
}
