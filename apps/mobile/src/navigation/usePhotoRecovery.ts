import { useEffect } from "react";

import { useRecoveredPicture } from "../components/profile/recoveredPicture";
import { session } from "../data/session/appSession";
import { onForeground } from "../device/foreground";
import { takeInterruptedPick } from "../device/interruptedPick";
import { navigationRef } from "./navigationRef";
import { whenNavigable } from "./openTarget";

async function recoverPhoto() {
  await session.start();
  const state = session.state.getState();
  // Taken even with nobody signed in, so that it cannot become the next person's photo.
  const uri = await takeInterruptedPick();
  if (!uri || state.status !== "atWork") return;
  useRecoveredPicture.setState({ uri, pickedBy: state.account.userId }, true);
  whenNavigable(() => navigationRef.navigate("Tabs", { screen: "Profile" }, { pop: true }));
}

/** Goes on with a change of photo during which Android ended the app. */
export function usePhotoRecovery() {
  useEffect(() => {
    recoverPhoto();
    return onForeground(recoverPhoto);
  }, []);
}
