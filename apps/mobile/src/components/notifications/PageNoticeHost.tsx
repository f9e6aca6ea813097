import Bell from "lucide-react-native/icons/bell";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { AppState, Pressable, View } from "react-native";
import { useStore } from "zustand";

import type { Notice } from "../../reminders/notice";
import { dismissPageNotice, pageNotices, tappedNotice } from "../../reminders/pageNotices";
import { t } from "../../strings/i18n";
import { IconButton } from "../common/Button";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { useLargeText } from "../common/useLargeText";

const SHOWN_MS = 5000;
const SHOWN_BEFORE_NEXT_MS = 2500;
const FLOATING = { boxShadow: "0 4px 16px rgba(12, 10, 9, 0.25)", maxWidth: 420 };

function open(notice: Notice) {
  dismissPageNotice(notice);
  tappedNotice.setState(notice, true);
}

/** Pushes and reminders on the web, one at a time. */
export function PageNoticeHost() {
  const [notice, next] = useStore(pageNotices);
  const isCramped = useLargeText();
  const shownMs = next ? SHOWN_BEFORE_NEXT_MS : SHOWN_MS;

  useEffect(() => {
    if (!notice) return;
    const dismissIfSeen = () => AppState.currentState === "active" && dismissPageNotice(notice);
    const timer = setInterval(dismissIfSeen, shownMs);
    return () => clearInterval(timer);
  }, [notice, shownMs]);

  return (
    <View
      role="log"
      aria-label={t("notifications.region")}
      pointerEvents="box-none"
      className="items-center"
    >
      {notice && (
        <View
          className="w-full flex-row items-start rounded-card border border-accent bg-surface"
          style={FLOATING}
        >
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
