import * as z from "zod";

export const serverFactsSchema = z.object({ takesNewCompanies: z.boolean() });
export type ServerFacts = z.infer<typeof serverFactsSchema>;
