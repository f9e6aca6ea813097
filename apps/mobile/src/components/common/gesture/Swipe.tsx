import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { reportSwipe, type SwipeProps } from "./swipeStep";

/** Follows a sideways drag a little, and leaves vertical ones to the list around it. */
export function Swipe({ onStep, children }: SwipeProps) {
  const shift = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const pan = usePanGesture({
    testID: "swipe",
    // The callbacks run with React, since `onStep` changes its state.
    disableReanimated: true,
    activeOffsetX: [-20, 20],
    failOffsetY: [-20, 20],
    onUpdate: ({ translationX }) => shift.set(translationX / 3),
    onDeactivate: ({ translationX, translationY, canceled }) => {
      // The system cancels a drag that it takes over, such as its own gesture for Back.
      if (!canceled) reportSwipe(translationX, translationY, onStep);
    },
    onFinalize: () => shift.set(withTiming(0)),
  });

  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={pan}>
        <Animated.View style={following}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
