import { nameChangeRequest } from "@shiftpoints/contract";

import { session } from "../../data/session/appSession";
import { changeAccount } from "../../data/writes/account";
import { useSignedIn } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { Screen } from "../common/Screen";
import { showToast } from "../common/Toast";
import { useApiForm } from "../common/useApiForm";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { nameInput } from "./credentialInputs";

export function ChangeNameScreen() {
  const { account, user } = useSignedIn();
  const { form, control, submitWith, isBusy, error } = useApiForm(nameChangeRequest, {
    displayName: user.displayName,
  });
  const { leaveSaved } = useLeaveGuard(form.formState.isDirty);
  const submit = submitWith(async (values) => {
    await changeAccount(session, account, values);
    showToast(t("people.name.done"));
    leaveSaved();
  });

  return (
    <Screen title={t("people.name.title")}>
      <FormField
        control={control}
        name="displayName"
        {...nameInput}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("people.save")} isBusy={isBusy} onPress={submit} />
    </Screen>
  );
}
