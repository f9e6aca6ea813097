import { Platform } from "react-native";

import { session } from "./data/session/appSession";
import { onUncaughtError } from "./device/uncaughtErrors";

onUncaughtError((error) => session.reportCrash({ error, platform: Platform.OS }));
