import Bell from "@lucide/icons/icons/bell";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import { useNavigation } from "@react-navigation/native";
import { layOverProfile, type ShownTask } from "@shiftpoints/pending-actions";
import { useMemo } from "react";

import { profileResource } from "../../data/own/resources";
import { useAfterPaint } from "../../hooks/useAfterPaint";
import { useOwnDays } from "../../hooks/useDays";
import { useOwn } from "../../hooks/useOwn";
import { useT } from "../../strings/useT";
import { AccountActions } from "../common/account/AccountActions";
import { LanguageField } from "../common/account/LanguageField";
import { SignOutButton } from "../common/account/SignOutButton";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { Card, PressableCard } from "../common/layout/Card";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { Heading, Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { BadgeGrid } from "./BadgeGrid";
import { ClockField } from "./ClockField";
import { IdentityCard } from "./IdentityCard";
import { LevelCard } from "./LevelCard";
import { RecentTask } from "./RecentTask";

function SettingsLink() {
  const t = useT();
  const navigation = useNavigation();
  return (
    <PressableCard
      aria-label={t("notifications.title")}
      onPress={() => navigation.navigate("NotificationSettings")}
      className="flex-row items-center gap-3"
    >
      {!useLargeText() && <Icon glyph={Bell} />}
      <Text variant="strong" className="flex-1">
        {t("notifications.title")}
      </Text>
      <Icon glyph={ChevronRight} />
    </PressableCard>
  );
}

function RecentTasks({ tasks }: { tasks: readonly ShownTask[] }) {
  const t = useT();
  return (
    <View className="my-2 gap-2">
      <Heading>{t("profile.recent")}</Heading>
      {tasks.length === 0 && <Text tone="muted">{t("profile.noRecent")}</Text>}
      {tasks.map((task) => (
        <RecentTask key={task.id} task={task} />
      ))}
    </View>
  );
}

export function ProfileScreen() {
  const t = useT();
  const live = useOwn(profileResource);
  const days = useOwnDays();
  const profile = useMemo(() => live.data && layOverProfile(live.data, days), [live.data, days]);
  // The top of the screen does not wait for what is mostly below its edge.
  const isPainted = useAfterPaint(true);

  return (
    <RefreshScreen
      title={t("profile.title")}
      live={live}
      // Signing out must work even if the profile was never downloaded.
      footer={!profile && <SignOutButton />}
    >
      {profile && (
        <>
          <IdentityCard user={profile.user} />
          <LevelCard profile={profile} />
          <SettingsLink />
          <Card className="gap-4">
            <LanguageField />
            <ClockField />
          </Card>
          {isPainted && (
            <>
              <BadgeGrid badges={profile.badges} />
              <RecentTasks tasks={profile.recentTasks} />
              <AccountActions />
            </>
          )}
        </>
      )}
    </RefreshScreen>
  );
}
