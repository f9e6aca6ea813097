import ArrowLeft from "@lucide/icons/icons/arrow-left";
import { useNavigation, useRoute } from "@react-navigation/native";
import { createContext, type ReactNode, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { IconButton } from "../control/Button";
import { Text } from "../text/Text";
import { AboveKeyboard, Scroll } from "./Scroll";
import { ScreenWidth, useContentWidth } from "./width";

/** What the app shows on every screen, whichever it is. */
export const FrameParts = createContext<{ underHeader?: ReactNode; aboveFooter?: ReactNode }>({});

export type ScreenProps = {
  title: string;
  /** A line under the title. */
  subtitle?: ReactNode;
  /** A control at the end of the header. */
  action?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** From 1,000 wide, the content fills the window. */
  usesWidth?: boolean;
  children?: ReactNode;
};

/** The header, the bar for unsent work and the safe areas, around content that scrolls itself. */
export function ScreenFrame(props: ScreenProps) {
  const t = useT();
  const { title, subtitle, action, footer, usesWidth, children } = props;
  const width = useContentWidth(usesWidth);
  const navigation = useNavigation();
  const route = useRoute();
  const { underHeader, aboveFooter } = useContext(FrameParts);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const state = navigation.getState();
  const isTab = state?.type === "tab";
  const hasBack = !isTab && state?.routes[0]?.key !== route.key;

  return (
    <AboveKeyboard>
      <View
        role="main"
        className="flex-1 bg-ground"
        style={{
          paddingTop: top,
          paddingBottom: isTab ? 0 : bottom,
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        <View
          className={`min-h-16 flex-row items-center gap-1 py-1 pr-2 ${hasBack ? "pl-1" : "pl-4"} ${width}`}
        >
          {hasBack && (
            <IconButton glyph={ArrowLeft} name={t("common.back")} onPress={navigation.goBack} />
          )}
          <View className="flex-1">
            <Text variant="title" role="heading" aria-level={1} numberOfLines={2}>
              {title}
            </Text>
            {subtitle}
          </View>
          {action}
        </View>
        <ScreenWidth value={width}>{underHeader}</ScreenWidth>
        {children}
        {aboveFooter}
        {footer ? (
          <View className="border-t border-line bg-surface">
            <View className={`gap-2 px-4 py-3 ${width}`}>{footer}</View>
          </View>
        ) : null}
      </View>
    </AboveKeyboard>
  );
}

/** A screen whose content scrolls, also with the keyboard open. */
export function Screen({ children, ...frame }: ScreenProps) {
  const width = useContentWidth(frame.usesWidth);
  return (
    <ScreenFrame {...frame}>
      <Scroll>
        <View className={`gap-4 px-4 pb-6 pt-2 ${width}`}>{children}</View>
      </Scroll>
    </ScreenFrame>
  );
}
