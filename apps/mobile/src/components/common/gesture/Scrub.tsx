import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";

import { View } from "../base/View";
import { SCRUB_SLOP_PX, type ScrubProps } from "./scrubbing";

/** Takes taps and sideways drags, and leaves vertical ones to the list around it. */
export function Scrub({ onPoint, children }: ScrubProps) {
  const point = ({ x }: { x: number }) => onPoint(x);
  // The callbacks run with React, since `onPoint` changes its state.
  const drag = usePanGesture({
    testID: "scrub",
    disableReanimated: true,
    activeOffsetX: [-SCRUB_SLOP_PX, SCRUB_SLOP_PX],
    failOffsetY: [-SCRUB_SLOP_PX, SCRUB_SLOP_PX],
    onActivate: point,
    onUpdate: point,
  });
  const tap = useTapGesture({
    testID: "scrub-tap",
    disableReanimated: true,
    maxDistance: SCRUB_SLOP_PX,
    onActivate: point,
  });
  const dragOrTap = useCompetingGestures(drag, tap);

  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={dragOrTap}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
