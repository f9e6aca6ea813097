import type { ReactNode } from "react";
import { Modal } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_WIDTH } from "../../../theme/theme";
import { Pressable } from "../base/Pressable";
import { useIsCovered } from "../base/useIsCovered";
import { View } from "../base/View";
import { TapShield } from "../gesture/TapShield";
import { AboveKeyboard, Scroll } from "../layout/Scroll";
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
      <AboveKeyboard>
        <View className="relative flex-1 justify-end bg-scrim" style={{ paddingTop: top }}>
          <Pressable role="none" className="min-h-16 flex-1" onPress={onClose} />
          <SlideUp>
            <View
              className={`${CONTENT_WIDTH} shrink rounded-t-card bg-surface`}
              style={{ paddingBottom: bottom }}
            >
              <Scroll fitsContent>
                <View className="gap-3 p-4 pt-5">
                  <Heading>{title}</Heading>
                  {children}
                </View>
              </Scroll>
              {footer ? (
                <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>
              ) : null}
            </View>
          </SlideUp>
          <TapShield />
        </View>
      </AboveKeyboard>
    </Modal>
  );
}
