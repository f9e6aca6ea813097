import * as z from "zod/mini";

export const serverFactsSchema = z.object({
  takesNewCompanies: z.boolean(),
  sendsMail: z
    .optional(z.boolean())
    .check(z.describe("False where mail is only written to a folder.")),
});
export type ServerFacts = z.infer<typeof serverFactsSchema>;

/** The pages of a server that people are given links to. */
export const PAGES = {
  privacy: "/privacy",
  join: (code: string) => `/app/join/${code}`,
  signInLink: (token: string) => `/app/link?token=${token}`,
  reset: (token: string) => `/app/reset?token=${token}`,
};
