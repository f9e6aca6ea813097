import type { BoardMember } from "@shiftpoints/contract";

import { dotted } from "../../strings/format";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Face } from "../common/member/Face";
import { Text } from "../common/text/Text";

/** Whose task it is, and a fact about it. */
export function Byline({ member, fact }: { member: BoardMember | undefined; fact: string }) {
  useT();
  return (
    <View className="flex-row items-center gap-1.5">
      {member && <Face person={member} size={24} />}
      <Text variant="small" tone="muted" className="min-w-0 flex-1">
        {dotted(member && personName(member), fact)}
      </Text>
    </View>
  );
}
