import { useDeferredValue } from "react";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import { CONTENT_WIDTH } from "../../../theme/theme";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { SlideUp } from "./SlideUp";

const SHOWN_MS = 4000;
const SHOWN_WITH_DETAIL_MS = 8000;
const SHOWN_WITH_ACTION_MS = 30_000;

type Action = { label: string; onPress: () => void };
type Toast = { id: number; message?: string; details: string[]; action?: Action };

const useToast = create<Toast>(() => ({ id: 0, details: [] }));
let hiding: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(hiding);
  useToast.setState({ message: undefined });
}

/** Shows a message for some seconds, in place of the one before. `detail` is in smaller lines. */
export function showToast(message: string, detail: string | string[] = [], action?: Action) {
  const details = [detail].flat().filter(Boolean);
  const readingMs = details.length > 0 ? SHOWN_WITH_DETAIL_MS : SHOWN_MS;
  clearTimeout(hiding);
  hiding = setTimeout(hideToast, action ? SHOWN_WITH_ACTION_MS : readingMs);
  useToast.setState(({ id }) => ({ id: id + 1, message, details, action }));
  // For phones. On the web the region's role does it.
  AccessibilityInfo.announceForAccessibility([message, ...details].join(" "));
}

export const useHasToast = () => useToast(({ message }) => message !== undefined);

/** Each screen has one while it is in view, so a toast follows the user to the next screen. */
export function ToastHost() {
  const { id, message, details, action } = useToast();
  // A screen reader says only what enters a status region that is already there.
  const isRegionThere = useDeferredValue(true, message ? false : undefined);

  return (
    <View role="status" className={`items-center px-4 ${CONTENT_WIDTH}`}>
      {message && isRegionThere ? (
        <SlideUp key={id}>
          <View className="my-2 max-w-full flex-row items-center rounded-card bg-ink">
            <View className="min-w-0 shrink px-4 py-3">
              <Text tone="inverse">{message}</Text>
              {details.map((detail) => (
                <Text key={detail} variant="small" tone="inverse">
                  {detail}
                </Text>
              ))}
            </View>
            {action && (
              <Pressable
                role="button"
                onPress={action.onPress}
                className="min-h-12 justify-center px-4 active:opacity-70"
              >
                <Text variant="strong" tone="inverse" className="underline">
                  {action.label}
                </Text>
              </Pressable>
            )}
          </View>
        </SlideUp>
      ) : null}
    </View>
  );
}
