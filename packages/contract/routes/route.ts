import * as z from "zod/mini";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/**
 * A user has a token, a member also an active membership, and a manager that role in it. With
 * `memberOrFormer` it is the handler that refuses a former member, so that it can keep her work.
 * A lead is an employee who leads a group, and gets only what lies within her groups.
 */
export type Audience =
  "anyone" | "user" | "memberOrFormer" | "member" | "managerOrLead" | "manager";

/** Marks a body or an answer that is a picture's bytes and not JSON. */
export const JPEG = "image/jpeg";

/** Marks a body that is a file's bytes, in any format. */
export const ANY_FILE = "application/octet-stream";

/** These mark an answer that is a file to keep, sent piece by piece. */
export const CSV = "text/csv; charset=utf-8";
export const HTML = "text/html; charset=utf-8";
export const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** What a handler gives for one. A caller gets the bytes. */
export type StreamedFile = { name: string; pieces: AsyncIterable<string | Uint8Array> };
export const streamedFile = z.custom<StreamedFile>();

/** The schema of a body or an answer that is bytes. */
export const bytes = z.custom<Uint8Array>();

/** Bytes that the handler gets piece by piece. Nothing is read until it asks. */
export const streamedBytes = z.unknown() as z.ZodMiniType<AsyncIterable<Uint8Array>, Uint8Array>;

export type Route = {
  summary: string;
  who: Audience;
  params?: z.ZodMiniObject;
  query?: z.ZodMiniObject;
  body?: z.ZodMiniType;
  bodyType?: typeof JPEG | typeof ANY_FILE;
  /** `LIMITS.jsonBodyBytes` unless given. */
  mostBodyBytes?: number;
  answer?: z.ZodMiniType;
  answerType?: typeof JPEG | typeof CSV | typeof XLSX | typeof HTML;
  /** 200 unless given. */
  status?: 201 | 202 | 204;
  /** What this route's own refusals mean, by status. */
  refusals?: Record<number, string>;
};

/** A route's name is its method and path, with parameters in braces: `PATCH /tasks/{id}`. */
export type RouteTable = Record<`${Method} /${string}`, Route>;

export function splitRouteName(name: keyof RouteTable) {
  const [method, path] = name.split(" ") as [Method, string];
  return { method, path };
}

/** For a route whose query has `narrowing`. */
export const forGroups = {
  who: "managerOrLead",
  refusals: { 404: "No such group, or not one of hers" },
} as const;
