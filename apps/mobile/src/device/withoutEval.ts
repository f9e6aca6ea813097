import { config } from "zod";

// The content security policy forbids eval. Zod must hear so before the first schema is made.
config({ jitless: true });
