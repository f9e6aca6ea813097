import { create } from "zustand";

import { keepOverReload } from "../../device/keepOverReload";

type HeldInvite = {
  code: string;
  /** The user signed up or in under the invite's notice, so Join need not ask again. */
  isAccepted: boolean;
};

/** The code of an invite link, until its user has a company or signs out. */
export const useHeldInvite = create<HeldInvite | null>(() => null);
keepOverReload(useHeldInvite, "shiftpoints.heldInvite");

export const holdInvite = (invite: HeldInvite) => useHeldInvite.setState(invite, true);

export const dropInvite = () => useHeldInvite.setState(null, true);
