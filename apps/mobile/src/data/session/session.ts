import type { Me, SignedIn, UserId } from "@shiftpoints/contract";
import type { DrainOptions } from "@shiftpoints/pending-actions";
import { Mutex } from "async-mutex";

import type { Ports } from "../../device/ports";
import { clearCaches, removeUnder } from "../cache/answerCache";
import { storageKeys } from "../cache/storageKeys";
import { REMOVAL_CODES, Unreachable } from "../http/apiError";
import { createHttp } from "../http/http";
import { requestTo } from "../http/request";
import { createServerClock } from "../http/serverClock";
import { createKeptPhotos } from "../proof/keptPhotos";
import { drainsWithoutCompany } from "../queue/drains";
import { type Account, openAccount } from "./account";
import { createChosenFormats } from "./chosenFormats";
import { createChosenLanguage } from "./chosenLanguage";
import { createChosenServer } from "./chosenServer";
import { createCrashReports } from "./crashReports";
import { readInstallationId } from "./installation";
import { createSessionState } from "./sessionState";
import { createStoredSignIn } from "./storedSignIn";
import { openWorkspace, type Workspace } from "./workspace";

export type { AtWork, SessionState } from "./sessionState";

const ignore = () => undefined;

const gistOf = ({ user, membership, company, wasRemoved }: Partial<Me>) =>
  JSON.stringify([user, membership, company, Boolean(wasRemoved)]);

