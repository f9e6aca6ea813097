type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  send(mail: Mail): Promise<void>;
  /** Present where mail reaches nobody, and is only written to a folder on the server. */
  folder?: { discardMailTo(address: string): Promise<void> };
};
