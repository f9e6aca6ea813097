import type { accountRoutes } from "@shiftpoints/contract";

import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { createAccountChangeUsecase } from "./accountChangeUsecase";
import { createAccountUsecase } from "./accountUsecase";
import { ownerOfLink, signInByLink } from "./linkSignIn";
import { createResetUsecase } from "./resetUsecase";
import { deleteToken } from "./tokenRepository";
import { readMe } from "./userRepository";

export function accountHandlers(services: Services): Handlers<typeof accountRoutes> {
  const { db } = services.database;
  const account = createAccountUsecase(services);
  const changes = createAccountChangeUsecase(services);
  const reset = createResetUsecase(services);

  return {
    "POST /auth/sign-up": ({ body }) => account.signUp(body),

    "POST /auth/sign-in": ({ body }) => account.signIn(body),

    "POST /auth/link": ({ body }) => signInByLink(services, body),

    "POST /auth/link/check": ({ body }) => ownerOfLink(db, body.token, services.clock()),

    "POST /auth/sign-out": ({ caller }) => deleteToken(db, caller.tokenHash),

    "POST /auth/reset": ({ body }) => reset.request(body.email),

    "POST /auth/reset/check": ({ body }) => reset.check(body.token),

    "POST /auth/reset/confirm": ({ body }) => reset.confirm(body.token, body.password),

    "GET /me": ({ caller }) => readMe(db, caller.userId),

    "PATCH /me": ({ caller, body }) => changes.change(caller, body),

    "POST /me/password": ({ caller, body }) => changes.changePassword(caller, body),
  };
}
