import { useEffect } from "react";

import { showToast } from "../components/common/sheet/Toast";
import { useRecoveredPicture } from "../components/profile/recoveredPicture";
import { describePhotoOutcome } from "../data/proof/describePhotoOutcome";
import type { Subject } from "../data/proof/proofDrafts";
import type { Account } from "../data/session/account";
import { session } from "../data/session/appSession";
import { onForeground } from "../device/foreground";
import { takeInterruptedPick } from "../device/interruptedPick";
import { t } from "../strings/i18n";
import { navigationRef } from "./navigationRef";
import { openTarget, whenNavigable } from "./openTarget";

async function addToDraft({ camera }: Account, subject: Subject, uri: string) {
  const { taskPhotoFrom } = await import("../device/taskPhoto");
  const outcome = await camera.receive(subject, taskPhotoFrom(uri));
  showToast(describePhotoOutcome(outcome) ?? t(`camera.recovered.${subject.kind}`));
  if (subject.kind === "step") openTarget({ screen: "Task", id: subject.task.id });
  else whenNavigable(() => navigationRef.navigate("ReportProblem", { taskId: subject.task?.id }));
}

async function recoverPhoto() {
  await session.start();
  const state = session.state.getState();
  // Taken even with nobody signed in, so that it cannot become the next person's photo.
  const uri = await takeInterruptedPick();
  if (!uri || state.status !== "atWork") return;
  const { account } = state;
  const lastUse = await account.camera.lastUse();
  if (lastUse) {
    if (lastUse.userId === account.userId) await addToDraft(account, lastUse.subject, uri);
    return;
  }
  useRecoveredPicture.setState({ uri, pickedBy: account.userId }, true);
  whenNavigable(() => navigationRef.navigate("Tabs", { screen: "Profile" }, { pop: true }));
}

/** Goes on with a picture during which Android ended the app, where it was meant to go. */
export function usePhotoRecovery() {
  useEffect(() => {
    recoverPhoto();
    return onForeground(recoverPhoto);
  }, []);
}
