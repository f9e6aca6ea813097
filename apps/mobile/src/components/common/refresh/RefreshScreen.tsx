import { useNavigation } from "@react-navigation/native";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactElement, type ReactNode, useDeferredValue, useMemo } from "react";
import { FlatList } from "react-native";

import { causeOf, Unreachable } from "../../../data/http/apiError";
import type { Live } from "../../../hooks/useResource";
import { t } from "../../../strings/i18n";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { PullControl } from "../gesture/PullControl";
import { ScreenFrame, type ScreenProps } from "../layout/Screen";
import { useContentWidth } from "../layout/width";
import { Text } from "../text/Text";
import { useLargeText } from "../text/useLargeText";
import { Freshness } from "./Freshness";
import { NotLoaded } from "./NotLoaded";
import { usePull } from "./usePull";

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
  list?: {
    rows: readonly Row[];
    keyOf: (row: Row) => string;
    draw: (row: Row) => ReactElement;
    /** How many rows stand side by side. */
    columns?: number;
  };
  /** After the list. */
  bottom?: ReactNode;
};

const ROW_OF_COLUMNS = {
  width: "100%",
  maxWidth: 1440,
  alignSelf: "center",
  paddingHorizontal: 12,
} as const;

function Content<Data, Row>(props: Props<Data, Row>) {
  const { title, footer, usesWidth, live, subject = live.key, top, children, list } = props;
  const width = useContentWidth(usesWidth);
  const columns = list?.columns ?? 1;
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
      <FlatList
        key={columns}
        numColumns={columns}
        columnWrapperStyle={columns > 1 ? ROW_OF_COLUMNS : undefined}
        data={hasData ? list?.rows : undefined}
        keyExtractor={list?.keyOf}
        renderItem={({ item }) =>
          columns > 1 ? (
            <View className="px-1 pb-2" style={{ width: `${100 / columns}%` }}>
              {list?.draw(item)}
            </View>
          ) : (
            <View className={`px-4 pb-1.5 ${width}`}>{list?.draw(item)}</View>
          )
        }
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        testID="refreshable"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: 16 }}
        refreshControl={
          <PullControl refreshing={pull.isHeldOpen} onRefresh={pull.startByGesture} />
        }
        ListFooterComponent={
          props.bottom ? <View className={`px-4 ${width}`}>{props.bottom}</View> : undefined
        }
        ListHeaderComponent={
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

/** A screen of server data: pull to refresh, a Refresh button, how fresh it is, and why not. */
export function RefreshScreen<Data, Row>(props: Props<Data, Row>) {
  // Screens behind the one in front stay mounted. They catch up after it has been painted.
  const deferred = useDeferredValue(props);
  const shown = useNavigation().isFocused() ? props : deferred;
  return useMemo(() => <Content {...shown} />, [shown]);
}
