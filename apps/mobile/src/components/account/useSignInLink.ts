import { useNavigation } from "@react-navigation/native";
import type { LinkOwner } from "@shiftpoints/contract";
import { pickLanguage } from "@shiftpoints/i18n";
import { isWaiting } from "@shiftpoints/pending-actions";
import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { isRefusal } from "../../data/http/apiError";
import { session } from "../../data/session/appSession";
import { readLinkOwner, signInByLink } from "../../data/writes/account";
import { useSession } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { dayAndMonth } from "../../strings/format";
import { t } from "../../strings/i18n";
import { shownName } from "../../strings/serverWords";
import { HOMES } from "../common/base/routes";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";

/** On a shared phone, asks before a colleague is signed out. */
async function mayTakePhone(owner: LinkOwner) {
  const state = session.state.getState();
  if (!("account" in state) || state.user.id === owner.userId) return true;
  const name = state.user.displayName;
  const count = state.account.queue.list().filter(isWaiting).length;
  const warnings = [
    count > 0 && t("slips.link.switchKeeps", { name, count }),
    state.user.email === null && t("slips.link.switchNeedsCode", { name }),
  ];
  return await confirm({
    title: t("slips.link.switchQuestion", { name }),
    message: warnings.filter(Boolean).join("\n\n"),
  });
}

/** Opening the link only asks whose it is. `signIn` uses it up. */
export function useSignInLink(token: string) {
  const navigation = useNavigation();
  const state = useSession();
  const { run, isBusy, error } = useWrite();
  const [owner, setOwner] = useState<LinkOwner>();
  const [outcome, setOutcome] = useState<"refused" | "signedIn">();
  const user = "user" in state ? state.user : undefined;

  const attempt = (step: () => Promise<void>) =>
    run(() =>
      step().catch((failure) => {
        if (!isRefusal(failure, 400) || !failure.fields.token) throw failure;
        setOutcome("refused");
      }),
    );

  async function check() {
    const found = await readLinkOwner(session, token);
    // A colleague who is signed in keeps her own language.
    const isPhoneFree = session.state.getState().status === "signedOut";
    if (isPhoneFree) await session.language.choose(pickLanguage([found.language]));
    setOwner(found);
  }

  async function signIn() {
    if (!owner || !(await mayTakePhone(owner))) return;
    const made = await signInByLink(session, token);
    if (made) {
      const name = shownName(made.madeBy);
      showToast(t("slips.account.codeMade", { name, date: dayAndMonth(made.date) }));
    }
    setOutcome("signedIn");
  }

  const checkOnOpening = useEffectEvent(() => attempt(check));
  useEffect(() => {
    checkOnOpening();
  }, []);

  // A reset leaves no way back to the link.
  const home = HOMES[state.status];
  const leave = useCallback(
    () => navigation.reset({ index: 0, routes: [{ name: home }] }),
    [navigation, home],
  );
  const isIn = outcome === "signedIn" && user?.id === owner?.userId;
  useEffect(() => {
    if (isIn) leave();
  }, [isIn, leave]);

  return {
    owner,
    user,
    isRefused: outcome === "refused",
    isBusy,
    error,
    check: () => attempt(check),
    signIn: () => attempt(signIn),
    leave,
  };
}
