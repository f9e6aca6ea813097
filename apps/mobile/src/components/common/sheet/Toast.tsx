import { useDeferredValue } from "react";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import { CONTENT_WIDTH } from "../../../theme/theme";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { SlideUp } from "./SlideUp";

const SHOWN_MS = 4000;
const SHOWN_WITH_DETAIL_MS = 8000;

const useToast = create<{ id: number; message?: string; detail?: string }>(() => ({ id: 0 }));
let hiding: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(hiding);
  useToast.setState({ message: undefined });
}

/** Shows a message for some seconds, in place of the one before. `detail` is a smaller line. */
export function showToast(message: string, detail?: string) {
  clearTimeout(hiding);
  hiding = setTimeout(hideToast, detail ? SHOWN_WITH_DETAIL_MS : SHOWN_MS);
  useToast.setState(({ id }) => ({ id: id + 1, message, detail }));
  // For phones. On the web the region's role does it.
  AccessibilityInfo.announceForAccessibility(detail ? `${message} ${detail}` : message);
}

export const useHasToast = () => useToast(({ message }) => message !== undefined);

/** Each screen has one while it is in view, so a toast follows the user to the next screen. */
export function ToastHost() {
  const { id, message, detail } = useToast();
  // A screen reader says only what enters a status region that is already there.
  const isRegionThere = useDeferredValue(true, message ? false : undefined);

  return (
    <View role="status" className={`items-center px-4 ${CONTENT_WIDTH}`}>
      {message && isRegionThere ? (
        <SlideUp key={id}>
          <View className="my-2 rounded-card bg-ink px-4 py-3">
            <Text tone="inverse">{message}</Text>
            {detail ? (
              <Text variant="small" tone="inverse">
                {detail}
              </Text>
            ) : null}
          </View>
        </SlideUp>
      ) : null}
    </View>
  );
}
