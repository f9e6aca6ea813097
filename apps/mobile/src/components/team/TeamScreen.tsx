import { Screen } from "../common/Screen";

export function TeamScreen() {
  return <Screen title="Team" />;
}
