import type { Company, Me, Membership, User } from "@shiftpoints/contract";
import { createStore } from "zustand/vanilla";

import { isDemotion, type Oversight, oversightOf } from "../browse/oversight";
import { isSame } from "../http/copy";
import type { Account } from "./account";
import type { Workspace } from "./workspace";

export type AtWork = {
  status: "atWork";
  user: User;
  account: Account;
  membership: Membership;
  company: Company;
  workspace: Workspace;
  oversight: Oversight;
  /** Rises when she stops being a manager or a group's lead, which closes the screens of that. */
  demotions: number;
  /** A manager has just created the company or was restored to it, or its zone has changed. */
  opensOnTeam: boolean;
};

export type SessionState =
  | { status: "starting" }
  | { status: "signedOut"; hasExpired: boolean; wasDeleted?: true; needsCode?: true }
  | { status: "withoutCompany"; user: User; account: Account; wasRemoved: boolean }
  | AtWork;

type OpenWorkspace = (account: Account, company: Company) => Workspace;

/** What the app shows. Each move closes the account and the workspace that it leaves behind. */
export function createSessionState(openWorkspace: OpenWorkspace) {
  const state = createStore<SessionState>(() => ({ status: "starting" }));

  function current(): Partial<Omit<AtWork, "status"> & { wasRemoved: boolean }> {
    const shown = state.getState();
    return "account" in shown ? shown : {};
  }

  async function enter(account: Account, { user, membership, company, wasRemoved = false }: Me) {
    const before = current();
    const isSameAccount = account === before.account;
    // A workspace counts days in one zone, so a new zone opens a new one on the same cache.
    const isSameCompany =
      before.company?.id === company?.id && before.company?.timeZone === company?.timeZone;
    const kept = isSameAccount && isSameCompany ? before.workspace : undefined;
    if (!kept) before.workspace?.close();
    if (!isSameAccount) {
      before.account?.close();
      await account.load();
    }

    if (!membership || !company) {
      return state.setState({ status: "withoutCompany", user, account, wasRemoved }, true);
    }
    const workspace = kept ?? openWorkspace(account, company);
    workspace.browsed.followMembership(membership);
    if (!kept) await workspace.load();

    const oversight = oversightOf(membership);
    const chosen = workspace.chosenGroup.store.getState();
    if (chosen && !oversight.mayChoose(chosen)) workspace.chosenGroup.set(null);
    if (kept && !isSame(before.membership?.groups, membership.groups))
      workspace.browsed.refetchAll();
    const isDemoted = before.membership && isDemotion(before.membership, membership);
    const demotions = (before.demotions ?? 0) + (isDemoted ? 1 : 0);
    const opensOnTeam = isSameAccount && !kept && oversight.isManager;
    const atWork = { user, account, membership, company, workspace, oversight };
    state.setState({ status: "atWork", ...atWork, demotions, opensOnTeam }, true);
  }

  function leave({ hasExpired }: { hasExpired: boolean }) {
    if (state.getState().status === "signedOut") return;
    const { account, user } = current();
    account?.close();
    const needsCode = user?.email === null;
    state.setState({ status: "signedOut", hasExpired, ...(needsCode && { needsCode }) }, true);
  }

  return { state, current, enter, leave };
}
