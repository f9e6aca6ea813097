import CalendarDays from "@lucide/icons/icons/calendar-days";
import ChartLine from "@lucide/icons/icons/chart-line";
import CircleUser from "@lucide/icons/icons/circle-user";
import ClipboardList from "@lucide/icons/icons/clipboard-list";
import Users from "@lucide/icons/icons/users";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo } from "react";

import { Icon } from "../components/common/base/Icon";
import { Pressable } from "../components/common/base/Pressable";
import { View } from "../components/common/base/View";
import { Text } from "../components/common/text/Text";
import { useTextScale } from "../components/common/text/textScale";
import { t } from "../strings/i18n";
import { CONTENT_WIDTH } from "../theme/theme";

const TABS = [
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

type TabProps = (typeof TABS)[number] &
  Pick<BottomTabBarProps, "navigation"> & { isSelected: boolean; isRail: boolean };

const Tab = memo(function Tab({ name, glyph, isSelected, isRail, navigation }: TabProps) {
  const fontSize = LABEL_SIZE * Math.min(useTextScale(), MOST_LABEL_SCALE);
  const label = t(`common.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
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

/** Along the bottom, or as a rail down the left. */
export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }) {
  const selected = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      testID="tabs"
      className={`border-line bg-surface ${isRail ? "border-r" : "border-t"}`}
      style={
        isRail
          ? { paddingTop: insets.top, paddingLeft: insets.left }
          : { paddingBottom: insets.bottom }
      }
    >
      <View
        role="tablist"
        className={isRail ? "min-w-24 flex-col pt-2" : `flex-row ${CONTENT_WIDTH}`}
      >
        {TABS.filter(({ name }) => state.routeNames.includes(name)).map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            isSelected={tab.name === selected}
            isRail={isRail}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
