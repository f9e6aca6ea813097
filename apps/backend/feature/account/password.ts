import { hash, verify } from "@node-rs/argon2";

import { rateLimit } from "../../lib/rateLimit";

/** Counted by address, whether or not it has an account. */
export const wrongPasswords = rateLimit({ what: "wrong passwords", most: 10, minutes: 15 });

// Keyboards differ in how they compose the same letter.
const asTyped = (password: string) => password.normalize("NFKC");

/** argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(asTyped(password));

/** Takes as long without an account as with one. */
export const isPasswordOf = (passwordHash: string | undefined, password: string) =>
  passwordHash ? verify(passwordHash, asTyped(password)) : hashPassword(password).then(() => false);
