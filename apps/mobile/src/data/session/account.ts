import type { UserId } from "@shiftpoints/contract";
import { createQueue, type PendingAction, photoIdsIn } from "@shiftpoints/pending-actions";
import { createStore } from "zustand/vanilla";

import type { Ports } from "../../device/ports";
import { createDrafts } from "../cache/drafts";
import { isRefusal, Unreachable } from "../http/apiError";
import type { Http, Send } from "../http/http";
import { removeCarriedDrafts } from "../proof/answers";
import { createCamera } from "../proof/camera";
import type { KeptPhotos } from "../proof/keptPhotos";
import { createProofDrafts } from "../proof/proofDrafts";

type AccountParts = {
  ports: Ports;
  http: Http;
  photos: KeptPhotos;
  userId: UserId;
  queuePrefix: string;
  /** Known at sign-in; otherwise read when first needed. */
  token?: string;
  readToken: () => Promise<string | undefined>;
  /** The server refused this token, or there is none. */
  onTokenRefused: (token?: string) => void;
};

/** One signed-in user: her way to the server, her queue and her drafts. */
export function openAccount({ ports, http, photos, userId, ...parts }: AccountParts) {
  const { storage, newId } = ports;
  let { token } = parts;
  let isOpen = true;
  const actions = createStore<readonly PendingAction[]>(() => []);
  const queue = createQueue({
    storage,
    prefix: parts.queuePrefix,
    onChange: (list) => actions.setState(list, true),
  });
  const drafts = createDrafts(storage, userId);
  const proofDrafts = createProofDrafts(storage, userId, photos);

  actions.subscribe((list, before) => {
    const named = new Set(list.flatMap(photoIdsIn));
    if (before.flatMap(photoIdsIn).some((id) => !named.has(id))) photos.removeUnnamed();
  });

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
    queue,
    drafts,
    proofDrafts,
    photos,
    camera: createCamera({ storage, userId, photos, proofDrafts, newId }),
    newId,
    rightOfWay: http.rightOfWay,
    isOpen: () => isOpen,

    /** Every drain loads the queue again, so a read that fails here loses nothing. */
    async load() {
      await Promise.allSettled([queue.load(), drafts.load(), proofDrafts.load()]);
      await removeCarriedDrafts({ queue, proofDrafts });
    },

    /** Ends its use. Gives the token, if it was ever read, so that the server can be told. */
    close() {
      isOpen = false;
      return token;
    },
  };
}

export type Account = ReturnType<typeof openAccount>;
