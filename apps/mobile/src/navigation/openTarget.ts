import type { Target } from "../device/trayNotice";
import { navigationRef } from "./navigationRef";

function navigateTo(target: Target) {
  if (target.screen === "Task") navigationRef.navigate("Task", { id: target.id });
  else if (target.screen === "Day") navigationRef.navigate("Day", { date: target.date });
  else if (target.screen === "MyProblems") navigationRef.navigate("MyProblems");
  else if (target.screen === "Week" || target.screen === "Today")
    navigationRef.navigate("Tabs", { screen: target.screen }, { pop: true });
  else {
    const params = { period: "week", date: target.week } as const;
    navigationRef.navigate("Tabs", { screen: "Performance", params }, { pop: true });
  }
}

/** What started the app comes before there is anything to navigate. */
export function whenNavigable(navigate: () => void) {
  if (navigationRef.isReady()) return navigate();
  const stop = navigationRef.addListener("ready", () => {
    stop();
    navigate();
  });
}

export const openTarget = (target: Target) => whenNavigable(() => navigateTo(target));
