import NetInfo from "@react-native-community/netinfo";

import type { Subscribe } from "./ports";

// By default NetInfo polls an outside address. The app calls no host but its backend.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A hint to try the server; only the try tells whether it can be reached. */
export const onNetworkChange: Subscribe = (listener) => {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`;
    // The first call only reports the present state.
    if (last !== undefined && last !== current) listener();
    last = current;
  });
};
