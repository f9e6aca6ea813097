import { describeError } from "../../infra/database/describeError";
import { rateLimit } from "../../lib/rateLimit";
import type { Services } from "../../lib/services";

/** By manager and employee, so that making links cannot flood a mailbox. */
export const noticeMails = rateLimit({ what: "noticeMails", most: 1, minutes: 60 });

type Notice = { subject: string; paragraphs: string[] };

/** Tells an employee that a link was made. It does not wait, so a slow mail server holds up no link. */
export function mailNotice(
  { mailer, logger }: Services,
  to: string,
  { subject, paragraphs }: Notice,
) {
  mailer
    .send({ to, subject, text: paragraphs.join("\n\n") })
    .catch((error) =>
      logger.error({ error: describeError(error) }, "A mail about a link could not be sent"),
    );
}
