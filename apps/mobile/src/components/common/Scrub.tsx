import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

import { SCRUB_SLOP_PX, type ScrubProps } from "./scrubbing";

/** Takes taps and sideways drags, and leaves vertical ones to the list around it. */
export function Scrub({ onPoint, children }: ScrubProps) {
  const point = ({ x }: { x: number }) => onPoint(x);
  const drag = Gesture.Pan()
    .withTestId("scrub")
    .runOnJS(true)
    .activeOffsetX([-SCRUB_SLOP_PX, SCRUB_SLOP_PX])
    .failOffsetY([-SCRUB_SLOP_PX, SCRUB_SLOP_PX])
    .onStart(point)
    .onUpdate(point);
  const tap = Gesture.Tap()
    .withTestId("scrub-tap")
    .runOnJS(true)
    .maxDistance(SCRUB_SLOP_PX)
    .onStart(point);

  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
