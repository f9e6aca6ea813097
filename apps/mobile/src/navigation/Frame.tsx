import type { ReactNode } from "react";
import { Platform } from "react-native";

import { FrameParts } from "../components/common/Screen";
import { OutboxBar } from "./OutboxBar";
import { PageNoticeHost } from "./PageNoticeHost";

const PARTS = {
  underHeader: <OutboxBar />,
  aboveFooter: Platform.OS === "web" && <PageNoticeHost />,
};

/** Gives every screen the bar for unsent work and, on the web, a place for notices. */
export function Frame({ children }: { children: ReactNode }) {
  return <FrameParts value={PARTS}>{children}</FrameParts>;
}
