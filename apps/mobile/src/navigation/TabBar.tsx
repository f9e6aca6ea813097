import CalendarDays from "@lucide/icons/icons/calendar-days";
import ChartLine from "@lucide/icons/icons/chart-line";
import CircleUser from "@lucide/icons/icons/circle-user";
import ClipboardList from "@lucide/icons/icons/clipboard-list";
import Users from "@lucide/icons/icons/users";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo } from "react";

import { type Glyph, Icon } from "../components/common/base/Icon";
import { Pressable } from "../components/common/base/Pressable";
import type { TabRoutes } from "../components/common/base/routes";
import { View } from "../components/common/base/View";
import { Text } from "../components/common/text/Text";
import { useTextScale } from "../components/common/text/textScale";
import { useT } from "../strings/useT";
import { CONTENT_WIDTH } from "../theme/theme";

export const TABS = [
  { name: "Week", glyph: CalendarDays },
  { name: "Today", glyph: ClipboardList },
  { name: "Performance", glyph: ChartLine },
  { name: "Team", glyph: Users },
  { name: "Profile", glyph: CircleUser },
] as const;

const LABEL_SIZE = 12;
// As in the systems' own tab bars, labels grow only so far: five must fit side by side.
const MOST_LABEL_SCALE = 1.25;

const BAR_MARK = "mb-1 h-1 w-8 rounded-b-sm";
const RAIL_MARK = "absolute left-0 top-4 h-8 w-1 rounded-r-sm";

export type Destination = keyof TabRoutes | "Rota" | "Routines" | "Reports";

type TabProps = {
  name: Destination;
  glyph: Glyph;
  isSelected: boolean;
  isRail?: boolean;
  onOpen: (name: Destination) => void;
};

export const TabButton = memo(function TabButton(props: TabProps) {
  const t = useT();
  const { name, glyph, isSelected, isRail, onOpen } = props;
  const fontSize = LABEL_SIZE * Math.min(useTextScale(), MOST_LABEL_SCALE);
  const label = t(`common.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onOpen(name)}
      className={`min-h-14 items-center gap-0.5 active:opacity-70 ${isRail ? "relative px-2 py-3" : "min-w-12 grow pb-1.5"}`}
    >
      <View
        className={`${isRail ? RAIL_MARK : BAR_MARK} ${isSelected ? "bg-accent" : "bg-transparent"}`}
      />
      <Icon glyph={glyph} size={24} color={isSelected ? "accent-ink" : "muted"} />
      <Text
        variant={isSelected ? "tag" : "caption"}
        tone={isSelected ? "accent" : "muted"}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize + 4 }}
      >
        {label}
      </Text>
    </Pressable>
  );
});

/** Along the bottom of a window that is too narrow for the rail. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selected = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      testID="tabs"
      className="border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className={`flex-row ${CONTENT_WIDTH}`}>
        {TABS.filter(({ name }) => state.routeNames.includes(name)).map((tab) => (
          <TabButton
            key={tab.name}
            {...tab}
            isSelected={tab.name === selected}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}
