import ChevronRight from "@lucide/icons/icons/chevron-right";
import { useNavigation } from "@react-navigation/native";

import { useOversight, useToday } from "../../hooks/SessionContext";
import { useBoard } from "../../hooks/useBoard";
import { dotted, moment } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { PressableCard } from "../common/layout/Card";
import { summarizeBoard } from "../common/task/boardSummary";
import { Text } from "../common/text/Text";

/** On the Week of someone in charge: how the chosen group's day stands, and the way to its board. */
export function TodayLink() {
  const t = useT();
  const navigation = useNavigation();
  const today = useToday();
  const oversight = useOversight();
  const { live, chosen, asOf, isOld } = useBoard(today);
  const age = isOld && t("board.asOf", { when: moment(asOf.now, asOf.zone, today) });
  return (
    <PressableCard
      onPress={() =>
        navigation.navigate("Tabs", { screen: "Today", params: { date: undefined } }, { pop: true })
      }
      className="flex-row items-center gap-2 px-3 py-2"
    >
      <View className="flex-1">
        <Text variant="strong">{dotted(t("board.teamToday"), chosen.name)}</Text>
        <Text variant="small" tone="muted">
          {live.data
            ? dotted(summarizeBoard(live.data, asOf, oversight, chosen), age)
            : t("board.invitation")}
        </Text>
      </View>
      <Icon glyph={ChevronRight} />
    </PressableCard>
  );
}
