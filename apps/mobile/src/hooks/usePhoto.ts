import { useQuery } from "@tanstack/react-query";

import { faceQuery, photoQuery } from "../data/browse/photo";
import { useWorkspace } from "./SessionContext";

/** A photo is shown from a data address, since an image on the web cannot send the bearer token. */
const dataAddress = (jpegBase64?: string | null) =>
  jpegBase64 ? `data:image/jpeg;base64,${jpegBase64}` : undefined;

export function useOwnPhoto(photoUrl: string | null): string | undefined {
  const workspace = useWorkspace();
  const { data } = useQuery(photoQuery(workspace, photoUrl), workspace.browsed.client);
  return dataAddress(data);
}

export function useColleaguePhoto(photoUrl: string | null): string | undefined {
  const { send, browsed } = useWorkspace();
  return dataAddress(useQuery(faceQuery(send, photoUrl), browsed.client).data);
}
