import { useIsFocused } from "@react-navigation/native";
import { Platform } from "react-native";

import { ToastHost } from "../components/common/sheet/Toast";
import { LinkMadeSheet } from "./LinkMadeSheet";
import { MomentHost } from "./Moments";
import { PageNoticeHost } from "./PageNoticeHost";

/** Takes room of its own under the content of the screen in view, so a message covers nothing. */
export function MessageSlot() {
  if (!useIsFocused()) return null;
  return (
    <>
      <LinkMadeSheet />
      <MomentHost />
      <ToastHost />
      {Platform.OS === "web" && <PageNoticeHost />}
    </>
  );
}
