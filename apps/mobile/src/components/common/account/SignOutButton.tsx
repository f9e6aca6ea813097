import { unsentWarnings } from "../../../data/queue/kinds";
import { session } from "../../../data/session/appSession";
import { useSignedIn } from "../../../hooks/SessionContext";
import { useDrafts, useOutbox, useSendByDate } from "../../../hooks/useOutbox";
import { useProofDrafts } from "../../../hooks/useProofDrafts";
import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { confirm } from "../sheet/ConfirmSheet";

export function SignOutButton() {
  const t = useT();
  const { account, user } = useSignedIn();
  const { waiting } = useOutbox();
  const sendBy = useSendByDate(waiting);
  const drafts = useDrafts();
  const { tasks, problems } = useProofDrafts();
  const { run, error } = useWrite();

  async function signOut() {
    const titles = drafts.map(({ title }) =>
      title === null ? t("outbox.someTask") : t("outbox.aboutTask", { title }),
    );
    const halfDone = tasks.map(({ task: { title } }) => t("outbox.aboutTask", { title }));
    const warnings = [
      user.email === null && t("slips.account.signOutWarning"),
      ...unsentWarnings(waiting, "signOut"),
      sendBy && t("outbox.lastDateAtSignOut", { date: sendBy }),
      drafts.length > 0 &&
        t("outbox.draftsAtSignOut", { count: drafts.length, titles: titles.join(", ") }),
      tasks.length > 0 && t("unsent.answersAtSignOut", { titles: halfDone.join(", ") }),
      problems.length > 0 && t("unsent.problemDraftsAtSignOut", { count: problems.length }),
    ];
    const message = warnings.filter(Boolean).join("\n\n");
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
