import { devicePorts } from "../device/ports";
import { onOtherTabWrite } from "../device/tabs";
import { createSession } from "./session";

/** The session of the running app. */
export const session = createSession(devicePorts);

onOtherTabWrite(session.followOtherTab);
