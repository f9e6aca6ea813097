import { useNavigation } from "@react-navigation/native";
import type { Member } from "@shiftpoints/contract";
import { addDays, weekStartOf } from "@shiftpoints/rules";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";

import { taskTypesResource } from "../../data/writes/taskTypes";
import { useAtWork, useToday } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useTeam } from "../../hooks/useTeam";
import { dateRange, dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Button } from "../common/Button";
import { DateStepper } from "../common/DateStepper";
import { Heading, Text } from "../common/Text";
import { useIsWide } from "../common/width";
import { RefreshScreen } from "../refresh/RefreshScreen";
import { BackupsStopped } from "./BackupsStopped";
import { FirstSteps } from "./FirstSteps";
import { MemberRow } from "./MemberRow";
import { TeamTools } from "./TeamTools";

const keyOf = (member: Member) => member.userId;

export function TeamScreen() {
  const navigation = useNavigation();
  const { user, company } = useAtWork();
  const isWide = useIsWide();
  const today = useToday();
  const [weeksAway, setWeeksAway] = useState(0);
  const from = addDays(weekStartOf(today), 7 * weeksAway);
  const { live, members } = useTeam(weeksAway === 0 ? undefined : from);
  // Loaded here, so that Assign Task opens without waiting.
  useResource(taskTypesResource);

  const ratesFrom = live.data?.start ?? from;
  const count = members.filter((member) => member.active).length;

  return (
    <RefreshScreen
      title={t("team.title")}
      usesWidth
      live={live}
      notDownloaded={t("team.notDownloaded")}
      list={{
        rows: members,
        keyOf,
        columns: isWide ? 3 : 1,
        draw: (member) => <MemberRow member={member} ownId={user.id} />,
      }}
      top={
        <>
          <TeamTools />
          <DateStepper
            title={dateRange({ from, to: addDays(from, 6) }, today)}
            isCurrent={weeksAway === 0}
            names={{
              previous: t("week.previous"),
              next: t("week.next"),
              current: t("week.thisWeek"),
            }}
            onStep={(step) => setWeeksAway(weeksAway + step)}
            onReturn={() => setWeeksAway(0)}
          />
        </>
      }
      // At a desk the whole team fits, and comes first.
      bottom={isWide && <FirstSteps members={members} />}
      footer={
        <Button
          glyph={Plus}
          label={t("team.assign")}
          onPress={() => navigation.navigate("AssignTask")}
        />
      }
    >
      <BackupsStopped stopped={live.data?.backupsStopped} />
      {!isWide && <FirstSteps members={members} />}
      <View className="mt-1">
        <Heading>{company.name}</Heading>
        <Text variant="small" tone="muted">
          {dotted(
            t("team.members", { count }),
            t("team.rates", {
              week: dateRange({ from: ratesFrom, to: addDays(ratesFrom, 6) }, today),
            }),
          )}
        </Text>
      </View>
    </RefreshScreen>
  );
}
