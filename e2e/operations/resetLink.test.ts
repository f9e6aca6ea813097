import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { expect, test } from "vitest";

import { expectRefusal, runCommand, serveCommand } from "./command";

test("the operator makes a locked-out manager a link, with the server running or not", async () => {
  const env = { DATA_DIR: tempFolder(), PUBLIC_URL: "https://tasks.example.com" };
  async function tokenFor(email: string) {
    const { stdout } = await runCommand(["reset-link", email], { env });
    return stdout.match(/^https:\/\/tasks\.example\.com\/app\/reset\?token=(\S+)\n$/)[1];
  }
  await expectRefusal(["reset-link", "maria@example.com"], env, "There is no database in");

  const first = await serveCommand({ env });
  const { email } = await first.createCompany();
  await expectRefusal(["reset-link", "nobody@example.com"], env, "No account in");
  await first.ok(null, "POST /auth/reset/check", { token: await tokenFor(email.toUpperCase()) });
  await first.kill("SIGTERM");

  const token = await tokenFor(email);
  const second = await serveCommand({ env });
  const password = "a new password";
  await second.ok(null, "POST /auth/reset/confirm", { token, password });
  expect((await second.call(null, "POST /auth/sign-in", { email, password })).status).toBe(200);
});
