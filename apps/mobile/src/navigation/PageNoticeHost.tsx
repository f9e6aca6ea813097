import Bell from "@lucide/icons/icons/bell";
import X from "@lucide/icons/icons/x";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { Icon } from "../components/common/base/Icon";
import { Pressable } from "../components/common/base/Pressable";
import { View } from "../components/common/base/View";
import { IconButton } from "../components/common/control/Button";
import { useHasToast } from "../components/common/sheet/Toast";
import { Text } from "../components/common/text/Text";
import { useLargeText } from "../components/common/text/useLargeText";
import { dismissPageNotice, pageNotices, tappedNotice } from "../device/pageNotices";
import type { Notice } from "../device/trayNotice";
import { useT } from "../strings/useT";
import { CONTENT_WIDTH } from "../theme/theme";

const SHOWN_MS = 5000;
const SHOWN_BEFORE_NEXT_MS = 2500;

function open(notice: Notice) {
  dismissPageNotice(notice);
  tappedNotice.setState(notice, true);
}

/** Pushes and reminders on the web, one at a time. They wait while a toast is shown. */
export function PageNoticeHost() {
  const t = useT();
  const waiting = useStore(pageNotices);
  const [notice, next] = useHasToast() ? [] : waiting;
  const isCramped = useLargeText();
  const shownMs = next ? SHOWN_BEFORE_NEXT_MS : SHOWN_MS;

  useEffect(() => {
    if (!notice) return;
    const dismissIfSeen = () => AppState.currentState === "active" && dismissPageNotice(notice);
    const timer = setInterval(dismissIfSeen, shownMs);
    return () => clearInterval(timer);
  }, [notice, shownMs]);

  return (
    <View role="log" aria-label={t("notifications.region")} className={`${CONTENT_WIDTH} px-4`}>
      {notice && (
        <View className="my-2 flex-row items-start rounded-card border border-accent bg-surface">
          <Pressable
            role="button"
            onPress={() => open(notice)}
            className="min-h-12 flex-1 flex-row gap-2.5 py-1.5 pl-3 active:opacity-70"
          >
            {!isCramped && <Icon glyph={Bell} color="accent-ink" />}
            <View className="flex-1">
              <Text variant="label">{notice.title}</Text>
              <Text variant="small" tone="muted" numberOfLines={2}>
                {notice.body}
              </Text>
            </View>
          </Pressable>
          <IconButton
            glyph={X}
            name={t("notifications.dismiss")}
            onPress={() => dismissPageNotice(notice)}
          />
        </View>
      )}
    </View>
  );
}
