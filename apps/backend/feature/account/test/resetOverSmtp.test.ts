import { expect, test } from "vitest";

import { createSmtpMailer } from "../../../infra/mail/smtpMailer";
import { startSmtpServer } from "../../../infra/mail/test/smtpServer";
import { suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend } from "../../../test/testBackend";

const { database } = await suiteBackend();

test("through a real mail server, she hears of a manager's link and takes her account back", async () => {
  const { url, inbox } = await startSmtpServer();
  const mailer = createSmtpMailer(url, "tasks@example.com");
  const api = await createTestBackend({ database, mailer });
  const maria = await api.createCompany({ manager: "María" });
  const ana = await api.hire(maria);
  const hasMails = (count) => expect.poll(() => inbox, { timeout: 20_000 }).toHaveLength(count);
  const signIn = (password) => api.call(null, "POST /auth/sign-in", { email: ana.email, password });

  const made = await api.ok(maria, `POST /team/${ana.userId}/reset-link`);
  await api.ok(null, "POST /auth/reset/confirm", { token: made.token, password: "set by María" });
  await hasMails(1);
  expect(inbox[0]).toMatchObject({ to: [ana.email], text: expect.stringContaining("María") });

  await api.ok(null, "POST /auth/reset", { email: ana.email });
  await hasMails(2);
  const token = new URL(inbox[1].text.match(/^https:\S+$/m)[0]).searchParams.get("token");
  await api.ok(null, "POST /auth/reset/confirm", { token, password: "hers once more" });

  expect((await signIn("hers once more")).status).toBe(200);
  expect((await signIn("set by María")).status).toBe(401);
});
