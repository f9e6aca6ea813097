import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { SlideUp } from "../../device/SlideUp";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const SHOWN_MS = 4000;
const ABOVE_TAB_BAR = 80;

const useToast = create<{ id: number; message?: string }>(() => ({ id: 0 }));

/** Shows a message for four seconds, in place of the one before. */
export const showToast = (message: string) =>
  useToast.setState(({ id }) => ({ id: id + 1, message }));

export const hideToast = () => useToast.setState({ message: undefined });

/** Its children float above the toast's place, and so clear of tabs and footers. */
export function ToastHost({ children }: { children?: ReactNode }) {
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
      pointerEvents="box-none"
      className="absolute inset-x-4"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      {children}
      <View role="status" pointerEvents="none" className="min-h-16 items-center justify-end">
        {toast.message ? (
          <SlideUp key={toast.id}>
            <View className="mt-2 max-w-content rounded-card bg-ink px-4 py-3">
              <Text tone="inverse">{toast.message}</Text>
            </View>
          </SlideUp>
        ) : null}
      </View>
    </View>
  );
}
