// The other files replace axios' adapter. Here it runs over React Native's own XMLHttpRequest, and
// only the native module behind that is a stand-in.
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AxiosStatic } from "axios";
import NativeRequest from "react-native/Libraries/Network/XMLHttpRequest";

import { fetchReportFile } from "../src/data/browse/resources";
import { createHttp } from "../src/data/http/http";
import { requestTo } from "../src/data/http/request";
import { createServerClock } from "../src/data/http/serverClock";
import { previewImport } from "../src/data/writes/taskImport";
import { devicePorts } from "../src/device/devicePorts";
import { onNetworkChange } from "../src/device/network";
import { nativeNetworking } from "./setup/nativeNetworking";
import { netInfo, network } from "./setup/network";
import { askStandIn } from "./setup/standInProcess";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  __esModule: true,
  get default() {
    return require("./setup/nativeNetworking").nativeNetworking;
  },
}));

/** Axios looks for XMLHttpRequest as it loads, and the shared setup has loaded it without one. */
function phonesAdapter() {
  globalThis.XMLHttpRequest = NativeRequest;
  let axios: AxiosStatic;
  jest.isolateModules(() => {
    axios = require("axios");
  });
  return axios.getAdapter(devicePorts.adapter ?? axios.defaults.adapter);
}

async function connect() {
  const maria = await askStandIn("createCompany");
  const http = createHttp({
    address: () => devicePorts.baseUrl,
    adapter: phonesAdapter(),
    clock: createServerClock(AsyncStorage, Date.now),
  });
  const authorization = `Bearer ${maria.token}`;
  const send = (request) =>
    http.send({ ...request, headers: { ...request.headers, authorization } });
  return { maria, send };
}

test("JSON, a 304, an empty body and bytes in both directions reach the server and come back", async () => {
  const { maria, send } = await connect();
  const task = await askStandIn("assign", maria, maria, { title: "Café 房" });

  const body = { note: "Fertig ✓" };
  await send(requestTo("POST /tasks/{id}/complete", { params: { id: task.id }, body }));
  const week = requestTo("GET /week", { query: { start: "2027-01-04", userId: undefined } });
  const held = await send(week);
  expect(held.data.days[2].tasks).toMatchObject([{ title: "Café 房", note: "Fertig ✓" }]);
  expect((await send({ ...week, held })).data).toBe(held.data);

  const file = await fetchReportFile(send, "tasks.csv", { from: "2027-01-06", to: "2027-01-06" });
  const bytes = new TextEncoder().encode(Buffer.from(file).toString().replace("-06", "-07")).buffer;
  const found = await previewImport({ send }, { bytes });
  expect(found.tasks).toMatchObject([{ title: "Café 房", date: "2027-01-07" }]);

  await send(requestTo("POST /auth/sign-out"));
  await expect(send(week)).rejects.toMatchObject({ status: 401 });
});

test("a network that fails is no connection, and a request that hangs is ended", async () => {
  const { send } = await connect();

  network.setAirplaneMode(true);
  await expect(send(requestTo("GET /me"))).rejects.toMatchObject({ why: "noConnection" });

  nativeNetworking.sendRequest.mockImplementationOnce((...args) => args[8](-1));
  const hanging = send({ ...requestTo("GET /me"), timeLimitMs: 1 });
  await expect(hanging).rejects.toMatchObject({ why: "timeout" });
  expect(nativeNetworking.abortRequest).toHaveBeenCalledWith(-1);
});

test("only a change of network is a reason to try, and the system polls no outside address", () => {
  const listener = jest.fn();
  const stop = onNetworkChange(listener);
  network.report(true);
  expect(listener).not.toHaveBeenCalled();

  network.report(false);
  network.report(true);
  stop();
  network.report(false);

  expect(listener).toHaveBeenCalledTimes(2);
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
