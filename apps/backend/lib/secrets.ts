import { hash, randomBytes } from "node:crypto";

/** Secrets are stored as digests, so a copy of the database opens no account. */
export const digestOf = (secret: string): string => hash("sha256", secret, "base64url");

export const newSecret = (): string => randomBytes(32).toString("base64url");
