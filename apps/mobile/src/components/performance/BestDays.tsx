import ChevronRight from "@lucide/icons/icons/chevron-right";
import { useNavigation } from "@react-navigation/native";
import type { PeriodStats } from "@shiftpoints/rules";
import { use } from "react";

import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { Pressable } from "../common/base/Pressable";
import { View } from "../common/base/View";
import { Card } from "../common/layout/Card";
import { Heading, Text } from "../common/text/Text";
import { ViewedMember } from "./ViewedMember";

export function BestDays({ stats }: { stats: PeriodStats }) {
  const t = useT();
  const navigation = useNavigation();
  const memberId = use(ViewedMember);
  return (
    <Card className="gap-1">
      <Heading>{t("performance.bestDays.title")}</Heading>
      {stats.bestDays.length === 0 && (
        <Text variant="small" tone="muted">
          {t("performance.bestDays.none")}
        </Text>
      )}
      <View className="-mb-2">
        {stats.bestDays.map((day, index) => {
          const rank = index + 1;
          const date = shortDate(day.date, stats.today);
          const points = t("common.points", { count: day.points });
          return (
            <Pressable
              key={rank}
              role="button"
              aria-label={t("performance.bestDays.spoken", { rank, date, points })}
              onPress={() => navigation.navigate("Day", { date: day.date, memberId })}
              className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-60"
            >
              <View
                className={`aspect-square min-h-8 min-w-8 items-center justify-center rounded-full border ${rank === 1 ? "border-accent bg-accent-tint" : "border-line bg-ground"}`}
              >
                <Text variant="label" tone={rank === 1 ? "accent" : "muted"}>
                  {rank}
                </Text>
              </View>
              <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
                <Text>{date}</Text>
                <Text variant="label">{points}</Text>
              </View>
              <Icon glyph={ChevronRight} size={18} />
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
