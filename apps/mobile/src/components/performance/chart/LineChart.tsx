import type { PeriodStats } from "@shiftpoints/rules";
import { memo } from "react";

import { useT, useWorded } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { Scrub } from "../../common/gesture/Scrub";
import type { BareTextStyle } from "../../common/text/BareText";
import { Heading, Text } from "../../common/text/Text";
import { useTextScale } from "../../common/text/textScale";
import { describePlot } from "./describeBuckets";
import { Legend } from "./Legend";
import type { Plot } from "./plot";
import { centreOf, indexAt, timeTicks } from "./timeAxis";
import { useCardWidth } from "./useCardWidth";
import type { Drawings } from "./useDrawings";

/** Room above and below the axis for a dot at either end. */
const INSET = 10;
const GUTTER = 36;
const MARKER = 14;
const LABEL_SIZE = 12;
// Axis labels grow only so far, or no chart would be left. The readout and the list grow fully.
const MOST_LABEL_SCALE = 1.25;

type Frame = { stats: PeriodStats; plot: Plot; width: number; height: number; scale: number };

const levelOf = (share: number, height: number) => INSET + (1 - share) * (height - 2 * INSET);

const Axes = memo(function Axes({ stats, plot, width, height, scale }: Frame) {
  useT();
  const gutter = GUTTER * scale;
  const lineHeight = (LABEL_SIZE + 4) * scale;
  const label = (text: string, place: BareTextStyle) => (
    <Text
      variant="caption"
      tone="muted"
      allowFontScaling={false}
      style={{ position: "absolute", fontSize: LABEL_SIZE * scale, lineHeight, ...place }}
    >
      {text}
    </Text>
  );
  return (
    <>
      {[0, 0.5, 1].map((share) => (
        <View key={share} className="absolute" style={{ top: levelOf(share, height) }}>
          <View className="border-t border-line" style={{ marginLeft: gutter, width }} />
          {label(plot.formatTick(share * plot.top), { top: -lineHeight / 2 })}
        </View>
      ))}
      {timeTicks(stats, width, scale).map((tick) => (
        <View
          key={tick.index}
          className="absolute"
          style={{ top: height, left: gutter + tick.left }}
        >
          {label(tick.label, { width: tick.width, textAlign: "center" })}
        </View>
      ))}
    </>
  );
});

type Props = Pick<Frame, "stats" | "plot" | "height"> & {
  drawings: Drawings | undefined;
  selected: number;
  onSelect: (index: number) => void;
};

/** The marker moves over the drawing, so that a drag never draws the lines again. */
export function LineChart({ stats, plot, height, drawings, selected, onSelect }: Props) {
  useT();
  const card = useCardWidth();
  const scale = Math.min(useTextScale(), MOST_LABEL_SCALE);
  const gutter = GUTTER * scale;
  const width = card.width - gutter;
  const count = plot.values.length;
  const x = gutter + centreOf(selected, count, width);
  const value = plot.values[selected] ?? null;
  const isUnfinished = plot.unfinished[selected] !== null;
  const description = useWorded(() => describePlot(stats, plot), [stats, plot]);

  return (
    <View className="gap-1" {...card.measured}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>{plot.title}</Heading>
        <Legend plot={plot} />
      </View>
      <Scrub onPoint={(touched) => onSelect(indexAt(touched - gutter, count, width))}>
        <View accessible role="img" aria-label={description}>
          <View
            aria-hidden
            className="relative"
            style={{ height: height + (LABEL_SIZE + 4) * scale }}
          >
            <Axes stats={stats} plot={plot} width={width} height={height} scale={scale} />
            <View
              className="absolute border-l border-outline opacity-50"
              style={{ left: x - 0.5, top: INSET, height: height - 2 * INSET }}
            />
            <View className="absolute" style={{ left: gutter }}>
              {drawings && (
                <drawings.Lines plot={plot} width={width} height={height} inset={INSET} />
              )}
            </View>
            {value !== null && (
              <View
                className={`absolute rounded-full ${isUnfinished ? "border-outline bg-surface" : "border-accent bg-accent"}`}
                style={{
                  left: x - MARKER / 2,
                  top: levelOf(value / plot.top, height) - MARKER / 2,
                  width: MARKER,
                  height: MARKER,
                  borderWidth: 3,
                }}
              />
            )}
          </View>
        </View>
      </Scrub>
    </View>
  );
}
