import CalendarDays from "@lucide/icons/icons/calendar-days";
import Plus from "@lucide/icons/icons/plus";
import SearchX from "@lucide/icons/icons/search-x";
import { useNavigation } from "@react-navigation/native";
import type { Member } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { checkTeam } from "../../data/writes/team";
import { useAtWork, useOversight, useToday, useWorkspace } from "../../hooks/SessionContext";
import { useTeam } from "../../hooks/useTeam";
import { dotted, weekRange } from "../../strings/format";
import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Chip } from "../common/control/Chip";
import { EmptyState } from "../common/control/EmptyState";
import { BelowTheFold } from "../common/layout/BelowTheFold";
import { Card } from "../common/layout/Card";
import { Screen } from "../common/layout/Screen";
import {
  memberGroups,
  memberName,
  memberProgress,
  memberRole,
} from "../common/member/describeMember";
import { Face } from "../common/member/Face";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { OnTrack } from "../common/shift/OnTrack";
import { Heading, Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { MemberAccess } from "./MemberAccess";
import { MemberRate } from "./MemberRate";
import { ShiftEditor } from "./ShiftEditor";
import { useShiftEditor } from "./useShiftEditor";

type Props = { member: Member; weekStart: LocalDate };

function MemberSummary({ member, weekStart }: Props) {
  const t = useT();
  const navigation = useNavigation();
  const { user, oversight } = useAtWork();
  const isStacked = useLargeText();
  const week = weekRange(weekStart, useToday());
  const groupLine = memberGroups(member, oversight.groups);
  return (
    <Card className="gap-3">
      <View className={isStacked ? "flex-col gap-1" : "flex-row items-center gap-3"}>
        {!isStacked && <Face person={member} size={48} />}
        <View className="shrink grow items-start gap-1">
          <Chip label={memberRole(member)} tone={member.active ? "muted" : "danger"} />
          <Heading className="max-w-full">{memberName(member, user.id)}</Heading>
          {member.email ? (
            <Text variant="small" tone="muted" selectable className="max-w-full">
              {member.email}
            </Text>
          ) : null}
          {groupLine ? (
            <Text variant="small" className="max-w-full">
              {groupLine}
            </Text>
          ) : null}
          {member.onTrack && <OnTrack toGo={member.counted - member.completed} />}
          <Text variant="small" tone="muted">
            {dotted(week, memberProgress(member))}
          </Text>
        </View>
        <MemberRate rate={member.completionRate} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          glyph={CalendarDays}
          label={t("team.member.openWeek")}
          onPress={() => navigation.navigate("MemberWeek", { memberId: member.userId })}
          className="max-w-full grow"
        />
        {member.active && oversight.mayPlanFor(member.userId) && (
          <Button
            kind="secondary"
            glyph={Plus}
            label={t("team.assign")}
            onPress={() => navigation.navigate("AssignTask", { assigneeId: member.userId })}
            className="max-w-full grow"
          />
        )}
      </View>
    </Card>
  );
}

function MemberDetail({ member, weekStart }: Props) {
  const t = useT();
  const { isManager, mayPlanFor } = useOversight();
  const editor = useShiftEditor(member);
  const footer = editor.isEdited && (
    <>
      <Banner message={editor.error} />
      <Button label={t("team.shifts.save")} isBusy={editor.isBusy} onPress={editor.save} />
    </>
  );
  return (
    <Screen title={t("team.member.title")} footer={footer}>
      <MemberSummary member={member} weekStart={weekStart} />
      {mayPlanFor(member.userId) && (member.active || editor.isEdited) && (
        <ShiftEditor editor={editor} />
      )}
      <BelowTheFold>{isManager && <MemberAccess member={member} />}</BelowTheFold>
    </Screen>
  );
}

export function MemberScreen({ route }: RouteProps<"Member">) {
  const t = useT();
  const workspace = useWorkspace();
  const { live, members } = useTeam();
  const member = members.find(({ userId }) => userId === route.params.memberId);
  if (live.data && member) {
    return <MemberDetail key={member.userId} member={member} weekStart={live.data.start} />;
  }
  return (
    <Screen title={t("team.member.title")}>
      {live.data && !live.error ? (
        <EmptyState glyph={SearchX} title={t("team.member.gone")} />
      ) : (
        <NotLoaded
          error={live.error}
          notDownloaded={t("team.notDownloaded")}
          onRetry={() => checkTeam(workspace)}
        />
      )}
    </Screen>
  );
}
