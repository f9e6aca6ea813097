import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { Button } from "../common/control/Button";
import { Screen } from "../common/layout/Screen";
import { ResetLinkForm } from "./ResetLinkForm";

export function ForgotPasswordScreen({ navigation }: RouteProps<"ForgotPassword">) {
  const t = useT();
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
