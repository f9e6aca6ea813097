import { hash } from "node:crypto";
import { Readable } from "node:stream";
import { gzipSync } from "node:zlib";

import {
  CSV,
  type ErrorBody,
  HTML,
  type Route,
  SERVER_TIME_HEADER,
  type StreamedFile,
  XLSX,
} from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";
import { mapValues } from "es-toolkit/object";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

import { acceptedHabits, acceptedLanguage } from "../infra/web/acceptedLanguage";
import { type ApiError, asPhrase } from "./apiError";
import { StoredFile } from "./storedFile";
import { Tagged } from "./tagged";
import { sayIn } from "./wording";

// Hono's cors, etag and compress middleware take 2 to 3 times the CPU of this (bench/plumbing).

const COMPRESS_FROM_LENGTH = 8 * 1024;
const GZIP_LEVEL = 4;

type HeaderValues = Record<string, string>;

/** The headers of every answer. Any origin may call: there are no cookies to borrow. */
export const commonHeaders = (arrivedAt: number): HeaderValues => ({
  "cache-control": "no-store",
  "x-content-type-options": "nosniff",
  "access-control-allow-origin": "*",
  "access-control-expose-headers": `etag, retry-after, ${SERVER_TIME_HEADER}`,
  [SERVER_TIME_HEADER]: toInstant(arrivedAt),
});

const acceptsGzip = (c: Context) =>
  accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "identity" }) === "gzip";

function jsonResponse(c: Context, value: unknown, status: number, headers: HeaderValues) {
  const body = JSON.stringify(value);

  if (status === 200 && !headers.etag && (c.req.method === "GET" || c.req.method === "HEAD")) {
    const tag = `"${hash("sha1", body, "base64url")}"`;
    headers.etag = `W/${tag}`;
    const known = c.req.header("if-none-match");
    if (known === "*" || known?.includes(tag)) return new Response(null, { status: 304, headers });
  }

  headers["content-type"] = "application/json";
  if (body.length < COMPRESS_FROM_LENGTH) return new Response(body, { status, headers });

  headers.vary = "accept-encoding";
  if (!acceptsGzip(c)) return new Response(body, { status, headers });
  headers["content-encoding"] = "gzip";
  return new Response(gzipSync(body, { level: GZIP_LEVEL }), { status, headers });
}

/** Each piece is made when the one before has gone out. A failure breaks the connection. */
function streamedResponse(pieces: StreamedFile["pieces"], headers: HeaderValues) {
  const body = Readable.toWeb(Readable.from(pieces, { objectMode: false }));
  return new Response(body as ReadableStream, { headers });
}

function fileResponse({ name, pieces }: StreamedFile, headers: HeaderValues) {
  // A header holds only ASCII, so any other name is sent twice (RFC 6266).
  const plain = name.replace(/[^\w.-]/gu, "_");
  const exact = plain === name ? "" : `; filename*=UTF-8''${encodeURIComponent(name)}`;
  headers["content-disposition"] = `attachment; filename="${plain}"${exact}`;
  return streamedResponse(pieces, headers);
}

function storedFileResponse({ size, pieces }: StoredFile, headers: HeaderValues) {
  headers["content-length"] = String(size);
  headers["cache-control"] = "private, max-age=86400, immutable";
  // Whoever signs in next in the same browser has to ask again.
  headers.vary = "authorization";
  return streamedResponse(pieces, headers);
}

/** A handler's answer in the form that its route declares: nothing, bytes or JSON. */
export function answerResponse(c: Context, route: Route, answer: unknown, headers: HeaderValues) {
  const { status = 200 } = route;
  if (answer instanceof Tagged) {
    headers.etag = `W/"${answer.tag}"`;
    if (answer.answer === undefined) return new Response(null, { status: 304, headers });
    return jsonResponse(c, answer.answer, status, headers);
  }
  if (!route.answer) return new Response(null, { status, headers });
  if (route.answerType === CSV || route.answerType === XLSX || route.answerType === HTML) {
    headers["content-type"] = route.answerType;
    return fileResponse(answer as StreamedFile, headers);
  }
  if (route.answerType && answer instanceof StoredFile) {
    headers["content-type"] = route.answerType;
    return storedFileResponse(answer, headers);
  }
  if (route.answerType && answer instanceof Uint8Array) {
    headers["content-type"] = route.answerType;
    return new Response(new Uint8Array(answer), { status, headers });
  }
  return jsonResponse(c, answer, status, headers);
}

export function errorResponse(c: Context, error: ApiError, headers: HeaderValues) {
  const { retryAfterSeconds, fields, ...details } = error.details;
  if (retryAfterSeconds) headers["retry-after"] = String(retryAfterSeconds);
  if (error.status === 401) headers["www-authenticate"] = "Bearer";

  const { code, phrases } = error;
  const language = acceptedLanguage(c);
  const habits = acceptedHabits(c);
  const fieldPhrases = fields && mapValues(fields, asPhrase);
  const worded = {
    message: sayIn(language, phrases, habits),
    fields: fieldPhrases && mapValues(fieldPhrases, (each) => sayIn(language, [each], habits)),
  };
  const body: ErrorBody = { error: { code, ...worded, phrases, fieldPhrases, ...details } };
  return jsonResponse(c, body, error.status, headers);
}
