import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import { type LocalDate, lastDayOf, PERIODS, type Period } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { dateOrElse, type TabRoutes } from "../common/base/routes";

/** The period on the screen: the one last chosen, unless a link or an arrow has named another. */
export function useShownPeriod() {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, "Performance">>();
  const { params } = useRoute<RouteProp<TabRoutes, "Performance">>();
  const { chosenPeriod } = useWorkspace();
  const today = useToday();
  const lastChosen = useStore(chosenPeriod.store);
  const period = PERIODS.find((each) => each === params?.period) ?? lastChosen;
  const lastDay = lastDayOf(period, today, dateOrElse(params?.date, today));

  return {
    period,
    /** The last day of a week or month that has ended. */
    endedOn: lastDay < today ? lastDay : undefined,

    choose(chosen: Period) {
      chosenPeriod.set(chosen);
      if (params?.period || params?.date)
        navigation.setParams({ period: undefined, date: undefined });
    },

    stepTo(date: LocalDate) {
      const hasEnded = lastDayOf(period, today, date) < today;
      navigation.setParams({ period, date: hasEnded ? date : undefined });
    },
  };
}
