import { errorSchema, SERVER_TIME_HEADER } from "@shiftpoints/contract";
import axios, { type AxiosAdapter, type AxiosResponse } from "axios";
import * as z from "zod";
import { createStore } from "zustand/vanilla";

import { ApiRefusal, Unreachable } from "./apiError";
import type { ServerClock } from "./serverClock";

const TIME_LIMIT_MS = 15_000;

/** The schema of an answer without a body. */
export const noContent = z.literal("");

export type Request<Data> = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  params?: Record<string, string | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  responseType?: "arraybuffer";
  /** An answer that does not fit is not from our server. */
  schema: z.ZodType<Data>;
  /** Makes the request conditional; a 304 gives this data back. */
  held?: { data: Data; etag: string | null };
};

export type Reply<Data> = { data: Data; etag: string | null; serverTime: number };

type HttpParts = { baseUrl: string; clock: ServerClock; adapter?: AxiosAdapter };

const headerOf = (response: AxiosResponse, name: string) => {
  const value: unknown = response.headers[name];
  return typeof value === "string" ? value : null;
};

/** The only way to the backend. Its own requests, not the system, say whether we are offline. */
export function createHttp({ baseUrl, clock, adapter }: HttpParts) {
  const client = axios.create({ baseURL: baseUrl, adapter, validateStatus: null });
  /** `comebacks` counts the times that the server answered again after a read had failed. */
  const connection = createStore(() => ({ isOffline: false, comebacks: 0 }));
  let hasReadFailed = false;

  async function transmit({ path, body, held, schema: _, ...request }: Request<unknown>) {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), TIME_LIMIT_MS);
    const headers = { ...request.headers, "if-none-match": held?.etag ?? undefined };
    try {
      return await client.request({
        ...request,
        url: path,
        data: body,
        headers,
        signal: limit.signal,
      });
    } catch {
      throw new Unreachable(limit.signal.aborted ? "timeout" : "noConnection");
    } finally {
      clearTimeout(timer);
    }
  }

  function understand<Data>({ schema, held }: Request<Data>, response: AxiosResponse) {
    if (response.status === 304 && held) return { data: held.data };
    if (response.status < 300) {
      const answer = schema.safeParse(response.data);
      if (answer.success) return { data: answer.data };
    }
    const refusal = errorSchema.safeParse(response.data);
    if (refusal.success && response.status >= 400)
      return new ApiRefusal(response.status, refusal.data);
    throw new Unreachable("foreignAnswer");
  }

  async function exchange<Data>(request: Request<Data>) {
    try {
      const response = await transmit(request);
      return { response, answer: understand(request, response) };
    } catch (error) {
      hasReadFailed ||= request.method === "GET";
      connection.setState({ isOffline: true });
      throw error;
    }
  }

  async function send<Data>(request: Request<Data>): Promise<Reply<Data>> {
    const noteServerTime = clock.startExchange();
    const { response, answer } = await exchange(request);
    const serverTime = Date.parse(headerOf(response, SERVER_TIME_HEADER) ?? "");
    if (serverTime) noteServerTime(serverTime);

    const comebacks = connection.getState().comebacks + Number(hasReadFailed);
    hasReadFailed = false;
    connection.setState({ isOffline: false, comebacks });

    if (answer instanceof ApiRefusal) throw answer;
    return { ...answer, etag: headerOf(response, "etag"), serverTime: serverTime || clock.now() };
  }

  return { send, connection };
}

export type Http = ReturnType<typeof createHttp>;
export type Send = Http["send"];
