import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { CrashGuard } from "../src/components/common/layout/CrashGuard";
import { devicePorts } from "../src/device/devicePorts";
import {
  backend,
  network,
  press,
  restartApp,
  signIn,
  startApp,
  startAsEmployee,
  type,
} from "./setup";
import { runningSession } from "./setup/appProcess";

const ADDRESS = devicePorts.baseUrl;
const reachBackend = network.adapter;

function Faulty() {
  throw new Error("A fault");
}

afterEach(() => {
  devicePorts.baseUrl = ADDRESS;
  network.adapter = reachBackend;
});

test("a build without an address asks for the server, checks it and remembers it", async () => {
  devicePorts.baseUrl = null;
  const ana = await backend.hire(await backend.createCompany());
  await startApp();

  await type("Server address", "ana@example.com");
  await press("Connect");
  await screen.findByText("Enter an address, such as tasks.example.com");
  await type("Server address", "task.example.com");
  await press("Connect");
  await screen.findByText(/^Nothing answers at task\.example\.com/);
  await type("Server address", " Tasks.example.com/app/ ");
  await press("Connect");

  await screen.findByText("Server: tasks.example.com");
  await press("Change server");
  expect(await screen.findByLabelText("Server address")).toHaveDisplayValue("tasks.example.com");
  await press("Connect");
  await signIn(ana);
  await screen.findByText("No tasks this week.");
  await restartApp();
  expect(await screen.findByText("No tasks this week.")).toBeOnTheScreen();
});

test("a build with an address offers no other", async () => {
  await startApp();
  await screen.findByRole("button", { name: "Sign in" });
  expect(screen.queryByText("Change server")).toBeNull();
});

test("a login page in the server's place can be opened in the browser", async () => {
  network.adapter = async (config) => ({ status: 200, headers: {}, data: "<html>", config });
  await startApp();
  await signIn({ email: "ana@example.com", password: "a password" });

  await press("Open sign-in page");

  expect(Linking.openURL).toHaveBeenCalledWith(ADDRESS);
});

test("a screen that fails to draw is reported", async () => {
  await startAsEmployee();
  const logError = jest.spyOn(console, "error").mockImplementation(() => undefined);

  await screen.rerender(
    <CrashGuard screen="Day">
      <Faulty />
    </CrashGuard>,
  );

  await screen.findByText("This screen couldn't be shown");
  await waitFor(() => expect(network.log).toContain("POST /crashes 204"));
  logError.mockRestore();
});

test("a fatal error is stored before the system ends the app", async () => {
  const endApp = jest.fn();
  let handler = endApp;
  jest.spyOn(ErrorUtils, "getGlobalHandler").mockReturnValue(endApp);
  jest.spyOn(ErrorUtils, "setGlobalHandler").mockImplementation((next) => {
    handler = next;
  });
  require("../src/reportUncaughtErrors");
  await runningSession().start();
  const error = new Error("A fault");

  handler(error, true);
  expect(endApp).not.toHaveBeenCalled();
  await waitFor(() => expect(endApp).toHaveBeenCalledWith(error, true));

  await startAsEmployee();
  await waitFor(() => expect(network.log).toContain("POST /crashes 204"));
});
