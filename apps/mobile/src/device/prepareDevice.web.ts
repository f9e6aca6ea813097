import "./withoutEval";

import { keepAppCurrent } from "./keepAppCurrent";

if (!__DEV__) keepAppCurrent();
