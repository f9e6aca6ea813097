import { createStore } from "zustand/vanilla";

import type { LinkElsewhere } from "../common/base/routes";

/** Set once the user has connected to the server that a link named. The navigator then follows it. */
export const acceptedLink = createStore<LinkElsewhere | null>(() => null);
