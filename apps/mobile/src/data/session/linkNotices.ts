import type { SignedIn, UserId } from "@shiftpoints/contract";
import { createStore } from "zustand/vanilla";

type LinkNotices = { userId?: UserId; resetLinksMade: NonNullable<SignedIn["resetLinksMade"]> };

/** What the latest sign-in said of reset links that managers made, until the user has read it. */
export const linkNotices = createStore<LinkNotices>(() => ({ resetLinksMade: [] }));
