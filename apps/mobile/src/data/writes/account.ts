import type {
  AccountChangeRequest,
  AccountDeletionRequest,
  CreateCompanyRequest,
  Joined,
  JoinRequest,
  PasswordChangeRequest,
  SignedIn,
  SignInRequest,
  SignUpRequest,
  User,
} from "@shiftpoints/contract";

import { currentLanguage } from "../../strings/i18n";
import { ApiRefusal, isRefusal } from "../http/apiError";
import { type Request, requestTo } from "../http/request";
import type { Account } from "../session/account";
import { linkNotices } from "../session/linkNotices";
import type { Session } from "../session/session";

const ignore = () => undefined;

const mayHaveWorked = (error: unknown) => !(error instanceof ApiRefusal) || error.status >= 500;

async function enterWith(session: Session, data: SignedIn) {
  const { resetLinksMade, signInLinksMade, ...signedIn } = data;
  linkNotices.setState({ userId: data.user.id, resetLinksMade, signInLinksMade });
  await session.signInWith(signedIn);
}

async function enterBy(session: Session, request: Request<SignedIn>) {
  const { data } = await session.http.send(request);
  await enterWith(session, data);
}

/** Lets the server know this phone again, so that others' wrong passwords cannot lock it out. */
const fromThisPhone = async <Body>(session: Session, body: Body) => ({
  ...body,
  installationId: await session.installationId().catch(ignore),
});

export async function signIn(session: Session, credentials: SignInRequest) {
  const body = await fromThisPhone(session, credentials);
  await enterBy(session, requestTo("POST /auth/sign-in", { body }));
}

export async function readLinkOwner({ http }: Session, token: string) {
  const { data } = await http.send(requestTo("POST /auth/link/check", { body: { token } }));
  return data;
}

/** Gives who made the link. If she has had others too, `linkNotices` tells of them all instead. */
export async function signInByLink(session: Session, token: string) {
  const body = await fromThisPhone(session, { token });
  const { data } = await session.http.send(requestTo("POST /auth/link", { body }));
  const [made, another] = data.signInLinksMade ?? [];
  await enterWith(session, another ? data : { ...data, signInLinksMade: [] });
  return another ? undefined : made;
}

/** One form's tries at signing up. If one went unanswered, the taken address may be her own. */
export function createSignUp(session: Session) {
  let mayHaveAccount = false;
  return async ({ displayName, ...credentials }: SignUpRequest) => {
    try {
      const language = currentLanguage();
      const body = await fromThisPhone(session, { displayName, language, ...credentials });
      await enterBy(session, requestTo("POST /auth/sign-up", { body }));
    } catch (error) {
      mayHaveAccount ||= mayHaveWorked(error);
      if (!mayHaveAccount || !isRefusal(error, 409)) throw error;
      await signIn(session, credentials).catch((refusal) => {
        throw isRefusal(refusal, 401) ? error : refusal;
      });
    }
  };
}

type Caller = { account: Account; user: User };

async function enterCompany(session: Session, caller: Caller, request: Request<Joined>) {
  const { account, user } = caller;
  try {
    const { data } = await account.send(request);
    await session.update(account, { user, ...data });
  } catch (error) {
    // This try or an earlier one may have got her in, with its answer lost.
    const check = session.checkAccount(account).catch(ignore);
    if (error instanceof ApiRefusal) await check;
    throw error;
  }
}

export const joinCompany = (session: Session, caller: Caller, body: JoinRequest) =>
  enterCompany(session, caller, requestTo("POST /join", { body }));

export async function readInvitingCompany({ http }: Session, code: string) {
  const { data } = await http.send(requestTo("POST /join/check", { body: { code } }));
  return data.companyName;
}

export const createCompany = (session: Session, caller: Caller, body: CreateCompanyRequest) =>
  enterCompany(session, caller, requestTo("POST /companies", { body }));

export const askForResetLink = ({ http }: Session, body: { email: string }) =>
  http.send(requestTo("POST /auth/reset", { body }));

export const checkResetLink = ({ http }: Session, token: string) =>
  http.send(requestTo("POST /auth/reset/check", { body: { token } }));

/** Sets the password, and leaves this phone signed out. */
export async function resetPassword(session: Session, body: { token: string; password: string }) {
  await session.http.send(requestTo("POST /auth/reset/confirm", { body }));
  const state = session.state.getState();
  if (!("account" in state)) return;
  // Her own session has just expired, which keeps her draft notes. Anyone else's must be ended.
  await session.checkAccount(state.account).catch(ignore);
  await session.signOut(state.account);
}

export async function changeAccount(
  session: Session,
  account: Account,
  body: AccountChangeRequest,
) {
  const { data } = await account.send(requestTo("PATCH /me", { body }));
  await session.update(account, data);
  const state = session.state.getState();
  if (state.status === "atWork") state.workspace.refetchAll();
}

/** One form's tries at a new password. One that went unanswered may have ended the old password. */
export function createPasswordChange(account: Account) {
  const unanswered = new Set<string>();

  async function send(body: PasswordChangeRequest) {
    try {
      await account.send(requestTo("POST /me/password", { body }));
    } catch (error) {
      if (mayHaveWorked(error)) unanswered.add(body.newPassword);
      throw error;
    }
  }

  return async ({ password: typed, newPassword }: PasswordChangeRequest) => {
    let refusal: unknown;
    for (const password of [typed, ...unanswered]) {
      try {
        return await send({ password, newPassword });
      } catch (error) {
        if (!isRefusal(error, 400) || error.code !== "wrong_password") throw error;
        refusal = error;
      }
    }
    unanswered.clear();
    throw refusal;
  };
}

export async function deleteAccount(
  session: Session,
  account: Account,
  body: AccountDeletionRequest,
) {
  await account.send(requestTo("DELETE /me", { body }));
  await session.forgetDeleted(account.userId);
}
