import { accountDeletionBody } from "@shiftpoints/contract";

import { session } from "../../data/session/appSession";
import { deleteAccount } from "../../data/writes/account";
import { standingOf } from "../../data/writes/departure";
import { teamResource } from "../../data/writes/team";
import { useAtWork, useSignedIn } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import { UnsentWorkWarning } from "../common/account/UnsentWorkWarning";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { Screen } from "../common/layout/Screen";
import { confirm } from "../common/sheet/ConfirmSheet";
import { Text } from "../common/text/Text";
import { passwordInput } from "./credentialInputs";

/** The server refuses the last manager of a team. This says so before the password is typed. */
function ManagerWarning() {
  const t = useT();
  const { user } = useAtWork();
  const team = useResource(teamResource, "always").data;
  const standing = team && standingOf(team.members, user.id);
  return standing && <Banner tone="accent" message={t(`people.standing.${standing}`)} />;
}

export function DeleteAccountScreen() {
  const t = useT();
  const state = useSignedIn();
  const role = state.status === "atWork" ? state.membership.role : undefined;
  const hasPassword = state.user.email !== null;
  const { control, submitWith, isBusy, error } = useApiForm(accountDeletionBody, {
    password: hasPassword ? "" : undefined,
  });

  const submit = submitWith(async (values) => {
    const title = t("people.deletion.question", {
      email: state.user.email ?? state.user.displayName,
    });
    if (!(await confirm({ title, message: t("people.deletion.final") }))) return;
    await deleteAccount(session, state.account, values);
  });

  return (
    <Screen title={t("people.deletion.title")}>
      <Text>{t("people.deletion.removed")}</Text>
      <Text tone="muted">{t(role ? "people.deletion.leaves" : "people.deletion.kept")}</Text>
      {role === "manager" && <ManagerWarning />}
      <UnsentWorkWarning />
      {hasPassword && (
        <FormField
          control={control}
          name="password"
          {...passwordInput()}
          onSubmitEditing={submit}
        />
      )}
      <Banner message={error} />
      <Button kind="danger" label={t("people.deletion.title")} isBusy={isBusy} onPress={submit} />
    </Screen>
  );
}
