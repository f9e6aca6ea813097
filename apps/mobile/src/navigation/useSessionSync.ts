import { isolated } from "@shiftpoints/contract";
import { MINUTE_MS } from "@shiftpoints/rules";
import { xor } from "es-toolkit/array";
import { useEffect, useRef } from "react";

import { zoneLabel } from "../components/account/timeZones";
import { hideToast, showToast } from "../components/common/sheet/Toast";
import { announceNews } from "../data/queue/announceNews";
import { session } from "../data/session/appSession";
import { keepInSync } from "../data/session/keepInSync";
import type { AtWork, SessionState } from "../data/session/session";
import { isInForeground, onForeground } from "../device/foreground";
import { onNetworkChange } from "../device/network";
import { listed } from "../strings/format";
import { t } from "../strings/i18n";

const wakers = [onForeground, onNetworkChange];

/** What has changed about her role, or about the groups that she leads. */
function describeCharge(before: AtWork, { membership, oversight }: AtWork) {
  const { role, leadGroupIds } = membership;
  const hasNewRole = role !== before.membership.role;
  if (oversight.isManager) return hasNewRole && t("account.roleChanged.manager");
  if (!hasNewRole && xor(leadGroupIds, before.membership.leadGroupIds).length === 0) return false;
  if (!oversight.isInCharge)
    return t(hasNewRole ? "account.roleChanged.employee" : "groups.leadsNone");
  return t("groups.leadsNow", {
    groups: listed(oversight.groups.map(({ name }) => isolated(name))),
  });
}

/** Keeps whoever is signed in in step with the server for as long as the app is open. */
export function useSessionSync(state: SessionState) {
  const workspace = state.status === "atWork" ? state.workspace : null;
  const accountWithoutCompany = state.status === "withoutCompany" ? state.account : null;

  useEffect(() => {
    if (workspace) return keepInSync(workspace, session.http, wakers);
  }, [workspace]);

  useEffect(() => {
    if (!workspace) return;
    const stop = announceNews({ ...workspace, isInForeground, onForeground, showToast });
    return () => {
      stop();
      // Nothing of this user's stays on the screen for the next person.
      hideToast();
    };
  }, [workspace]);

  // Every screen starts afresh in a new zone, which must not happen without a word.
  const zone = workspace?.zone;
  const shownZone = useRef(zone);
  useEffect(() => {
    if (zone && shownZone.current && zone !== shownZone.current) {
      showToast(t("people.company.zoneChanged", { zone: zoneLabel(zone) }));
    }
    shownZone.current = zone;
  }, [zone]);

  // A manager may restore the member, who may also join on another phone.
  useEffect(() => {
    if (!accountWithoutCompany) return;
    const check = () => session.checkAccount(accountWithoutCompany).catch(() => undefined);
    check();
    const timer = setInterval(check, MINUTE_MS);
    const stops = wakers.map((subscribe) => subscribe(check));
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
    };
  }, [accountWithoutCompany]);

  // Screens come and go with the role, which must not happen without a word.
  useEffect(
    () =>
      session.state.subscribe((next, before) => {
        if (next.status !== "atWork" || before.status !== "atWork") return;
        const news = next.workspace === before.workspace && describeCharge(before, next);
        if (news) showToast(news);
      }),
    [],
  );
}
