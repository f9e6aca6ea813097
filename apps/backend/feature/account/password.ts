import { hash, verify } from "@node-rs/argon2";

import { invalidField } from "../../lib/apiError";

// Keyboards differ in how they compose the same letter.
const asTyped = (password: string) => password.normalize("NFKC");

/** argon2id, at the library's defaults of 19 MiB and two passes. */
const hashPassword = (password: string): Promise<string> => hash(asTyped(password));

/** Hashes a password that is being set, unless it is among the commonest. */
export async function hashNewPassword(password: string, field = "password"): Promise<string> {
  const { dictionary } = await import("@zxcvbn-ts/language-common");
  if (dictionary["passwords-common"].includes(asTyped(password).trim().toLowerCase())) {
    throw invalidField(field, "refusal.commonPassword");
  }
  return hashPassword(password);
}

/** Takes as long without an account as with one. */
export const isPasswordOf = (passwordHash: string | null | undefined, password: string) =>
  passwordHash ? verify(passwordHash, asTyped(password)) : hashPassword(password).then(() => false);
