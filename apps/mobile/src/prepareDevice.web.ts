import { keepAppCurrent } from "./device/keepAppCurrent";

if (!__DEV__) keepAppCurrent();
