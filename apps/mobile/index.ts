import { registerRootComponent } from "expo";

import "./src/prepareDevice";
import { App } from "./src/App";

registerRootComponent(App);
