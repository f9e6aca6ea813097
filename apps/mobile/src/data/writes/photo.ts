import { fromBase64 } from "../../device/jpeg";
import { PHOTO_KEY, storePhoto } from "../browse/photo";
import { requestTo } from "../http/request";
import { profileResource } from "../own/resources";
import type { Workspace } from "../session/workspace";

export async function savePhoto(workspace: Workspace, jpegBase64: string) {
  const { own, browsed } = workspace;
  const { data, serverTime } = await workspace.send(
    requestTo("PUT /me/photo", { body: fromBase64(jpegBase64) }),
  );
  browsed.client.setQueryData([PHOTO_KEY, data.photoUrl], jpegBase64);
  await storePhoto(workspace, { ...data, jpegBase64 });
  await own
    .amend(profileResource, (held) => ({ ...held, user: { ...held.user, ...data } }), serverTime)
    // The server has it, and the next answer says so.
    .catch(() => undefined);
  workspace.refetchAll();
}
