import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { tempFolder } from "../../test/tempFolder";
import { createFolderMailer, mailFolder } from "../folderMailer";
import { createSmtpMailer } from "../smtpMailer";
import { startSmtpServer } from "./smtpServer";

const FROM = "Shiftpoints <tasks@example.com>";
const link = `https://tasks.example.com/app/reset?token=${"a1".repeat(40)}`;
const mail = { to: "ana@example.com", subject: "Reset your password", text: `Olá, Ана!\n${link}` };

test("mail reaches an SMTP server that wants a password", async () => {
  const smtp = await startSmtpServer();
  await createSmtpMailer(smtp.url, FROM).send(mail);

  expect(smtp.inbox).toHaveLength(1);
  expect(smtp.inbox[0]).toMatchObject({ from: "tasks@example.com", to: ["ana@example.com"] });
  expect(smtp.inbox[0].headers).toContain("Subject: Reset your password");
  expect(smtp.inbox[0].text).toBe(mail.text);
});

test("a subject cannot add a header or a recipient", async () => {
  const smtp = await startSmtpServer();
  await createSmtpMailer(smtp.url, FROM).send({ ...mail, subject: "Hi\r\nBcc: ben@example.com" });

  expect(smtp.inbox[0].to).toEqual(["ana@example.com"]);
  expect(smtp.inbox[0].headers).not.toMatch(/^Bcc/m);
});

test("a refusal by the server is an error", async () => {
  const smtp = await startSmtpServer();
  const wrongPassword = Object.assign(new URL(smtp.url), { password: "wrong" }).href;
  await expect(createSmtpMailer(wrongPassword, FROM).send(mail)).rejects.toThrow(/Invalid login/);
  expect(smtp.inbox).toEqual([]);
});

test("the folder keeps the newest 200 mails", async () => {
  const dataDir = tempFolder();
  let now = Date.parse("2027-01-06T09:00:00Z");
  const mailer = createFolderMailer(dataDir, () => now);
  for (let sent = 0; sent < 203; sent++, now += 1000) await mailer.send(mail);

  const names = readdirSync(mailFolder(dataDir)).sort();
  expect(names).toHaveLength(200);
  expect(names[0]).toMatch(/^20270106T090003Z/);
});

test("without a server, each mail is a private file whose link can be copied out", async () => {
  const dataDir = tempFolder();
  const mailer = createFolderMailer(dataDir, () => Date.parse("2027-01-06T09:00:00Z"));
  await Promise.all([mailer.send(mail), mailer.send(mail)]);

  const names = readdirSync(mailFolder(dataDir));
  expect(names).toEqual(Array(2).fill(expect.stringMatching(/^20270106T090000Z-\w+\.txt$/)));
  const file = join(mailFolder(dataDir), names[0]);
  expect(readFileSync(file, "utf8")).toBe(
    `To: ana@example.com\nSubject: Reset your password\n\n${mail.text}\n`,
  );
  expect(statSync(file).mode & 0o777).toBe(0o600);
});
