import { Screen } from "../common/Screen";

export function PerformanceScreen() {
  return <Screen title="Performance" />;
}
