import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_WIDTH } from "../../theme/theme";
import { SlideUp } from "./SlideUp";
import { TapShield } from "./TapShield";
import { Heading } from "./Text";

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A panel that rises over the screen. Mount it to open it. */
export function Sheet({ title, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Modal
      supportedOrientations={["portrait", "landscape"]}
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 justify-end bg-scrim">
        <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={onClose} />
        <SlideUp>
          <View
            className={`${CONTENT_WIDTH} rounded-t-card bg-surface`}
            style={{ paddingBottom: bottom, maxHeight: (height - top) * 0.9 }}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 p-4 pt-5"
            >
              <Heading>{title}</Heading>
              {children}
            </ScrollView>
          </View>
        </SlideUp>
        <TapShield />
      </View>
    </Modal>
  );
}
