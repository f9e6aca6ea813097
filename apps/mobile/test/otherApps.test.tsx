// What passes between the app and the phone's other apps: links, shared files and pictures.
import { act, screen, waitFor } from "@testing-library/react-native";
import { disk } from "expo-file-system";
import { createDownloadResumable } from "expo-file-system/legacy";
import { getPendingResultAsync } from "expo-image-picker";
import { clearInitialURL, getLinkingURL } from "expo-linking";
import { printAsync } from "expo-print";
import { keychain } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";

import { devicePorts } from "../src/device/devicePorts";
import {
  backend,
  completeTask,
  network,
  press,
  restartApp,
  signIn,
  startApp,
  startAsEmployee,
  type,
} from "./setup";
import { runningSession } from "./setup/appProcess";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-image-picker", () => ({
  CameraType: {},
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock("expo-image-manipulator", () => {
  const saveAsync = async () => ({ base64: require("./setup/picture").ONE_PIXEL_JPEG });
  const context = {
    crop: () => context,
    resize: () => context,
    renderAsync: async () => ({ width: 1, height: 1, saveAsync, release() {} }),
    release() {},
  };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});

const HOME = devicePorts.baseUrl;
const OTHER = "https://other.example.com";
const reachBackend = network.adapter;
let latestLink = null;
let sentToOther = [];

const linkTo = (path, server) => `shiftpoints://${path}?server=${encodeURIComponent(server)}`;

function openLink(url) {
  latestLink = url;
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  return act(() => listener({ url }));
}

beforeEach(() => {
  latestLink = null;
  sentToOther = [];
  getLinkingURL.mockImplementation(() => latestLink);
  clearInitialURL.mockImplementation(() => {
    latestLink = null;
  });
  // One backend answers at both, so the other is a copy that would take the same token and work.
  network.adapter = (config) => {
    if (config.baseURL !== OTHER) return reachBackend(config);
    sentToOther.push(config);
    return reachBackend({ ...config, baseURL: HOME });
  };
});

afterEach(() => {
  devicePorts.baseUrl = HOME;
  globalThis.__DEV__ = true;
});

test("an invite leads a new installation to its server and into the company", async () => {
  devicePorts.baseUrl = null;
  const { code } = await backend.ok(await backend.createCompany(), "POST /invites");
  latestLink = linkTo(`join/${code}`, HOME);
  await startApp();

  await screen.findByText(/^This link is for tasks\.example\.com/);
  expect(network.log).toEqual([]);
  await press("Connect");
  await type("Name", "Ana");
  await type("E-mail", "invited@example.com");
  await type("Password", "correct horse");
  await press("Sign up");

  expect(await screen.findByText("No tasks this week.")).toBeOnTheScreen();
});

test("a sign-in code gives a new installation its server, and one tap leads to Week", async () => {
  devicePorts.baseUrl = null;
  const maria = await backend.createCompany();
  const { userId } = await backend.ok(maria, "POST /team", { displayName: "Rosa" });
  const { token } = await backend.ok(maria, `POST /team/${userId}/sign-in-link`);
  latestLink = `${linkTo("link", HOME)}&token=${token}`;
  await startApp();

  await press("Connect");
  await press("Sign in as Rosa");

  expect(await screen.findByText("No tasks this week.")).toBeOnTheScreen();
});

test("a code's maker who has deleted his account is named in her language", async () => {
  const maria = await backend.createCompany();
  const leaver = await backend.hire(maria);
  await backend.ok(maria, `PATCH /team/${leaver.userId}`, { role: "manager" });
  const { userId } = await backend.ok(maria, "POST /team", { displayName: "Rosa", language: "es" });
  await backend.ok(leaver, `POST /team/${userId}/sign-in-link`);
  await backend.ok(leaver, "DELETE /me", { password: leaver.password });
  const { token } = await backend.ok(maria, `POST /team/${userId}/sign-in-link`);
  latestLink = `${linkTo("link", HOME)}&token=${token}`;
  await startApp();

  await press("Entrar como Rosa");
  await screen.findByRole("tab", { name: "Semana" });

  expect(await screen.findByText(/Exintegrante creó un código/)).toBeOnTheScreen();
});

test("slips go to the system's printer, and a second try prints the same codes", async () => {
  await startApp();
  await signIn(await backend.createCompany());
  await press("Team", "tab");
  await press("Add people");
  await type("Names (Español)", "Rosa");
  await press("Add 1 person");

  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" }).mockResolvedValue(undefined);
  await press("Print 1 slip");
  await screen.findByText(/^Last code: .*, by Maria$/);
  await press("Print 1 slip");

  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(2));
  const [[first], [second]] = printAsync.mock.calls;
  expect(first.html).toContain("Escanea este código");
  expect(second).toEqual(first);

  await press(/^Rosa/, "checkbox");
  expect(await screen.findByRole("button", { name: "Print slips" })).toBeDisabled();
});

