import { useQuery } from "@tanstack/react-query";

import { faceQuery, photoQuery } from "../data/browse/photo";
import { dataAddress } from "../device/jpeg";
import { useWorkspace } from "./SessionContext";

const addressOf = (jpegBase64?: string | null) =>
  jpegBase64 ? dataAddress(jpegBase64) : undefined;

export function useOwnPhoto(photoUrl: string | null): string | undefined {
  const workspace = useWorkspace();
  const { data } = useQuery(photoQuery(workspace, photoUrl), workspace.browsed.client);
  return addressOf(data);
}

export function useColleaguePhoto(photoUrl: string | null): string | undefined {
  const { send, browsed } = useWorkspace();
  return addressOf(useQuery(faceQuery(send, photoUrl), browsed.client).data);
}
