import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { startSmtpServer } from "@shiftpoints/backend/infra/mail/test/smtpServer";
import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { expect, test } from "vitest";

import { serveCommand } from "./command";
import { onAnyDatabase } from "./databases";

const SELF_SIGNED =
  "req -x509 -newkey rsa:2048 -nodes -subj /CN=mail -addext subjectAltName=IP:127.0.0.1 " +
  "-keyout key.pem -out cert.pem";

/** Asks the built command for a reset link, which goes to a mail server with its own certificate. */
async function askForLink({ secure, isTrusted }) {
  const keys = tempFolder();
  execFileSync("openssl", SELF_SIGNED.split(" "), { cwd: keys, stdio: "pipe" });
  const [key, cert] = ["key.pem", "cert.pem"].map((name) => readFileSync(join(keys, name)));
  const smtp = await startSmtpServer({ key, cert, secure });

  const { env } = await onAnyDatabase();
  const trust = isTrusted && { NODE_EXTRA_CA_CERTS: join(keys, "cert.pem") };
  const server = await serveCommand({ env: { ...env, SMTP_URL: smtp.url, ...trust } });
  const { email } = await server.signUp();
  await server.ok(null, "POST /auth/reset", { email });
  return { email, inbox: smtp.inbox, output: server.output };
}

test.each([
  ["smtps", true],
  ["STARTTLS", false],
])("a reset link is mailed over %s", async (_, secure) => {
  const { email, inbox } = await askForLink({ secure, isTrusted: true });

  await expect.poll(() => inbox).toMatchObject([{ to: [email], secure: true }]);
  expect(inbox[0].text).toContain("/app/reset?token=");
});

test("a mail server whose certificate is not trusted gets nothing, and the log says why", async () => {
  const { inbox, output } = await askForLink({ secure: false, isTrusted: false });

  await expect.poll(() => output.stdout).toMatch(/self.signed certificate.*could not be sent/);
  expect(inbox).toEqual([]);
});
