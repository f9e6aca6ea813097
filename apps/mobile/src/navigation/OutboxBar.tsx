import ChevronRight from "@lucide/icons/icons/chevron-right";
import CircleAlert from "@lucide/icons/icons/circle-exclamation-point";
import CloudOff from "@lucide/icons/icons/cloud-off";
import CloudUpload from "@lucide/icons/icons/cloud-upload";
import Info from "@lucide/icons/icons/info";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useContext } from "react";

import { Icon } from "../components/common/base/Icon";
import { Pressable } from "../components/common/base/Pressable";
import { View } from "../components/common/base/View";
import { ScreenWidth } from "../components/common/layout/width";
import { Text } from "../components/common/text/Text";
import { useSession } from "../hooks/SessionContext";
import { useOutboxSummary } from "../hooks/useOutbox";
import { dotted } from "../strings/format";
import { useT } from "../strings/useT";

function Bar() {
  const t = useT();
  const width = useContext(ScreenWidth);
  const navigation = useNavigation();
  const { isOffline, heldUp, sendBy, refused, corrected, strandedDrafts, ...proof } =
    useOutboxSummary();
  const { heldUpPhotos, refusedPhotos, strandedAnswers } = proof;
  const summary = dotted(
    isOffline && t("outbox.offline"),
    heldUp > 0 && t("outbox.waiting", { count: heldUp }),
    sendBy && t("outbox.sendBy", { date: sendBy }),
    heldUpPhotos > 0 && t("unsent.photosWaiting", { count: heldUpPhotos }),
    refused > 0 && t("outbox.notAccepted", { count: refused }),
    refusedPhotos > 0 && t("unsent.photosNotSent", { count: refusedPhotos }),
    corrected > 0 && t("outbox.corrected", { count: corrected }),
    strandedDrafts > 0 && t("outbox.strandedNotes", { count: strandedDrafts }),
    strandedAnswers > 0 && t("unsent.strandedAnswers", { count: strandedAnswers }),
  );
  if (!summary) return null;

  const isUrgent = refused + refusedPhotos > 0 || sendBy !== undefined;
  const onlineGlyph = heldUp + heldUpPhotos > 0 ? CloudUpload : Info;
  const calmGlyph = isOffline ? CloudOff : onlineGlyph;
  return (
    <View className={`${width} px-4 pb-2`}>
      <Pressable
        role="button"
        aria-label={t("outbox.open", { summary })}
        onPress={() => navigation.navigate("Outbox")}
        className="min-h-12 flex-row items-center gap-2 rounded-xl bg-line px-3 py-1 active:opacity-70"
      >
        <Icon glyph={isUrgent ? CircleAlert : calmGlyph} color={isUrgent ? "danger" : "muted"} />
        <Text variant="label" className="flex-1">
          {summary}
        </Text>
        <Icon glyph={ChevronRight} />
      </Pressable>
    </View>
  );
}

/** Says on every screen when the phone is offline or holds work, and opens the list of it. */
export function OutboxBar() {
  const isSignedIn = "account" in useSession();
  const { name } = useRoute();
  return isSignedIn && name !== "Outbox" ? <Bar /> : null;
}