test("a link for another server asks first, and takes neither token nor work there", async () => {
  const { manager, ana, tasks } = await startAsEmployee({});
  const { code } = await backend.ok(manager, "POST /invites");
  const reachEither = network.adapter;
  network.adapter = (config) =>
    config.baseURL === HOME ? Promise.reject(new Error("Network Error")) : reachEither(config);
  devicePorts.baseUrl = null;
  await restartApp();
  await completeTask("Clean room 101");
  const waitingWork = () => runningSession().state.getState().account.queue.list();
  await waitFor(() => expect(waitingWork()).toHaveLength(1));

  await openLink(linkTo(`join/${code}`, OTHER));
  await screen.findByText(/^This link is for other\.example\.com/);
  await screen.findByText(/^You sign in again afterwards/);
  await press("Back");
  expect(sentToOther).toEqual([]);
  expect(keychain.size).toBe(1);
  expect(waitingWork()).toHaveLength(1);

  await openLink(linkTo(`join/${code}`, OTHER));
  await press("Connect");
  await screen.findByLabelText("Name");
  await screen.findByText(/^You are invited to /);
  expect(sentToOther.filter(({ headers }) => headers.authorization)).toEqual([]);
  await press("Sign in");
  await signIn(ana);
  await screen.findByText(/^Updated /);
  expect(waitingWork()).toEqual([]);
  expect((await backend.ok(ana, `GET /tasks/${tasks[0].id}`)).status).not.toBe("completed");
});

test("a build with an address follows only links for that server, and each once", async () => {
  const { tasks } = await startAsEmployee({});
  const path = `tasks/${tasks[0].id}`;
  async function expectWeekAfterRestart() {
    await screen.findByRole("button", { name: "Mark complete" });
    await restartApp();
    await screen.findByRole("tab", { name: "Week" });
    expect(screen.queryByText("Mark complete")).toBeNull();
  }

  await openLink(linkTo(path, OTHER));
  await screen.findByText(/^That link is for a server that this app can't use/);
  expect(screen.queryByText("Mark complete")).toBeNull();
  expect(sentToOther).toEqual([]);

  await openLink(linkTo(path, HOME));
  await expectWeekAfterRestart();

  latestLink = `shiftpoints://${path}`;
  await restartApp();
  await expectWeekAfterRestart();
});

test("the Server screen says so where a release build refuses http://", async () => {
  devicePorts.baseUrl = null;
  await startApp();
  await type("Server address", "192.168.1.20:3000");
  globalThis.__DEV__ = false;

  await press("Connect");

  const fault = Platform.OS === "android" ? /^Android lets this app use only/ : /^Nothing answers/;
  expect(await screen.findByText(fault)).toBeOnTheScreen();
});

test("an export is downloaded to a file and shared, but never a login page or a refusal", async () => {
  const maria = await backend.createCompany();
  await backend.assign(maria, maria, { title: "Café" });
  await startApp();
  await signIn(maria);
  await press("Team", "tab");
  await press("Reports");
  await screen.findByText("Task types");
  await press("CSV", "radio");

  network.adapter = async () => ({ status: 200, headers: {}, data: "<html>" });
  await press("Tasks CSV");
  await screen.findByText(/Something other than the server answered/);

  let refusal = "";
  network.adapter = async (config) => {
    const answer = await reachBackend({ ...config, url: "/reports/tasks.csv?from=never" });
    refusal = JSON.parse(Buffer.from(answer.data).toString()).error.message;
    return answer;
  };
  await press("Tasks CSV");
  await waitFor(() => expect(refusal).not.toBe(""));
  await screen.findByText(refusal);

  createDownloadResumable.mockReturnValueOnce({
    downloadAsync: () =>
      Promise.reject(new Error("write failed: ENOSPC (No space left on device)")),
  });
  await press("Tasks CSV");
  await screen.findByText(/^This phone has no room for the file/);
  expect(runningSession().http.connection.getState().isOffline).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
  expect(disk.size).toBe(0);

  network.adapter = reachBackend;
  await press("Tasks CSV");
  const file = "cache/tasks-2027-01-04-to-2027-01-10.csv";
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(file, expect.anything()));
  expect(createDownloadResumable.mock.lastCall[1]).toBe(file);
  expect(disk.get(file).toString()).toContain("Café");
});

test("a picture taken while Android ended the app is saved, but not for the next to sign in", async () => {
  const taken = { canceled: false, assets: [{ uri: "file:///taken" }] };
  getPendingResultAsync.mockResolvedValueOnce(taken);
  await startAsEmployee();
  await press("Profile", "tab");
  await screen.findAllByText("Locked");
  expect(network.log).not.toContain("PUT /me/photo 200");

  getPendingResultAsync.mockResolvedValueOnce(taken);
  await restartApp();

  await screen.findByLabelText("Photo of Ana");
  expect(network.log.filter((line) => line === "PUT /me/photo 200")).toHaveLength(1);
});
