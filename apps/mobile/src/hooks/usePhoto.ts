import { useQuery } from "@tanstack/react-query";

import { photoQuery } from "../data/answers/photo";
import { useWorkspace } from "./SessionContext";

/** The user's photo as a data address, since an image on the web cannot send the bearer token. */
export function useOwnPhoto(photoUrl: string | null): string | undefined {
  const workspace = useWorkspace();
  const { data } = useQuery(photoQuery(workspace, photoUrl), workspace.answers.client);
  return data ? `data:image/jpeg;base64,${data}` : undefined;
}
