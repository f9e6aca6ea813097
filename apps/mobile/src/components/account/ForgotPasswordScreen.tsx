import { Screen } from "../common/Screen";

export function ForgotPasswordScreen() {
  return <Screen title="ForgotPassword" />;
}
