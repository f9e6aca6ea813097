import AsyncStorage from "@react-native-async-storage/async-storage";

import { backendAddress } from "../device/backendAddress";
import { newId } from "../device/newId";
import { exclusive, onOtherTabWrite } from "../device/tabs";
import { tokenStore } from "../device/tokenStore";
import { createSession } from "./session";

/** The session of the running app, on the real device. */
export const session = createSession({
  baseUrl: backendAddress,
  storage: AsyncStorage,
  tokenStore,
  exclusive,
  deviceNow: () => Date.now(),
  newId,
});

onOtherTabWrite(session.followOtherTab);
