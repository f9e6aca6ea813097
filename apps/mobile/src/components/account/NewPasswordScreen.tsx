import { Screen } from "../common/Screen";

export function NewPasswordScreen() {
  return <Screen title="NewPassword" />;
}
