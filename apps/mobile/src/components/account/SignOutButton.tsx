import { session } from "../../data/session/appSession";
import { useSignedIn } from "../../hooks/SessionContext";
import { useOutbox } from "../../hooks/useOutbox";
import { useWrite } from "../../hooks/useWrite";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { confirm } from "../common/ConfirmSheet";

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
