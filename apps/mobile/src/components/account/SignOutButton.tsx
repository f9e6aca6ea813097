import { useWrite } from "../../queries/useWrite";
import { session } from "../../session/appSession";
import { useSignedIn } from "../../session/SessionContext";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { confirm } from "../common/ConfirmSheet";
import { useOutbox } from "../outbox/useOutbox";

export function SignOutButton() {
  const { account } = useSignedIn();
  const count = useOutbox().waiting.length;
  const { run, error } = useWrite();

  async function signOut() {
    const message = count > 0 ? t("account.signOutWarning", { count }) : undefined;
    if (await confirm({ title: t("account.signOutQuestion"), message })) {
      await run(() => session.signOut(account));
    }
  }

  return (
    <>
      <Banner message={error} />
      <Button kind="secondary" label={t("account.signOut")} onPress={signOut} />
    </>
  );
}
