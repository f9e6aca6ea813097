import { useNavigation } from "@react-navigation/native";
import type { Member } from "@shiftpoints/contract";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";

import { dotted, percent } from "../../strings/format";
import { t } from "../../strings/i18n";
import { PressableCard } from "../common/Card";
import { Face } from "../common/Face";
import { Icon } from "../common/Icon";
import { OnTrack } from "../common/OnTrack";
import { Text } from "../common/Text";
import { useLargeText } from "../common/useLargeText";
import { View } from "../common/View";
import { useIsNarrow } from "../common/width";
import { memberName, memberProgress, memberRole } from "./describeMember";
import { MemberRate } from "./MemberRate";

export const MemberRow = memo(function MemberRow(props: { member: Member; ownId: string }) {
  const { member, ownId } = props;
  const navigation = useNavigation();
  const isStacked = useLargeText();
  const isNarrow = useIsNarrow();
  const name = memberName(member, ownId);
  const facts = [memberRole(member), memberProgress(member)];
  const spokenRate = member.completionRate === null ? [] : [percent(member.completionRate)];
  const spokenTrack = member.onTrack ? [t("common.isOnTrack")] : [];

  return (
    <PressableCard
      aria-label={[name, ...facts, ...spokenRate, ...spokenTrack].join(", ")}
      onPress={() => navigation.navigate("Member", { memberId: member.userId })}
      className={`grow px-3 py-2 ${isStacked ? "flex-col" : "flex-row items-center gap-2"}`}
    >
      {!isStacked && <Face person={member} />}
      <View className="shrink grow">
        <Text variant="strong" tone={member.active ? "ink" : "muted"}>
          {name}
        </Text>
        {member.onTrack && <OnTrack toGo={member.counted - member.completed} />}
        <Text variant="small" tone="muted">
          {dotted(...facts)}
        </Text>
      </View>
      <MemberRate rate={member.completionRate} />
      {!isStacked && !isNarrow && <Icon glyph={ChevronRight} />}
    </PressableCard>
  );
});
