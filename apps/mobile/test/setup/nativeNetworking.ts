import { EventEmitter } from "node:events";

import convertRequestBody from "react-native/Libraries/Network/convertRequestBody";

import { network } from "./network";
import { askStandIn } from "./standInProcess";

const events = new EventEmitter();
let lastId = 0;

async function exchange(id, { method, url, headers, data, responseType }) {
  const { string, base64 } = convertRequestBody(data) ?? {};
  const body = string === undefined ? base64 : Buffer.from(string).toString("base64");
  if (!network.isUp) throw new Error("The Internet connection appears to be offline.");
  // Android refuses this.
  if (body && !headers["content-type"])
    throw new Error("Payload is set but no content-type header");

  const { pathname, search } = new URL(url);
  const answer = await askStandIn("transmit", pathname + search, method, headers, body);
  const text = Buffer.from(answer.body, "base64").toString();
  events.emit("didReceiveNetworkResponse", [id, answer.status, answer.headers, url]);
  events.emit("didReceiveNetworkData", [id, responseType === "base64" ? answer.body : text]);
}

/** Stands in for RCTNetworking, the native half of React Native's XMLHttpRequest. */
export const nativeNetworking = {
  addListener(event, listener) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  sendRequest: jest.fn((method, _name, url, headers, data, responseType, _parts, _ms, onId) => {
    const id = ++lastId;
    onId(id);
    exchange(id, { method, url, headers, data, responseType }).then(
      () => events.emit("didCompleteNetworkResponse", [id, null]),
      (error) => events.emit("didCompleteNetworkResponse", [id, error.message]),
    );
  }),
  abortRequest: jest.fn(),
};
