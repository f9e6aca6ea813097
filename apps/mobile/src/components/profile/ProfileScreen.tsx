import { Screen } from "../common/Screen";

export function ProfileScreen() {
  return <Screen title="Profile" />;
}
