import { Screen } from "../common/Screen";

export function NotificationSettingsScreen() {
  return <Screen title="NotificationSettings" />;
}
