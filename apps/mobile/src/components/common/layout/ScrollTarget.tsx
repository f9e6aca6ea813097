import { createContext, type ReactNode, type RefObject, use, useEffect, useRef } from "react";
// biome-ignore lint/style/noRestrictedImports: the web has its own twin of this file
import { type FlatListInstance, View, type ViewInstance } from "react-native";

export const SurroundingList = createContext<RefObject<FlatListInstance | null> | null>(null);

export type ScrollTargetProps = {
  isWanted: boolean;
  /** Must end `isWanted`. */
  onReached: () => void;
  children: ReactNode;
};

const ROOM_ABOVE = 16;

/** A place in a `List`, which scrolls there when it is wanted. */
export function ScrollTarget({ isWanted, onReached, children }: ScrollTargetProps) {
  const list = use(SurroundingList);
  const box = useRef<ViewInstance>(null);

  useEffect(() => {
    if (!isWanted) return;
    const scroller = list?.current?.getNativeScrollRef();
    const content = scroller?.getInnerViewRef();
    if (content) {
      box.current?.measureLayout(content, (_, top) => scroller?.scrollTo({ y: top - ROOM_ABOVE }));
    }
    onReached();
  }, [isWanted, onReached, list]);

  return (
    <View ref={box} collapsable={false}>
      {children}
    </View>
  );
}
