import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_WIDTH } from "../../../theme/theme";
import { useIsCovered } from "../base/useIsCovered";
import { View } from "../base/View";
import { TapShield } from "../gesture/TapShield";
import { Heading } from "../text/Text";
import { SlideUp } from "./SlideUp";

type Props = {
  title: string;
  onClose: () => void;
  /** Stays in view under long content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A panel that rises over the screen. Mount it to open it. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const isCovered = useIsCovered();
  return (
    <Modal
      supportedOrientations={["portrait", "landscape"]}
      transparent
      statusBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: top }}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="min-h-16 flex-1"
            onPress={onClose}
          />
          <SlideUp>
            <View
              className={`${CONTENT_WIDTH} shrink rounded-t-card bg-surface`}
              style={{ paddingBottom: bottom }}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 p-4 pt-5"
              >
                <Heading>{title}</Heading>
                {children}
              </ScrollView>
              {footer ? (
                <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>
              ) : null}
            </View>
          </SlideUp>
          <TapShield />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
