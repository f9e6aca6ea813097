import type { ShownDay } from "@shiftpoints/pending-actions";
import { datesOfWeek, type LocalDate, weekdayOf } from "@shiftpoints/rules";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { CARD_SHADOW } from "../../theme/theme";
import { View } from "../common/base/View";
import { Swipe } from "../common/gesture/Swipe";
import { useLargeText } from "../common/text/useLargeText";
import { DayCell } from "./DayCell";

type Props = {
  start: LocalDate;
  days: readonly ShownDay[];
  /** Only the user's own days are marked. */
  isOwn: boolean;
  onOpen: (date: LocalDate) => void;
  onStep: (step: -1 | 1) => void;
};

// Narrower screens have no room for gutters beside seven targets of 48.
const ROOM_FOR_GUTTERS = 380;

export function WeekStrip({ start, days, isOwn, onOpen, onStep }: Props) {
  const today = useToday();
  const marks = useStore(useWorkspace().marks.store);
  const asRows = useLargeText();
  const isEdgeToEdge = useWindowDimensions().width < ROOM_FOR_GUTTERS && !asRows;
  const frame = isEdgeToEdge ? "border-y py-1" : "rounded-card border p-1";

  return (
    <View className={isEdgeToEdge ? "-mx-4" : "mx-0"}>
      <Swipe onStep={onStep}>
        <View
          style={CARD_SHADOW}
          className={`border-line bg-surface ${frame} ${asRows ? "flex-col" : "flex-row"}`}
        >
          {datesOfWeek(start).map((date) => {
            const day = days.find((each) => each.date === date);
            return (
              <DayCell
                // Keyed by weekday, so that a step to another week reuses the cells.
                key={weekdayOf(date)}
                isRow={asRows}
                date={date}
                today={today}
                day={day}
                marked={day?.tasks.filter((task) => marks[task.id]).length ?? 0}
                isChanged={isOwn && date in marks}
                onOpen={onOpen}
              />
            );
          })}
        </View>
      </Swipe>
    </View>
  );
}
