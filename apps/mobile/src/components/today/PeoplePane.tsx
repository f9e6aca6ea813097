import type { LocalDate } from "@shiftpoints/rules";
import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "../../strings/i18n";
import { View } from "../common/base/View";
import { BoardLine } from "./BoardLine";
import { keyOfRow } from "./boardRows";
import type { TodayState } from "./useTodayScreen";

const COLUMN_WIDTH = 312;

/** At a desk the people stand beside what needs the manager, however much that is. */
export function PeoplePane({ date, state }: { date: LocalDate; state: TodayState }) {
  const { top, right } = useSafeAreaInsets();
  if (state.paneRows.length === 0) return null;
  return (
    <View
      role="complementary"
      aria-label={t("board.people")}
      className="border-l border-line bg-ground"
      style={{
        width: state.paneColumns * COLUMN_WIDTH + right,
        paddingTop: top,
        paddingRight: right,
      }}
    >
      <FlatList
        data={state.paneRows}
        keyExtractor={keyOfRow}
        renderItem={({ item }) => (
          <View className="px-4 pb-1.5">
            <BoardLine row={item} date={date} state={state} />
          </View>
        )}
        contentContainerStyle={{ paddingVertical: 8 }}
      />
    </View>
  );
}
