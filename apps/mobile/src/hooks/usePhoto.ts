import { skipToken, useQuery } from "@tanstack/react-query";

import { loadPhoto, PHOTO_KEY } from "../data/writes/photo";
import { useWorkspace } from "./SessionContext";

/** The user's photo as a data address, since an image on the web cannot send the bearer token. */
export function useOwnPhoto(photoUrl: string | null): string | undefined {
  const workspace = useWorkspace();
  const { data } = useQuery(
    {
      queryKey: [PHOTO_KEY, photoUrl],
      queryFn: photoUrl ? () => loadPhoto(workspace, photoUrl) : skipToken,
      staleTime: Infinity,
    },
    workspace.answers.client,
  );
  return data && `data:image/jpeg;base64,${data}`;
}
