import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";

import { killSession } from "./appProcess";
import { network } from "./network";
import { resetPhoneSettings } from "./phoneSettings";
import { askStandIn, stopStandIn } from "./standInProcess";
import { tray } from "./systemTray";

configure({ asyncUtilTimeout: 60_000 });

// A photo leaves memory ten minutes after it was last shown. Jest would wait for that before it ends.
timeoutManager.setTimeoutProvider({
  setTimeout: (work, ms) => setTimeout(work, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (work, ms) => setInterval(work, ms),
  clearInterval: (timer) => clearInterval(timer),
});

// Answers arrive whenever the backend sends them, so no test can wrap them all in act().
const logError = console.error;
console.error = (...args) => /not wrapped in act|support act/.test(args[0]) || logError(...args);

// NativeWind wraps this component. The app does not use it.
const logWarning = console.warn;
console.warn = (...args) => /^ImageBackground is deprecated/.test(args[0]) || logWarning(...args);

beforeEach(async () => {
  await AsyncStorage.clear();
  keychain.clear();
  tray.reset();
  resetPhoneSettings();
  network.setAirplaneMode(false);
  network.log = [];
  network.hearsAtOnce = false;
  await askStandIn("setClock");
});

afterEach(async () => {
  await cleanup();
  killSession();
});

afterAll(stopStandIn);
