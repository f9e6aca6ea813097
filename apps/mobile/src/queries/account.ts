import {
  type JoinRequest,
  joinedSchema,
  type SignInRequest,
  type SignUpRequest,
  signedInSchema,
  type User,
} from "@shiftpoints/contract";

import type { Account } from "../session/account";
import type { Session } from "../session/session";

async function enterBy(session: Session, path: string, body: unknown) {
  const { data } = await session.http.send({ method: "POST", path, body, schema: signedInSchema });
  await session.signInWith(data);
}

export const signIn = (session: Session, body: SignInRequest) =>
  enterBy(session, "/auth/sign-in", body);
export const signUp = (session: Session, body: SignUpRequest) =>
  enterBy(session, "/auth/sign-up", body);

export async function joinCompany(
  session: Session,
  { account, user }: { account: Account; user: User },
  body: JoinRequest,
) {
  const { data } = await account.send({
    method: "POST",
    path: "/join",
    body,
    schema: joinedSchema,
  });
  await session.update(account, { user, ...data });
}
