import { registerRootComponent } from "expo";

import "./src/prepareDevice";
import "./src/reportUncaughtErrors";
import { App } from "./src/App";

registerRootComponent(App);
