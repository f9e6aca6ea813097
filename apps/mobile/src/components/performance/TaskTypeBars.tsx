import { completionRate, mostMissedType, type PeriodStats } from "@shiftpoints/rules";

import { dotted, percent } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Card } from "../common/layout/Card";
import { TypeLabel } from "../common/task/TypeLabel";
import { Heading, Text } from "../common/text/Text";
import { useCardWidth } from "./chart/useCardWidth";
import { useDrawings } from "./chart/useDrawings";

const BAR_HEIGHT = 10;

type TypeFigures = PeriodStats["byType"][number];

/** A bar is as long as its type has tasks: first those done, then the missed, then the open. */
export function TaskTypeBars({ types }: { types: readonly TypeFigures[] }) {
  const t = useT();
  const { drawings } = useDrawings();
  const { width, measured } = useCardWidth();
  const most = Math.max(...types.map((type) => type.counted));
  const mostMissed = mostMissedType(types);

  return (
    <Card>
      <Heading>{t("performance.types.title")}</Heading>
      {mostMissed ? (
        <Text variant="small" tone="muted">
          {t("performance.types.mostMissed", { name: mostMissed.name, count: mostMissed.missed })}
        </Text>
      ) : null}
      <View className="mt-3 gap-3" {...measured}>
        {types.map(({ typeId, name, color, completed, missed, open, counted }) => (
          <View key={typeId} accessible className="gap-1.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <TypeLabel name={name} color={color} />
              <Text variant="label">
                {dotted(
                  t("week.done", { completed, counted }),
                  percent(completionRate(completed, counted)),
                )}
              </Text>
            </View>
            <View aria-hidden style={{ height: BAR_HEIGHT }}>
              {drawings && (
                <drawings.Bar
                  width={width}
                  height={BAR_HEIGHT}
                  completed={completed}
                  missed={missed}
                  length={counted}
                  longest={most}
                />
              )}
            </View>
            {missed + open > 0 && (
              <Text variant="caption" tone="muted">
                {dotted(
                  missed > 0 && t("performance.types.missed", { count: missed }),
                  open > 0 && t("performance.types.open", { count: open }),
                )}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
