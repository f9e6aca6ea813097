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
  const { oversight, demotions, opensOnTeam } = useAtWork();
  const { isInCharge } = oversight;
  const charge = `charge ${demotions}`;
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
      {isInCharge && <Tab.Screen navigationKey={charge} name="Today" component={TodayScreen} />}
      <Tab.Screen name="Performance" component={PerformanceScreen} />
      {isInCharge && <Tab.Screen navigationKey={charge} name="Team" component={TeamScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
