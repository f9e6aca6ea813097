import { vi } from "vitest";

// Still argon2id, at its lowest cost: tests sign up thousands of people. The built command, which
// e2e/operations runs, hashes at full cost.
vi.mock("@node-rs/argon2", async (importOriginal) => {
  const { hash, verify } = await importOriginal();
  return { verify, hash: (password: string) => hash(password, { memoryCost: 8, timeCost: 1 }) };
});
