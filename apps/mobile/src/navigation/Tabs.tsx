import { CrashGuard } from "../components/common/layout/CrashGuard";
import { useHasRail } from "../components/common/layout/width";
import { OwnWeekScreen } from "../components/week/WeekScreen";
import { useAtWork } from "../hooks/SessionContext";
import { laterScreen, managerScreen } from "./lazyScreens";
import { Tab } from "./navigators";
import { TabBar } from "./TabBar";

const PerformanceScreen = laterScreen((screens) => screens.PerformanceScreen);
const ProfileScreen = laterScreen((screens) => screens.ProfileScreen);
const TeamScreen = managerScreen((screens) => screens.TeamScreen);
const TodayScreen = managerScreen((screens) => screens.TodayScreen);

export function Tabs() {
  const { membership, opensOnTeam } = useAtWork();
  const isManager = membership.role === "manager";
  const hasRail = useHasRail();
  return (
    <Tab.Navigator
      initialRouteName={opensOnTeam ? "Team" : "Week"}
      tabBar={(props) => (hasRail ? null : <TabBar {...props} />)}
      screenLayout={({ route, children }) => (
        <CrashGuard screen={route.name}>{children}</CrashGuard>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Week" component={OwnWeekScreen} />
      {isManager && <Tab.Screen name="Today" component={TodayScreen} />}
      <Tab.Screen name="Performance" component={PerformanceScreen} />
      {isManager && <Tab.Screen name="Team" component={TeamScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
