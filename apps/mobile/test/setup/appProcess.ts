import { createSession } from "../../src/data/session/session";
import { devicePorts } from "../../src/device/devicePorts";
import { network } from "./network";

let session = null;

export function runningSession() {
  session ??= createSession({ ...devicePorts, adapter: network.adapter });
  return session;
}

/** Ends the app's process as a kill does: only storage and the keychain remain. */
export function killSession() {
  session?.state.getState().account?.close();
  session = null;
}
