import RefreshCw from "@lucide/icons/icons/refresh-cw";
import { chunk } from "es-toolkit/array";
import { Fragment, type ReactElement, type ReactNode } from "react";

import { causeOf, Unreachable } from "../../../data/http/apiError";
import type { Live } from "../../../hooks/useResource";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { List } from "../layout/List";
import { ScreenFrame, type ScreenProps } from "../layout/Screen";
import { useContentWidth } from "../layout/width";
import { Text } from "../text/Text";
import { useLargeText } from "../text/useLargeText";
import { Freshness } from "./Freshness";
import { NotLoaded } from "./NotLoaded";
import { usePull } from "./usePull";

type Rows<Row> = {
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  draw: (row: Row) => ReactElement;
  /** How many rows stand side by side. */
  columns?: number;
  /** How many rows fill a phone's screen, where that is fewer than six. */
  firstRows?: number;
};

type Props<Data, Row> = Pick<ScreenProps, "title" | "footer" | "usesWidth"> & {
  live: Live<Data>;
  /** Tells apart views of one resource, such as the days of a week. */
  subject?: string;
  notDownloaded?: string;
  /** Shown with or without data. */
  top?: ReactNode;
  /** Shown once there is data. */
  children?: ReactNode;
  /** A list of any length after the children. */
  list?: Rows<Row>;
  /** After the list. */
  bottom?: ReactNode;
};

/** The list's rows as lines across the screen, of one row each or of several side by side. */
function linesOf<Row>(list: Rows<Row> | undefined, width: string) {
  if (!list) return { rows: [], keyOf: String, draw: () => null };
  const { rows, keyOf, draw, columns = 1 } = list;
  const drawCell = (row: Row) =>
    columns > 1 ? (
      <View key={keyOf(row)} className="px-1" style={{ width: `${100 / columns}%` }}>
        {draw(row)}
      </View>
    ) : (
      <Fragment key={keyOf(row)}>{draw(row)}</Fragment>
    );
  return {
    rows: chunk(rows, columns),
    keyOf: (line: Row[]) => line.map(keyOf).join(),
    draw: (line: Row[]) => line.map(drawCell),
    rowClass: `${columns > 1 ? "flex-row px-3 pb-2" : "flex-col px-4 pb-1.5"} ${width}`,
  };
}

/** A screen of server data: pull to refresh, a Refresh button, how fresh it is, and why not. */
export function RefreshScreen<Data, Row>(props: Props<Data, Row>) {
  const t = useT();
  const { title, footer, usesWidth, live, subject = live.key, top, children, list } = props;
  const width = useContentWidth(usesWidth);
  const isCramped = useLargeText();
  const pull = usePull(live.pull, subject);

  const freshness = <Freshness fetchedAt={live.fetchedAt} pull={pull} />;
  const refreshButton = (
    <Button
      kind="quiet"
      glyph={RefreshCw}
      label={t("refresh.action")}
      isBusy={pull.isRunning}
      onPress={pull.start}
    />
  );
  const hasData = live.data !== undefined;

  // With large text these scroll away, or the header would fill the screen.
  const header = isCramped ? {} : { subtitle: freshness, action: refreshButton };
  return (
    <ScreenFrame title={title} footer={footer} usesWidth={usesWidth} {...header}>
      <List<Row[]>
        {...linesOf(hasData ? list : undefined, width)}
        firstRows={list?.firstRows ?? 6}
        testID="refreshable"
        pull={{ refreshing: pull.isHeldOpen, onRefresh: pull.startByGesture }}
        footer={<View className={`px-4 pb-4 ${width}`}>{props.bottom}</View>}
        header={
          <View className={`gap-3 px-4 pb-3 pt-1 ${width}`}>
            {isCramped && (
              <View className="items-start">
                {freshness}
                {refreshButton}
              </View>
            )}
            {hasData && live.error ? (
              <Text
                variant="small"
                tone={live.error instanceof Unreachable ? "muted" : "danger"}
                role="alert"
              >
                {t("refresh.failed", { cause: causeOf(live.error) })}
              </Text>
            ) : null}
            {top}
            {hasData ? (
              children
            ) : (
              <NotLoaded
                error={live.error}
                notDownloaded={props.notDownloaded}
                onRetry={pull.start}
              />
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}
