import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { SlideUp } from "./SlideUp";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const SHOWN_MS = 4000;
const ABOVE_TABS_AND_FOOTER = 140;

const useToast = create<{ id: number; message?: string; detail?: string }>(() => ({ id: 0 }));

/** Shows a message for four seconds, in place of the one before. */
export const showToast = (message: string, detail?: string) =>
  useToast.setState(({ id }) => ({ id: id + 1, message, detail }));

export const hideToast = () => useToast.setState({ message: undefined });

export function ToastHost() {
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast.message);

  useEffect(() => {
    if (!toast.message) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom: bottom + ABOVE_TABS_AND_FOOTER }}
    >
      {toast.message ? (
        <SlideUp key={toast.id}>
          <View className="max-w-content rounded-card bg-ink px-4 py-3">
            <Text tone="inverse">{toast.message}</Text>
            {toast.detail ? (
              <Text variant="small" tone="inverse">
                {toast.detail}
              </Text>
            ) : null}
          </View>
        </SlideUp>
      ) : null}
    </View>
  );
}