/** Who is signed in on this phone, and every change of that, one at a time. */
export function createSession(ports: Ports) {
  const { storage, tokenStore, exclusive } = ports;
  const clock = createServerClock(storage, ports.deviceNow);
  const server = createChosenServer(ports);
  const http = createHttp({ address: server.address.getState, adapter: ports.adapter, clock });
  const stored = createStoredSignIn(ports);
  const photos = createKeptPhotos(ports);
  const changes = new Mutex();
  let starting: Promise<boolean> | undefined;

  const { state, current, enter, leave } = createSessionState((account, company) => {
    const workspace: Workspace = openWorkspace({
      ports,
      clock,
      account,
      company,
      onAccount: (me) => takeAnswer(account, workspace, me),
      onAccessRefused: (code) => followRefusal(account, code).catch(ignore),
    });
    return workspace;
  });

  const formats = createChosenFormats(ports);
  const language = createChosenLanguage(ports, current);
  state.subscribe(language.followUser);
  http.connection.subscribe(({ isOffline }) => isOffline || language.send());

  const crashes = createCrashReports(storage, () => current().account);
  state.subscribe((next, before) => {
    if ("account" in next && !("account" in before)) crashes.sendKept();
    sendWithoutCompany({ urge: true });
  });

  /** Work that was on the phone when its owner was removed still goes out. Never rejects. */
  async function sendWithoutCompany(options: DrainOptions) {
    const shown = state.getState();
    if (shown.status !== "withoutCompany") return;
    const isOpen = () => state.getState() === shown && shown.account.isOpen();
    const drains = drainsWithoutCompany({ ...shown.account, isOpen, exclusive, now: clock.now });
    await drains.drain(options).catch(ignore);
    await drains.sendPhotos(options);
  }

  function newAccount({ user }: Me, token?: string) {
    const account: Account = openAccount({
      ports,
      http,
      photos,
      userId: user.id,
      queuePrefix: server.queuePrefix(user.id),
      token,
      readToken: () => stored.readToken(user.id),
      onTokenRefused: (refused) => changeFor(account, () => expire(refused)).catch(ignore),
    });
    return account;
  }

  /** Makes a change on behalf of `account`, unless someone else has signed in by its turn. */
  const changeFor = (account: Account, change: () => Promise<void>) =>
    changes.runExclusive(() => (account.isOpen() ? change() : undefined));

  const clearOtherCaches = () =>
    clearCaches(storage, exclusive, current().workspace?.cachePrefix).catch(ignore);

  const clearLeftovers = () => Promise.all([tokenStore.clear().catch(ignore), clearOtherCaches()]);

  /** Takes in what the server now says about the signed-in user. */
  async function update(account: Account, me: Me) {
    if (gistOf(me) === gistOf(current())) return;
    await stored.writeMe(me).catch(ignore);
    await enter(account, me);
    await clearOtherCaches();
  }

  /** An answer from before the user joined a company must not take her out of it again. */
  const takeAnswer = (account: Account, askedIn: Workspace | undefined, me: Me) =>
    changeFor(account, async () => {
      if (current().workspace === askedIn) await update(account, me);
    });

  async function checkAccount(account: Account) {
    const { workspace } = current();
    const { data } = await account.send(requestTo("GET /me"));
    await takeAnswer(account, workspace, data);
    sendWithoutCompany({ outageEnded: true });
  }

  async function followRefusal(account: Account, code: string) {
    const { user } = current();
    if (!user || !REMOVAL_CODES.includes(code)) return checkAccount(account);
    const removed = { user, membership: null, company: null, wasRemoved: true };
    return changeFor(account, () => update(account, removed));
  }

  /** Forgets the token and the cache. The queue stays, for when its owner signs in again. */
  async function end(how: { hasExpired: boolean }) {
    await stored.removeMe();
    leave(how);
    await clearLeftovers();
  }

  function endAtServer(account: Account) {
    const token = account.close();
    if (!token) return;
    const headers = { authorization: `Bearer ${token}` };
    http.send({ ...requestTo("POST /auth/sign-out"), headers }).catch(ignore);
  }

  async function removeDrafts(userId: UserId) {
    await removeUnder(storage, storageKeys.drafts(userId));
    await removeUnder(storage, storageKeys.proofDrafts(userId));
    await removeUnder(storage, storageKeys.camera);
    photos.removeUnnamed();
  }

  /** Clears a deleted account from the phone, with the unsent work that nobody can now send. */
  const forgetDeleted = (userId: UserId) =>
    changes.runExclusive(async () => {
      // Another request may have met the ended token first, and taken it for expired.
      const { account } = current();
      if (!account || account.userId === userId) {
        await end({ hasExpired: false });
        state.setState({ status: "signedOut", hasExpired: false, wasDeleted: true }, true);
      }
      await removeUnder(storage, server.queuePrefix(userId));
      await removeDrafts(userId);
      await storage.removeItem(storageKeys.lastPush(userId));
      await language.forget(userId);
    });

  /** A token also ends with its account: deleted on another phone, or here with the answer lost. */
  async function forgetIfDeleted(userId: UserId) {
    const { data } = await http.send(requestTo("POST /auth/deletion/check", { body: { userId } }));
    if (data.deleted) await forgetDeleted(userId);
  }

  async function expire(refusedToken?: string) {
    const me = await stored.readMe();
    const token = me && (await stored.readToken(me.user.id));
    // Another tab may have signed in meanwhile, and that sign-in is not this tab's to end.
    if (me && token && token !== refusedToken) return enter(newAccount(me, token), me);
    await end({ hasExpired: true });
    if (me) forgetIfDeleted(me.user.id).catch(ignore);
  }

  async function followStorage() {
    const me = await stored.readMe();
    if (!me) return leave({ hasExpired: false });
    await server.noteSignIn(me.user.id).catch(ignore);
    const { account } = current();
    await enter(account?.userId === me.user.id ? account : newAccount(me), me);
  }

  async function open() {
    await clock.load().catch(ignore);
    await formats.load().catch(ignore);
    try {
      await language.load();
      await server.load();
      // A token goes only to the address that gave it.
      if (server.hasMoved() && (await stored.readMe())) await end({ hasExpired: true });
      await followStorage();
      // A kill during a sign-out can leave the token or part of a cache behind.
      if (!current().account) await clearLeftovers();
      photos.removeUnnamed();
      return true;
    } catch {
      // Storage cannot be read, as before an iPhone's first unlock. The next start tries again.
      starting = undefined;
      leave({ hasExpired: false });
      return false;
    }
  }

  return {
    state,
    now: clock.now,
    http,
    server,
    language,
    formats,
    reportCrash: crashes.report,
    checkAccount,

    /** For the background. Waits for a removal that has just been heard of to take effect. */
    async sendIfRemoved() {
      await changes.waitForUnlock();
      await sendWithoutCompany({ outageEnded: true });
    },

    /** Opens the stored session without the server or the keychain. False if storage was unreadable. */
    start() {
      starting ??= changes.runExclusive(open);
      return starting;
    },

    /** Whoever was signed in is signed out, and her queue and drafts stay. */
    signInWith({ token, ...me }: SignedIn) {
      const givenBy = server.address.getState();
      return changes.runExclusive(async () => {
        if (givenBy !== server.address.getState()) throw new Unreachable("noConnection");
        await stored.write(me, token);
        await server.noteSignIn(me.user.id);
        const { account: replaced } = current();
        if (replaced) endAtServer(replaced);
        await enter(newAccount(me, token), me);
        await clearOtherCaches();
      });
    },

    /** Checks the address, and forgets any token before a request can go there. */
    async changeServer(address: string) {
      await http.checkServer(address);
      await changes.runExclusive(async () => {
        if (address === server.address.getState()) return;
        await end({ hasExpired: true });
        await server.change(address);
      });
    },

    installationId: () => readInstallationId(ports),

    /** For answers that change the user, her membership or her company. */
    update: (account: Account, me: Me) => changeFor(account, () => update(account, me)),

    /** Works offline. The token is then only forgotten, and expires on the server unused. */
    signOut: (account: Account) =>
      changeFor(account, async () => {
        // From memory too: if what follows fails, no answer may name a file that has gone.
        await account.proofDrafts.remove(...account.proofDrafts.list());
        await removeDrafts(account.userId);
        await end({ hasExpired: false });
        endAtServer(account);
      }),

    forgetDeleted,

    /** Follows a write that another browser tab made, in the order made. */
    followOtherTab: (key: string) =>
      changes.runExclusive(async () => {
        const { account, workspace } = current();
        if (key === storageKeys.session) await followStorage();
        else if (key === storageKeys.language) await language.load();
        else if (key === storageKeys.clockChoice) await formats.load();
        else if (account && key.startsWith(server.queuePrefix(account.userId))) {
          await account.queue.load();
        } else if (account && key.startsWith(storageKeys.drafts(account.userId))) {
          await account.drafts.load();
        } else if (account && key.startsWith(storageKeys.proofDrafts(account.userId))) {
          await account.proofDrafts.load();
        } else if (workspace && key.startsWith(workspace.cachePrefix)) {
          await workspace.reread(key.slice(workspace.cachePrefix.length));
        }
      }),
  };
}

export type Session = ReturnType<typeof createSession>;
