import * as z from "zod/mini";

import { t } from "../../strings/i18n";

const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

const HAS_SCHEME = /^[a-z]+:\/\//i;

function parseUrl(typed: string) {
  try {
    const url = new URL(HAS_SCHEME.test(typed) ? typed : `https://${typed}`);
    return /^https?:$/.test(url.protocol) && !url.username && !/\s/.test(typed) ? url : null;
  } catch {
    return null;
  }
}

/** A server's origin, from its host name as people type it or from any link into it. */
export const typedServerAddress = z.pipe(
  z.string().check(z.trim()),
  z.transform((typed, context) => {
    function refuse(message: string) {
      context.issues.push({ code: "custom", message, input: typed });
      return z.NEVER;
    }
    const url = parseUrl(typed);
    if (!url) return refuse(t("server.notAnAddress"));
    if (LOCAL_HOST.test(url.hostname)) {
      return HAS_SCHEME.test(typed) ? url.origin : `http://${url.host}`;
    }
    return url.protocol === "https:" ? url.origin : refuse(t("server.needsHttps"));
  }),
);

/** An address as it is shown. */
export const hostOf = (address: string) => address.replace(/^https:\/\//, "");

/** Such a link leads somewhere else on any other device. */
export const leadsToThisDevice = (link: string) =>
  /^https?:\/\/(localhost|\[::1\]|127(\.\d+){3})[:/]/.test(link);
