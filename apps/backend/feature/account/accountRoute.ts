import {
  meSchema,
  resetConfirmRequest,
  resetRequest,
  signedInSchema,
  signInRequest,
  signUpRequest,
} from "@shiftpoints/contract";

import type { Feature } from "../../lib/route";
import { createAccountUsecase } from "./accountUsecase";
import { createResetUsecase } from "./resetUsecase";
import { deleteToken } from "./tokenRepository";
import { readMe } from "./userRepository";

export const accountRoutes: Feature = (route, guards, services) => {
  const { db } = services.database;
  const account = createAccountUsecase(services);
  const reset = createResetUsecase(services);

  route(
    {
      method: "post",
      path: "/auth/sign-up",
      summary: "Create an account and sign in",
      guard: guards.anyone,
      body: signUpRequest,
      status: 201,
      answer: signedInSchema,
      refusals: { 409: "The e-mail is taken" },
    },
    ({ body }) => account.signUp(body),
  );

  route(
    {
      method: "post",
      path: "/auth/sign-in",
      summary: "Sign in",
      guard: guards.anyone,
      body: signInRequest,
      answer: signedInSchema,
      refusals: { 401: "Wrong e-mail or password", 429: "Too many wrong passwords" },
    },
    ({ body }) => account.signIn(body),
  );

  route(
    {
      method: "post",
      path: "/auth/sign-out",
      summary: "End this token and its device's registration",
      guard: guards.user,
      status: 204,
    },
    ({ caller }) => deleteToken(db, caller.tokenHash),
  );

  route(
    {
      method: "post",
      path: "/auth/reset",
      summary: "Mail a reset link, if the address has an account",
      guard: guards.anyone,
      body: resetRequest,
      status: 202,
    },
    ({ body }) => reset.request(body.email),
  );

  route(
    {
      method: "post",
      path: "/auth/reset/confirm",
      summary: "Set a new password and end all of the user's tokens",
      guard: guards.anyone,
      body: resetConfirmRequest,
      status: 204,
    },
    ({ body }) => reset.confirm(body.token, body.password),
  );

  route(
    {
      method: "get",
      path: "/me",
      summary: "The caller, with the active membership and its company",
      guard: guards.user,
      answer: meSchema,
    },
    ({ caller }) => readMe(db, caller.userId),
  );
};
