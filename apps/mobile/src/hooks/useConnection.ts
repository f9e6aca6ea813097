import { useStore } from "zustand";

import { session } from "../data/session/appSession";
import { pageOrigin } from "../device/pageOrigin";

/** Null while a build without an address of its own has not been given one. */
export const useServerAddress = () => useStore(session.server.address);

/**
 * A link to a page of the server, at the address by which this app reaches it. The server itself
 * may know only the address on which it listens.
 */
export const useServerLink = (path: string) => (useServerAddress() || pageOrigin) + path;

/** What keeps the app from its server, where waiting for a signal will not help. */
export function useObstacle() {
  const obstacle = useStore(session.http.connection, (connection) => connection.obstacle);
  return useServerAddress() === null ? "noServer" : obstacle;
}

/** False where the network works and only the token is kept from the server. */
export const useIsOffline = () =>
  useStore(
    session.http.connection,
    ({ isOffline, obstacle }) => isOffline && obstacle !== "tokenDropped",
  );
