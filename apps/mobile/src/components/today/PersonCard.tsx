import CloudOff from "@lucide/icons/icons/cloud-off";
import { useNavigation } from "@react-navigation/native";
import {
  type LocalDate,
  MANY_TICKS_IN_A_MINUTE,
  type Present,
  type ShiftPhase,
} from "@shiftpoints/rules";

import { dotted } from "../../strings/format";
import { personName } from "../../strings/personName";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { Chip } from "../common/control/Chip";
import { PressableCard } from "../common/layout/Card";
import { Face } from "../common/member/Face";
import { Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { describeContact, describeHours, describeProgress } from "./describePerson";
import type { Person } from "./lists/listRows";

type Props = { member: Person; phase: ShiftPhase; boardDate: LocalDate; asOf: Present };

/** How far a member is with the day. It opens that day, or the week if older work is open. */
export function PersonCard({ member, phase, boardDate, asOf }: Props) {
  const t = useT();
  const navigation = useNavigation();
  const isCramped = useLargeText();
  const { userId, date, late, openFromBefore, mostTicksInAMinute: ticks } = member;
  const isAtWork = phase !== "off" && phase !== "away";

  const name = personName(member);
  const lateness =
    late > 0 &&
    t(phase === "over" ? "board.person.leftUndone" : "board.person.late", { count: late });
  const onTrack = member.onTrack && !member.away && t("common.isOnTrack");
  const facts = [
    (isAtWork || member.tasks + member.sharedDone > 0) && describeProgress(member, phase),
    isAtWork && describeHours(member, boardDate),
    openFromBefore > 0 && t("board.person.openFromBefore", { count: openFromBefore }),
    ticks >= MANY_TICKS_IN_A_MINUTE && t("board.person.manyTicks", { count: ticks }),
  ];
  const isDueNow = boardDate === asOf.today && (phase === "working" || late > 0);
  const contact = isAtWork && isDueNow ? describeContact(member, asOf) : undefined;

  function open() {
    // Week lists all that is still to do, whatever its date.
    if (openFromBefore > 0) navigation.navigate("MemberWeek", { memberId: userId });
    else navigation.navigate("Day", { date, memberId: userId });
  }

  return (
    <PressableCard
      aria-label={[name, lateness, onTrack, ...facts, contact?.words].filter(Boolean).join(", ")}
      onPress={open}
      className="grow flex-row items-center gap-3 px-3 py-2"
    >
      {!isCramped && <Face person={member} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="max-w-full shrink">
            {name}
          </Text>
          {lateness ? <Chip label={lateness} tone="danger" /> : null}
          {onTrack ? <Chip label={onTrack} tone="success" /> : null}
        </View>
        {facts.some(Boolean) && <Text variant="small">{dotted(...facts)}</Text>}
        {contact && (
          <View className="flex-row items-center gap-1">
            {contact.isSilent && <Icon glyph={CloudOff} color="accent-ink" size={14} />}
            <Text variant="caption" tone={contact.isSilent ? "accent" : "muted"} className="shrink">
              {contact.words}
            </Text>
          </View>
        )}
      </View>
    </PressableCard>
  );
}
