import ChevronRight from "@lucide/icons/icons/chevron-right";
import Network from "@lucide/icons/icons/network";
import Plus from "@lucide/icons/icons/plus";
import { useNavigation } from "@react-navigation/native";
import type { Group, Member } from "@shiftpoints/contract";

import { useGroups } from "../../../hooks/useGroups";
import { useTeam } from "../../../hooks/useTeam";
import { dotted } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { Icon } from "../../common/base/Icon";
import { View } from "../../common/base/View";
import { Button } from "../../common/control/Button";
import { EmptyState } from "../../common/control/EmptyState";
import { PressableCard } from "../../common/layout/Card";
import { RefreshScreen } from "../../common/refresh/RefreshScreen";
import { Text } from "../../common/text/Text";
import { someNames } from "./someNames";

function GroupRow({ group, team }: { group: Group; team: readonly Member[] }) {
  const t = useT();
  const navigation = useNavigation();
  const { id, name, memberIds, leadIds } = group;
  const facts = [
    t("groups.people", { count: memberIds.length }),
    leadIds.length > 0
      ? t("groups.ledBy", { names: someNames(team, leadIds) })
      : t("groups.noLead"),
  ];
  return (
    <PressableCard
      aria-label={[name, ...facts].join(", ")}
      onPress={() => navigation.navigate("EditGroup", { id })}
      className="flex-row items-center gap-2"
    >
      <View className="min-w-0 flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted">
          {dotted(...facts)}
        </Text>
      </View>
      <Icon glyph={ChevronRight} />
    </PressableCard>
  );
}

export function GroupsScreen() {
  const t = useT();
  const navigation = useNavigation();
  const { live, groups } = useGroups("always");
  const { members } = useTeam();
  return (
    <RefreshScreen
      title={t("groups.title")}
      live={live}
      notDownloaded={t("groups.notDownloaded")}
      list={{
        rows: groups,
        keyOf: ({ id }) => id,
        draw: (group) => <GroupRow group={group} team={members} />,
      }}
      footer={
        <Button
          glyph={Plus}
          label={t("groups.create")}
          onPress={() => navigation.navigate("NewGroup")}
        />
      }
    >
      {groups.length === 0 && (
        <EmptyState glyph={Network} title={t("groups.empty")} hint={t("groups.emptyHint")} />
      )}
    </RefreshScreen>
  );
}
