import { emailChangeRequest } from "@shiftpoints/contract";
import { useState } from "react";

import { session } from "../../data/session/appSession";
import { changeAccount } from "../../data/writes/account";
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
import { emailInput, newPasswordInput, passwordInput } from "./credentialInputs";

/** Someone who was added by name sets her first address here, and a password with it. */
export function ChangeEmailScreen() {
  const t = useT();
  const { account, user } = useSignedIn();
  const [isFirst] = useState(user.email === null);
  const { form, control, submitWith, isBusy, error } = useApiForm(emailChangeRequest, {
    email: user.email ?? "",
    password: "",
  });
  const { leaveSaved } = useLeaveGuard(form.formState.isDirty);
  const submit = submitWith(async (values) => {
    await changeAccount(session, account, values);
    showToast(t(isFirst ? "slips.account.added" : "people.email.done"));
    leaveSaved();
  });

  return (
    <Screen title={t(isFirst ? "slips.account.add" : "people.email.title")}>
      {isFirst && <Text tone="muted">{t("slips.account.addHint")}</Text>}
      <FormField
        control={control}
        name="email"
        {...emailInput()}
        hint={t("people.email.hint")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        {...(isFirst ? newPasswordInput() : passwordInput())}
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("people.save")} isBusy={isBusy} onPress={submit} />
    </Screen>
  );
}
