import type { ReactNode } from "react";

import { FrameParts } from "../components/common/layout/Screen";
import { MessageSlot } from "./MessageSlot";
import { ObstacleBanner } from "./ObstacleBanner";
import { OutboxBar } from "./OutboxBar";

const PARTS = {
  underHeader: (
    <>
      <ObstacleBanner />
      <OutboxBar />
    </>
  ),
  aboveFooter: <MessageSlot />,
};

/** Gives every screen the bar for unsent work and a place for toasts and notices. */
export function Frame({ children }: { children: ReactNode }) {
  return <FrameParts value={PARTS}>{children}</FrameParts>;
}
