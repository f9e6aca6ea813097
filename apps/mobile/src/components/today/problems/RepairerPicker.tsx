import { useNavigation } from "@react-navigation/native";
import type { Problem, UserId } from "@shiftpoints/contract";

import { useAtWork, useToday } from "../../../hooks/SessionContext";
import { dotted, shownStart } from "../../../strings/format";
import { personName } from "../../../strings/personName";
import { useT, useWorded } from "../../../strings/useT";
import { CONTENT_WIDTH } from "../../../theme/theme";
import { View } from "../../common/base/View";
import { Button } from "../../common/control/Button";
import { shieldScreen } from "../../common/gesture/TapShield";
import { memberName, memberRole } from "../../common/member/describeMember";
import { PeoplePicker } from "../../common/member/PeoplePicker";
import { proposeRepair } from "../../common/plan/repairs";
import { useGroupOfWork } from "../../common/plan/useGroupOfWork";
import { NotLoaded } from "../../common/refresh/NotLoaded";
import { remainingText } from "../../common/shift/describeRotaDay";
import { Text } from "../../common/text/Text";
import type { ProblemActions } from "./useProblemActions";
import { useRepairers } from "./useRepairers";

function Picker({ problem, actions }: { problem: Problem; actions: ProblemActions }) {
  const t = useT();
  const navigation = useNavigation();
  const { user } = useAtWork();
  const today = useToday();
  const { loaded, error, retry } = useRepairers();
  const groupOf = useGroupOfWork({ from: problem.groupId });
  const { type, ...details } = proposeRepair(problem, loaded?.types ?? []);

  const options = useWorded(
    () =>
      (loaded?.people ?? []).map(({ member, slot, day }) => ({
        value: member.userId,
        label: memberName(member, user.id),
        detail: slot
          ? dotted(shownStart(slot, today), day && remainingText(day))
          : t("repairs.noSlot"),
        keywords: memberRole(member),
        groupIds: member.groupIds,
      })),
    [loaded, user.id, today, t],
  );

  function openForm(assigneeId?: UserId) {
    actions.stopChoosing();
    navigation.navigate("AssignTask", { problemId: problem.id, assigneeId });
  }

  function giveTo(assigneeId: UserId) {
    shieldScreen();
    const member = loaded?.people.find((one) => one.member.userId === assigneeId)?.member;
    // Worked out again, since the list may have been open for a while.
    const slot = loaded?.slotOf(assigneeId);
    if (!member || !slot || !type) return openForm(assigneeId);
    const { groupId, isAsked } = groupOf([member]);
    if (isAsked && groupId === undefined) return openForm(assigneeId);
    const values = { ...details, ...slot, assigneeId, groupId, typeId: type.id };
    actions.assign(problem, values, personName(member));
  }

  const header = (
    <View className={`items-start border-b border-line px-4 pt-1 ${CONTENT_WIDTH}`}>
      <Text variant="strong" className="max-w-full">
        {details.title}
      </Text>
      <Text variant="small" tone="muted">
        {dotted(
          type?.name,
          t("common.minutes", { count: details.durationMin }),
          t("common.points", { count: details.points }),
        )}
      </Text>
      <Button
        kind="quiet"
        label={t("repairs.fullForm")}
        onPress={() => openForm()}
        className="-mx-2 max-w-full"
      />
    </View>
  );
  const notLoaded = !loaded && (
    <View className={`p-4 ${CONTENT_WIDTH}`}>
      <NotLoaded error={error} notDownloaded={t("team.notDownloaded")} onRetry={retry} />
    </View>
  );

  return (
    <PeoplePicker
      title={t("repairs.whoFixesIt")}
      header={header}
      notLoaded={notLoaded}
      options={options}
      value=""
      savesAtOnce
      onChange={giveTo}
      onClose={actions.stopChoosing}
    />
  );
}

/** After "Make a task": one tap on a person gives her the repair. */
export function RepairerPicker({ actions }: { actions: ProblemActions }) {
  return actions.choosingFor ? <Picker problem={actions.choosingFor} actions={actions} /> : null;
}
