import { errorSchema, SERVER_TIME_HEADER } from "@shiftpoints/contract";
import { parseStored } from "@shiftpoints/pending-actions";
import axios, { type AxiosAdapter, type AxiosResponse } from "axios";
import { createStore } from "zustand/vanilla";

import { ApiRefusal, Unreachable } from "./apiError";
import type { Request } from "./request";
import type { ServerClock } from "./serverClock";

const TIME_LIMIT_MS = 15_000;

export type Reply<Data> = { data: Data; etag: string | null; serverTime: number };

type Refused = { refusal: ApiRefusal; serverTime: number };

type HttpParts = { baseUrl: string; clock: ServerClock; adapter?: AxiosAdapter };

const headerOf = (response: AxiosResponse, name: string) => {
  const value: unknown = response.headers[name];
  return typeof value === "string" ? value : null;
};

/** A request for bytes gets its refusal as bytes too. */
const errorIn = (data: unknown) =>
  data instanceof ArrayBuffer
    ? parseStored(errorSchema, new TextDecoder().decode(data))
    : errorSchema.safeParse(data).data;

const isGatewayError = (status: number) => [502, 503, 504].includes(status);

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
    const { status, data } = response;
    // Each of our answers carries the time. A proxy's 401 or 404 must not end a sign-in or a retry.
    const serverTime = Date.parse(headerOf(response, SERVER_TIME_HEADER) ?? "");
    if (!serverTime)
      throw new Unreachable(isGatewayError(status) ? "noConnection" : "foreignAnswer");

    const reply = { etag: headerOf(response, "etag"), serverTime };
    if (status === 304 && held) return { ...reply, data: held.data };
    if (status < 300) {
      const answer = schema.safeParse(data);
      if (answer.success) return { ...reply, data: answer.data };
    }
    const refusal = status >= 400 && errorIn(data);
    if (!refusal) throw new Unreachable("foreignAnswer");
    return { serverTime, refusal: new ApiRefusal(status, refusal) };
  }

  async function exchange<Data>(request: Request<Data>): Promise<Reply<Data> | Refused> {
    try {
      return understand(request, await transmit(request));
    } catch (error) {
      hasReadFailed ||= request.method === "GET";
      connection.setState({ isOffline: true });
      throw error;
    }
  }

  async function send<Data>(request: Request<Data>): Promise<Reply<Data>> {
    const noteServerTime = clock.startExchange();
    const answer = await exchange(request);
    noteServerTime(answer.serverTime);

    const comebacks = connection.getState().comebacks + Number(hasReadFailed);
    hasReadFailed = false;
    connection.setState({ isOffline: false, comebacks });

    if ("refusal" in answer) throw answer.refusal;
    return answer;
  }

  return { send, connection };
}

export type Http = ReturnType<typeof createHttp>;
export type Send = Http["send"];
