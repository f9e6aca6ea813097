import { passwordChangeRequest } from "@shiftpoints/contract";

import { changePassword } from "../../data/writes/account";
import { useSignedIn } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { showToast } from "../common/Toast";
import { useApiForm } from "../common/useApiForm";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { newPasswordInput, passwordInput } from "./credentialInputs";

export function ChangePasswordScreen() {
  const { account } = useSignedIn();
  const { form, control, submitWith, isBusy, error } = useApiForm(passwordChangeRequest, {
    password: "",
    newPassword: "",
  });
  const { leaveSaved } = useLeaveGuard(form.formState.isDirty);
  const submit = submitWith(async (values) => {
    await changePassword(account, values);
    showToast(t("people.password.done"));
    leaveSaved();
  });

  return (
    <Screen title={t("people.password.title")}>
      <Text tone="muted">{t("people.password.hint")}</Text>
      <FormField
        control={control}
        name="password"
        {...passwordInput}
        label={t("people.password.current")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormField
        control={control}
        name="newPassword"
        {...newPasswordInput}
        label={t("account.newPassword")}
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("people.save")} isBusy={isBusy} onPress={submit} />
    </Screen>
  );
}
