import { LogBox } from "react-native";

import { runInBackground } from "./device/backgroundTask";
import { workInBackground } from "./notifications/workInBackground";

runInBackground(workInBackground);

// NativeWind wraps this component, which the app does not use. The warning would cover the tabs.
LogBox.ignoreLogs(["ImageBackground is deprecated"]);
