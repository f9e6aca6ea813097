import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import type { Resource } from "../data/http/copy";
import { keepHearing } from "../data/session/keepHearing";
import { attention } from "../device/attention";
import { useWorkspace } from "./SessionContext";

/** While its screen is in view, hears at once when colleagues' work changes. Memoise `resource`. */
export function useFollowed(resource: Resource<unknown> | undefined) {
  const { browsed } = useWorkspace();
  useFocusEffect(
    useCallback(() => {
      if (!resource) return;
      // The copy may be old, and a wait would not confirm it before its end.
      if (attention.isInView()) browsed.hear(resource).catch(() => undefined);
      return keepHearing((wait) => browsed.hear(resource, wait), attention);
    }, [browsed, resource]),
  );
}
