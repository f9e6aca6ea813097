import { nameChangeRequest } from "@shiftpoints/contract";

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
import { nameInput } from "./credentialInputs";

export function ChangeNameScreen() {
  const t = useT();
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
        {...nameInput()}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("people.save")} isBusy={isBusy} onPress={submit} />
    </Screen>
  );
}
