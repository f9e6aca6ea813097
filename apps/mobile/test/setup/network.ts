import { askStandIn } from "./standInProcess";

const listeners = new Set();
let state = { type: "wifi", isConnected: true };

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};

/** What lies between the app's axios and the backend. */
export const network = {
  isUp: true,
  /** Each request that was answered, as "GET /week 304". */
  log: [],
  /** Lets requests that wait for a change through. They otherwise hang, and so hear of none. */
  hearsAtOnce: false,

  /** What the system tells the app, whether or not it is true. */
  report(isConnected: boolean) {
    state = { type: isConnected ? "wifi" : "none", isConnected };
    for (const listener of listeners) listener(state);
  },

  setAirplaneMode(isOn: boolean) {
    network.isUp = !isOn;
    network.report(!isOn);
  },

  async adapter(config) {
    if (config.params?.wait && !network.hearsAtOnce) {
      await new Promise((_, reject) => config.signal.addEventListener("abort", reject));
    }
    if (!network.isUp || config.baseURL !== "https://tasks.example.com")
      throw new Error("Network Error");
    const method = config.method.toUpperCase();
    const params = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
    const query = params.map((pair) => pair.map(encodeURIComponent).join("=")).join("&");
    const body = config.data == null ? undefined : Buffer.from(config.data).toString("base64");
    const path = config.url + (query && `?${query}`);
    const answer = await askStandIn("transmit", path, method, config.headers.toJSON(true), body);

    network.log.push(`${method} ${config.url} ${answer.status}`);
    const bytes = Buffer.from(answer.body, "base64");
    const data =
      config.responseType === "arraybuffer" ? Uint8Array.from(bytes).buffer : bytes.toString();
    return { ...answer, data, config };
  },
};
