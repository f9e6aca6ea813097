import type { Target } from "../device/trayNotice";
import { navigationRef } from "./navigationRef";

function navigateTo(target: Target) {
  if (target.screen === "Task") navigationRef.navigate("Task", { id: target.id });
  else if (target.screen === "Day") navigationRef.navigate("Day", { date: target.date });
  else if (target.screen === "Week" || target.screen === "Today")
    navigationRef.navigate("Tabs", { screen: target.screen }, { pop: true });
  else {
    const params = { period: "week", date: target.week } as const;
    navigationRef.navigate("Tabs", { screen: "Performance", params }, { pop: true });
  }
}

/** A tap may have started the app, and then comes before there is anything to navigate. */
export function openTarget(target: Target) {
  if (navigationRef.isReady()) return navigateTo(target);
  const stop = navigationRef.addListener("ready", () => {
    stop();
    navigateTo(target);
  });
}
