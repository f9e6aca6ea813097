import { errorSchema, LIMITS, SERVER_TIME_HEADER } from "@shiftpoints/contract";
import { parseStored } from "@shiftpoints/pending-actions";
import axios, { type AxiosResponse } from "axios";
import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";

import { NoRoomForFile } from "../../device/NoRoomForFile";
import type { Ports } from "../../device/ports";
import { currentTag } from "../../strings/i18n";
import { ApiRefusal, Unreachable, UnreadableAnswer, WaitDeclined } from "./apiError";
import { readAnswer } from "./readAnswer";
import { type Request, requestTo } from "./request";
import { createRightOfWay } from "./rightOfWay";
import type { ServerClock } from "./serverClock";

/** For a request that waits, this begins when its wait ends. */
const TIME_LIMIT_MS = 15_000;
/** A wait that ends this long before its time, with no news, was declined. */
const EARLY_BY_MS = 1000;

export type Reply<Data> = { data: Data; etag: string | null; serverTime: number };

type Connection = {
  isOffline: boolean;
  /** Why, if something between the phone and the server stands in the way. */
  obstacle: "foreignAnswer" | "tokenDropped" | null;
  /** Counts the times that the server answered again after a read had failed. */
  comebacks: number;
};

type HttpParts = {
  address: () => string | null;
  clock: ServerClock;
  adapter?: Ports["adapter"];
};

const waitMsOf = ({ wait }: Request<unknown>) => (wait?.seconds ?? 0) * 1000;

function timeLimitOf(request: Request<unknown>) {
  const onTheWayMs = request.isPhoto ? LIMITS.taskPhotoArrivalSeconds * 1000 : 0;
  return onTheWayMs + waitMsOf(request) + (request.timeLimitMs ?? TIME_LIMIT_MS);
}

/** A proxy may cut a wait, and a photo may be too much for a weak signal. */
const isPlain = ({ wait, isPhoto }: Request<unknown>) => !wait && !isPhoto;

const headerOf = (response: AxiosResponse, name: string) => {
  const value: unknown = response.headers[name];
  return typeof value === "string" ? value : null;
};

/** Behind a proxy that drops or rewrites ETags, the server answers every wait at once with 200. */
function hasNoNews({ held }: Request<unknown>, response: AxiosResponse) {
  const etag = headerOf(response, "etag");
  return response.status === 304 || (response.status === 200 && (!etag || etag === held?.etag));
}

/** A proxy says that the server is down. 511 is a network that asks for a sign-in. */
const isGatewayError = (status: number) => status >= 500 && status !== 511;

/** Each of our answers carries the time. A proxy's 401 or 404 must not end a sign-in or a retry. */
function serverTimeOf(response: AxiosResponse) {
  const serverTime = Date.parse(headerOf(response, SERVER_TIME_HEADER) ?? "");
  if (serverTime) return serverTime;
  throw new Unreachable(isGatewayError(response.status) ? "noConnection" : "foreignAnswer");
}

/** A request for bytes gets its refusal as bytes too. */
const jsonIn = (data: unknown) =>
  data instanceof ArrayBuffer ? parseStored(z.unknown(), new TextDecoder().decode(data)) : data;

/** Whole JSON that does not fit is from a later release. Anything else was damaged on its way. */
const misfitError = (data: unknown) =>
  typeof jsonIn(data) === "object" ? new UnreadableAnswer() : new Unreachable("noConnection");

/** Gives the data, or the failure to throw. */
function understand<Data>(request: Request<Data>, { status, data }: AxiosResponse) {
  if (status === 304 && request.held) return { data: request.held.data };
  if (status < 300) {
    const answer = readAnswer(request.schema, data);
    return answer.success ? { data: answer.data } : { failure: misfitError(data) };
  }
  const error = readAnswer(errorSchema, jsonIn(data)).data;
  if (!error) return { failure: misfitError(data) };
  const refusal = new ApiRefusal(status, error);
  const wasTokenDropped = request.headers?.authorization && refusal.fields.authorization;
  return { failure: wasTokenDropped ? new Unreachable("tokenDropped") : refusal };
}

