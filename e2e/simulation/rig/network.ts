import { idle } from "./time";

export const LOGIN_PAGE = { status: 200, headers: {}, data: "<html>Hotel Wi-Fi: log in</html>" };

const MOST_EXCHANGES = 5000;

export const isCompletion = ({ route }) => route.endsWith("/complete");

export const isFlagging = ({ route }) => /\/flag(\?|$)/.test(route);

export const isUpload = ({ route }) => route.startsWith("PUT /task-photos/");

export const isReport = ({ route }) => route === "POST /problems";

/** A network on which nothing moves by itself: each request waits to be passed on, held or lost. */
export function createNetwork(serve) {
  const network = {
    isOnline: true,
    /** Requests whose answer has not come back, oldest first. */
    open: [],
    /** Every request that left the phone. */
    sent: [],
    /** Sees each answer that the server gives, also those that are then lost. */
    onServed: (_exchange) => {},
    adapterFor,
    settle,
  };

  function open(config, resolve, reject) {
    const query = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
    const path = config.url + (query.length > 0 ? `?${new URLSearchParams(query)}` : "");
    const method = config.method.toUpperCase();
    const headers = config.headers.toJSON(true);
    const close = () => {
      network.open = network.open.filter((other) => other !== exchange);
    };

    const exchange = {
      route: `${method} ${path}`,
      server: config.baseURL,
      headers,
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      answer: null,
      isGivenUp: () => config.signal.aborted,
      /** The server acts on it. Its answer is still on the way. */
      async reachServer() {
        if (exchange.answer) return;
        exchange.answer = await serve(path, { method, headers, body: config.data });
        await network.onServed(exchange);
      },
      /** Hands the app the server's answer, or another in its place. */
      async deliver(instead?) {
        if (!instead) await exchange.reachServer();
        close();
        resolve({ ...(instead ?? exchange.answer), config });
        await idle();
      },
      async lose() {
        close();
        reject(new Error("Network Error"));
        await idle();
      },
      async loseAnswer() {
        await exchange.reachServer();
        await exchange.lose();
      },
    };
    // A request that the app has given up on can still reach the server.
    config.signal.addEventListener("abort", () => reject(new Error("Aborted")));
    network.open.push(exchange);
    network.sent.push(exchange);
    if (!network.isOnline) exchange.lose();
  }

  function adapterFor(isAlive: () => boolean) {
    return (config) =>
      new Promise((resolve, reject) => {
        if (isAlive()) open(config, resolve, reject);
      });
  }

  /** Deals with each request, but for those in `except`, until the app makes no more. */
  async function settle(handle = (exchange) => exchange.deliver(), except = []) {
    await idle();
    for (let count = 0; count < MOST_EXCHANGES; count++) {
      const next = network.open.find((exchange) => !except.includes(exchange));
      if (!next) return;
      await handle(next);
    }
    throw new Error("The app never stops making requests");
  }

  return network;
}
