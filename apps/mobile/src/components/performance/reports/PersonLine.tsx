import { percent } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { Pressable } from "../../common/base/Pressable";
import { spokenAs } from "../../common/base/spokenAs";
import { View } from "../../common/base/View";
import { useIsWide } from "../../common/layout/width";
import { Face } from "../../common/member/Face";
import { OnTrack } from "../../common/shift/OnTrack";
import { Text } from "../../common/text/Text";
import { useLargeText } from "../../common/text/useLargeText";
import {
  COLUMNS,
  cellOf,
  describePoints,
  describeSentBack,
  describeTasks,
  nameOf,
  type ReportMember,
} from "./describeReport";

/** The headings over the wide rows. Each row says them again to a screen reader. */
export function ColumnHeadings() {
  const t = useT();
  if (!useIsWide()) return null;
  return (
    <View aria-hidden className="-mb-2 flex-row justify-end px-3">
      {COLUMNS.map((column) => (
        <Text key={column} variant="label" tone="muted" className="w-20 text-right">
          {t(`reports.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

/** One person's figures: a row of the table at a desk, and three lines on a phone. */
export function PersonLine({ member, onPress }: { member: ReportMember; onPress: () => void }) {
  const t = useT();
  const isWide = useIsWide();
  const isStacked = useLargeText();
  const rate = percent(member.completionRate);
  const onTrack = member.onTrack ? [t("common.isOnTrack")] : [];
  const details = isWide
    ? describeSentBack(member)
    : `${describeTasks(member)}\n${describePoints(member)}`;
  return (
    <Pressable
      role="button"
      {...spokenAs(
        [nameOf(member), describeTasks(member), describePoints(member), rate, ...onTrack].join(
          ", ",
        ),
      )}
      onPress={onPress}
      className="min-h-12 justify-center rounded-xl border border-line bg-surface px-3 py-1.5 active:opacity-70"
    >
      <View aria-hidden className={isStacked ? "flex-col" : "flex-row items-center gap-3"}>
        {!isStacked && <Face person={member} size={32} />}
        <View className={isStacked ? "flex-none" : "flex-1"}>
          <Text variant="strong">{nameOf(member)}</Text>
          {member.onTrack && <OnTrack toGo={member.open} />}
          {details && (
            <Text variant="small" tone="muted">
              {details}
            </Text>
          )}
        </View>
        {isWide ? (
          <View className="flex-row">
            {COLUMNS.map((column) => (
              <Text key={column} className="w-20 text-right">
                {cellOf(member, column)}
              </Text>
            ))}
          </View>
        ) : (
          <Text variant="strong">{rate}</Text>
        )}
      </View>
    </Pressable>
  );
}
