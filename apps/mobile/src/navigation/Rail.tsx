import CalendarRange from "@lucide/icons/icons/calendar-range";
import ChartColumn from "@lucide/icons/icons/chart-column";
import Repeat from "@lucide/icons/icons/repeat";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { View } from "../components/common/base/View";
import { Scroll } from "../components/common/layout/Scroll";
import { useHasRail } from "../components/common/layout/width";
import { navigationRef } from "./navigationRef";
import { type Destination, TABS, TabButton } from "./TabBar";

const TOOLS = [
  { name: "Rota", glyph: CalendarRange },
  { name: "Routines", glyph: Repeat },
  { name: "Reports", glyph: ChartColumn },
] as const;

const FOR_EMPLOYEES = TABS.filter(({ name }) => name !== "Today" && name !== "Team");
// Profile stays last.
const FOR_THOSE_IN_CHARGE = [...TABS.slice(0, -1), ...TOOLS, ...TABS.slice(-1)];

const isTool = (name: string): name is (typeof TOOLS)[number]["name"] =>
  TOOLS.some((tool) => tool.name === name);

function open(name: Destination) {
  if (isTool(name)) navigationRef.navigate(name, undefined, { pop: true, merge: true });
  else navigationRef.navigate("Tabs", { screen: name }, { pop: true });
}

const useMarked = create<{ name?: string }>(() => ({}));

/** Marks the tool or tab from which the screen in front was reached. */
export function markRail() {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const tool = routes.filter(({ name }) => isTool(name)).at(-1);
  const tabs = routes.find(({ name }) => name === "Tabs")?.state;
  useMarked.setState({ name: (tool ?? tabs?.routes[tabs.index ?? 0])?.name });
}

/** At a desk it takes the tab bar's place, and stands beside every screen. */
export function Rail({ isInCharge }: { isInCharge: boolean }) {
  const hasRail = useHasRail();
  // Without a rail, a change of tab draws nothing here.
  const marked = useMarked(({ name }) => hasRail && name);
  const { top, left } = useSafeAreaInsets();
  if (!hasRail) return null;
  return (
    <View
      role="navigation"
      testID="tabs"
      className="border-r border-line bg-surface"
      style={{ paddingTop: top, paddingLeft: left }}
    >
      <Scroll fitsContent>
        <View role="tablist" className="min-w-24 pt-2">
          {(isInCharge ? FOR_THOSE_IN_CHARGE : FOR_EMPLOYEES).map((tab) => (
            <TabButton
              key={tab.name}
              {...tab}
              isRail
              isSelected={tab.name === marked}
              onOpen={open}
            />
          ))}
        </View>
      </Scroll>
    </View>
  );
}
