// The only file that imports the chart library. Load it through `useDrawings`, never directly.
import { memo } from "react";

import { usePalette } from "../../../theme/theme";
import { G, Svg } from "../../common/base/shapes";
import { type Plot, STROKES, type Stroke, secondLineOf, type Values } from "./plot";
import { VictoryBar, VictoryLine, VictoryScatter } from "./victory";

type Size = { width: number; height: number };
type Datum = { x: number; y: number | null };

const MOST_POINTS_DOTTED = 14;

const dataOf = (values: Values): Datum[] => values.map((y, x) => ({ x, y }));

/** A value between two gaps has no line, so only a dot can show it. */
const isAlone = (values: Values, { x }: Datum) =>
  (values[x - 1] ?? null) === null && (values[x + 1] ?? null) === null;

type LinesProps = Size & { plot: Plot; inset: number };

export const Lines = memo(function Lines({ plot, width, height, inset }: LinesProps) {
  const palette = usePalette();
  const { values, finished } = plot;
  const second = secondLineOf(plot);
  const x: [number, number] = [-0.5, values.length - 0.5];
  const y: [number, number] = [0, plot.top];
  const frame = {
    standalone: false,
    width,
    height,
    domain: { x, y },
    padding: { top: inset, bottom: inset },
    // Victory's own group would clip a line at 0% or 100% to half its width.
    groupComponent: <G />,
  };

  const line = (data: Datum[], stroke: Stroke) => (
    <VictoryLine
      {...frame}
      data={data}
      style={{
        data: {
          stroke: palette[stroke.color],
          strokeWidth: stroke.width,
          strokeOpacity: stroke.opacity ?? 1,
          strokeDasharray: stroke.dashes ?? "none",
          strokeLinecap: "round",
          strokeLinejoin: "round",
        },
      }}
    />
  );

  function dots(of: Values, { color, width: weight, opacity = 1 }: Stroke, isEach = false) {
    const data = dataOf(of).filter((datum) => datum.y !== null && (isEach || isAlone(of, datum)));
    const style = { data: { fill: palette[color], opacity } };
    return (
      data.length > 0 && <VictoryScatter {...frame} data={data} size={weight + 1} style={style} />
    );
  }

  const current = dataOf(finished);
  const unfinished = dataOf(plot.unfinished).filter((datum) => datum.y !== null);
  const hollow = { data: { fill: palette.surface, stroke: palette.outline, strokeWidth: 2 } };
  return (
    <Svg width={width} height={height}>
      {second && line(dataOf(second.values), second.stroke)}
      {second && dots(second.values, second.stroke)}
      {line(plot.isLastRunning ? current.slice(0, -1) : current, STROKES.current)}
      {plot.isLastRunning && line(current.slice(-2), STROKES.running)}
      {dots(finished, STROKES.current, values.length <= MOST_POINTS_DOTTED)}
      {unfinished.length > 0 && (
        <VictoryScatter {...frame} data={unfinished} size={4} style={hollow} />
      )}
    </Svg>
  );
});

type BarProps = Size & { completed: number; missed: number; length: number; longest: number };

/** Three bars from the same start, each over the longer one before it. */
export const Bar = memo(function Bar(props: BarProps) {
  const { completed, missed, length, longest, width, height } = props;
  const { success, danger, line } = usePalette();
  // The smallest count still shows as a dot.
  const shown = (count: number) => Math.max(count, (longest * height) / width);
  const data = [
    { x: 0, y: shown(length), fill: line },
    ...(missed > 0 ? [{ x: 0, y: shown(completed + missed), fill: danger }] : []),
    ...(completed > 0 ? [{ x: 0, y: shown(completed), fill: success }] : []),
  ];
  return (
    <Svg width={width} height={height}>
      <VictoryBar
        horizontal
        standalone={false}
        width={width}
        height={height}
        padding={0}
        domain={{ x: [-1, 1], y: [0, longest] }}
        data={data}
        barWidth={height}
        cornerRadius={{ top: height / 2, bottom: height / 2 }}
        style={{ data: { fill: ({ datum }) => datum.fill } }}
      />
    </Svg>
  );
});
