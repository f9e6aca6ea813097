import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { isIPv6 } from "node:net";

import { getRequestListener } from "@hono/node-server";
import { LIMITS, TASK_PHOTOS_PATH } from "@shiftpoints/contract";

import { OperatorError, reasonOf } from "../operatorError";

/** How long requests under way get to finish when the server stops. */
const GRACE_MS = 5000;
/** Longer than the idle time of common proxies, which otherwise reuse a connection as it closes. */
const KEEP_ALIVE_MS = 125_000;
/** Connections that may wait to be accepted. Node's 511 overflows when a shift's phones all open. */
const BACKLOG = 4096;

/** A request that has not arrived whole by now is dropped. The app has given up on it too. */
const ARRIVAL_MS = 15_000;
const REQUEST_TIMEOUT = "HTTP/1.1 408 Request Timeout\r\nConnection: close\r\n\r\n";

const TIMEOUTS = {
  keepAliveTimeout: KEEP_ALIVE_MS,
  headersTimeout: ARRIVAL_MS,
  requestTimeout: LIMITS.taskPhotoArrivalSeconds * 1000,
  connectionsCheckingInterval: 1000,
};

const LOOPBACK_OF_WILDCARD: Record<string, string> = { "0.0.0.0": "127.0.0.1", "::": "::1" };

type Handler = Parameters<typeof getRequestListener>[0];

function explain(error: unknown, host: string, port: number) {
  const isBusy = error instanceof Error && "code" in error && error.code === "EADDRINUSE";
  return new OperatorError(
    isBusy
      ? `Port ${port} on ${host} is in use. Stop what is using it, or set another PORT.`
      : `Cannot listen on HOST ${host}, PORT ${port}: ${reasonOf(error)}.`,
  );
}

/** Node has one limit for all bodies, which must let a photo through a weak signal. */
function limitArrival(request: IncomingMessage, response: ServerResponse) {
  const { headers, method, url, socket } = request;
  if (!headers["content-length"] && !headers["transfer-encoding"]) return;
  if (method === "PUT" && url?.startsWith(TASK_PHOTOS_PATH)) return;
  const deadline = setTimeout(() => {
    if (request.complete) return;
    // As Node does it, past the response, which is still the handler's to write.
    if (socket.writable && !response.headersSent) socket.write(REQUEST_TIMEOUT);
    socket.destroy();
  }, ARRIVAL_MS).unref();
  request.once("close", () => clearTimeout(deadline));
}

export async function listen(handler: Handler, host: string, port: number) {
  const server = createServer(TIMEOUTS, getRequestListener(handler)).on("request", limitArrival);
  await once(server.listen({ port, host, backlog: BACKLOG }), "listening").catch((error) => {
    throw explain(error, host, port);
  });
  const address = server.address();
  if (!address || typeof address === "string") throw new Error("The server has no TCP address.");
  const reachedAt = LOOPBACK_OF_WILDCARD[host] ?? host;

  return {
    url: `http://${isIPv6(reachedAt) ? `[${reachedAt}]` : reachedAt}:${address.port}`,
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
