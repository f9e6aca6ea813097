import type { ComponentType } from "react";

import * as screens from "./managerScreens";

// A phone has all of its code at hand. Only the web loads these screens apart.
export function useManagerScreensAhead(_isManager: boolean) {}

export const managerScreen = <Props extends object>(
  pick: (all: typeof screens) => ComponentType<Props>,
) => pick(screens);
