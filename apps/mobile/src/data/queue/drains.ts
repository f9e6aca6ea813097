import type { CompanyId, UserId } from "@shiftpoints/contract";
import { createDrain, type Exclusive, resumeAfterRemoval } from "@shiftpoints/pending-actions";

import { storageKeys } from "../cache/storageKeys";
import { sendAction } from "./kinds";
import type { SenderParts } from "./sendCompletion";

type DrainParts = SenderParts & {
  userId: UserId;
  exclusive: Exclusive;
  now: () => number;
  isOpen: () => boolean;
};

/** The queue's way out for a member. */
export const drainInCompany = (companyId: CompanyId, parts: DrainParts) =>
  createDrain({
    ...parts,

    async send(action) {
      const result = await sendAction(parts, action);
      // The session is about to leave the company. Until it has, her work goes on showing as done.
      const isRemoved = result.outcome === "news" && result.refusal?.kind === "removed";
      return isRemoved ? { outcome: "failed", failure: "serverDeclined" } : result;
    },

    alone: (work) =>
      parts.exclusive(storageKeys.queue(parts.userId), async () => {
        await resumeAfterRemoval(parts.queue, companyId);
        await work();
      }),
  });

/** The same for a former member. The server refuses her work, but puts it before the managers. */
export const drainWithoutCompany = (parts: DrainParts) =>
  createDrain({
    ...parts,
    send: (action) => sendAction(parts, action),
    alone: (work) => parts.exclusive(storageKeys.queue(parts.userId), work),
  });
