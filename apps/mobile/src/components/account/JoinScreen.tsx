import { joinRequest } from "@shiftpoints/contract";
import { useEffect } from "react";

import { session } from "../../data/session/appSession";
import { joinCompany } from "../../data/writes/account";
import { useSignedIn } from "../../hooks/SessionContext";
import { useOutbox } from "../../hooks/useOutbox";
import { useServerFacts } from "../../hooks/useServerFacts";
import { useWrite } from "../../hooks/useWrite";
import { useT } from "../../strings/useT";
import { AccountActions } from "../common/account/AccountActions";
import type { RouteProps } from "../common/base/routes";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { Screen } from "../common/layout/Screen";
import { showToast } from "../common/sheet/Toast";
import { dropInvite, holdInvite, useHeldInvite } from "./heldInvite";
import { InviteNotice } from "./InviteNotice";

function RemovalNotice() {
  const t = useT();
  const flagged = useOutbox().refused.filter(({ refusal }) => refusal?.isFlagged);
  const count = new Set(flagged.map(({ taskId }) => taskId)).size;
  const { account } = useSignedIn();
  const { run, isBusy, error } = useWrite();

  async function checkAgain() {
    await session.checkAccount(account);
    if (session.state.getState().status === "withoutCompany") showToast(t("account.notRestored"));
  }

  return (
    <>
      <Banner tone="accent" message={t("account.removed")} />
      {count > 0 && <Banner tone="accent" message={t("outbox.managerHasWordOn", { count })} />}
      <Banner message={error} />
      <Button
        kind="secondary"
        label={t("account.checkAgain")}
        isBusy={isBusy}
        onPress={() => run(checkAgain)}
      />
    </>
  );
}

export function JoinScreen({ navigation }: RouteProps<"Join">) {
  const t = useT();
  const state = useSignedIn();
  const server = useServerFacts();
  const { form, control, submitWith, isBusy, error } = useApiForm(joinRequest, { code: "" });
  const submit = submitWith((values) => joinCompany(session, state, values));

  const invite = useHeldInvite();
  const heldCode = invite?.code;
  useEffect(() => {
    if (heldCode) form.setValue("code", heldCode);
  }, [heldCode, form]);
  useEffect(() => {
    if (!invite?.isAccepted) return;
    holdInvite({ ...invite, isAccepted: false });
    submit();
  });
  useEffect(
    () => session.state.subscribe(({ status }) => status !== "withoutCompany" && dropInvite()),
    [],
  );

  return (
    <Screen title={t("account.joinTitle")}>
      {state.status === "withoutCompany" && state.wasRemoved && <RemovalNotice />}
      {state.user.email === null && (
        <Banner tone="accent" message={t("slips.account.beforeJoining")} />
      )}
      <InviteNotice />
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
