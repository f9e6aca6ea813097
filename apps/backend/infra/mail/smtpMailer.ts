import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send({ to, subject, text }) {
      // As an object, the address is one recipient whatever it holds; a string is read as a list.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
