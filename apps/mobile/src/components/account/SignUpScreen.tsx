import { signUpRequest } from "@shiftpoints/contract";
import { useState } from "react";

import { session } from "../../data/session/appSession";
import { createSignUp } from "../../data/writes/account";
import { useT } from "../../strings/useT";
import { PrivacyLink } from "../common/account/PrivacyLink";
import type { RouteProps } from "../common/base/routes";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { Screen } from "../common/layout/Screen";
import { emailInput, nameInput, newPasswordInput } from "./credentialInputs";
import { useHeldInvite } from "./heldInvite";
import { InviteNotice } from "./InviteNotice";

export function SignUpScreen({ navigation }: RouteProps<"SignUp">) {
  const t = useT();
  const { form, control, submitWith, isBusy, error } = useApiForm(signUpRequest, {
    displayName: "",
    email: "",
    password: "",
  });
  const invite = useHeldInvite();
  const [signUp] = useState(() => createSignUp(session));
  const submit = submitWith((fields) => signUp({ ...fields, inviteCode: invite?.code }));

  return (
    <Screen title={t("account.createAccount")}>
      <InviteNotice />
      <FormField
        control={control}
        name="displayName"
        {...nameInput()}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormField
        control={control}
        name="email"
        {...emailInput()}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        {...newPasswordInput()}
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("account.signUp")} isBusy={isBusy} onPress={submit} />
      {/* An invite link opens this screen first, also for someone who has an account. */}
      {invite && (
        <Button
          kind="secondary"
          label={t("account.signIn")}
          onPress={() => navigation.popTo("SignIn")}
        />
      )}
      <PrivacyLink />
    </Screen>
  );
}
