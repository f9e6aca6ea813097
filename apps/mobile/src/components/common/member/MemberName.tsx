import type { UserId } from "@shiftpoints/contract";

import { teamResource } from "../../../data/writes/team";
import { useResource } from "../../../hooks/useResource";
import { personName } from "../../../strings/personName";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Heading } from "../text/Text";
import { Face } from "./Face";

/** Whose work a manager is looking at. */
export function MemberName({ memberId }: { memberId: UserId }) {
  useT();
  const member = useResource(teamResource).data?.members.find(({ userId }) => userId === memberId);
  if (!member) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Face person={member} size={32} />
      <Heading className="shrink">{personName(member)}</Heading>
    </View>
  );
}
