import { devicePorts } from "../../device/devicePorts";
import { onOtherTabWrite } from "../../device/tabs";
import { createSession } from "./session";

/** The session of the running app. */
export const session = createSession(devicePorts);

onOtherTabWrite(session.followOtherTab);
