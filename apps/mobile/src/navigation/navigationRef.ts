import { createNavigationContainerRef } from "@react-navigation/native";

import type { Routes } from "../components/common/base/routes";

/** For navigating from outside a screen, as when a notification is tapped. */
export const navigationRef = createNavigationContainerRef<Routes>();
