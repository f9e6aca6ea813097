import {
  type Company,
  type Me,
  type Membership,
  meSchema,
  type SignedIn,
  type User,
} from "@shiftpoints/contract";
import { parseStored } from "@shiftpoints/pending-actions";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { createHttp, noContent } from "../api/http";
import { createServerClock } from "../api/serverClock";
import { clearCaches, removeUnder } from "../cache/answerCache";
import { storageKeys } from "../cache/storageKeys";
import { meRequest } from "../queries/me";
import { type Account, openAccount, packCredentials } from "./account";
import type { Ports } from "./ports";
import { openWorkspace, type Workspace } from "./workspace";

export type AtWork = {
  status: "atWork";
  user: User;
  account: Account;
  membership: Membership;
  company: Company;
  workspace: Workspace;
  /** She has just created the company, or was restored to it as a manager. */
  opensOnTeam: boolean;
};

export type SessionState =
  | { status: "starting" }
  | { status: "signedOut"; hasExpired: boolean }
  | { status: "withoutCompany"; user: User; account: Account; wasRemoved: boolean }
  | AtWork;

const ignore = () => undefined;

/** Who is signed in on this phone, and every change of that, one at a time. */
export function createSession(ports: Ports) {
  const { storage, tokenStore, exclusive } = ports;
  const clock = createServerClock(storage, ports.deviceNow);
  const http = createHttp({ ...ports, clock });
  const state = createStore<SessionState>(() => ({ status: "starting" }));
  const changes = new Mutex();
  let starting: Promise<void> | undefined;

  function current(): Partial<Omit<AtWork, "status">> {
    const { status: _, ...parts } = state.getState();
    return "account" in parts ? parts : {};
  }

  /** Makes a change on behalf of `account`, unless someone else has signed in by its turn. */
  const changeFor = (account: Account, change: () => Promise<void>) =>
    changes.runExclusive(() => (account.isOpen() ? change() : undefined));

  async function checkAccount(account: Account) {
    const asked = current().workspace;
    const { data } = await account.send(meRequest);
    // An answer from before she joined a company must not take her out of it again.
    await changeFor(account, async () =>
      current().workspace === asked ? update(data) : undefined,
    );
    return null;
  }

  function newAccount(userId: string, token?: string) {
    const account: Account = openAccount({
      ports,
      http,
      clock,
      userId,
      token,
      onSessionEnded: () => changeFor(account, () => end({ hasExpired: true })).catch(ignore),
      onAccessRefused(code) {
        const { user, workspace } = current();
        if (code === "manager_only" || !user || !workspace)
          return checkAccount(account).catch(ignore);
        if (code !== "membership_inactive" && code !== "no_membership") return;
        const removed = { user, membership: null, company: null };
        return changeFor(account, () => update(removed)).catch(ignore);
      },
    });
    return account;
  }

  /** Shows the app as `me`, keeping the account and the workspace that are still hers. */
  async function enter({ user, membership, company }: Me, token?: string) {
    const before = current();
    const isSameAccount = before.account?.isOpen() && before.user?.id === user.id && !token;
    const account = isSameAccount && before.account ? before.account : newAccount(user.id, token);
    const kept = isSameAccount && before.company?.id === company?.id ? before.workspace : undefined;
    if (!kept) before.workspace?.close();
    if (!isSameAccount) {
      before.account?.close();
      // Every drain loads the queue again, so a read that fails here loses nothing.
      await account.queue.load().catch(ignore);
    }

    if (!membership || !company) {
      const shown = state.getState();
      const hadCompany = shown.status === "withoutCompany" ? shown.wasRemoved : !!before.company;
      const wasRemoved = !!isSameAccount && hadCompany;
      return state.setState({ status: "withoutCompany", user, account, wasRemoved }, true);
    }
    const workspace =
      kept ??
      openWorkspace({ ports, clock, account, company, checkAccount: () => checkAccount(account) });
    if (!kept) await workspace.load();
    const opensOnTeam = !!isSameAccount && !before.company && membership.role === "manager";
    const atWork = { user, account, membership, company, workspace, opensOnTeam };
    state.setState({ status: "atWork", ...atWork }, true);
  }

  const clearOtherCaches = () =>
    clearCaches(storage, exclusive, current().workspace?.cachePrefix).catch(ignore);

  /** Takes in what the server now says about the signed-in user. */
  async function update(me: Me) {
    const { user, membership = null, company = null } = current();
    if (JSON.stringify(meSchema.parse(me)) === JSON.stringify({ user, membership, company }))
      return;
    await storage.setItem(storageKeys.session, JSON.stringify(me)).catch(ignore);
    await enter(me);
    await clearOtherCaches();
  }

  function leave({ hasExpired }: { hasExpired: boolean }) {
    current().account?.close();
    state.setState({ status: "signedOut", hasExpired }, true);
  }

  /** Forgets the token and the cache. The queue stays, for when its owner signs in again. */
  async function end(how: { hasExpired: boolean }) {
    await storage.removeItem(storageKeys.session);
    leave(how);
    await Promise.all([tokenStore.clear().catch(ignore), clearOtherCaches()]);
  }

  async function followStorage() {
    const me = parseStored(meSchema, await storage.getItem(storageKeys.session).catch(() => null));
    if (me) await enter(me);
    else if (state.getState().status !== "signedOut") leave({ hasExpired: false });
  }

  return {
    state,
    now: clock.now,
    http,

    /** Opens the stored session without asking the server or the keychain. */
    start() {
      starting ??= changes.runExclusive(async () => {
        await clock.load().catch(ignore);
        await followStorage();
        // A kill during a sign-out can leave part of a cache behind.
        if (state.getState().status === "signedOut") await clearOtherCaches();
      });
      return starting;
    },

    signInWith: ({ token, ...me }: SignedIn) =>
      changes.runExclusive(async () => {
        await tokenStore.write(packCredentials({ userId: me.user.id, token }));
        await storage.setItem(storageKeys.session, JSON.stringify(me));
        await enter(me, token);
        await clearOtherCaches();
      }),

    /** For answers that change the user, her membership or her company. */
    update: (account: Account, me: Me) => changeFor(account, () => update(me)),

    checkAccount,

    /** Works offline. The token is then only forgotten, and expires on the server unused. */
    signOut: (account: Account) =>
      changeFor(account, async () => {
        await removeUnder(storage, storageKeys.drafts(account.userId));
        await end({ hasExpired: false });
        const token = account.close();
        if (!token) return;
        const headers = { authorization: `Bearer ${token}` };
        http
          .send({ method: "POST", path: "/auth/sign-out", headers, schema: noContent })
          .catch(ignore);
      }),

    /** Follows a write that another browser tab made, in the order made. */
    followOtherTab: (key: string) =>
      changes.runExclusive(async () => {
        const { account, workspace } = current();
        if (key === storageKeys.session) return followStorage();
        if (account && key.startsWith(storageKeys.queue(account.userId)))
          return account.queue.load();
        if (workspace && key.startsWith(workspace.cachePrefix)) {
          await workspace.answers.reread(key.slice(workspace.cachePrefix.length));
        }
      }),
  };
}

export type Session = ReturnType<typeof createSession>;
