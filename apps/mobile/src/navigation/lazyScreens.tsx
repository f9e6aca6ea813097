import * as laterScreens from "./laterScreens";
import * as managerScreens from "./managerScreens";

// A phone has all of its code at hand. Only the web loads these screens apart.
export function useScreensAhead(_isInCharge: boolean) {}

export const laterScreen = <Screen,>(pick: (all: typeof laterScreens) => Screen) =>
  pick(laterScreens);

export const managerScreen = <Screen,>(pick: (all: typeof managerScreens) => Screen) =>
  pick(managerScreens);
