import { once } from "node:events";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

const USER = "tasks@example.com";
const PASSWORD = "p@ss/word";

function decode(headers, body) {
  if (/^Content-Transfer-Encoding: base64/m.test(headers)) return atob(body);
  if (!/^Content-Transfer-Encoding: quoted-printable/m.test(headers)) return body;
  return decodeURIComponent(
    body.replaceAll("=\r\n", "").replaceAll("%", "%25").replaceAll("=", "%"),
  );
}

/**
 * A real SMTP server on loopback, for the length of one test. Given `tls`, it takes a password only
 * over TLS: from the first byte if that is `secure`, and otherwise after STARTTLS.
 */
export async function startSmtpServer(tls?: { key: Buffer; cert: Buffer; secure: boolean }) {
  const inbox = [];
  const server = new SMTPServer({
    ...(tls ?? { disabledCommands: ["STARTTLS"], allowInsecureAuth: true }),
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, answer) =>
      username === USER && password === PASSWORD
        ? answer(null, { user: username })
        : answer(new Error("Wrong password")),
    async onData(stream, { envelope, secure }, answer) {
      const [, headers, body] = (await text(stream)).match(/^(.*?)\r\n\r\n(.*)$/s);
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map((recipient) => recipient.address),
        headers,
        secure,
        text: decode(headers, body).replaceAll("\r\n", "\n").trimEnd(),
      });
      answer();
    },
  });
  // A client that distrusts the certificate hangs up.
  server.on("error", () => undefined);
  const socket = server.listen(0, "127.0.0.1");
  await once(socket, "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const login = `${encodeURIComponent(USER)}:${encodeURIComponent(PASSWORD)}`;
  return {
    url: `${tls?.secure ? "smtps" : "smtp"}://${login}@127.0.0.1:${socket.address().port}`,
    inbox,
  };
}
