import { completionRate, type PeriodStats } from "@shiftpoints/rules";
import { View } from "react-native";

import { dotted, percent } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Card } from "../common/Card";
import { Heading, Text } from "../common/Text";
import { TypeLabel } from "../common/TypeLabel";
import { useCardWidth } from "./chart/useCardWidth";
import { useDrawings } from "./chart/useDrawings";

const BAR_HEIGHT = 10;

type TypeFigures = PeriodStats["byType"][number];
const undoneOf = (type: TypeFigures) => type.counted - type.completed;

/** The one type with more tasks not done than any other. */
function describeMostUndone(types: readonly TypeFigures[]): string | null {
  const [most, next] = [...types].sort((a, b) => undoneOf(b) - undoneOf(a));
  if (!most || !next || undoneOf(most) === undoneOf(next)) return null;
  return t("performance.types.mostUndone", { name: most.name, count: undoneOf(most) });
}

/** A bar is as long as its type has tasks, and filled as far as they are done. */
export function TaskTypeBars({ types }: { types: readonly TypeFigures[] }) {
  const { drawings } = useDrawings();
  const { width, onLayout } = useCardWidth();
  const most = Math.max(...types.map((type) => type.counted));
  const mostUndone = describeMostUndone(types);

  return (
    <Card>
      <Heading>{t("performance.types.title")}</Heading>
      {mostUndone ? (
        <Text variant="small" tone="muted">
          {mostUndone}
        </Text>
      ) : null}
      <View className="mt-3 gap-3" onLayout={onLayout}>
        {types.map(({ typeId, name, color, completed, counted }) => (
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
                  filled={completed}
                  length={counted}
                  longest={most}
                />
              )}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
