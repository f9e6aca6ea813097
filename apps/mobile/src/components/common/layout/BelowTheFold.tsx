import type { ReactNode } from "react";

import { useAfterPaint } from "../../../hooks/useAfterPaint";

/** What begins under a phone's edge. It follows by a frame, so that the top does not wait for it. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useAfterPaint(true) ? children : null;
