import Award from "@lucide/icons/icons/award";
import CalendarCheck from "@lucide/icons/icons/calendar-check";
import CircleCheck from "@lucide/icons/icons/circle-check";
import Flame from "@lucide/icons/icons/flame";
import Lock from "@lucide/icons/icons/lock";
import Trophy from "@lucide/icons/icons/trophy";
import type { Profile } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";

import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { dateRange } from "../../strings/format";
import { describeBadge } from "../../strings/serverWords";
import { useT } from "../../strings/useT";
import { type Glyph, Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { Heading, Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";

const GLYPHS: Record<string, Glyph> = {
  first_task: CircleCheck,
  streak_5: Flame,
  week_100pct: CalendarCheck,
  points_2000: Trophy,
};

function BadgeTile({ badge }: { badge: Profile["badges"][number] }) {
  const t = useT();
  const { id, name, description, rule, earnedAt } = describeBadge(badge);
  const { zone } = useWorkspace();
  const today = useToday();
  const earnedOn = earnedAt && dateAt(Date.parse(earnedAt), zone);
  const state = earnedOn
    ? t("profile.earned", { date: dateRange({ from: earnedOn, to: earnedOn }, today) })
    : t("profile.locked");
  const width = useLargeText() ? "basis-full" : "basis-2/5";
  const look = earnedAt ? "border-line bg-surface" : "border-dashed border-outline bg-ground";

  return (
    <View
      accessible
      role="listitem"
      className={`grow gap-1 rounded-card border p-3 ${width} ${look}`}
    >
      <View
        className={`mb-1 h-10 w-10 items-center justify-center rounded-full ${earnedAt ? "bg-accent-tint" : "bg-line"}`}
      >
        <Icon glyph={GLYPHS[id] ?? Award} color={earnedAt ? "accent-ink" : "outline"} size={22} />
      </View>
      <Text variant="strong" tone={earnedAt ? "ink" : "muted"}>
        {name}
      </Text>
      <Text variant="small" tone="muted" className="grow">
        {earnedAt ? description : rule}
      </Text>
      <View className="flex-row items-center gap-1">
        {!earnedAt && <Icon glyph={Lock} size={14} />}
        <Text variant="tag" tone={earnedAt ? "accent" : "muted"} className="shrink">
          {state}
        </Text>
      </View>
    </View>
  );
}

export function BadgeGrid({ badges }: Pick<Profile, "badges">) {
  const t = useT();
  const earned = badges.filter((badge) => badge.earnedAt).length;
  return (
    <View className="mt-2 gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Heading>{t("profile.badges")}</Heading>
        <Text variant="small" tone="muted">
          {t("profile.badgeCount", { earned, all: badges.length })}
        </Text>
      </View>
      <View role="list" className="flex-row flex-wrap gap-2">
        {badges.map((badge) => (
          <BadgeTile key={badge.id} badge={badge} />
        ))}
      </View>
    </View>
  );
}
