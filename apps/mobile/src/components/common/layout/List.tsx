import { type ReactElement, type ReactNode, useRef } from "react";
// biome-ignore lint/style/noRestrictedImports: the web has its own twin of this file
import { FlatList, type FlatListInstance } from "react-native";

import { View } from "../base/View";
import { PullControl } from "../gesture/PullControl";
import { SurroundingList } from "./ScrollTarget";

export type ListProps<Row> = {
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  draw: (row: Row) => ReactNode;
  /** The classes of the box around each row. */
  rowClass?: string;
  /** How many rows fill a phone's screen. The first frame draws no more. */
  firstRows: number;
  header?: ReactElement;
  footer?: ReactElement;
  pull?: { refreshing: boolean; onRefresh: () => void };
  testID?: string;
};

/** A list of any length, which mounts only the rows in and near the view. */
export function List<Row>(props: ListProps<Row>) {
  const { rows, keyOf, draw, rowClass, firstRows, header, footer, pull, testID } = props;
  const list = useRef<FlatListInstance>(null);
  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View className={rowClass}>{draw(item)}</View>}
      initialNumToRender={firstRows}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      testID={testID}
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={pull && <PullControl {...pull} />}
      ListHeaderComponent={<SurroundingList value={list}>{header}</SurroundingList>}
      ListFooterComponent={footer}
    />
  );
}
