import KeyRound from "@lucide/icons/icons/key-round";
import MailCheck from "@lucide/icons/icons/mail-check";
import { LIMITS, resetRequest } from "@shiftpoints/contract";
import { useState } from "react";

import { session } from "../../data/session/appSession";
import { askForResetLink } from "../../data/writes/account";
import { useServerFacts } from "../../hooks/useServerFacts";
import { useT } from "../../strings/useT";
import { useAnnouncement } from "../common/base/useAnnouncement";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { emailInput } from "./credentialInputs";

/**
 * Asks for a reset link, or says whom to ask where the server sends no mail. `notice` says why a new
 * link is needed, until one is sent.
 */
export function ResetLinkForm({ notice }: { notice?: string }) {
  const t = useT();
  const { control, submitWith, isBusy, error } = useApiForm(resetRequest, { email: "" });
  const server = useServerFacts();
  const [sentTo, setSentTo] = useState<string>();
  useAnnouncement(sentTo && t("account.linkSent"));
  const submit = submitWith(async (values) => {
    await askForResetLink(session, values);
    setSentTo(values.email);
  });

  if (server?.sendsMail === false) {
    return (
      <>
        <Banner message={notice} />
        <EmptyState
          glyph={KeyRound}
          title={t("account.askManager")}
          hint={t("account.askManagerHint")}
        />
      </>
    );
  }
  if (sentTo) {
    return (
      <EmptyState
        glyph={MailCheck}
        title={t("account.linkSent")}
        hint={t("account.linkSentHint", { email: sentTo, most: LIMITS.resetMailsPerHour })}
      >
        <Button kind="quiet" label={t("account.notArrived")} onPress={() => setSentTo(undefined)} />
      </EmptyState>
    );
  }
  return (
    <>
      <Banner message={notice} />
      <FormField
        control={control}
        name="email"
        {...emailInput()}
        hint={t("account.resetHint")}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("account.sendLink")} isBusy={isBusy} onPress={submit} />
    </>
  );
}
