import { NavigationContext } from "@react-navigation/native";
import { photoIdsIn } from "@shiftpoints/pending-actions";
import { useQuery } from "@tanstack/react-query";
import { use, useEffect } from "react";
import { useStore } from "zustand";

import { type FoundPhoto, type PhotoSize, taskPhotoQuery } from "../data/browse/taskPhoto";
import { isOfflineError, isRefusal } from "../data/http/apiError";
import { photoIdsOfDraft } from "../data/proof/proofDrafts";
import { isInForeground } from "../device/foreground";
import { useWorkspace } from "./SessionContext";

export type ShownPhoto = FoundPhoto | { state: "loading" | "offline" | "failed" };

const LOOK_AGAIN_EVERY_MS = 15_000;

function useIsOnPhone(id: string) {
  const { actions, proofDrafts } = useWorkspace().account;
  const isInQueue = useStore(actions, (all) => all.flatMap(photoIdsIn).includes(id));
  const isInDraft = useStore(proofDrafts.byKey, (all) =>
    Object.values(all).flatMap(photoIdsOfDraft).includes(id),
  );
  return isInQueue || isInDraft;
}

/** A task's or a problem's photo: from its file while that is on the phone, else from the server. */
export function useTaskPhoto(id: string, size: PhotoSize): ShownPhoto {
  const { send, account, browsed } = useWorkspace();
  const navigation = use(NavigationContext);
  const { data, error, refetch } = useQuery(
    {
      ...taskPhotoQuery(send, account.photos, { id, size, isOnPhone: useIsOnPhone(id) }),
      // It stays in view as it passes from the phone to the server.
      placeholderData: (before, query) => (query?.queryKey[1].id === id ? before : undefined),
    },
    browsed.client,
  );

  const mayYetCome = error ? !isRefusal(error, 404) : data?.state === "toCome";
  useEffect(() => {
    if (!mayYetCome) return;
    const timer = setInterval(() => {
      if (isInForeground() && navigation?.isFocused() !== false) refetch({ cancelRefetch: false });
    }, LOOK_AGAIN_EVERY_MS);
    return () => clearInterval(timer);
  }, [mayYetCome, navigation, refetch]);

  if (error) return { state: isOfflineError(error) ? "offline" : "failed" };
  return data ?? { state: "loading" };
}
