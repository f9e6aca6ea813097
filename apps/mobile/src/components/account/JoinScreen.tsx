import { joinRequest } from "@shiftpoints/contract";
import { useEffect } from "react";

import { session } from "../../data/session/appSession";
import { joinCompany } from "../../data/writes/account";
import { useSignedIn } from "../../hooks/SessionContext";
import { useOutbox } from "../../hooks/useOutbox";
import { useServerFacts } from "../../hooks/useServerFacts";
import { t } from "../../strings/i18n";
import { AccountActions } from "../common/account/AccountActions";
import type { RouteProps } from "../common/base/routes";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { Screen } from "../common/layout/Screen";
import { dropInvite, useHeldInvite } from "./heldInvite";

function RemovalNotice() {
  const flagged = useOutbox().refused.filter(({ refusal }) => refusal?.isFlagged);
  const count = new Set(flagged.map(({ taskId }) => taskId)).size;
  return (
    <>
      <Banner tone="accent" message={t("account.removed")} />
      {count > 0 && <Banner tone="accent" message={t("outbox.managerHasWordOn", { count })} />}
    </>
  );
}

export function JoinScreen({ navigation }: RouteProps<"Join">) {
  const state = useSignedIn();
  const server = useServerFacts();
  const { form, control, submitWith, isBusy, error } = useApiForm(joinRequest, { code: "" });
  const submit = submitWith((values) => joinCompany(session, state, values));

  const invite = useHeldInvite();
  useEffect(() => {
    if (!invite) return;
    dropInvite();
    form.setValue("code", invite.code);
    if (invite.isAccepted) submit();
  });

  return (
    <Screen title={t("account.joinTitle")}>
      {state.status === "withoutCompany" && state.wasRemoved && <RemovalNotice />}
      <FormField
        control={control}
        name="code"
        label={t("account.inviteCode")}
        hint={t("account.joinHint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("account.join")} isBusy={isBusy} onPress={submit} />
      {server?.takesNewCompanies !== false && (
        <Button
          kind="secondary"
          label={t("account.createCompany")}
          onPress={() => navigation.navigate("CreateCompany")}
        />
      )}
      <AccountActions />
    </Screen>
  );
}
