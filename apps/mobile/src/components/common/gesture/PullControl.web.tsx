import ArrowDown from "@lucide/icons/icons/arrow-down";
import { useState } from "react";
import { ActivityIndicator, type RefreshControlProps } from "react-native";

import { Icon } from "../base/Icon";
import { type Drag, useTouchDrag } from "./useTouchDrag";

const RESISTANCE = 0.6;
const TRIGGER_PX = 48;
const LONGEST_PX = 80;

const pulledBy = ({ across, down }: Drag) =>
  down > Math.abs(across) ? Math.min(down * RESISTANCE, LONGEST_PX) : 0;

/** react-native-web draws no RefreshControl, but hands it the list as its child. */
export function PullControl({ refreshing, onRefresh, children }: RefreshControlProps) {
  const [pulled, setPulled] = useState(0);
  const drag = useTouchDrag({
    mayStart: ({ currentTarget }) => (currentTarget.lastElementChild?.scrollTop ?? 0) <= 0,
    onMove: (moved) => setPulled(pulledBy(moved)),
    onEnd(moved) {
      setPulled(0);
      if (pulledBy(moved) >= TRIGGER_PX) onRefresh?.();
    },
  });
  const isArmed = pulled >= TRIGGER_PX;

  return (
    <div className="flex min-h-0 flex-1 flex-col" {...drag}>
      <div
        aria-hidden
        className="flex shrink-0 items-center justify-center overflow-hidden"
        style={{ height: pulled }}
      >
        {refreshing && pulled > 0 && <ActivityIndicator color="var(--color-accent)" />}
        {!refreshing && pulled > 0 && (
          <div style={{ transform: isArmed ? "rotate(180deg)" : undefined }}>
            <Icon glyph={ArrowDown} size={24} color={isArmed ? "accent" : "outline"} />
          </div>
        )}
      </div>
      {children}
    </div>
  );
}
