import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { holdPage } from "../../../device/holdPage";
import { useT } from "../../../strings/useT";
import { confirm } from "../sheet/ConfirmSheet";

/** Asks before unsaved input is left behind. `leaveSaved` goes back, once, without asking. */
export function useLeaveGuard(hasUnsavedInput: boolean) {
  const t = useT();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const isGuarded = hasUnsavedInput && !isSaved;

  usePreventRemove(isGuarded, async ({ data }) => {
    const question = { title: t("common.discardQuestion"), message: t("common.discardWarning") };
    if (await confirm(question)) navigation.dispatch(data.action);
  });
  useEffect(() => (isGuarded ? holdPage() : undefined), [isGuarded]);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return { leaveSaved: () => setIsSaved(true) };
}
