import { t } from "../../strings/i18n";
import { Button } from "../common/Button";
import type { RouteProps } from "../common/routes";
import { Screen } from "../common/Screen";
import { ResetLinkForm } from "./ResetLinkForm";

export function ForgotPasswordScreen({ navigation }: RouteProps<"ForgotPassword">) {
  return (
    <Screen title={t("account.resetTitle")}>
      <ResetLinkForm />
      <Button
        kind="secondary"
        label={t("account.backToSignIn")}
        onPress={() => navigation.popTo("SignIn")}
      />
    </Screen>
  );
}
