import { useEffect } from "react";

import { cancelConfirmation } from "../components/common/ConfirmSheet";
import { hideToast, showToast } from "../components/common/Toast";
import { onForeground } from "../device/foreground";
import { onNetworkChange } from "../device/network";
import { session } from "./appSession";
import { keepInSync } from "./keepInSync";
import type { SessionState } from "./session";

const wakers = [onForeground, onNetworkChange];

/** Keeps whoever is signed in in step with the server for as long as the app is open. */
export function useSessionSync(state: SessionState) {
  const workspace = state.status === "atWork" ? state.workspace : null;
  const accountWithoutCompany = state.status === "withoutCompany" ? state.account : null;

  useEffect(() => {
    if (workspace) return keepInSync(workspace, session.http, wakers);
  }, [workspace]);

  useEffect(() => {
    if (!workspace) return;
    const stop = workspace.lastRefusal.subscribe(
      (refusal) => refusal && showToast(refusal.message),
    );
    return () => {
      stop();
      // Nothing of hers stays on the screen for the next person.
      hideToast();
      cancelConfirmation();
    };
  }, [workspace]);

  // A manager may restore her, or she may join on another phone.
  useEffect(() => {
    if (!accountWithoutCompany) return;
    const check = () => session.checkAccount(accountWithoutCompany).catch(() => undefined);
    check();
    return onForeground(check);
  }, [accountWithoutCompany]);
}
