import { MINUTE_MS } from "@shiftpoints/rules";
import { useEffect } from "react";

import type { OwnResource } from "../data/http/copy";
import { statsResource } from "../data/own/resources";
import { copyIn } from "../data/own/store";
import { useWorkspace } from "./SessionContext";
import type { Live } from "./useResource";
import { useScreenStore } from "./useScreenStore";

/** Keeps a copy up to date while it is shown, and tells how that goes. `resource` must be stable. */
export function useOwnStatus(resource: OwnResource<unknown> | undefined) {
  const { own, cache, keepShown } = useWorkspace();
  useEffect(() => {
    if (!resource) return;
    cache.markSeen(resource.key);
    return keepShown(resource);
  }, [cache, keepShown, resource]);

  return {
    // "Updated" shows no seconds, so they are no reason to draw again.
    fetchedAt: useScreenStore(own.state, (state) => {
      const copy = resource && copyIn(state, resource);
      return copy && copy.fetchedAt - (copy.fetchedAt % MINUTE_MS);
    }),
    error: useScreenStore(own.state, ({ errors }) => resource && errors[resource.key]),
  };
}

/** Her tallies, Profile or settings: the stored copy at once, and then the server's. */
export function useOwn<Data>(resource: OwnResource<Data>): Live<Data> {
  const { own, withPull } = useWorkspace();
  // Tallies that the phone has added to say what the server's do, but in another form.
  const gist = () =>
    resource.key === statsResource.key
      ? own.peek(statsResource)?.data.revision
      : own.peek(resource)?.data;

  return {
    ...useOwnStatus(resource),
    key: resource.key,
    data: useScreenStore(own.state, (state) => copyIn(state, resource)?.data),
    async pull() {
      const before = gist();
      await withPull(() => own.pull(resource));
      return {
        hasChanged: before !== undefined && before !== gist(),
        changes: [],
        isComplete: true,
      };
    },
  };
}
