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

/** A real SMTP server on loopback, for the length of one test. */
export async function startSmtpServer() {
  const inbox = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, answer) =>
      username === USER && password === PASSWORD
        ? answer(null, { user: username })
        : answer(new Error("Wrong password")),
    async onData(stream, { envelope }, answer) {
      const [, headers, body] = (await text(stream)).match(/^(.*?)\r\n\r\n(.*)$/s);
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map((recipient) => recipient.address),
        headers,
        text: decode(headers, body).replaceAll("\r\n", "\n").trimEnd(),
      });
      answer();
    },
  });
  const socket = server.listen(0, "127.0.0.1");
  await once(socket, "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const login = `${encodeURIComponent(USER)}:${encodeURIComponent(PASSWORD)}`;
  return { url: `smtp://${login}@127.0.0.1:${socket.address().port}`, inbox };
}
