import Bell from "lucide-react-native/icons/bell";
import X from "lucide-react-native/icons/x";
import { useEffect, useSyncExternalStore } from "react";
import { AppState, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { navigationRef } from "../../navigation/navigationRef";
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

const onNavigation = (listener: () => void) => navigationRef.addListener("state", listener);
const hasBack = () => navigationRef.isReady() && Boolean(navigationRef.getRootState()?.index);

function open(notice: Notice) {
  dismissPageNotice(notice);
  tappedNotice.setState(notice, true);
}

/** Pushes and reminders on the web, one at a time. It stays clear of Back and of the toast. */
export function PageNoticeHost() {
  const [notice, next] = useStore(pageNotices);
  const { top } = useSafeAreaInsets();
  const isBesideBack = useSyncExternalStore(onNavigation, hasBack);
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
      className={`pointer-events-none absolute right-2 items-end ${isBesideBack ? "left-14" : "left-2"}`}
      style={{ top: top + 2 }}
    >
      {notice && (
        <View
          className="pointer-events-auto w-full flex-row items-start rounded-card border border-accent bg-surface"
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
