import type { UserId } from "@shiftpoints/contract";
import { createQueue, type PendingAction } from "@shiftpoints/pending-actions";
import { createStore } from "zustand/vanilla";

import type { Ports } from "../../device/ports";
import { createDrafts } from "../cache/drafts";
import { isRefusal, Unreachable } from "../http/apiError";
import type { Http, Send } from "../http/http";

type AccountParts = {
  ports: Ports;
  http: Http;
  userId: UserId;
  queuePrefix: string;
  /** Known at sign-in; otherwise read when first needed. */
  token?: string;
  readToken: () => Promise<string | undefined>;
  /** The server refused this token, or there is none. */
  onTokenRefused: (token?: string) => void;
};

/** One signed-in user: her way to the server, her queue and her drafts. */
export function openAccount({ ports, http, userId, ...parts }: AccountParts) {
  let { token } = parts;
  let isOpen = true;
  const actions = createStore<readonly PendingAction[]>(() => []);

  async function readToken() {
    const stored = await parts.readToken().catch(() => {
      throw new Unreachable("keychain");
    });
    if (stored) return stored;
    parts.onTokenRefused();
    throw new Unreachable("keychain");
  }

  const send: Send = async (request) => {
    token ??= await readToken();
    if (!isOpen) throw new Unreachable("noConnection");
    const headers = { ...request.headers, authorization: `Bearer ${token}` };
    try {
      return await http.send({ ...request, headers });
    } catch (error) {
      if (isRefusal(error, 401)) parts.onTokenRefused(token);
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
      prefix: parts.queuePrefix,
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
