import ChevronRight from "@lucide/icons/icons/chevron-right";
import { useNavigation } from "@react-navigation/native";
import type { Group, Member } from "@shiftpoints/contract";
import { memo } from "react";

import { awaitsSignIn } from "../../data/writes/newMembers";
import { dotted, percent } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { PressableCard } from "../common/layout/Card";
import { useIsNarrow } from "../common/layout/width";
import {
  memberGroups,
  memberName,
  memberProgress,
  memberRole,
} from "../common/member/describeMember";
import { Face } from "../common/member/Face";
import { OnTrack } from "../common/shift/OnTrack";
import { Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { MemberRate } from "./MemberRate";

type Props = { member: Member; groups: readonly Pick<Group, "id" | "name">[]; ownId: string };

export const MemberRow = memo(function MemberRow({ member, groups, ownId }: Props) {
  const t = useT();
  const navigation = useNavigation();
  const isStacked = useLargeText();
  const isNarrow = useIsNarrow();
  const name = memberName(member, ownId);
  const facts = [memberRole(member), memberProgress(member)];
  if (awaitsSignIn(member)) facts.push(t("slips.list.notSignedIn"));
  const groupLine = memberGroups(member, groups);
  const spokenGroups = groupLine ? [groupLine] : [];
  const spokenRate = member.completionRate === null ? [] : [percent(member.completionRate)];
  const toGo = member.counted - member.completed;
  const spokenTrack = member.onTrack ? [t("common.onTrack", { count: toGo })] : [];

  return (
    <PressableCard
      aria-label={[name, ...spokenTrack, ...facts, ...spokenRate, ...spokenGroups].join(", ")}
      onPress={() => navigation.navigate("Member", { memberId: member.userId })}
      className={`grow px-3 py-2 ${isStacked ? "flex-col" : "flex-row items-center gap-2"}`}
    >
      {!isStacked && <Face person={member} />}
      <View className="shrink grow">
        <Text variant="strong" tone={member.active ? "ink" : "muted"}>
          {name}
        </Text>
        {member.onTrack && <OnTrack toGo={toGo} />}
        <Text variant="small" tone="muted">
          {dotted(...facts)}
        </Text>
        {groupLine ? (
          <Text variant="small" numberOfLines={2}>
            {groupLine}
          </Text>
        ) : null}
      </View>
      <MemberRate rate={member.completionRate} />
      {!isStacked && !isNarrow && <Icon glyph={ChevronRight} />}
    </PressableCard>
  );
});
