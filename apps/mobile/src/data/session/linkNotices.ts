import type { SignedIn, UserId } from "@shiftpoints/contract";
import { createStore } from "zustand/vanilla";

type LinkNotices = { userId?: UserId } & Pick<SignedIn, "resetLinksMade" | "signInLinksMade">;

/** What the latest sign-in said of links that managers made, until the user has read it. */
export const linkNotices = createStore<LinkNotices>(() => ({}));
