import { serveStatic } from "@hono/node-server/serve-static";
import { PAGES } from "@shiftpoints/contract";
import { isLanguage } from "@shiftpoints/i18n";
import { Hono, type MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

import { acceptedLanguage } from "./acceptedLanguage";
import { privacyPage } from "./privacyPage";

const BASE = "/app";
const HASHED_FILE = /^\/app\/assets\//;

/** No address of a screen ends in an extension. */
const namesFile = (path: string) => HASHED_FILE.test(path) || /\.\w+$/.test(path);

const guardHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:", "blob:"],
    // A picked photo is read back from the page's own memory.
    connectSrc: ["'self'", "data:", "blob:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  // A reset link carries its token in the address.
  referrerPolicy: "no-referrer",
  // Whoever ends TLS decides this; it would bind the company's other subdomains too.
  strictTransportSecurity: false,
  xFrameOptions: "DENY",
});

const cacheHeaders: MiddlewareHandler = async (context, next) => {
  await next();
  const isForever = context.res.ok && HASHED_FILE.test(context.req.path);
  context.header("Cache-Control", isForever ? "public, max-age=31536000, immutable" : "no-cache");
  context.header("Vary", "Accept-Encoding");
};

/** Serves the app's web build under /app/ and the privacy page, and leads there from the root. */
export function createWebApp(webDir: string) {
  const files = { root: webDir, precompressed: true };
  const page = serveStatic({ ...files, path: "index.html" });
  return new Hono()
    .on("GET", ["/", BASE], (context) => context.redirect(`${BASE}/`))
    .get(PAGES.privacy, guardHeaders, (context) => {
      // The app's language need not be the browser's.
      const asked = context.req.query("language");
      const page = privacyPage(isLanguage(asked) ? asked : acceptedLanguage(context));
      return context.html(page, 200, { "Cache-Control": "no-cache", Vary: "Accept-Language" });
    })
    .get(
      `${BASE}/*`,
      guardHeaders,
      cacheHeaders,
      serveStatic({ ...files, rewriteRequestPath: (path) => path.slice(BASE.length) }),
      (context, next) => (namesFile(context.req.path) ? next() : page(context, next)),
      (context) => context.text("No such file", 404),
    );
}

/** The API keeps every other address, with its own guards and its own 404. */
export const isWebAddress = (url: string) =>
  /^https?:\/\/[^/]*\/(privacy|app(\/.*)?)?(\?.*)?$/.test(url);