/** The only way to the backend. Its own requests, not the system, say whether we are offline. */
export function createHttp({ address, clock, adapter }: HttpParts) {
  const client = axios.create({
    adapter,
    validateStatus: null,
    // We have no cookies, and looking for one holds up the page at every request.
    withXSRFToken: false,
    // A browser that followed a proxy's redirect to its login would report a lost connection.
    fetchOptions: { redirect: "manual" },
  });
  const connection = createStore<Connection>(() => ({
    isOffline: false,
    obstacle: null,
    comebacks: 0,
  }));
  const rightOfWay = createRightOfWay();
  let hasReadFailed = false;
  let requestsSent = 0;
  /** The place, in the order of sending, of the latest request that succeeded. */
  let latestAnswered = 0;

  async function transmit(baseURL: string, request: Request<unknown>) {
    const { method, path: url, body: data, responseType, held, wait } = request;
    const params = { ...request.params, wait: wait?.seconds };
    const headers = {
      ...request.headers,
      "accept-language": currentTag(),
      "if-none-match": held?.etag ?? undefined,
    };
    const limit = new AbortController();
    const { signal } = limit;
    const giveUp = () => limit.abort();
    const timer = setTimeout(giveUp, timeLimitOf(request));
    const callersSignal = wait?.signal ?? request.signal;
    if (callersSignal?.aborted) giveUp();
    callersSignal?.addEventListener("abort", giveUp);
    try {
      return await client.request({
        adapter: request.adapter,
        baseURL,
        method,
        url,
        params,
        data,
        headers,
        responseType,
        signal,
      });
    } catch (error) {
      if (error instanceof NoRoomForFile) throw error;
      throw new Unreachable(signal.aborted ? "timeout" : "noConnection");
    } finally {
      clearTimeout(timer);
      callersSignal?.removeEventListener("abort", giveUp);
    }
  }

  async function exchange<Data>(request: Request<Data>): Promise<Reply<Data>> {
    const sentTo = address();
    if (sentTo === null) throw new Unreachable("noServer");
    const noteServerTime = clock.startExchange();
    const waitEndsAt = clock.now() + waitMsOf(request);
    const response = await transmit(sentTo, request);
    // What a server that was left meanwhile says, a token above all, is not for the new one.
    if (sentTo !== address()) throw new Unreachable("noConnection");

    const serverTime = serverTimeOf(response);
    const isEarly = request.wait && clock.now() < waitEndsAt - EARLY_BY_MS;
    if (isEarly && hasNoNews(request, response)) throw new WaitDeclined();
    const answer = understand(request, response);
    noteServerTime(serverTime);
    if (answer.failure) throw answer.failure;
    return { data: answer.data, etag: headerOf(response, "etag"), serverTime };
  }

  function noteReached() {
    const comebacks = connection.getState().comebacks + Number(hasReadFailed);
    hasReadFailed = false;
    connection.setState({ isOffline: false, obstacle: null, comebacks });
  }

  function noteUnreached({ method }: Request<unknown>, { why }: Unreachable, place: number) {
    hasReadFailed ||= method === "GET";
    // A request that hung from before the server came back says nothing about it now.
    if (why === "timeout" && place < latestAnswered) return;
    const obstacle = why === "foreignAnswer" || why === "tokenDropped" ? why : null;
    connection.setState({ isOffline: true, obstacle });
  }

  async function send<Data>(request: Request<Data>): Promise<Reply<Data>> {
    const place = ++requestsSent;
    const answered = exchange(request);
    if (isPlain(request)) rightOfWay.goFirst(answered);
    try {
      const reply = await answered;
      latestAnswered = Math.max(latestAnswered, place);
      noteReached();
      return reply;
    } catch (error) {
      if (!(error instanceof Unreachable)) noteReached();
      // Only a plain request can show that we are offline.
      else if (isPlain(request)) noteUnreached(request, error, place);
      throw error;
    }
  }

  return {
    send,
    connection,
    rightOfWay,

    /** Throws unless a Shiftpoints server answers at `candidate`. No token goes with the request. */
    async checkServer(candidate: string) {
      serverTimeOf(await transmit(candidate, requestTo("GET /health")));
      noteReached();
    },
  };
}

export type Http = ReturnType<typeof createHttp>;
export type Send = Http["send"];
