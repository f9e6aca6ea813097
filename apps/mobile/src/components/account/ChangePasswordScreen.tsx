import { passwordChangeRequest } from "@shiftpoints/contract";
import { useState } from "react";

import { createPasswordChange } from "../../data/writes/account";
import { useSignedIn } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { useLeaveGuard } from "../common/form/useLeaveGuard";
import { Screen } from "../common/layout/Screen";
import { showToast } from "../common/sheet/Toast";
import { Text } from "../common/text/Text";
import { newPasswordInput, passwordInput } from "./credentialInputs";

export function ChangePasswordScreen() {
  const t = useT();
  const { account } = useSignedIn();
  const { form, control, submitWith, isBusy, error } = useApiForm(passwordChangeRequest, {
    password: "",
    newPassword: "",
  });
  const { leaveSaved } = useLeaveGuard(form.formState.isDirty);
  const [changePassword] = useState(() => createPasswordChange(account));
  const submit = submitWith(async (values) => {
    await changePassword(values);
    showToast(t("people.password.done"));
    leaveSaved();
  });

  return (
    <Screen title={t("people.password.title")}>
      <Text tone="muted">{t("people.password.hint")}</Text>
      <FormField
        control={control}
        name="password"
        {...passwordInput()}
        label={t("people.password.current")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormField
        control={control}
        name="newPassword"
        {...newPasswordInput()}
        label={t("account.newPassword")}
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("people.save")} isBusy={isBusy} onPress={submit} />
    </Screen>
  );
}
