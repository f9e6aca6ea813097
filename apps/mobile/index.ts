import { registerRootComponent } from "expo";

import "./src/device/prepareDevice";
import { App } from "./src/App";

registerRootComponent(App);
