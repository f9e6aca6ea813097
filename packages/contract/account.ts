import * as z from "zod/mini";

import { companySchema, joinRequest, membershipSchema } from "./company";
import { fault } from "./fault";
import { body, instant, localDate, text, untrimmedText } from "./fields";
import { userIdSchema } from "./ids";
import { LANGUAGES } from "./language";
import { LIMITS } from "./limits";
import { plainEmail } from "./plainEmail";

// Any script is fine; what would split or quote an address in a mail header is not.
const ADDRESS = /^[^\s\p{Cc}@,;:<>()[\]"\\]+@([^\s\p{Cc}@,;:<>()[\]"\\.]+\.)+[\p{L}\p{M}\p{N}-]+$/u;

const typedEmail = text("email", LIMITS.email).check(z.normalize("NFKC"), z.toLowerCase());
const email = typedEmail.check(
  z.overwrite(plainEmail),
  z.refine(
    (value) => value.length <= 2 * LIMITS.email.max && ADDRESS.test(value),
    fault("validation.email"),
  ),
);
const newPassword = untrimmedText("password", LIMITS.password);
const presentPassword = untrimmedText("password", { ...LIMITS.password, min: 1 });
const displayName = text("name", LIMITS.displayName);
export const languageField = z.enum(
  LANGUAGES,
  fault("validation.language", { languages: LANGUAGES.join(", ") }),
);
const installationId = z
  .optional(text("installation", LIMITS.opaqueId))
  .check(
    z.describe(
      "Wrong passwords typed elsewhere never lock out an installation that has signed in.",
    ),
  );

export const signUpRequest = body({
  email,
  password: newPassword,
  displayName,
  language: z.optional(languageField).check(z.describe("English unless given.")),
  installationId,
  inviteCode: z
    .optional(joinRequest.shape.code)
    .check(
      z.describe(
        "With a valid one, strangers' sign-ups do not count against this one. It is not used up.",
      ),
    ),
});
export type SignUpRequest = z.infer<typeof signUpRequest>;

export const signInRequest = body({
  // With any invisible marks: they tell apart two accounts that release 1.0.0 let one address have.
  email: typedEmail,
  password: presentPassword,
  installationId,
});
export type SignInRequest = z.infer<typeof signInRequest>;

export const resetRequest = body({ email });

export const resetConfirmRequest = body({
  token: text("resetToken", LIMITS.opaqueId),
  password: newPassword,
});

export const resetCheckRequest = z.pick(resetConfirmRequest, { token: true });

export const resetLinkSchema = z.object({ url: z.string(), token: z.string(), expiresAt: instant });
export type ResetLink = z.infer<typeof resetLinkSchema>;

export const signInLinkSchema = z.extend(resetLinkSchema, {
  language: languageField.check(z.describe("Its owner's, for the words beside the link.")),
});
export type SignInLink = z.infer<typeof signInLinkSchema>;

export const linkCheckRequest = body({ token: text("token", LIMITS.opaqueId) });

export const linkSignInRequest = z.extend(linkCheckRequest, { installationId });
export type LinkSignInRequest = z.infer<typeof linkSignInRequest>;

export const linkOwnerSchema = z.object({
  userId: userIdSchema,
  displayName: z.string(),
  companyName: z.string(),
  language: languageField,
  clearsCredentials: z
    .boolean()
    .check(z.describe("The account has an address or a password, which using the link removes.")),
});
export type LinkOwner = z.infer<typeof linkOwnerSchema>;

export const nameChangeRequest = body({ displayName });

export const emailChangeRequest = body({ email, password: presentPassword });

export const accountChangeRequest = z.partial(
  z.extend(emailChangeRequest, { displayName, language: languageField }),
);
export type AccountChangeRequest = z.infer<typeof accountChangeRequest>;

/** What `PATCH /me` asks of the password of someone who has none yet. */
export const firstPasswordRequest = body({ password: newPassword });

export const passwordChangeRequest = body({ password: presentPassword, newPassword });
/** As the server takes it: someone who has no password sends none. */
export const passwordChangeBody = z.partial(passwordChangeRequest, { password: true });
export type PasswordChangeRequest = z.infer<typeof passwordChangeBody>;

export const accountDeletionRequest = body({ password: presentPassword });
/** As the server takes it: someone who has no password sends none. */
export const accountDeletionBody = z.partial(accountDeletionRequest);
export type AccountDeletionRequest = z.infer<typeof accountDeletionBody>;

/** A deleted account has no name. Answers give this in its place, whatever the reader's language. */
export const FORMER_MEMBER = "Former member";

export const userSchema = z
  .object({
    id: userIdSchema,
    email: z.nullable(z.string()).check(z.describe("Null for someone added by name alone.")),
    displayName: z.string(),
    // Release 1.1.0 stored users on the phone without it, and a newer server may know more.
    language: z
      .catch(z.enum(LANGUAGES), "en")
      .check(z.describe("That of the user's pushes and mails.")),
    photoUrl: z
      .nullable(z.string())
      .check(z.describe("A path on this API; it needs the bearer token.")),
    createdAt: instant,
  })
  .register(z.globalRegistry, { id: "User" });
export type User = z.infer<typeof userSchema>;

export const meSchema = z.object({
  user: userSchema,
  membership: z
    .nullable(membershipSchema)
    .check(z.describe("The active membership, if there is one.")),
  company: z.nullable(companySchema),
  wasRemoved: z
    .optional(z.boolean())
    .check(z.describe("There is no company because a manager removed the user.")),
});
export type Me = z.infer<typeof meSchema>;

const linksMade = z.optional(z.array(z.object({ madeBy: z.string(), date: localDate })));

export const signedInSchema = z.extend(meSchema, {
  token: z.string(),
  resetLinksMade: linksMade.check(
    z.describe("The managers who lately made a reset link for this user. Tell the user."),
  ),
  signInLinksMade: linksMade.check(z.describe("Likewise for sign-in links.")),
});
export type SignedIn = z.infer<typeof signedInSchema>;
