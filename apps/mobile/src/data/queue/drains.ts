import type { CompanyId, UserId } from "@shiftpoints/contract";
import {
  createDrain,
  type DrainOptions,
  type Exclusive,
  findingIn,
  isWaiting,
  type PendingAction,
  resumeAfterRemoval,
  type SendResult,
} from "@shiftpoints/pending-actions";
import { createStore } from "zustand/vanilla";

import { ownProblemsResource } from "../browse/resources";
import { storageKeys } from "../cache/storageKeys";
import { sendAction } from "./kinds";
import type { SenderParts } from "./sendCompletion";

type DrainParts = SenderParts & {
  userId: UserId;
  exclusive: Exclusive;
  now: () => number;
  isOpen: () => boolean;
};

/** Photos have a drain and a lock of their own, so that no other work waits for one, in any tab. */
function createDrains(
  parts: DrainParts,
  send: (action: PendingAction) => Promise<SendResult>,
  beforeRound?: () => Promise<unknown>,
) {
  const { queue, exclusive, rightOfWay } = parts;
  const lock = storageKeys.queue(parts.userId);
  const isSendingPhoto = createStore(() => false);

  const work = createDrain({
    ...parts,
    send,
    alone: (round) =>
      exclusive(lock, async () => {
        await beforeRound?.();
        await round();
      }),
  });
  const photos = createDrain({
    ...parts,
    takesLast: true,
    send(action) {
      isSendingPhoto.setState(true, true);
      return send(action);
    },
    alone: (round) =>
      exclusive(`${lock}photos`, round).finally(() => isSendingPhoto.setState(false, true)),
  });

  return {
    isSendingPhoto,
    drain: (options?: DrainOptions) => rightOfWay.goFirst(work(options)),

    /** May take many minutes. Never rejects. */
    async sendPhotos(options?: DrainOptions) {
      const isAnyWaiting = queue.list().some((each) => each.kind === "photo" && isWaiting(each));
      if (isAnyWaiting) await photos(options).catch(() => undefined);
    },
  };
}

export type Drains = ReturnType<typeof createDrains>;

/** The queue's ways out for a member. */
export function drainsInCompany(companyId: CompanyId, parts: DrainParts) {
  async function send(action: PendingAction): Promise<SendResult> {
    const result = await sendAction(parts, action);
    const isRemoved = result.outcome === "news" && result.refusal?.kind === "removed";
    // The session is about to leave the company. Until it has, her work goes on showing as done.
    const isLeaving = isRemoved && (action.companyId ?? companyId) === companyId;
    if (isLeaving) return { outcome: "failed", failure: "serverDeclined" };
    // Her reports show a waiting flag or reading, which must not vanish from them as it arrives.
    const hasArrived = result.outcome === "done" || result.outcome === "news";
    if (hasArrived && findingIn(action)) {
      await parts.browsed?.renew(ownProblemsResource).catch(() => undefined);
    }
    return result;
  }
  return createDrains(parts, send, () => resumeAfterRemoval(parts.queue, companyId));
}

/** The same for a former member. The server refuses her work, but puts it before the managers. */
export const drainsWithoutCompany = (parts: DrainParts) =>
  createDrains(parts, (action) => sendAction(parts, action));
