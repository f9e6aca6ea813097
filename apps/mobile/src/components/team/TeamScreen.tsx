import { useNavigation } from "@react-navigation/native";
import type { InviteCode, Member } from "@shiftpoints/contract";
import { addDays } from "@shiftpoints/rules";
import Plus from "lucide-react-native/icons/plus";
import Tags from "lucide-react-native/icons/tags";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { View } from "react-native";

import { taskTypesResource } from "../../data/writes/taskTypes";
import { checkTeam, createInvite } from "../../data/writes/team";
import { useAtWork, useToday } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useTeam } from "../../hooks/useTeam";
import { useWrite } from "../../hooks/useWrite";
import { dateRange, dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Heading, Text } from "../common/Text";
import { RefreshScreen } from "../refresh/RefreshScreen";
import { BackupsStopped } from "./BackupsStopped";
import { InviteSheet } from "./InviteSheet";
import { MemberRow } from "./MemberRow";

function TeamTools() {
  const navigation = useNavigation();
  const { workspace } = useAtWork();
  const { run, isBusy, error } = useWrite();
  const [invite, setInvite] = useState<InviteCode>();

  function closeInvite() {
    setInvite(undefined);
    checkTeam(workspace);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          glyph={UserPlus}
          label={t("team.invite.create")}
          isBusy={isBusy}
          onPress={() => run(() => createInvite(workspace).then(setInvite))}
          className="max-w-full grow"
        />
        <Button
          kind="secondary"
          glyph={Tags}
          label={t("team.types.title")}
          onPress={() => navigation.navigate("TaskTypes")}
          className="max-w-full grow"
        />
      </View>
      <Banner message={error} />
      {invite && <InviteSheet invite={invite} onClose={closeInvite} />}
    </>
  );
}

const keyOf = (member: Member) => member.userId;

export function TeamScreen() {
  const navigation = useNavigation();
  const { user, company } = useAtWork();
  const today = useToday();
  const { live, members } = useTeam();
  // Loaded here, so that Assign Task opens without waiting.
  useResource(taskTypesResource);

  const from = live.data?.start ?? today;
  const count = members.filter((member) => member.active).length;

  return (
    <RefreshScreen
      title={t("team.title")}
      live={live}
      notDownloaded={t("team.notDownloaded")}
      list={{
        rows: members,
        keyOf,
        draw: (member) => <MemberRow member={member} ownId={user.id} />,
      }}
      top={<TeamTools />}
      footer={
        <Button
          glyph={Plus}
          label={t("team.assign")}
          onPress={() => navigation.navigate("AssignTask")}
        />
      }
    >
      <BackupsStopped stopped={live.data?.backupsStopped} />
      {members.length === 1 && <Text tone="muted">{t("team.alone")}</Text>}
      <View className="mt-1">
        <Heading>{company.name}</Heading>
        <Text variant="small" tone="muted">
          {dotted(
            t("team.members", { count }),
            t("team.rates", { week: dateRange({ from, to: addDays(from, 6) }, today) }),
          )}
        </Text>
      </View>
    </RefreshScreen>
  );
}
