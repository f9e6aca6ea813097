import * as z from "zod";

import { companySchema, membershipSchema } from "./company";
import { body, instant, text, untrimmedText } from "./fields";
import { userIdSchema } from "./ids";
import { LIMITS } from "./limits";

// Any script is fine; what would split or quote an address in a mail header is not.
const ADDRESS = /^[^\s\p{Cc}@,;:<>()[\]"\\]+@([^\s\p{Cc}@,;:<>()[\]"\\.]+\.)+[\p{L}\p{M}\p{N}-]+$/u;

const typedEmail = text("E-mail", LIMITS.email).normalize("NFKC").toLowerCase();
const email = typedEmail.refine(
  (value) => value.length <= 2 * LIMITS.email.max && ADDRESS.test(value),
  "Enter an e-mail address, such as name@example.com",
);
const newPassword = untrimmedText("Password", LIMITS.password);
const installationId = text("Installation id", LIMITS.opaqueId)
  .optional()
  .describe("Wrong passwords typed elsewhere never lock out an installation that has signed in.");

export const signUpRequest = body({
  email,
  password: newPassword,
  displayName: text("Name", LIMITS.displayName),
  installationId,
});
export type SignUpRequest = z.infer<typeof signUpRequest>;

export const signInRequest = body({
  email: typedEmail,
  password: untrimmedText("Password", { ...LIMITS.password, min: 1 }),
  installationId,
});
export type SignInRequest = z.infer<typeof signInRequest>;

export const resetRequest = body({ email });

export const resetConfirmRequest = body({
  token: text("Reset token", LIMITS.opaqueId),
  password: newPassword,
});

export const userSchema = z
  .object({
    id: userIdSchema,
    email: z.string(),
    displayName: z.string(),
    photoUrl: z.string().nullable().describe("A path on this API; it needs the bearer token."),
    createdAt: instant,
  })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

export const meSchema = z.object({
  user: userSchema,
  membership: membershipSchema.nullable().describe("The active membership, if there is one."),
  company: companySchema.nullable(),
  wasRemoved: z.boolean().optional().describe("She has no company because a manager removed her."),
});
export type Me = z.infer<typeof meSchema>;

export const signedInSchema = meSchema.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;
