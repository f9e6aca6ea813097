import type { LocalDate } from "@shiftpoints/rules";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { List } from "../common/layout/List";
import { BoardLine } from "./BoardLine";
import { keyOfRow } from "./boardRows";
import type { TodayState } from "./useTodayScreen";

const COLUMN_WIDTH = 312;
const MARGIN = <View className="h-2" />;

/** At a desk the people stand beside what needs the manager, however much that is. */
export function PeoplePane({ date, state }: { date: LocalDate; state: TodayState }) {
  const t = useT();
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
      <List
        rows={state.paneRows}
        keyOf={keyOfRow}
        draw={(row) => <BoardLine row={row} date={date} state={state} />}
        rowClass="px-4 pb-1.5"
        firstRows={10}
        header={MARGIN}
        footer={MARGIN}
      />
    </View>
  );
}
