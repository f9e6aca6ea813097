import {
  accountChangeRequest,
  linkCheckRequest,
  linkOwnerSchema,
  linkSignInRequest,
  meSchema,
  passwordChangeBody,
  resetCheckRequest,
  resetConfirmRequest,
  resetRequest,
  signedInSchema,
  signInRequest,
  signUpRequest,
} from "../account";
import type { RouteTable } from "./route";

export const accountRoutes = {
  "POST /auth/sign-up": {
    summary: "Create an account and sign in",
    who: "anyone",
    body: signUpRequest,
    status: 201,
    answer: signedInSchema,
    refusals: { 409: "The e-mail is taken", 429: "The server has had its day's sign-ups" },
  },
  "POST /auth/sign-in": {
    summary: "Sign in",
    who: "anyone",
    body: signInRequest,
    answer: signedInSchema,
    refusals: { 401: "Wrong e-mail or password", 429: "Too many wrong passwords" },
  },
  "POST /auth/link": {
    summary: "Sign in by a link. It ends the user's other tokens, and any address and password",
    who: "anyone",
    body: linkSignInRequest,
    answer: signedInSchema,
  },
  "POST /auth/link/check": {
    summary: "Ask whom a sign-in link would sign in, without using it",
    who: "anyone",
    body: linkCheckRequest,
    answer: linkOwnerSchema,
  },
  "POST /auth/sign-out": {
    summary: "End this token and its device's registration",
    who: "user",
    status: 204,
  },
  "POST /auth/reset": {
    summary: "Mail a reset link, if the address has an account",
    who: "anyone",
    body: resetRequest,
    status: 202,
  },
  "POST /auth/reset/check": {
    summary: "Ask whether a reset link still works, without using it",
    who: "anyone",
    body: resetCheckRequest,
    status: 204,
  },
  "POST /auth/reset/confirm": {
    summary: "Set a new password and end all of the user's tokens",
    who: "anyone",
    body: resetConfirmRequest,
    status: 204,
  },
  "GET /me": {
    summary: "The caller, with the active membership and its company",
    who: "user",
    answer: meSchema,
  },
  "PATCH /me": {
    summary: "Change the caller's name or, with the password, e-mail address",
    who: "user",
    body: accountChangeRequest,
    answer: meSchema,
    refusals: { 409: "The e-mail is taken", 429: "Too many wrong passwords" },
  },
  "POST /me/password": {
    summary: "Change the password, and end the caller's other tokens",
    who: "user",
    body: passwordChangeBody,
    status: 204,
    refusals: { 429: "Too many wrong passwords" },
  },
} satisfies RouteTable;
