import Plus from "@lucide/icons/icons/plus";
import QrCode from "@lucide/icons/icons/qr-code";
import { useNavigation } from "@react-navigation/native";
import type { Member } from "@shiftpoints/contract";
import { type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { useMemo, useState } from "react";

import { isInChoice } from "../../data/browse/oversight";
import { awaitsSignIn } from "../../data/writes/newMembers";
import { taskTypesResource } from "../../data/writes/taskTypes";
import { useAtWork, useOversight, useToday } from "../../hooks/SessionContext";
import { useChosenGroup } from "../../hooks/useChosenGroup";
import { useResource } from "../../hooks/useResource";
import { useTeam } from "../../hooks/useTeam";
import { dotted, weekRange } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { WeekStepper } from "../common/control/DateStepper";
import { FooterActions } from "../common/layout/FooterActions";
import { useIsWide } from "../common/layout/width";
import { GroupChooser } from "../common/member/GroupChooser";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { Heading, Text } from "../common/text/Text";
import { BackupsStopped } from "./BackupsStopped";
import { FirstSteps } from "./FirstSteps";
import { MemberRow } from "./MemberRow";
import { PhotoRoomWarning } from "./PhotoRoomWarning";
import { RestoredNotice } from "./RestoredNotice";
import { TeamTools } from "./TeamTools";

const keyOf = (member: Member) => member.userId;

/** Deleted accounts all read "Former member", so each is listed only in the weeks of its work. */
const isListed = ({ active, email, counted }: Member) => active || email !== "" || counted > 0;

export function TeamScreen() {
  const t = useT();
  const navigation = useNavigation();
  const { user, company } = useAtWork();
  const isWide = useIsWide();
  const today = useToday();
  const [chosenWeek, setChosenWeek] = useState<LocalDate>();
  const start = chosenWeek ?? weekStartOf(today);
  const { live, members } = useTeam(chosenWeek);
  const { groups, isManager } = useOversight();
  const { choice, name: chosenName } = useChosenGroup();
  // Loaded here, so that Assign Task opens without waiting.
  useResource(taskTypesResource);

  const rows = useMemo(
    () => members.filter((member) => isListed(member) && isInChoice(choice, member.groupIds)),
    [members, choice],
  );
  const firstSteps = isManager && <FirstSteps members={members} />;
  const count = rows.filter((member) => member.active).length;
  const notSignedIn = members.filter(awaitsSignIn).length;

  return (
    <RefreshScreen
      title={t("team.title")}
      usesWidth
      live={live}
      notDownloaded={t("team.notDownloaded")}
      list={{
        rows,
        keyOf,
        columns: isWide ? 3 : 1,
        draw: (member) => <MemberRow member={member} groups={groups} ownId={user.id} />,
      }}
      top={
        <>
          <GroupChooser />
          <TeamTools />
          <WeekStepper start={start} onChange={setChosenWeek} />
        </>
      }
      // At a desk the whole team fits, and comes first.
      bottom={isWide && firstSteps}
      footer={
        <FooterActions>
          <Button
            glyph={Plus}
            label={t("team.assign")}
            onPress={() => navigation.navigate("AssignTask")}
          />
        </FooterActions>
      }
    >
      <BackupsStopped stopped={live.data?.backupsStopped} />
      <RestoredNotice restored={live.data?.restored} />
      <PhotoRoomWarning photos={live.data?.photos} />
      {!isWide && firstSteps}
      <View className="mt-1">
        <View className="flex-row flex-wrap items-center justify-between">
          <Heading className="max-w-full">{dotted(company.name, chosenName)}</Heading>
          {isManager && (
            <Button
              kind="quiet"
              glyph={Plus}
              label={t("slips.add.title")}
              onPress={() => navigation.navigate("AddPeople")}
              className="-my-2 max-w-full"
            />
          )}
        </View>
        <Text variant="small" tone="muted">
          {dotted(
            t("team.members", { count }),
            t("team.rates", { week: weekRange(live.data?.start ?? start, today) }),
          )}
        </Text>
      </View>
      {isManager && notSignedIn > 0 && (
        <Button
          kind="secondary"
          glyph={QrCode}
          label={t(choice ? "groups.notSignedIn" : "slips.list.waiting", { count: notSignedIn })}
          onPress={() => navigation.navigate("Slips")}
        />
      )}
    </RefreshScreen>
  );
}
