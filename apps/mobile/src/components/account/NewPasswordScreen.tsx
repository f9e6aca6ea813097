import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { Screen } from "../common/layout/Screen";
import { Text } from "../common/text/Text";
import { newPasswordInput } from "./credentialInputs";
import { ResetLinkForm } from "./ResetLinkForm";
import { useNewPassword } from "./useNewPassword";

function NewPassword({ token }: { token: string }) {
  const t = useT();
  const { control, submit, isBusy, error, isChecked, linkFault, signedInAs, toSignIn } =
    useNewPassword(token);
  if (!isChecked) {
    return (
      <Screen title={t("account.resetTitle")}>
        <Text tone="muted">{t("account.checkingLink")}</Text>
      </Screen>
    );
  }
  return (
    <Screen title={t("account.resetTitle")}>
      {linkFault ? (
        <ResetLinkForm notice={linkFault} />
      ) : (
        <>
          {signedInAs ? (
            <Text tone="muted">{t("account.signsOut", { email: signedInAs })}</Text>
          ) : null}
          <FormField
            control={control}
            name="password"
            {...newPasswordInput()}
            label={t("account.newPassword")}
            onSubmitEditing={submit}
          />
          <Banner message={error} />
          <Button label={t("account.savePassword")} isBusy={isBusy} onPress={submit} />
        </>
      )}
      {!signedInAs && (
        <Button kind="secondary" label={t("account.backToSignIn")} onPress={toSignIn} />
      )}
    </Screen>
  );
}

export function NewPasswordScreen({ route }: RouteProps<"NewPassword">) {
  const token = route.params?.token ?? "";
  return <NewPassword key={token} token={token} />;
}
