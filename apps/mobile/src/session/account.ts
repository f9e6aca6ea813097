import { createQueue, type PendingAction, parseStored } from "@shiftpoints/pending-actions";
import * as z from "zod";
import { createStore } from "zustand/vanilla";

import { ApiRefusal, Unreachable } from "../api/apiError";
import type { Http, Send } from "../api/http";
import type { ServerClock } from "../api/serverClock";
import { createDrafts } from "../cache/drafts";
import { storageKeys } from "../cache/storageKeys";
import type { Ports } from "./ports";

// The token is stored with its owner, so one user's queue can never go out under another's.
const credentialsSchema = z.object({ userId: z.string(), token: z.string() });
export const packCredentials = (credentials: z.infer<typeof credentialsSchema>) =>
  JSON.stringify(credentials);

type AccountParts = {
  ports: Ports;
  http: Http;
  clock: ServerClock;
  userId: string;
  /** Known at sign-in; otherwise read from the token store when first needed. */
  token?: string;
  onSessionEnded: () => void;
  onAccessRefused: (code: string) => void;
};

/** One signed-in user: her way to the server, her queue and her drafts. */
export function openAccount({ ports, http, clock, userId, ...parts }: AccountParts) {
  let { token } = parts;
  let isOpen = true;
  const actions = createStore<readonly PendingAction[]>(() => []);

  async function readToken() {
    const secret = await ports.tokenStore.read().catch(() => {
      throw new Unreachable("keychain");
    });
    const credentials = parseStored(credentialsSchema, secret);
    if (credentials?.userId === userId) return credentials.token;
    if (isOpen) parts.onSessionEnded();
    throw new Unreachable("keychain");
  }

  const send: Send = async (request) => {
    token ??= await readToken();
    if (!isOpen) throw new Unreachable("noConnection");
    const headers = { ...request.headers, authorization: `Bearer ${token}` };
    try {
      return await http.send({ ...request, headers });
    } catch (error) {
      if (isOpen && error instanceof ApiRefusal) {
        if (error.status === 401) parts.onSessionEnded();
        if (error.status === 403) parts.onAccessRefused(error.code);
      }
      throw error;
    }
  };

  return {
    userId,
    send,
    actions,
    drafts: createDrafts(ports.storage, userId),
    queue: createQueue({
      storage: ports.storage,
      prefix: storageKeys.queue(userId),
      now: clock.now,
      newId: ports.newId,
      onChange: (list) => actions.setState(list, true),
    }),
    isOpen: () => isOpen,

    /** Ends its use. Gives the token, if it was ever read, so that the server can be told. */
    close() {
      isOpen = false;
      return token;
    },
  };
}

export type Account = ReturnType<typeof openAccount>;
