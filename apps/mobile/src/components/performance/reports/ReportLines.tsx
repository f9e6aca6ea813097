import ListChecks from "@lucide/icons/icons/list-checks";
import type { TeamReport } from "@shiftpoints/contract";
import type { ReactNode } from "react";

import { useOversight } from "../../../hooks/SessionContext";
import { countsKeptWhole, percent } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { Icon } from "../../common/base/Icon";
import { Pressable } from "../../common/base/Pressable";
import { spokenAs } from "../../common/base/spokenAs";
import { View } from "../../common/base/View";
import { useIsWide } from "../../common/layout/width";
import { Face } from "../../common/member/Face";
import { useGroupLine } from "../../common/member/useGroupLine";
import { OnTrack } from "../../common/shift/OnTrack";
import { Text } from "../../common/text/Text";
import { useLargeText } from "../../common/text/useLargeText";
import {
  COLUMNS,
  cellOf,
  describePoints,
  describeRest,
  describeTasks,
  type LineFigures,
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

type LineProps = { name: string; figures: LineFigures; face?: ReactNode; onPress?: () => void };

/** A row of the table at a desk, and three lines on a phone. */
function FiguresLine({ name, figures, face, onPress }: LineProps) {
  const t = useT();
  const isWide = useIsWide();
  const isStacked = useLargeText();
  const rate = percent(figures.completionRate);
  const onTrack = figures.onTrack ? [t("common.isOnTrack")] : [];
  const details = isWide
    ? describeRest(figures)
    : `${describeTasks(figures)}\n${describePoints(figures)}`;
  return (
    <Pressable
      role="button"
      {...spokenAs(
        [name, describeTasks(figures), describePoints(figures), rate, ...onTrack].join(", "),
      )}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-12 justify-center rounded-xl border border-line bg-surface px-3 py-1.5 active:opacity-70"
    >
      <View aria-hidden className={isStacked ? "flex-col" : "flex-row items-center gap-3"}>
        {!isStacked && face}
        <View className={isStacked ? "flex-none" : "flex-1"}>
          <Text variant="strong">{name}</Text>
          {figures.onTrack && <OnTrack toGo={figures.open} />}
          {details ? (
            <Text variant="small" tone="muted">
              {countsKeptWhole(details)}
            </Text>
          ) : null}
        </View>
        {isWide ? (
          <View className="flex-row">
            {COLUMNS.map((column) => (
              <Text key={column} className="w-20 text-right">
                {cellOf(figures, column)}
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

export function PersonLine({ member, onPress }: { member: ReportMember; onPress: () => void }) {
  useT();
  const { mayLookAt } = useOversight();
  return (
    <FiguresLine
      name={nameOf(member)}
      figures={member}
      face={<Face person={member} size={32} />}
      onPress={mayLookAt(member.userId) ? onPress : undefined}
    />
  );
}

export function SharedLine({ figures }: { figures: LineFigures }) {
  const t = useT();
  const mark = (
    <View className="w-8 items-center">
      <Icon glyph={ListChecks} />
    </View>
  );
  return <FiguresLine name={t("board.groups.lists")} figures={figures} face={mark} />;
}

export function GroupLine({ line }: { line: TeamReport["groups"][number] }) {
  const { name, choose } = useGroupLine(line);
  return <FiguresLine name={name} figures={line} onPress={choose} />;
}
